import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createEstimatesQuery, findEstimate } from '../../api/estimates';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { getStops } from '../../domain/stops';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlaceOrder } from '../../hooks/usePlaceOrder';
import { useRepeatOrder } from '../../hooks/useRepeatOrder';
import { formatApproximateRub, formatError } from '../../i18n/format';
import SupportButton from './SupportButton';

/**
 * Retry places the same order again, for now and at the current price; Schedule opens it on Home.
 * @param {{ order: import('../../api/schema').Order }} props
 */
export default function NoCrewActions({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const repeatOrder = useRepeatOrder();
  const placement = usePlaceOrder();
  const estimates = useQuery(createEstimatesQuery(order.cityId, getStops(order)));

  const totalRub = findEstimate(estimates.data, order)?.cost.totalRub;
  const hasPrice = totalRub !== undefined;
  const existingOrderId = placement.error?.details?.orderId;
  const showOrder = (orderId) => navigation.setParams({ orderId });

  function retryOrder() {
    placement.mutate(createRetryRequest(order, totalRub), { onSuccess: ({ id }) => showOrder(id) });
  }

  return (
    <>
      {estimates.isError && (
        <Notice
          tone="danger"
          message={formatError(estimates.error)}
          onPress={() => estimates.refetch()}
        />
      )}
      {placement.isError && (
        <Notice
          tone="danger"
          message={formatError(placement.error)}
          onPress={existingOrderId && (() => showOrder(existingOrderId))}
        />
      )}
      <Button
        title={t('activeOrder.noCrew.retry')}
        detail={hasPrice && formatApproximateRub(totalRub)}
        isLoading={placement.isPending || estimates.isFetching}
        disabled={!isOnline || !hasPrice}
        onPress={retryOrder}
      />
      <Button
        title={t('activeOrder.noCrew.schedule')}
        variant="outlined"
        onPress={() => repeatOrder(order, 'scheduled')}
      />
      <SupportButton cityId={order.cityId} variant="plain" />
    </>
  );
}

function createRetryRequest(order, expectedEstimateRub) {
  return {
    cityId: order.cityId,
    pickup: order.pickup,
    dropoffs: order.dropoffs,
    vehicleClass: order.vehicleClass,
    moverCount: order.moverCount,
    comment: order.comment,
    cargoItems: order.cargoItems,
    mode: 'now',
    expectedEstimateRub,
  };
}
