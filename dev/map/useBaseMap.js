import axios from 'axios';
import { useEffect, useEffectEvent, useState } from 'react';

/** @import { MapProps, Point } from '../../src/services/map/mapProps' */

const LOAD_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 5000;
// A camera that moves less than this stays in its city: no two cities are this close.
const SAME_CITY_DEGREES = 0.3;

/**
 * Downloads the base map of the city around `point`, retrying until it succeeds.
 * @param {string} apiUrl
 * @param {Point | undefined} point
 * @param {MapProps['onLoadStateChange']} onLoadStateChange
 * @returns {{ url: string | null, isLoading: boolean }} `url` is an object URL of the GeoJSON.
 */
export function useBaseMap(apiUrl, point, onLoadStateChange) {
  const [cityPoint, setCityPoint] = useState(point);
  const [baseMap, setBaseMap] = useState({ url: null, isLoading: true });
  const reportLoadState = useEffectEvent((state) => onLoadStateChange?.(state));

  if (point && !isSameCity(point, cityPoint)) {
    setCityPoint(point);
  }

  useEffect(() => {
    if (!cityPoint) {
      return undefined;
    }
    let isActive = true;
    let retryTimer;
    let objectUrl = null;

    async function loadBaseMap() {
      const blob = await fetchBaseMap(apiUrl, cityPoint).catch(() => null);
      if (!isActive) {
        return;
      }
      if (blob) {
        objectUrl = URL.createObjectURL(blob);
      } else {
        retryTimer = setTimeout(loadBaseMap, RETRY_DELAY_MS);
      }
      setBaseMap({ url: objectUrl, isLoading: false });
      reportLoadState(blob ? 'loaded' : 'failed');
    }

    loadBaseMap();
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
      URL.revokeObjectURL(objectUrl);
    };
  }, [apiUrl, cityPoint]);

  return baseMap;
}

function isSameCity(point, cityPoint) {
  return (
    Boolean(cityPoint) &&
    Math.hypot(point.lat - cityPoint.lat, point.lon - cityPoint.lon) < SAME_CITY_DEGREES
  );
}

async function fetchBaseMap(apiUrl, { lat, lon }) {
  const response = await axios.get(`${apiUrl}/dev/base-map`, {
    params: { lat, lon },
    responseType: 'blob',
    timeout: LOAD_TIMEOUT_MS,
  });
  return response.data;
}
