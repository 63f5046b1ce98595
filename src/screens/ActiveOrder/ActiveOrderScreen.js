import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { createOrderQuery } from '../../api/orderQueries';
import OrderFallback from './OrderFallback';
import OrderTracker from './OrderTracker';
import TrackerSkeleton from './TrackerSkeleton';

/**
 * Follows an order until it is completed or cancelled, then gives way to its details.
 * @param {{ navigation: object, route: { params: { orderId: string } } }} props
 */
export default function ActiveOrderScreen({ navigation, route }) {
  const { orderId } = route.params;
  const query = useQuery(createOrderQuery(orderId));
  const order = query.data;
  const isFinished = order?.status === 'completed' || order?.status === 'cancelled';

  useFocusEffect(
    useCallback(() => {
      if (isFinished) navigation.replace('OrderDetails', { orderId });
    }, [isFinished, navigation, orderId]),
  );

  if (!order) return <OrderFallback query={query} />;
  if (isFinished) return <TrackerSkeleton />;
  return <OrderTracker key={orderId} order={order} />;
}
