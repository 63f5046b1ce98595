import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, useStyles } from '../theme';
import { playSelectionHaptic } from './haptics';
import Text from './Text';
import Touchable from './Touchable';

/**
 * One choice of a radio group.
 * @param {{ label: string, isSelected: boolean, onPress: () => void }} props
 */
export default function Chip({ label, isSelected, onPress }) {
  const styles = useStyles(createStyles);

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="callout" weight="semibold" color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    chip: {
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
