import { i18n } from '../i18n';

/** @import { Pin, Point } from '../services/map/mapProps' */

/**
 * @param {Point[]} stops The pickup, then the drop-offs.
 * @returns {Pin[]} Map pins labelled with the letters of the app's alphabet.
 */
export function createStopPins(stops) {
  return stops.map(({ lat, lon }, stopIndex) => ({
    id: `stop-${stopIndex}`,
    lat,
    lon,
    label: i18n.t('map.stopLetters')[stopIndex],
    tone: stopIndex === 0 ? 'pickup' : 'dropoff',
  }));
}
