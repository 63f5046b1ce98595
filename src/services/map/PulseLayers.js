import { CircleLayer, ShapeSource } from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../theme';
import { createPointCollection } from './geometry';

/** @import { Point } from './mapProps' */

const STEP_DURATION_MS = 900;
const TRANSITION = { duration: STEP_DURATION_MS, delay: 0 };
// A ring is invisible in the last and the first keyframe, so its return to the centre is not seen.
const KEYFRAMES = [
  { radius: 0, opacity: 0 },
  { radius: 50, opacity: 0.16 },
  { radius: 100, opacity: 0.13 },
  { radius: 150, opacity: 0.11 },
  { radius: 190, opacity: 0 },
];

/**
 * Rings that spread from `center`. JavaScript only steps the keyframes; Mapbox animates between them.
 * @param {{ center?: Point | null }} props
 * @returns {React.ReactNode}
 */
export default function PulseLayers({ center }) {
  const { colors } = useTheme();
  const [stepCount, setStepCount] = useState(0);
  const isAnimated = !useReducedMotion() && Boolean(center);

  useEffect(() => {
    if (!isAnimated) {
      return undefined;
    }
    const timer = setInterval(() => setStepCount((count) => count + 1), STEP_DURATION_MS);
    return () => clearInterval(timer);
  }, [isAnimated]);

  return (
    <ShapeSource id="pulse" shape={createPointCollection(center ? [center] : [])}>
      {KEYFRAMES.map((_keyframe, ringIndex) => {
        const { radius, opacity } = KEYFRAMES[(ringIndex + stepCount) % KEYFRAMES.length];
        return (
          <CircleLayer
            key={ringIndex}
            id={`pulse-ring-${ringIndex}`}
            style={{
              circleRadius: radius,
              circleRadiusTransition: TRANSITION,
              circleColor: colors.pickup,
              circleOpacity: opacity,
              circleOpacityTransition: TRANSITION,
              circleStrokeWidth: 1,
              circleStrokeColor: colors.pickup,
              circleStrokeOpacity: opacity * 3,
              circleStrokeOpacityTransition: TRANSITION,
            }}
          />
        );
      })}
    </ShapeSource>
  );
}
