import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { fonts, MAX_FONT_SCALE, spacing, useStyles, useTheme } from '../theme';
import FieldError from './FieldError';
import { createFieldStyles } from './fieldStyles';
import Text from './Text';

/**
 * A labelled input with its error or hint below it. `leading` and `trailing` sit inside the frame.
 * @param {import('react-native').TextInputProps & {
 *   label: string,
 *   isLabelHidden?: boolean,
 *   error?: string,
 *   hint?: string,
 *   leading?: import('react').ReactNode,
 *   trailing?: import('react').ReactNode,
 * }} props
 */
export default function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  leading,
  trailing,
  style,
  onBlur,
  ...props
}) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="caption" weight="semibold" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          styles.inputFrame,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    ...createFieldStyles(colors),
    inputFrame: { gap: spacing.md, paddingRight: spacing.xs },
    focused: { borderColor: colors.primary },
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      padding: 0,
      fontFamily: fonts.medium,
      fontSize: 17,
      color: colors.text,
      // The frame shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      minHeight: 136,
      paddingVertical: spacing.md,
      paddingRight: spacing.md,
      fontFamily: fonts.regular,
      textAlignVertical: 'top',
    },
  });
