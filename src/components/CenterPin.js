import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { radii, spacing, useStyles, useTheme } from '../theme';
import Text from './Text';

const LIFT_HEIGHT = 14;
const RING_SIZE = 13;

/**
 * A pin fixed at the centre of `CityMap`'s visible area. It lifts while the map moves under it.
 * @param {{ label: string, isPickup: boolean, isLifted: boolean }} props
 */
export default function CenterPin({ label, isPickup, isLifted }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = isPickup ? colors.pickupSolid : colors.dropoffSolid;
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(isLifted ? -LIFT_HEIGHT : 0) }],
  }));

  return (
    <View style={styles.anchor}>
      <Animated.View style={[styles.head, liftStyle]}>
        <View style={[styles.bubble, { backgroundColor: color }]}>
          <Text variant="caption" weight="semibold" color="onSolid" numberOfLines={1}>
            {label}
          </Text>
        </View>
        <View style={[styles.stem, { backgroundColor: color }]} />
      </Animated.View>
      <View style={[styles.ring, { borderColor: color }]} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    anchor: { alignSelf: 'stretch', alignItems: 'center' },
    head: { position: 'absolute', bottom: RING_SIZE, alignItems: 'center' },
    bubble: {
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
      borderRadius: radii.control,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
    stem: { width: 2, height: 10 },
    ring: {
      width: RING_SIZE,
      height: RING_SIZE,
      borderWidth: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.onSolid,
    },
  });
