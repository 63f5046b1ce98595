import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A row of one or two lines; a button if it has `onPress`.
 * @param {import('react-native').PressableProps & {
 *   title: string,
 *   subtitle?: string,
 *   titleColor?: keyof import('../theme/colors').Colors,
 *   numberOfLines?: number,
 *   leading?: import('react').ReactNode,
 *   trailing?: import('react').ReactNode,
 * }} props
 */
export default function ListRow({
  title,
  subtitle,
  titleColor,
  numberOfLines,
  leading,
  trailing,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.texts}>
        <Text weight="medium" color={titleColor} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
