import { classifyPoint } from '../serviceArea.js';

/** @import { City, Point } from '../serviceArea.js' */

/**
 * @typedef {object} GeocodedAddress
 * @property {string} text
 * @property {string} title
 * @property {string} locality
 * @property {'house' | 'street' | 'point'} kind
 * @property {number} lat
 * @property {number} lon
 * @property {boolean} inCity
 * @property {number} kmOutsideCity
 * @property {boolean} inServiceArea
 */

const COORDINATE_DIGIT_COUNT = 5;

/**
 * Describes a house, or the street itself if `label` is missing.
 * @param {City} city The city that the customer orders in.
 * @param {{ name: string, locality: string, label?: string } & Point} address
 * @returns {GeocodedAddress}
 */
export function describeAddress(city, { name, locality, label, lat, lon }) {
  const title = label ? `${name}, ${label}` : name;
  // A house with no street has its locality's name as the street: «Усады, 5».
  const prefixes = locality.split(', ').filter((part) => !['', city.name, name].includes(part));
  const text = [...prefixes, title].join(', ');
  const kind = label ? 'house' : 'street';
  return { text, title, locality, kind, lat, lon, ...classifyPoint(city, { lat, lon }) };
}

/**
 * Describes a point that has no address, by default as its coordinates.
 * @param {City} city
 * @param {Point} point
 * @param {string} [name]
 * @returns {GeocodedAddress}
 */
export function describePoint(city, { lat, lon }, name) {
  const text =
    name ?? [lat, lon].map((degrees) => degrees.toFixed(COORDINATE_DIGIT_COUNT)).join(', ');
  return {
    text,
    title: text,
    locality: '',
    kind: 'point',
    lat,
    lon,
    ...classifyPoint(city, { lat, lon }),
  };
}
