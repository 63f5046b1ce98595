import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { activeOrdersQuery } from '../../api/orderQueries';
import { matchesOrderRequest } from '../../domain/orderMatch';
import { deleteDraft, useDraftStore } from '../../stores/draftStore';

/**
 * Completes a submission whose response was lost: once its order appears among the active orders,
 * opens that order and deletes the draft. It sends no order request.
 * @param {import('../../api/schema').OrderRequest} orderRequest The current draft.
 * @returns {void}
 */
export function useOrderRecovery(orderRequest) {
  const navigation = useNavigation();
  const submittedAt = useDraftStore((draft) => draft.submittedAt);
  const { data: activeOrders = [] } = useQuery(activeOrdersQuery);

  const isSubmittedOrder = (order) =>
    submittedAt !== null &&
    Date.parse(order.createdAt) >= Date.parse(submittedAt) &&
    matchesOrderRequest(order, orderRequest);
  const orderId = activeOrders.find(isSubmittedOrder)?.id;

  useEffect(() => {
    if (!orderId) return;
    if (navigation.isFocused()) navigation.navigate('ActiveOrder', { orderId });
    deleteDraft();
  }, [navigation, orderId]);
}
