import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { useCallback, useState } from 'react';

// dev/metro.config.js copies the worker from the installed package into dev/public.
setWorkerUrl('/maplibre-gl-worker.mjs');

/**
 * Creates a north-up MapLibre map in the element that gets `attachContainer` as its ref.
 * @returns {{ map: MapLibreMap | null, attachContainer: (container: HTMLElement) => () => void }}
 */
export function useMapLibre() {
  const [map, setMap] = useState(null);

  const attachContainer = useCallback((container) => {
    const createdMap = new MapLibreMap({
      container,
      attributionControl: false,
      dragRotate: false,
      maxPitch: 0,
      maxZoom: 18,
      fadeDuration: 0,
    });
    createdMap.touchZoomRotate.disableRotation();
    createdMap.keyboard.disableRotation();
    setMap(createdMap);
    return () => createdMap.remove();
  }, []);

  return { map, attachContainer };
}
