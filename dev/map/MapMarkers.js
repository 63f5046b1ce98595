import { Image } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import vanImage from '../../assets/map/van.svg';
import { isHeadingWest } from '../../src/services/map/geometry';
import { GLIDE_DURATION_MS } from '../../src/services/map/mapProps';
import MapMarker from './MapMarker';

/** @import { Pin, Point, Worker } from '../../src/services/map/mapProps' */

const VAN_SIZE = { width: 48, height: 27 };

/**
 * @param {{ map: object, pins?: Pin[], pulseCenter?: Point | null, workers?: Worker[] }} props
 * @returns {React.ReactNode}
 */
export default function MapMarkers({ map, pins = [], pulseCenter, workers = [] }) {
  const glideDurationMs = useReducedMotion() ? 0 : GLIDE_DURATION_MS;
  return (
    <>
      {pulseCenter && (
        <MapMarker map={map} point={pulseCenter} zIndex={1}>
          <div className="map-pulse" />
          <div className="map-pulse" />
          <div className="map-pulse" />
        </MapMarker>
      )}
      {pins.map((pin) => (
        <MapMarker key={pin.id} map={map} point={pin} zIndex={3}>
          <div
            className="map-pin"
            data-testid="map-pin"
            data-tone={pin.tone}
            data-lat={pin.lat}
            data-lon={pin.lon}
          >
            <div className="map-pin-label">{pin.label}</div>
            <div className="map-pin-stem" />
            <div className="map-pin-ring" />
          </div>
        </MapMarker>
      ))}
      {workers.map((worker) => (
        <MapMarker
          key={worker.id}
          map={map}
          point={worker}
          glideDurationMs={glideDurationMs}
          zIndex={worker.kind === 'van' ? 5 : 4}
        >
          <WorkerBadge worker={worker} />
        </MapMarker>
      ))}
    </>
  );
}

function WorkerBadge({ worker }) {
  const { lat, lon, heading, kind, initial, passengerCount, label, isStale } = worker;
  return (
    <div
      className="map-worker"
      data-testid="worker-marker"
      data-kind={kind}
      data-lat={lat}
      data-lon={lon}
      data-stale={isStale}
    >
      {Number.isFinite(heading) && !isStale && (
        <div className="map-worker-heading" style={{ rotate: `${heading}deg` }} />
      )}
      {kind === 'van' ? (
        <div className="map-worker-van" data-mirrored={isHeadingWest(heading)}>
          <Image source={vanImage} style={VAN_SIZE} />
        </div>
      ) : (
        initial
      )}
      {passengerCount > 0 && <div className="map-worker-count">+{passengerCount}</div>}
      {label && <div className="map-worker-label">{label}</div>}
    </div>
  );
}
