import { Camera } from '@rnmapbox/maps';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CAMERA_DURATION_MS } from './mapProps';
import { calculateViewport } from './viewport';

/** @import { CameraTarget, Padding } from './mapProps' */

/**
 * The only owner of the camera. It calls `setCamera`, because Camera's props would ignore a return
 * to the same target after the customer has panned away.
 * @param {{ camera: CameraTarget | null, padding: Padding, size: { width: number, height: number } }} props
 * @returns {React.ReactNode}
 */
export default function MapCamera({ camera, padding, size }) {
  const { top, bottom } = padding;
  const { width, height } = size;
  const cameraRef = useRef(null);
  const hasFittedRef = useRef(false);
  const isMotionReduced = useReducedMotion();

  const stop = useMemo(() => {
    if (!camera) {
      return undefined;
    }
    const { center, zoom } = calculateViewport(camera, { top, bottom }, { width, height });
    return { centerCoordinate: [center.lon, center.lat], zoomLevel: zoom };
  }, [camera, top, bottom, width, height]);
  const [initialStop] = useState(stop);

  useEffect(() => {
    if (!stop) {
      return;
    }
    const isAnimated = hasFittedRef.current && !isMotionReduced;
    hasFittedRef.current = true;
    cameraRef.current.setCamera({
      ...stop,
      animationMode: isAnimated ? 'easeTo' : 'none',
      animationDuration: isAnimated ? CAMERA_DURATION_MS : 0,
    });
  }, [stop, isMotionReduced]);

  return <Camera ref={cameraRef} defaultSettings={initialStop} />;
}
