import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import Text from '../../components/Text';
import { radii, sizes, spacing, useStyles, useTheme } from '../../theme';

export const CODE_LENGTH = 6;

/**
 * One invisible input over six drawn cells; six separate inputs would break SMS autofill.
 * @param {{ value: string, onChange: (code: string) => void, isInvalid: boolean }} props
 */
export default function CodeField({ value, onChange, isInvalid }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);

  function handleChangeText(text) {
    const digits = text.replace(/\D/g, '');
    // Digits entered after a complete code start a new one, so a wrong code needs no erasing.
    const isNewCode = value.length === CODE_LENGTH && digits.length > CODE_LENGTH;
    const code = digits.slice(isNewCode ? CODE_LENGTH : 0).slice(0, CODE_LENGTH);
    if (code !== value) onChange(code);
  }

  return (
    <View>
      <View style={styles.cells} aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === value.length && styles.currentCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <Text variant="heading" color={isInvalid ? 'danger' : 'text'}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.code.label')}
        value={value}
        onChangeText={handleChangeText}
        inputMode="numeric"
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    cells: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
    cell: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      maxWidth: 48,
      minHeight: sizes.control,
      borderWidth: 2,
      borderColor: colors.border,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
    currentCell: { borderColor: colors.primary, backgroundColor: colors.surface },
    invalidCell: { borderColor: colors.danger, backgroundColor: colors.dangerMuted },
    // iOS sends no touches to a view with an opacity below 0.01. The tiny font makes a tap put
    // the caret after the last digit.
    input: {
      opacity: 0.02,
      color: 'transparent',
      fontSize: 1,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
