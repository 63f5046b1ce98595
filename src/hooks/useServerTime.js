import { useEffect, useState } from 'react';

import { getServerTime } from '../api/serverClock';

/**
 * Returns the server's time and re-renders the caller every `intervalMs`.
 * @param {number} intervalMs
 * @returns {Date}
 */
export function useServerTime(intervalMs) {
  const [time, setTime] = useState(getServerTime);

  useEffect(() => {
    const intervalId = setInterval(() => setTime(getServerTime()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  return time;
}
