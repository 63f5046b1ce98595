import { useEffect } from 'react';

import { refetchOrder } from '../api/orderQueries';
import { OrderSocket } from '../api/orderSocket';
import { deleteLiveOrder, setConnectionState, setWorkerLocation } from '../stores/liveOrderStore';
import { endSession, useSessionStore } from '../stores/sessionStore';
import { useServices } from './useServices';

/**
 * Keeps an order's queries and positions current, and deletes the positions on unmount.
 * @param {string} orderId
 * @returns {void}
 */
export function useOrderSocket(orderId) {
  const { apiUrl } = useServices();
  const token = useSessionStore((session) => session.token);

  useEffect(() => {
    const socket = new OrderSocket({
      apiUrl,
      token,
      orderId,
      refetchOrder: () => refetchOrder(orderId),
      onLocation: setWorkerLocation,
      onStateChange: (state) => setConnectionState(orderId, state),
      onUnauthorized: () => endSession({ isSessionExpired: true }),
    });
    socket.open();

    return () => {
      socket.close();
      deleteLiveOrder(orderId);
    };
  }, [apiUrl, token, orderId]);
}
