import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import OrderStatusBadge from '../../components/OrderStatusBadge';
import OrderSteps from '../../components/OrderSteps';
import RouteSummary from '../../components/RouteSummary';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { getOrderAmount } from '../../domain/orderAmount';
import { CREW_STATUSES, isOrderActive } from '../../domain/orderStatus';
import { getOrderTime } from '../../domain/orderTimes';
import { useCity } from '../../hooks/useReferenceData';
import { useRepeatOrder } from '../../hooks/useRepeatOrder';
import { formatVehicleAndMovers } from '../../i18n/format';
import { formatDateTime, formatTimezoneLabel } from '../../i18n/formatDate';
import { formatOrderAmount } from '../../i18n/formatOrder';
import { sizes, spacing } from '../../theme';

/** @param {{ order: import('../../api/schema').Order }} props */
function OrderCard({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const city = useCity(order.cityId);
  const isActive = isOrderActive(order);
  const timezoneLabel = formatTimezoneLabel(city);

  function openOrder() {
    navigation.navigate(isActive ? 'ActiveOrder' : 'OrderDetails', { orderId: order.id });
  }

  return (
    <Card style={!isActive && styles.endedCard}>
      <Touchable onPress={openOrder} style={styles.summary}>
        <View style={styles.row}>
          <OrderStatusBadge order={order} />
          <Text variant="caption" color="textSecondary">
            {t('orders.number', { number: order.orderNumber })}
          </Text>
        </View>
        <View style={styles.row}>
          <View style={styles.fill}>
            <Text variant="headline" weight="extrabold">
              {formatDateTime(getOrderTime(order), city)}
            </Text>
            {timezoneLabel && (
              <Text variant="footnote" color="textSecondary">
                {timezoneLabel}
              </Text>
            )}
          </View>
          <Text
            variant="headline"
            weight="extrabold"
            color={getOrderAmount(order).kind === 'none' ? 'textSecondary' : 'text'}
          >
            {formatOrderAmount(order)}
          </Text>
        </View>
        <RouteSummary order={order} />
        {CREW_STATUSES.includes(order.status) && (
          <View style={styles.steps}>
            <OrderSteps status={order.status} />
          </View>
        )}
      </Touchable>
      {!isActive && <RepeatRow order={order} />}
    </Card>
  );
}

export default memo(OrderCard);

function RepeatRow({ order }) {
  const { t } = useTranslation();
  const repeatOrder = useRepeatOrder();
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.fill}>
        {formatVehicleAndMovers(order)}
      </Text>
      <Touchable
        aria-label={t('orders.repeatLabel', { number: order.orderNumber })}
        onPress={() => repeatOrder(order)}
        style={styles.repeatButton}
      >
        <Icon name="repeat" size={20} color="primary" />
        <Text variant="callout" weight="semibold" color="primary">
          {t('orders.repeat')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The Repeat button's touch target supplies the space around its row.
  endedCard: { gap: 0, paddingBottom: spacing.xs },
  summary: { gap: 10 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  fill: { flex: 1 },
  steps: { marginTop: spacing.xs },
  repeatButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
  },
});
