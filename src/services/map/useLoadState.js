import { useEffect, useEffectEvent, useState } from 'react';

/** @import { MapProps } from './mapProps' */

const LOAD_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 1500;
const TILE_LAYER_IDS = ['water', 'park', 'minor', 'street', 'major'];

/**
 * Reports 'failed' after a timeout, and 'loaded' whenever tiles are first drawn, even after that.
 * It polls the drawn features: the error event does not fire on Android (rnmapbox/maps#4322), and
 * the load event fires only once on iOS and does not say whether any tile arrived.
 * @param {React.RefObject<object>} mapRef
 * @param {MapProps['onLoadStateChange']} onLoadStateChange
 */
export function useLoadState(mapRef, onLoadStateChange) {
  const [isLoaded, setIsLoaded] = useState(false);
  const reportLoadState = useEffectEvent((state) => onLoadStateChange?.(state));

  useEffect(() => {
    if (isLoaded) {
      reportLoadState('loaded');
      return undefined;
    }
    const timeoutTimer = setTimeout(() => reportLoadState('failed'), LOAD_TIMEOUT_MS);
    const pollTimer = setInterval(async () => {
      if (await hasDrawnTiles(mapRef.current)) {
        setIsLoaded(true);
      }
    }, POLL_INTERVAL_MS);
    return () => {
      clearTimeout(timeoutTimer);
      clearInterval(pollTimer);
    };
  }, [mapRef, isLoaded]);
}

async function hasDrawnTiles(map) {
  try {
    const { features } = await map.queryRenderedFeaturesInRect([], [], TILE_LAYER_IDS);
    return features.length > 0;
  } catch {
    // The query rejects until the native view exists.
    return false;
  }
}
