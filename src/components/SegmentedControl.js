import { StyleSheet, View } from 'react-native';

import { radii, sizes, useStyles } from '../theme';
import { playSelectionHaptic } from './haptics';
import Text from './Text';
import Touchable from './Touchable';

/**
 * @param {{
 *   label: string,
 *   options: { value: string, label: string }[],
 *   value: string,
 *   onChange: (value: string) => void,
 *   style?: import('react-native').ViewStyle,
 * }} props
 */
export default function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles);

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="caption"
                weight="semibold"
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
    segment: { flexGrow: 1, minHeight: sizes.touchTarget, padding: 3 },
    thumb: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: radii.pill,
      // Android drops the radius of a background that is added later (react-native#52415).
      backgroundColor: colors.surfaceMuted,
    },
    selectedThumb: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` },
  });
