/** @typedef {{ lat: number, lon: number }} Point */

/** @typedef {{ top: number, bottom: number }} Padding The map's edges that the screen covers. */

/**
 * @typedef {object} CameraTarget
 * @property {Point[]} points
 * @property {number} [zoom] The zoom for a single point, and the maximum zoom for several.
 */

/** @typedef {Point & { id: string, label: string, tone: 'pickup' | 'dropoff' | 'muted' }} Pin */

/**
 * @typedef {object} Worker
 * @property {string} id
 * @property {number} lat
 * @property {number} lon
 * @property {number | null} heading Degrees clockwise from north.
 * @property {'van' | 'mover'} kind
 * @property {string} initial Shown on a mover's marker.
 * @property {number} passengerCount The movers riding in the van.
 * @property {string | null} label Shown above the marker.
 * @property {boolean} isStale
 */

/**
 * The props of `services.MapView`, which fills its parent.
 * @typedef {object} MapProps
 * @property {CameraTarget | null} camera Fitted whenever its identity or `padding` changes. Null
 *   leaves the camera where it is.
 * @property {Padding} padding
 * @property {Pin[]} [pins]
 * @property {string | null} [routePolyline]
 * @property {Point | null} [pulseCenter]
 * @property {Worker[]} [workers]
 * @property {() => void} [onPanStart]
 * @property {(center: Point & { zoom: number }) => void} [onPanEnd] Receives the centre of the
 *   area inside `padding`.
 * @property {(state: 'loaded' | 'failed') => void} [onLoadStateChange] A failed map can still load.
 */

export const CAMERA_DURATION_MS = 600;
export const GLIDE_DURATION_MS = 1000;
export const ROUTE_WIDTH = 5;
export const ROUTE_CASING_WIDTH = 9;
