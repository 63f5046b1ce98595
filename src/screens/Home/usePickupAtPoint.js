import { useEffect, useRef } from 'react';

import { fetchNearestAddress } from '../../api/geocode';
import { showErrorToast } from '../../components/ToastHost';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { useCurrentCity } from '../../hooks/useReferenceData';
import { useServices } from '../../hooks/useServices';
import { setStop, useDraftStore } from '../../stores/draftStore';

/**
 * Sets the pickup from a point on the map or from the phone's position. An empty pickup is filled
 * in without a prompt if the location permission is already granted.
 * @returns {{
 *   setPickupAtPoint: (point: { lat: number, lon: number }) => Promise<void>,
 *   setPickupAtCurrentPosition: () => Promise<void>,
 * }}
 */
export function usePickupAtPoint() {
  const { locationService } = useServices();
  const cityId = useCurrentCity().id;
  const pickup = useDraftStore((draft) => draft.pickup);
  const requestPosition = useCurrentPosition();
  const pendingPointRef = useRef(null);

  // A pickup or a city chosen in the meantime cancels the lookup in flight.
  useEffect(() => {
    pendingPointRef.current = null;
  }, [pickup, cityId]);

  useEffect(() => {
    if (pickup) return undefined;
    let isCancelled = false;
    findAddressWithoutPrompt(locationService, cityId).then((address) => {
      if (isCancelled || pendingPointRef.current) return;
      if (address?.inServiceArea) setStop(0, address);
    });
    return () => {
      isCancelled = true;
    };
  }, [pickup, locationService, cityId]);

  async function setPickupAtPoint(point) {
    pendingPointRef.current = point;
    try {
      const address = await fetchNearestAddress(cityId, point);
      if (pendingPointRef.current === point) setStop(0, address);
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function setPickupAtCurrentPosition() {
    const position = await requestPosition();
    if (position) await setPickupAtPoint(position);
  }

  return { setPickupAtPoint, setPickupAtCurrentPosition };
}

async function findAddressWithoutPrompt(locationService, cityId) {
  if ((await locationService.getPermissionStatus()) !== 'granted') return null;
  const position = await locationService.getCurrentPosition();
  // The customer did not ask for this lookup, so a failure only leaves the field empty.
  return position && fetchNearestAddress(cityId, position).catch(() => null);
}
