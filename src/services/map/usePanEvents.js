import { useRef } from 'react';
import { Platform } from 'react-native';

import { getVisibleCenter } from './viewport';

/** @import { MapProps } from './mapProps' */

/**
 * Turns the camera changes that the customer causes into `onPanStart` and `onPanEnd`. A pan ends
 * when the camera is steady: the map's idle event would also wait for tiles and for the pulse.
 * @param {Pick<MapProps, 'padding' | 'onPanStart' | 'onPanEnd'>} props
 * @returns {{ handleCameraChange: (state: object) => void, handleCameraSteady: () => void }}
 */
export function usePanEvents({ padding, onPanStart, onPanEnd }) {
  const viewportRef = useRef(null);
  const isPanningRef = useRef(false);

  function startPan() {
    if (!isPanningRef.current) {
      isPanningRef.current = true;
      onPanStart?.();
    }
  }

  function handleCameraChange({ gestures, properties }) {
    const [lon, lat] = properties.center;
    viewportRef.current = { center: { lat, lon }, zoom: properties.zoom };
    if (gestures.isGestureActive) {
      startPan();
    }
  }

  function handleCameraSteady() {
    // Android sends this event only after a gesture, and does not flag a double-tap zoom as one.
    if (Platform.OS === 'android' && viewportRef.current) {
      startPan();
    }
    if (isPanningRef.current) {
      isPanningRef.current = false;
      onPanEnd?.(getVisibleCenter(viewportRef.current, padding));
    }
  }

  return { handleCameraChange, handleCameraSteady };
}
