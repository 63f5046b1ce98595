import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { useServerTimeSelector } from '../../hooks/useServerTimeSelector';
import { formatDuration, formatHours, formatRub } from '../../i18n/format';
import { formatTime } from '../../i18n/formatDate';
import { spacing } from '../../theme';
import InsetCard from './InsetCard';

/** @import { City, Order } from '../../api/schema' */

/**
 * The time since the crew arrived, the amount so far, and when that amount next grows.
 * @param {{ order: Order, city: City }} props
 */
export default function AccruedCostCard({ order, city }) {
  const { t } = useTranslation();
  const arrivedAt = order.statusTimes.arrived;
  const { billableHours, totalRub } = order.accruedCost;
  const includedMinutes = billableHours * 60;
  const elapsedMinutes = useServerTimeSelector((nowMs) =>
    Math.max(differenceInMinutes(nowMs, arrivedAt), 0),
  );
  const includedText = t('activeOrder.work.included', {
    hours: formatHours(billableHours),
    time: formatTime(addMinutes(arrivedAt, includedMinutes), city),
  });
  const extraText = t('activeOrder.work.extraHalfHour', {
    amount: formatRub(order.extraHalfHourRub),
    context: order.discountPercent > 0 ? 'discounted' : undefined,
  });

  return (
    <InsetCard>
      <View style={styles.figures}>
        <Figure label={t('activeOrder.work.elapsed')} value={formatDuration(elapsedMinutes)} />
        <Figure label={t('activeOrder.work.accrued')} value={formatRub(totalRub)} align="right" />
      </View>
      <ProgressBar fraction={elapsedMinutes / includedMinutes} height={6} />
      <Text variant="caption" color="textSecondary">
        {`${includedText}\n${extraText}`}
      </Text>
    </InsetCard>
  );
}

function Figure({ label, value, align }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" color="textSecondary" align={align}>
        {label}
      </Text>
      <Text variant="heading" align={align}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  figure: { flexShrink: 1 },
});
