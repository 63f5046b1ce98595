import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, TONES, useTheme } from '../theme';
import Icon from './Icon';
import LiveText from './LiveText';
import Touchable from './Touchable';

/**
 * A tinted line of explanation; a button with a chevron if it has `onPress`.
 * @param {{
 *   message: string,
 *   tone?: import('../theme/colors').Tone,
 *   icon?: string,
 *   onPress?: () => void,
 *   style?: import('react-native').ViewStyle,
 * }} props
 */
export default function Notice({ message, tone = 'neutral', icon, onPress, style }) {
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];
  const isError = tone === 'danger';
  const defaultIcon = isError ? 'alert-circle-outline' : 'information-circle-outline';
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.notice, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon ?? defaultIcon} size={20} color={text} />
      <LiveText
        variant="caption"
        weight="medium"
        color={text}
        role={isError ? 'alert' : undefined}
        style={styles.message}
      >
        {message}
      </LiveText>
      {onPress && <Icon name="chevron-forward" size={16} color={text} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
});
