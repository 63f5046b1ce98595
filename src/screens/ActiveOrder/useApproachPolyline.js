import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchDrivingRoute } from '../../api/drivingRoute';
import { isCrewApproaching } from '../../domain/orderProgress';
import { getRemainingRoute } from '../../domain/remainingRoute';

/** @import { CrewMember, Order } from '../../api/schema' */

const REROUTE_INTERVAL_MS = 15_000;

/**
 * Returns the road from the van to the pickup. The route is requested once and shortened as the
 * van moves; it is requested again only while the van is off it.
 * @param {Order} order
 * @param {CrewMember | undefined} driver
 * @returns {string | null}
 */
export function useApproachPolyline(order, driver) {
  const vanLocation = isCrewApproaching(order) ? driver.location : null;

  function getPolyline(route) {
    // An approximate route is a straight line, which the van does not follow.
    if (!vanLocation || !route || route.isApproximate) return null;
    return getRemainingRoute(route.polyline, vanLocation);
  }

  const { data: route } = useQuery({
    queryKey: ['approachRoute', order.id, driver?.id],
    queryFn: vanLocation
      ? () => fetchDrivingRoute(order.cityId, vanLocation, order.pickup)
      : skipToken,
    refetchInterval: (query) => (getPolyline(query.state.data) ? false : REROUTE_INTERVAL_MS),
  });
  return getPolyline(route);
}
