import { useMemo } from 'react';

import { getLatestLocation, isLocationStale } from '../domain/crewTracking';
import { useLiveOrder } from '../stores/liveOrderStore';
import { useServerTimeSelector } from './useServerTimeSelector';

/** @import { Order } from '../api/schema' */
/** @import { LiveCrewMember } from '../domain/crewTracking' */

/**
 * Re-renders the caller on every position event, so only small components should call it.
 * @param {Order} order
 * @returns {LiveCrewMember[]} The driver first.
 */
export function useLiveCrew({ id, crew }) {
  const locationByWorkerId = useLiveOrder(id, (liveOrder) => liveOrder.locationByWorkerId);
  const locations = useMemo(
    () => crew.map((member) => getLatestLocation(member.location, locationByWorkerId[member.id])),
    [crew, locationByWorkerId],
  );
  const staleFlags = useServerTimeSelector((nowMs) =>
    locations.map((location) => location !== null && isLocationStale(location, nowMs)),
  );
  return useMemo(
    () =>
      crew.map((member, index) => ({
        ...member,
        location: locations[index],
        isStale: staleFlags[index],
      })),
    [crew, locations, staleFlags],
  );
}
