import { useMemo, useState } from 'react';

import { useCurrentCity } from '../../hooks/useReferenceData';
import { decodePolyline } from '../../services/map/geometry';

/**
 * Frames the route or, without one, the pickup or the city centre. The map moves whenever
 * `camera` is a new object, which `resetCamera` forces.
 * @param {import('../../stores/draftStore').Draft} draft
 * @param {import('./useQuote').Quote} quote
 * @returns {{ camera: object, resetCamera: (zoom?: number) => void }}
 */
export function useHomeCamera({ pickup, dropoffs }, { hasRoute, estimateList }) {
  const { centerLat, centerLon } = useCurrentCity();
  const [cameraOptions, setCameraOptions] = useState({});
  const routePolyline = estimateList?.route.polyline ?? '';

  const camera = useMemo(() => {
    if (hasRoute) return { points: [pickup, ...dropoffs, ...decodePolyline(routePolyline)] };
    return { ...cameraOptions, points: [pickup ?? { lat: centerLat, lon: centerLon }] };
  }, [hasRoute, pickup, dropoffs, routePolyline, centerLat, centerLon, cameraOptions]);

  return { camera, resetCamera: (zoom) => setCameraOptions({ zoom }) };
}
