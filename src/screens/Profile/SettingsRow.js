import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { spacing } from '../../theme';

/**
 * A row with an icon, a title and the current `value`, which wraps under the title when long.
 * @param {{
 *   icon: string,
 *   title: string,
 *   value?: string,
 *   trailingIcon?: string,
 *   onPress: () => void,
 * }} props
 */
export default function SettingsRow({ icon, title, value, trailingIcon, onPress }) {
  return (
    <Touchable
      aria-label={value ? `${title}: ${value}` : title}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} />
      <View style={styles.texts}>
        <Text weight="medium" style={styles.text}>
          {title}
        </Text>
        {value && (
          <Text variant="callout" color="textSecondary" numberOfLines={1} style={styles.text}>
            {value}
          </Text>
        )}
      </View>
      <Icon name={trailingIcon ?? 'chevron-forward'} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
