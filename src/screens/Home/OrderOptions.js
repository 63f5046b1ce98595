import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import SegmentedControl from '../../components/SegmentedControl';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useConfig } from '../../hooks/useReferenceData';
import { updateDraft } from '../../stores/draftStore';
import { spacing } from '../../theme';
import OptionLinks from './OptionLinks';
import ScheduleField from './ScheduleField';
import VehicleClassCards from './VehicleClassCards';

/**
 * Everything in the form below the addresses.
 * @param {{
 *   form: ReturnType<typeof import('../../hooks/useOrderForm').useOrderForm>,
 *   quote: import('./useQuote').Quote,
 * }} props
 */
export default function OrderOptions({ form, quote }) {
  const { t } = useTranslation();
  const { maxMoverCount } = useConfig();
  const isNarrow = useIsNarrowWindow();
  const { draft, errors } = form;

  return (
    <>
      <VehicleClassCards draft={draft} quote={quote} />
      <View style={styles.controls}>
        <SegmentedControl
          label={t('home.mode')}
          options={[
            { value: 'now', label: t('home.now') },
            { value: 'scheduled', label: t('home.scheduled') },
          ]}
          value={draft.mode}
          onChange={(mode) => updateDraft({ mode })}
          style={styles.control}
        />
        <Stepper
          value={draft.moverCount}
          max={maxMoverCount}
          text={t(isNarrow ? 'home.moverCountShort' : 'home.moverCount', {
            count: draft.moverCount,
          })}
          decrementLabel={t('home.removeMover')}
          incrementLabel={t('home.addMover')}
          onChange={(moverCount) => updateDraft({ moverCount })}
          style={styles.control}
        />
      </View>
      {draft.mode === 'scheduled' && (
        <ScheduleField localTime={draft.scheduledLocalTime} error={errors.scheduledAt?.message} />
      )}
      {draft.moverCount === 0 && (
        <Text variant="caption" color="warning" align="center">
          {t('home.noMoversNote')}
        </Text>
      )}
      <OptionLinks draft={draft} quote={quote} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  control: { flexGrow: 1 },
});
