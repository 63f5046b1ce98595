import { LineLayer, ShapeSource } from '@rnmapbox/maps';
import { useMemo } from 'react';

import { useTheme } from '../../theme';
import { createRouteCollection } from './geometry';
import { ROUTE_CASING_WIDTH, ROUTE_WIDTH } from './mapProps';

const ROUND_LINE_STYLE = { lineCap: 'round', lineJoin: 'round' };

/**
 * @param {{ polyline?: string | null }} props
 * @returns {React.ReactNode}
 */
export default function RouteLayers({ polyline }) {
  const { colors } = useTheme();
  const shape = useMemo(() => createRouteCollection(polyline), [polyline]);
  return (
    <ShapeSource id="route" shape={shape}>
      <LineLayer
        id="route-casing"
        style={{ ...ROUND_LINE_STYLE, lineColor: colors.surface, lineWidth: ROUTE_CASING_WIDTH }}
      />
      <LineLayer
        id="route-line"
        style={{ ...ROUND_LINE_STYLE, lineColor: colors.pickup, lineWidth: ROUTE_WIDTH }}
      />
    </ShapeSource>
  );
}
