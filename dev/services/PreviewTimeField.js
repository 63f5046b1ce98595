import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import IconButton from '../../src/components/IconButton';
import { radii, sizes, spacing, typography, useStyles } from '../../src/theme';

const STEP_MINUTES = 15;
const STEP_LABELS = {
  ru: { earlier: 'Раньше', later: 'Позже' },
  en: { earlier: 'Earlier', later: 'Later' },
};
const TIME_PATTERN = /^([01]?\d|2[0-3])[:. ]?([0-5]\d)$/;

/**
 * A time of day that can be typed or stepped. Text that is not a time is reverted on blur.
 * @param {{ time: string, onChange: (time: string) => void }} props `time` is `HH:mm`.
 */
export default function PreviewTimeField({ time, onChange }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles(createStyles);
  const [typedText, setTypedText] = useState(null);
  const stepLabels = STEP_LABELS[i18n.language];

  function handleChangeText(text) {
    setTypedText(text);
    const match = TIME_PATTERN.exec(text.trim());
    if (match) {
      const [, hours, minutes] = match;
      onChange(`${hours.padStart(2, '0')}:${minutes}`);
    }
  }

  function shiftTime(offsetMinutes) {
    setTypedText(null);
    onChange(format(addMinutes(`2000-01-01T${time}`, offsetMinutes), 'HH:mm'));
  }

  return (
    <View style={styles.field}>
      <IconButton
        icon="remove"
        label={stepLabels.earlier}
        onPress={() => shiftTime(-STEP_MINUTES)}
      />
      <TextInput
        aria-label={t('picker.time')}
        testID="picker-time"
        inputMode="numeric"
        selectTextOnFocus
        value={typedText ?? time}
        onChangeText={handleChangeText}
        onBlur={() => setTypedText(null)}
        style={styles.input}
      />
      <IconButton icon="add" label={stepLabels.later} onPress={() => shiftTime(STEP_MINUTES)} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.control,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
    input: {
      ...typography.heading,
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      borderRadius: radii.control,
      outlineColor: colors.primary,
      color: colors.text,
      textAlign: 'center',
    },
  });
