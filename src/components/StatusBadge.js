import { StyleSheet, View } from 'react-native';

import { radii, spacing, TONES, useTheme } from '../theme';
import Icon from './Icon';
import Text from './Text';

/**
 * A pill with a dot, or with `icon` instead of the dot.
 * @param {{ label: string, tone?: import('../theme/colors').Tone, icon?: string }} props
 */
export default function StatusBadge({ label, tone = 'neutral', icon }) {
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Icon name={icon ?? 'ellipse'} size={icon ? 15 : 8} color={text} />
      <Text variant="caption" weight="semibold" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
