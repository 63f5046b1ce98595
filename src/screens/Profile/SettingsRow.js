import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';

/**
 * A row with an icon, a title, the current `value` and a sign of where a press leads.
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
    <ListRow
      aria-label={value ? `${title}: ${value}` : title}
      leading={<Icon name={icon} />}
      title={title}
      trailing={
        <>
          {value && (
            <Text variant="callout" color="textSecondary" numberOfLines={1} style={styles.value}>
              {value}
            </Text>
          )}
          <Icon name={trailingIcon ?? 'chevron-forward'} size={18} color="textSecondary" />
        </>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '50%' },
});
