import { CameraGestureObserver, Images, MapView } from '@rnmapbox/maps';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import MapCamera from './MapCamera';
import { createMapboxStyle } from './mapboxStyle';
import { MARKER_IMAGES } from './markerStyles';
import PinLayers from './PinLayers';
import PulseLayers from './PulseLayers';
import RouteLayers from './RouteLayers';
import { useLoadState } from './useLoadState';
import { usePanEvents } from './usePanEvents';
import WorkerLayers from './WorkerLayers';

/** @import { MapProps } from './mapProps' */

const LOGO_WIDTH = 88;
const NO_WORKERS = [];

/**
 * Markers are style layers, because MarkerView can be invisible on Android (rnmapbox/maps#4206).
 * Layers stack in the order in which they mount, so they all stay mounted while empty.
 * @param {MapProps} props
 * @returns {React.ReactNode}
 */
export default function MapboxMap({
  camera,
  padding,
  pins = [],
  routePolyline,
  pulseCenter,
  workers = NO_WORKERS,
  onPanStart,
  onPanEnd,
  onLoadStateChange,
}) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const mapRef = useRef(null);
  const [size, setSize] = useState(null);
  const styleJson = useMemo(
    () => JSON.stringify(createMapboxStyle(colors, i18n.language)),
    [colors, i18n.language],
  );
  const { handleCameraChange, handleCameraSteady } = usePanEvents({
    padding,
    onPanStart,
    onPanEnd,
  });
  useLoadState(mapRef, onLoadStateChange);

  return (
    <View
      accessibilityLabel={t('map.label')}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapLand }]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <MapView
        ref={mapRef}
        testID="map"
        style={StyleSheet.absoluteFill}
        styleJSON={styleJson}
        projection="mercator"
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        // Android's SurfaceView does not fade or move with a screen transition.
        surfaceView={false}
        logoPosition={{ left: spacing.sm, bottom: padding.bottom + spacing.sm }}
        attributionPosition={{ left: spacing.sm + LOGO_WIDTH, bottom: padding.bottom + spacing.sm }}
        onCameraChanged={handleCameraChange}
      >
        <CameraGestureObserver onMapSteady={handleCameraSteady} />
        <Images images={MARKER_IMAGES} />
        <PulseLayers center={pulseCenter} />
        <RouteLayers polyline={routePolyline} />
        <PinLayers pins={pins} />
        <WorkerLayers workers={workers} />
        {size && <MapCamera camera={camera} padding={padding} size={size} />}
      </MapView>
    </View>
  );
}
