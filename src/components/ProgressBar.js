import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii, useStyles, useTheme } from '../theme';

/**
 * A decorative bar; the text beside it states the value.
 * @param {{ fraction: number, height?: number, color?: keyof import('../theme/colors').Colors }} props
 */
export default function ProgressBar({ fraction, height = 4, color = 'pickup' }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));

  return (
    <View style={styles.track}>
      <Animated.View
        style={[styles.fill, { height, backgroundColor: colors[color] }, widthStyle]}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: { borderRadius: radii.pill, backgroundColor: colors.border },
    fill: { borderRadius: radii.pill },
  });
