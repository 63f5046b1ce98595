import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { formatError, formatRub } from '../../i18n/format';
import { spacing } from '../../theme';
import { useCancelOrder } from './useCancelOrder';

const REASON_KEYS = ['plansChanged', 'longWait', 'mistake', 'other'];

/**
 * What cancelling costs, the reason and the confirmation.
 * @param {{ order: import('../../api/schema').Order, onKeep: () => void }} props
 */
export default function CancelForm({ order, onKeep }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState();
  const cancellation = useCancelOrder(order);

  const hasFee = order.cancellationFeeRub > 0;
  const confirmTitle = hasFee
    ? t('activeOrder.cancel.confirmWithFee', { amount: formatRub(order.cancellationFeeRub) })
    : t('activeOrder.cancel.confirm');
  // `FeeNotice` explains a changed fee.
  const hasError = cancellation.isError && cancellation.error.code !== 'cancellation_fee_changed';

  return (
    <>
      <ReasonPicker selectedReason={reason} onSelect={setReason} />
      <FeeNotice feeRub={order.cancellationFeeRub} />
      {hasError && <Notice tone="danger" message={formatError(cancellation.error)} />}
      {/* A fee remounts and swaps the buttons, so a press aimed at a free cancellation cannot accept it. */}
      <View key={order.cancellationFeeRub} style={[styles.buttons, hasFee && styles.reversed]}>
        <Button
          title={confirmTitle}
          variant="destructive"
          isLoading={cancellation.isPending}
          onPress={() => cancellation.mutate(reason)}
        />
        <Button
          title={t('activeOrder.cancel.keep')}
          variant={hasFee ? 'filled' : 'outlined'}
          onPress={onKeep}
        />
      </View>
    </>
  );
}

function FeeNotice({ feeRub }) {
  const { t } = useTranslation();
  const [initialFeeRub] = useState(feeRub);

  if (feeRub === 0) {
    return (
      <Notice
        tone="success"
        icon="checkmark-circle-outline"
        message={t('activeOrder.cancel.free')}
      />
    );
  }
  const cause = t(
    initialFeeRub === 0 ? 'activeOrder.cancel.crewJustAssigned' : 'activeOrder.cancel.crewAssigned',
  );
  const warning = t('activeOrder.cancel.feeWarning', { amount: formatRub(feeRub) });
  return <Notice tone="warning" icon="warning-outline" message={`${cause} ${warning}`} />;
}

function ReasonPicker({ selectedReason, onSelect }) {
  const { t } = useTranslation();
  const label = t('activeOrder.cancel.reasonLabel');
  const reasons = REASON_KEYS.map((key) => t(`activeOrder.cancel.reasons.${key}`));

  return (
    <>
      <Text variant="callout" color="textSecondary" style={styles.reasonLabel}>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.reasons}>
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === selectedReason}
            onPress={() => onSelect(reason)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reasonLabel: { marginTop: -spacing.lg },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  buttons: { gap: spacing.sm },
  reversed: { flexDirection: 'column-reverse' },
});
