import { StyleSheet, View } from 'react-native';

import { radii, useStyles } from '../theme';
import { playSelectionHaptic } from './haptics';
import IconButton from './IconButton';
import LiveText from './LiveText';

/**
 * A counter from 0 to `max`. `text` replaces the bare number.
 * @param {{
 *   value: number,
 *   max: number,
 *   onChange: (value: number) => void,
 *   decrementLabel: string,
 *   incrementLabel: string,
 *   text?: string,
 *   style?: import('react-native').ViewStyle,
 * }} props
 */
export default function Stepper({
  value,
  max,
  onChange,
  decrementLabel,
  incrementLabel,
  text,
  style,
}) {
  const styles = useStyles(createStyles);

  function changeValue(nextValue) {
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="remove"
        size={20}
        label={decrementLabel}
        disabled={value <= 0}
        onPress={() => changeValue(value - 1)}
      />
      <View style={styles.value}>
        <LiveText variant="caption" weight="semibold" align="center">
          {text ?? String(value)}
        </LiveText>
      </View>
      <IconButton
        icon="add"
        size={20}
        label={incrementLabel}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceMuted,
    },
    // The text overlaps the buttons' empty edges. On Android only a View can let touches through.
    value: { minWidth: 32, marginHorizontal: -10, pointerEvents: 'none' },
  });
