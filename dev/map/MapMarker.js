import { Marker } from 'maplibre-gl';
import { useEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

/** @import { Point } from '../../src/services/map/mapProps' */

/**
 * Anchors `children` at `point`. A move is a CSS transform animation, so the canvas is not redrawn.
 * @param {{ map: object, point: Point, glideDurationMs?: number, zIndex: number, children: React.ReactNode }} props
 * @returns {React.ReactNode}
 */
export default function MapMarker({
  map,
  point: { lat, lon },
  glideDurationMs = 0,
  zIndex,
  children,
}) {
  const contentRef = useRef(null);
  const [marker] = useState(() => {
    const element = document.createElement('div');
    element.style.zIndex = zIndex;
    return new Marker({ element, anchor: 'top-left' }).setLngLat([lon, lat]);
  });

  useEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker]);

  useEffect(() => {
    const offset = map.project(marker.getLngLat()).sub(map.project([lon, lat]));
    marker.setLngLat([lon, lat]);
    contentRef.current.animate(
      { transform: [`translate(${offset.x}px, ${offset.y}px)`, 'translate(0, 0)'] },
      // Adding to an unfinished glide avoids a jump.
      { duration: glideDurationMs, composite: 'add' },
    );
  }, [map, marker, lat, lon, glideDurationMs]);

  return createPortal(<div ref={contentRef}>{children}</div>, marker.getElement());
}
