/** @import { CameraTarget, Padding, Point } from './mapProps' */
/** @typedef {{ center: Point, zoom: number }} Viewport `center` is the centre of the whole view. */

const WORLD_SIZE_AT_ZOOM_0 = 512;
const SINGLE_POINT_ZOOM = 14;
const MAX_FIT_ZOOM = 15;
// Room for the labels of pins and workers, which stand above their points.
const MARGIN = { top: 68, bottom: 40, side: 76 };
// In a low strip of map the full margin would leave so little room that the pins overlap.
const COMPACT_MARGIN = { top: 48, bottom: 32, side: 76 };
const MAX_COMPACT_HEIGHT = 220;
const MIN_FIT_SIZE = 40;

/**
 * Returns the viewport that shows `camera.points` inside `padding`. The padding is applied here and
 * never passed to Mapbox, which would keep it for later camera moves (rnmapbox/maps#4217).
 * @param {CameraTarget} camera
 * @param {Padding} padding
 * @param {{ width: number, height: number }} size
 * @returns {Viewport}
 */
export function calculateViewport({ points, zoom }, padding, size) {
  const paddingOffset = (padding.bottom - padding.top) / 2;
  if (points.length === 1) {
    return shiftViewport({ center: points[0], zoom: zoom ?? SINGLE_POINT_ZOOM }, paddingOffset);
  }

  const positions = points.map(projectPoint);
  const xRange = getRange(positions.map(({ x }) => x));
  const yRange = getRange(positions.map(({ y }) => y));
  const visibleHeight = size.height - padding.top - padding.bottom;
  const margin = visibleHeight > MAX_COMPACT_HEIGHT ? MARGIN : COMPACT_MARGIN;
  const fitWidth = size.width - 2 * margin.side;
  const fitHeight = visibleHeight - margin.top - margin.bottom;
  const fittedZoom = Math.min(
    Math.log2(Math.max(fitWidth, MIN_FIT_SIZE) / xRange.length),
    Math.log2(Math.max(fitHeight, MIN_FIT_SIZE) / yRange.length),
    zoom ?? MAX_FIT_ZOOM,
  );
  const center = unprojectPosition({ x: xRange.midpoint, y: yRange.midpoint });
  const marginOffset = (margin.bottom - margin.top) / 2;
  return shiftViewport({ center, zoom: fittedZoom }, paddingOffset + marginOffset);
}

/**
 * Returns the point at the centre of the area inside `padding`.
 * @param {Viewport} viewport
 * @param {Padding} padding
 * @returns {Point & { zoom: number }}
 */
export function getVisibleCenter(viewport, padding) {
  const { center, zoom } = shiftViewport(viewport, (padding.top - padding.bottom) / 2);
  return { ...center, zoom };
}

function shiftViewport({ center, zoom }, downwardOffset) {
  const { x, y } = projectPoint(center);
  return { center: unprojectPosition({ x, y: y + downwardOffset / 2 ** zoom }), zoom };
}

function getRange(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { length: max - min, midpoint: (min + max) / 2 };
}

// Web Mercator, in screen points at zoom 0.
function projectPoint({ lat, lon }) {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    x: (lon / 360) * WORLD_SIZE_AT_ZOOM_0,
    y: (-mercatorY / (2 * Math.PI)) * WORLD_SIZE_AT_ZOOM_0,
  };
}

function unprojectPosition({ x, y }) {
  const mercatorY = (-y / WORLD_SIZE_AT_ZOOM_0) * 2 * Math.PI;
  return {
    lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
    lon: (x / WORLD_SIZE_AT_ZOOM_0) * 360,
  };
}
