import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from '../../src/components/Text';
import Touchable from '../../src/components/Touchable';
import { radii, sizes, spacing, useStyles } from '../../src/theme';
import PreviewTimeField from './PreviewTimeField';

/**
 * A grid of days over a time field. Like the phone's pickers, it limits only the day.
 * @param {import('../../src/services/dateTimePicker/pickerProps').DateTimePickerProps} props
 */
export default function PreviewDateTimePicker({ value, minimumDate, maximumDate, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [selectedDay, time] = value.split('T');
  const days = eachDayOfInterval({ start: parseISO(minimumDate), end: parseISO(maximumDate) }).map(
    (date) => format(date, 'yyyy-MM-dd'),
  );

  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label={t('picker.date')} style={styles.days}>
        {days.map((day) => (
          <DayChip
            key={day}
            day={day}
            isSelected={day === selectedDay}
            onPress={() => onChange(`${day}T${time}`)}
          />
        ))}
      </View>
      <PreviewTimeField time={time} onChange={(newTime) => onChange(`${selectedDay}T${newTime}`)} />
    </View>
  );
}

function DayChip({ day, isSelected, onPress }) {
  const { i18n } = useTranslation();
  const styles = useStyles(createStyles);
  const formatDay = (options) => parseISO(day).toLocaleDateString(i18n.language, options);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDay({ weekday: 'long', day: 'numeric', month: 'long' })}
      testID={`picker-day-${day}`}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text variant="footnote" color={isSelected ? 'onPrimary' : 'textSecondary'}>
        {formatDay({ weekday: 'short' })}
      </Text>
      <Text variant="headline" color={isSelected ? 'onPrimary' : 'text'}>
        {formatDay({ day: 'numeric' })}
      </Text>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    picker: { gap: spacing.md },
    days: { display: 'grid', gridTemplateColumns: 'repeat(5, 1fr)', gap: spacing.sm },
    day: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: sizes.touchTarget + spacing.xs,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
    selectedDay: { backgroundColor: colors.primary },
  });
