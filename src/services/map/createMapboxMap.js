import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

import MapboxMap from './MapboxMap';
import UnavailableMap from './UnavailableMap';

/** @import { MapProps } from './mapProps' */

/**
 * Creates `services.MapView`. Without `accessToken` the native view is never mounted, because the
 * Android SDK throws; the map is then blank and reports 'failed'.
 * @param {{ accessToken?: string }} options
 * @returns {React.ComponentType<MapProps>}
 */
export function createMapboxMap({ accessToken }) {
  if (!accessToken) {
    return UnavailableMap;
  }
  setAccessToken(accessToken);
  setTelemetryEnabled(false);
  return MapboxMap;
}
