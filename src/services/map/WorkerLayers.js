import { CircleLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';

import { useStyles, useTheme } from '../../theme';
import { createPointCollection, isHeadingWest } from './geometry';
import { MARKER_SYMBOL_STYLE } from './markerStyles';
import { useGlidingWorkers } from './useGlidingWorkers';

/** @import { Worker } from './mapProps' */

const IS_VAN = ['==', ['get', 'kind'], 'van'];
const IS_MOVER = ['==', ['get', 'kind'], 'mover'];
const IS_STALE = ['to-boolean', ['get', 'isStale']];
const HAS_HEADING = ['has', 'heading'];
const HAS_PASSENGERS = ['has', 'passengerText'];
const HAS_LABEL = ['has', 'label'];
const BADGE_OFFSET = [20, 20];

/**
 * @param {{ workers: Worker[] }} props
 * @returns {React.ReactNode}
 */
export default function WorkerLayers({ workers }) {
  const { isDark } = useTheme();
  const styles = useStyles(createLayerStyles);
  const points = useGlidingWorkers(workers).map((worker) => createMarkerPoint(worker, isDark));
  return (
    <ShapeSource id="workers" shape={createPointCollection(points)}>
      <CircleLayer id="worker-halo" style={styles.halo} />
      <SymbolLayer id="worker-heading" filter={HAS_HEADING} style={styles.heading} />
      <CircleLayer id="mover-disc" filter={IS_MOVER} style={styles.moverDisc} />
      <SymbolLayer id="mover-initial" filter={IS_MOVER} style={styles.moverInitial} />
      <CircleLayer id="van-disc" filter={IS_VAN} style={styles.vanDisc} />
      <SymbolLayer id="van-image" filter={IS_VAN} style={styles.vanImage} />
      <CircleLayer id="passenger-badge" filter={HAS_PASSENGERS} style={styles.badge} />
      <SymbolLayer id="passenger-count" filter={HAS_PASSENGERS} style={styles.badgeText} />
      <SymbolLayer id="worker-label" filter={HAS_LABEL} style={styles.label} />
    </ShapeSource>
  );
}

// JSON drops the undefined properties, which is what the `has` filters test.
function createMarkerPoint(worker, isDark) {
  const { heading, passengerCount, label, isStale } = worker;
  const vanImage = isHeadingWest(heading) ? 'van-mirrored' : 'van';
  const labelImage = isDark ? 'label-light' : 'label-dark';
  return {
    ...worker,
    heading: Number.isFinite(heading) && !isStale ? heading : undefined,
    passengerText: passengerCount > 0 ? `+${passengerCount}` : undefined,
    label: label || undefined,
    vanImage: isStale ? 'van-stale' : vanImage,
    labelImage: isStale ? 'label-muted' : labelImage,
  };
}

function createLayerStyles(colors) {
  return {
    halo: {
      circleRadius: ['case', IS_VAN, 36, 26],
      circleColor: ['case', IS_STALE, colors.neutralSolid, colors.pickup],
      circleOpacity: 0.22,
    },
    heading: {
      iconImage: 'heading',
      iconAllowOverlap: true,
      iconRotate: ['get', 'heading'],
      iconOffset: ['case', IS_VAN, ['literal', [0, -33]], ['literal', [0, -23]]],
    },
    moverDisc: { circleRadius: 18, circleColor: colors.surface },
    moverInitial: {
      ...MARKER_SYMBOL_STYLE,
      textField: ['get', 'initial'],
      textColor: ['case', IS_STALE, colors.textSecondary, colors.text],
    },
    vanDisc: { circleRadius: 28, circleColor: colors.surface },
    vanImage: { iconImage: ['get', 'vanImage'], iconAllowOverlap: true },
    badge: {
      circleColor: ['case', IS_STALE, colors.neutralSolid, colors.pickupSolid],
      circleStrokeColor: colors.surface,
      circleRadius: 11,
      circleStrokeWidth: 2,
      circleTranslate: BADGE_OFFSET,
    },
    badgeText: {
      ...MARKER_SYMBOL_STYLE,
      textColor: colors.onSolid,
      textField: ['get', 'passengerText'],
      textSize: 12,
      textTranslate: BADGE_OFFSET,
    },
    label: {
      ...MARKER_SYMBOL_STYLE,
      iconImage: ['get', 'labelImage'],
      iconTextFit: 'width',
      textField: ['get', 'label'],
      textSize: 13,
      textColor: ['case', IS_STALE, colors.onSolid, colors.surface],
      textOffset: ['case', IS_VAN, ['literal', [0, -4.1]], ['literal', [0, -3.3]]],
    },
  };
}
