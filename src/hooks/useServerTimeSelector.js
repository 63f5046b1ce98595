import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getServerTime } from '../api/serverClock';

const TICK_INTERVAL_MS = 1_000;

/**
 * Derives a value from the server's time, and re-renders the caller only when that value changes.
 * @template Value
 * @param {(nowMs: number) => Value} selectValue Returns a primitive or an array of primitives.
 * @returns {Value}
 */
export function useServerTimeSelector(selectValue) {
  const selectStableValue = useShallow(selectValue);
  return useSyncExternalStore(subscribeToTicks, () => selectStableValue(getServerTime().getTime()));
}

function subscribeToTicks(onTick) {
  const intervalId = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
