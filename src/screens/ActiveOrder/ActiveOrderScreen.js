import { StackActions } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createOrderQuery } from '../../api/orderQueries';
import OrderFallback from './OrderFallback';
import OrderTracker from './OrderTracker';
import TrackerSkeleton from './TrackerSkeleton';

/**
 * Follows an order until it is completed or cancelled, then is replaced by its details.
 * @param {{ navigation: object, route: { params: { orderId: string } } }} props
 */
export default function ActiveOrderScreen({ navigation, route }) {
  const { orderId } = route.params;
  const query = useQuery(createOrderQuery(orderId));
  const order = query.data;
  const isFinished = order?.status === 'completed' || order?.status === 'cancelled';

  useEffect(() => {
    if (isFinished) replaceWithDetails(navigation, orderId);
  }, [isFinished, navigation, orderId]);

  if (!order) return <OrderFallback query={query} />;
  if (isFinished) return <TrackerSkeleton />;
  return <OrderTracker key={orderId} order={order} />;
}

function replaceWithDetails(navigation, orderId) {
  if (navigation.isFocused()) {
    navigation.replace('OrderDetails', { orderId });
  } else {
    // The details are already open above. With `target`, the pop removes this screen and not them.
    navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key });
  }
}
