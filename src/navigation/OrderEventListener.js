import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { activeOrdersQuery, refetchOrder, subscribeToStatusChanges } from '../api/orderQueries';
import { TONE_BY_STATUS } from '../components/OrderStatusBadge';
import { showToast } from '../components/ToastHost';
import { hasCrewWithdrawn } from '../domain/orderProgress';
import { useDeviceRegistration } from '../hooks/useDeviceRegistration';
import { useOrderSocket } from '../hooks/useOrderSocket';
import { useServices } from '../hooks/useServices';
import { i18n } from '../i18n';

/** Follows every active order over its socket and push, and reports its status on any screen. */
export default function OrderEventListener() {
  // Outside a screen this is the navigation container.
  const navigation = useNavigation();
  const { pushService } = useServices();
  const { data: activeOrders = [] } = useQuery(activeOrdersQuery);

  useDeviceRegistration({ hasActiveOrder: activeOrders.length > 0 });

  useEffect(
    () => subscribeToStatusChanges((order) => reportStatusChange(navigation, order)),
    [navigation],
  );

  useEffect(
    () => pushService.onMessage((message) => handlePushMessage(navigation, message)),
    [navigation, pushService],
  );

  return activeOrders.map(({ id }) => <OrderSubscription key={id} orderId={id} />);
}

function OrderSubscription({ orderId }) {
  useOrderSocket(orderId);
  return null;
}

function handlePushMessage(navigation, { orderId, wasTapped }) {
  if (wasTapped) openOrder(navigation, orderId);
  // If this request fails, the order's socket refetches it.
  refetchOrder(orderId).catch(() => {});
}

function reportStatusChange(navigation, order) {
  const message = hasCrewWithdrawn(order)
    ? i18n.t('activeOrder.search.crewWithdrawn')
    : i18n.t(`statusChange.${order.status}`);

  const isOrderOnScreen = navigation.getCurrentRoute()?.params?.orderId === order.id;
  if (isOrderOnScreen) {
    AccessibilityInfo.announceForAccessibility(message);
    return;
  }
  showToast({
    message,
    detail: i18n.t('common.orderNumber', { number: order.orderNumber }),
    tone: TONE_BY_STATUS[order.status],
    onPress: () => openOrder(navigation, order.id),
  });
}

function openOrder(navigation, orderId) {
  navigation.navigate('ActiveOrder', { orderId }, { pop: true });
}
