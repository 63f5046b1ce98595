import { CircleLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';

import { useTheme } from '../../theme';
import { createPointCollection } from './geometry';
import { MARKER_SYMBOL_STYLE } from './markerStyles';

/** @import { Pin } from './mapProps' */

const TONE_TOKENS = { pickup: 'pickupSolid', dropoff: 'dropoffSolid', muted: 'neutralSolid' };

/**
 * @param {{ pins: Pin[] }} props
 * @returns {React.ReactNode}
 */
export default function PinLayers({ pins }) {
  const { colors } = useTheme();
  const points = pins.map(({ lat, lon, label, tone }) => ({
    lat,
    lon,
    label,
    image: `pin-${tone}`,
    color: colors[TONE_TOKENS[tone]],
  }));
  return (
    <ShapeSource id="pins" shape={createPointCollection(points)}>
      <SymbolLayer
        id="pin-label"
        style={{
          ...MARKER_SYMBOL_STYLE,
          iconImage: ['get', 'image'],
          iconTextFit: 'width',
          textField: ['get', 'label'],
          textColor: colors.onSolid,
          textOffset: [0, -2.2],
        }}
      />
      <CircleLayer
        id="pin-ring"
        style={{
          circleRadius: 3.5,
          circleColor: colors.onSolid,
          circleStrokeWidth: 3,
          circleStrokeColor: ['to-color', ['get', 'color']],
        }}
      />
    </ShapeSource>
  );
}
