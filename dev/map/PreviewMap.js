import 'maplibre-gl/dist/maplibre-gl.css';
import './previewMap.css';

import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { CAMERA_DURATION_MS } from '../../src/services/map/mapProps';
import { calculateViewport, getVisibleCenter } from '../../src/services/map/viewport';
import { fonts, useTheme } from '../../src/theme';
import MapMarkers from './MapMarkers';
import { createPreviewStyle } from './previewStyle';
import { useBaseMap } from './useBaseMap';
import { useMapLibre } from './useMapLibre';

/** @import { MapProps } from '../../src/services/map/mapProps' */

/**
 * The browser's stand-in for the Mapbox map. End-to-end tests read its `data-` attributes.
 * @param {MapProps & { apiUrl: string }} props
 * @returns {React.ReactNode}
 */
export default function PreviewMap({
  apiUrl,
  camera,
  padding,
  pins,
  routePolyline,
  pulseCenter,
  workers,
  onPanStart,
  onPanEnd,
  onLoadStateChange,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { map, attachContainer } = useMapLibre();
  const baseMap = useBaseMap(apiUrl, camera?.points[0], onLoadStateChange);
  usePanEvents(map, { padding, onPanStart, onPanEnd });
  useCamera(map, camera, padding);

  useEffect(() => {
    map?.getCanvas().setAttribute('aria-label', t('map.label'));
  }, [map, t]);

  useEffect(() => {
    if (!map || baseMap.isLoading) {
      return undefined;
    }
    setDataAttributes(map, { idle: false });
    map.setStyle(createPreviewStyle({ colors, baseMapUrl: baseMap.url, routePolyline }));
    map.triggerRepaint();
    return map.on('idle', () => setDataAttributes(map, { idle: true })).unsubscribe;
  }, [map, colors, baseMap.isLoading, baseMap.url, routePolyline]);

  return (
    <div className="preview-map" style={createCustomProperties(colors)}>
      <div ref={attachContainer} data-testid="map" />
      {map && <MapMarkers map={map} pins={pins} pulseCenter={pulseCenter} workers={workers} />}
    </div>
  );
}

function useCamera(map, camera, { top, bottom }) {
  useEffect(() => {
    if (!map || !camera) {
      return undefined;
    }
    let fittedSizeKey;

    function fitCamera() {
      const { clientWidth: width, clientHeight: height } = map.getContainer();
      // A screen under another one has no size, and keeps its camera when it is shown again.
      if (width === 0 || fittedSizeKey === `${width}x${height}`) {
        return;
      }
      fittedSizeKey = `${width}x${height}`;
      moveCamera(map, calculateViewport(camera, { top, bottom }, { width, height }));
    }

    fitCamera();
    return map.on('resize', fitCamera).unsubscribe;
  }, [map, camera, top, bottom]);
}

/** Frames are costly without a GPU, so a map that is still drawing its last view jumps instead. */
function moveCamera(map, { center, zoom }) {
  const distancePx = map.project(center).dist(map.project(map.getCenter()));
  if (distancePx < 0.1 && Math.abs(zoom - map.getZoom()) < 0.001 && !map.isMoving()) {
    return;
  }
  const isAnimated = map.getContainer().dataset.idle === 'true' || map.isMoving();
  map.easeTo({ center, zoom, duration: isAnimated ? CAMERA_DURATION_MS : 0 });
}

function usePanEvents(map, { padding, onPanStart, onPanEnd }) {
  const isPanningRef = useRef(false);

  const handleMoveStart = useEffectEvent(({ originalEvent }) => {
    setDataAttributes(map, { idle: false });
    if (originalEvent) {
      isPanningRef.current = true;
      onPanStart?.();
    }
  });

  const handleMoveEnd = useEffectEvent(() => {
    const { lat, lng: lon } = map.getCenter();
    const center = getVisibleCenter({ center: { lat, lon }, zoom: map.getZoom() }, padding);
    setDataAttributes(map, { centerLat: center.lat, centerLon: center.lon });
    if (isPanningRef.current) {
      isPanningRef.current = false;
      onPanEnd?.(center);
    }
  });

  useEffect(() => map?.on('movestart', (event) => handleMoveStart(event)).unsubscribe, [map]);
  useEffect(() => map?.on('moveend', () => handleMoveEnd()).unsubscribe, [map]);
}

function setDataAttributes(map, attributes) {
  Object.assign(map.getContainer().dataset, attributes);
}

function createCustomProperties(colors) {
  const tokens = Object.entries({ ...colors, fontFamily: fonts.semibold });
  return Object.fromEntries(tokens.map(([name, value]) => [`--${name}`, value]));
}
