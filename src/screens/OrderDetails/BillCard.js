import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import Card from '../../components/Card';
import CostLines from '../../components/CostLines';
import Notice from '../../components/Notice';
import OrderStatusBadge from '../../components/OrderStatusBadge';
import Text from '../../components/Text';
import { getEstimateDifference, getOrderAmount } from '../../domain/orderAmount';
import { formatDuration, formatHours, formatRub } from '../../i18n/format';
import { formatOrderAmount } from '../../i18n/formatOrder';
import { spacing, useTheme } from '../../theme';
import EndReason from './EndReason';

/**
 * The amount and the status, over the cost lines or the reason why the job was not done.
 * @param {{ order: import('../../api/schema').Order }} props
 */
export default function BillCard({ order }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { kind, cost } = getOrderAmount(order);
  const hoursKey = kind === 'bill' ? 'orderDetails.billedHours' : 'orderDetails.estimatedHours';

  return (
    <Card>
      <View>
        <View style={styles.header}>
          <Text variant="caption" color="textSecondary">
            {t(`orderDetails.amount.${kind}`)}
          </Text>
          <OrderStatusBadge order={order} />
        </View>
        <Text variant="title">{formatOrderAmount(order)}</Text>
        {cost && (
          <Text variant="caption" color="textSecondary">
            {t(hoursKey, { hours: formatHours(cost.billableHours) })}
          </Text>
        )}
      </View>
      {/* iOS cannot dash a single side of a border. */}
      <Svg width="100%" height={1} aria-hidden>
        <Line x2="100%" stroke={colors.border} strokeWidth={2} strokeDasharray="5 4" />
      </Svg>
      {cost ? (
        <CostLines
          cost={cost}
          tariff={order.tariff}
          moverCount={order.moverCount}
          discountPercent={order.discountPercent}
        />
      ) : (
        <EndReason order={order} />
      )}
      {kind === 'bill' && <EstimateDifference order={order} />}
      {kind === 'fee' && <Notice message={t('orderDetails.feeExplanation')} />}
    </Card>
  );
}

function EstimateDifference({ order }) {
  const { t } = useTranslation();
  const { direction, durationMinutes, amountRub } = getEstimateDifference(order);
  const message = t(`orderDetails.difference.${direction}`, {
    duration: formatDuration(durationMinutes),
    amount: formatRub(amountRub),
  });

  if (direction === 'longer') return <Notice icon="time-outline" message={message} />;
  return <Notice tone="success" icon="checkmark-circle-outline" message={message} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
