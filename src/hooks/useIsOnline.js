import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** @returns {boolean} Whether the server is reachable. */
export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
