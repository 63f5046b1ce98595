import { createStopPins } from '../../components/stopPins';
import { getEtaMinutes, partitionMovers } from '../../domain/crewTracking';
import { calculateDistanceMeters } from '../../domain/distance';
import { isCrewApproaching } from '../../domain/orderProgress';
import { getStops } from '../../domain/stops';
import { i18n } from '../../i18n';
import { formatDuration } from '../../i18n/format';
import { decodePolyline } from '../../services/map/geometry';

/** @import { Order } from '../../api/schema' */
/** @import { LiveCrewMember } from '../../domain/crewTracking' */
/** @import { MapProps } from '../../services/map/mapProps' */

const MARKER_OVERLAP_METERS = 80;

/**
 * Chooses what the map shows in the order's status.
 * @param {Order} order
 * @param {LiveCrewMember[]} crew
 * @param {string | null} approachPolyline The road from the van to the pickup.
 * @returns {Pick<MapProps, 'camera' | 'pins' | 'routePolyline' | 'pulseCenter' | 'workers'>}
 */
export function createMapContent(order, crew, approachPolyline) {
  const pins = createStopPins(getStops(order));
  const [pickupPin] = pins;
  const workers = createWorkerMarkers(order, crew);

  if (order.status === 'searching') {
    return addCamera({ pins: [pickupPin], pulseCenter: order.pickup });
  }
  if (order.status === 'no_crew') {
    return addCamera({ pins: [{ ...pickupPin, tone: 'muted' }] });
  }
  if (isCrewApproaching(order)) {
    return addCamera({ pins: [pickupPin], workers, routePolyline: approachPolyline });
  }
  if (order.status === 'arrived') {
    return addCamera({ pins: removeCoveredPins([pickupPin], workers), workers });
  }
  return addCamera({
    pins: removeCoveredPins(pins, workers),
    workers,
    routePolyline: order.routePolyline,
  });
}

// The marker of a van parked at a stop would hide half of that stop's pin.
function removeCoveredPins(pins, workers) {
  return pins.filter((pin) =>
    workers.every((worker) => calculateDistanceMeters(worker, pin) > MARKER_OVERLAP_METERS),
  );
}

function addCamera({ pins, workers = [], routePolyline = null, pulseCenter = null }) {
  const points = [...pins, ...workers, ...decodePolyline(routePolyline ?? '')];
  return { pins, workers, routePolyline, pulseCenter, camera: { points } };
}

function createWorkerMarkers(order, crew) {
  const [driver] = crew;
  const { passengers, loneMovers } = partitionMovers(crew);
  const markedMembers = driver?.location ? [driver, ...loneMovers] : loneMovers;

  return markedMembers.map((member) => ({
    id: member.id,
    lat: member.location.lat,
    lon: member.location.lon,
    heading: member.location.heading,
    kind: member === driver ? 'van' : 'mover',
    initial: Array.from(member.displayName.toUpperCase())[0],
    passengerCount: member === driver ? passengers.length : 0,
    label: formatMarkerLabel(order, member),
    isStale: member.isStale,
  }));
}

function formatMarkerLabel(order, member) {
  if (member.isStale) return i18n.t('activeOrder.locationUpdating');
  // The van's last point before arrival still carries its ETA to the pickup.
  if (member.role === 'driver' && order.status === 'arrived') return null;
  const etaMinutes = getEtaMinutes(member);
  return etaMinutes && formatDuration(etaMinutes);
}
