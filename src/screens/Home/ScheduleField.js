import { useIsFocused } from '@react-navigation/native';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import ModalSheet from '../../components/ModalSheet';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { getScheduleWindow, suggestLocalTime } from '../../domain/schedule';
import { useConfig, useCurrentCity } from '../../hooks/useReferenceData';
import { useServerTime } from '../../hooks/useServerTime';
import { useServices } from '../../hooks/useServices';
import { formatDateTime, formatTimezoneLabel } from '../../i18n/formatDate';
import { updateDraft } from '../../stores/draftStore';
import { radii, sizes, spacing, useStyles } from '../../theme';

/**
 * The scheduled time in the city's timezone. Its picker opens by itself while no time is set.
 * @param {{ localTime: string | null, error?: string }} props
 */
export default function ScheduleField({ localTime, error }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const styles = useStyles(createStyles);
  const config = useConfig();
  const city = useCurrentCity();
  const isFocused = useIsFocused();
  const [isEditing, setIsEditing] = useState(false);

  const now = useServerTime(60_000);
  const { earliestTime, latestTime } = getScheduleWindow(now, config);
  const value = localTime ?? suggestLocalTime(earliestTime, city.timezone);
  const timezoneLabel = formatTimezoneLabel(city);

  function changeTime(scheduledLocalTime) {
    setIsEditing(true);
    updateDraft({ scheduledLocalTime });
  }

  function closePicker() {
    setIsEditing(false);
    updateDraft({ scheduledLocalTime: value });
  }

  return (
    <>
      <ListRow
        title={formatDateTime(fromZonedTime(value, city.timezone), city)}
        titleColor={error ? 'danger' : 'text'}
        subtitle={timezoneLabel}
        leading={<Icon name="calendar-outline" size={20} color="textSecondary" />}
        trailing={
          <Text variant="caption" weight="semibold" color="primary">
            {t('schedule.change')}
          </Text>
        }
        onPress={() => setIsEditing(true)}
        style={styles.field}
      />
      <ModalSheet
        isVisible={isFocused && (isEditing || localTime === null)}
        title={t('schedule.title')}
        onClose={closePicker}
      >
        <DateTimePicker
          value={value}
          minimumDate={formatInTimeZone(now, city.timezone, 'yyyy-MM-dd')}
          maximumDate={formatInTimeZone(latestTime, city.timezone, 'yyyy-MM-dd')}
          onChange={changeTime}
        />
        {timezoneLabel && <Notice tone="info" icon="globe-outline" message={timezoneLabel} />}
        {error ? (
          <Notice tone="danger" message={error} />
        ) : (
          <Notice message={t('schedule.hint', { minutes: config.scheduledSearchLeadMinutes })} />
        )}
        <Button title={t('common.done')} onPress={closePicker} />
      </ModalSheet>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: {
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
  });
