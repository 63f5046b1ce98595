import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';

const STOP_MARKER_SIZE = 12;

/**
 * The green ring of the pickup or the orange ring of a drop-off.
 * @param {{ isPickup: boolean }} props
 */
export default function StopMarker({ isPickup }) {
  const { colors } = useTheme();
  return <View style={[styles.ring, { borderColor: isPickup ? colors.pickup : colors.dropoff }]} />;
}

const styles = StyleSheet.create({
  ring: {
    width: STOP_MARKER_SIZE,
    height: STOP_MARKER_SIZE,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
});
