import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  filled: { text: 'onPrimary', fill: 'primary' },
  outlined: { text: 'primary', border: 'primary' },
  plain: { text: 'textSecondary' },
  destructive: { text: 'danger', fill: 'dangerMuted' },
};
const DISABLED_VARIANT = { text: 'textSecondary', fill: 'border' };

/**
 * `detail` is a second text, such as a price, at the trailing edge.
 * @param {import('react-native').PressableProps & {
 *   title: string,
 *   detail?: string,
 *   icon?: string,
 *   variant?: keyof typeof VARIANTS,
 *   isLoading?: boolean,
 * }} props
 */
export default function Button({
  title,
  detail,
  icon,
  variant = 'filled',
  isLoading = false,
  disabled = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { text, fill, border } =
    disabled && variant !== 'plain' ? DISABLED_VARIANT : VARIANTS[variant];

  return (
    <Touchable
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        variant === 'plain' && styles.plain,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1.5, borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[text]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={text} />}
      <Text variant="headline" color={text} style={detail ? styles.leadingTitle : styles.title}>
        {title}
      </Text>
      {detail && (
        <Text variant="headline" color={text} align="right" style={styles.detail}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  plain: { minHeight: sizes.touchTarget },
  title: { flexShrink: 1, textAlign: 'center' },
  leadingTitle: { maxWidth: '65%' },
  detail: { flex: 1 },
});
