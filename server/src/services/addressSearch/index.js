import { readCityCatalog } from '../../db/cityCatalog.js';
import { findCityMention, markCityNameAsFiller } from '../../domain/address/cityMention.js';
import { describeAddress, describePoint } from '../../domain/address/geocodedAddress.js';
import { listSurroundingGridCells } from '../../domain/address/gridCell.js';
import { findNeighbourHouse } from '../../domain/address/houseMatcher.js';
import { parseCoordinates, parseQuery } from '../../domain/address/queryParser.js';
import { compareHouses, rankAddresses, rankStreets } from '../../domain/address/ranking.js';
import { createTermLookups } from '../../domain/address/searchTerms.js';
import { calculateDistanceMeters, classifyPoint, getCityCenter } from '../../domain/serviceArea.js';
import { getCity } from '../cityService.js';
import * as queries from './addressQueries.js';

/** @import { Database } from '../../db/connection.js' */
/** @import { GeocodedAddress } from '../../domain/address/geocodedAddress.js' */

const MAX_SUGGESTION_COUNT = 8;
const MAX_DUPLICATE_DISTANCE_METERS = 500;
const MAX_REVERSE_DISTANCE_METERS = 100;

const CITY_CATALOG = readCityCatalog();

async function findMatches(db, city, interpretations) {
  const lookups = JSON.stringify(createTermLookups(interpretations, city.id));
  const streets = await queries.selectCandidateStreets(db, { lookups });
  const streetMatches = rankStreets(streets, interpretations, city.name);
  const keys = streetMatches.map(({ street, typedHouse }) => ({
    id: street.id,
    number: typedHouse?.number,
  }));
  const houses = await queries.selectNumberedHouses(db, { keys: JSON.stringify(keys) });
  return rankAddresses(streetMatches, houses, getCityCenter(city));
}

/** Returns the street at its closest house number, then the completions of the typed number. */
async function substituteMissingHouse(db, { street, typedHouse }) {
  const houses = await queries.selectStreetHouses(db, { streetId: street.id });
  const { lat, lon } = findNeighbourHouse(houses, typedHouse.number) ?? street;
  const completions = houses.filter((house) => house.number.startsWith(typedHouse.number));
  return [
    { ...street, lat, lon },
    ...completions.sort(compareHouses).map((house) => ({ ...street, ...house })),
  ];
}

async function findAddresses(db, city, interpretations) {
  const matches = await findMatches(db, city, markCityNameAsFiller(interpretations, city));
  const addresses = matches.map(({ street, house }) => ({ ...street, ...house }));
  const [bestMatch] = matches;
  if (!bestMatch?.typedHouse || bestMatch.house) return addresses;
  const [street, ...completions] = await substituteMissingHouse(db, bestMatch);
  const { houses = [], streets = [] } = Object.groupBy(addresses, ({ label }) =>
    label ? 'houses' : 'streets',
  );
  return [street, ...houses, ...completions, ...streets];
}

/** A street that crosses districts is stored once for each, and a house can span two grid cells. */
function isDuplicate(address, betterAddress) {
  if (address.name !== betterAddress.name) return false;
  if (address.label) {
    return (
      address.label === betterAddress.label &&
      calculateDistanceMeters(address, betterAddress) < MAX_DUPLICATE_DISTANCE_METERS
    );
  }
  return (
    address.locality === betterAddress.locality ||
    (!address.isSuburban && !betterAddress.isSuburban)
  );
}

async function suggestInCity(db, city, interpretations) {
  const addresses = [];
  for (const address of await findAddresses(db, city, interpretations)) {
    // The operator may have reduced the service area since the import.
    const { inServiceArea } = classifyPoint(city, address);
    if (inServiceArea && !addresses.some((other) => isDuplicate(address, other))) {
      addresses.push(address);
    }
    if (addresses.length === MAX_SUGGESTION_COUNT) break;
  }
  return addresses.map((address) => describeAddress(city, address));
}

async function suggestInNamedCity(db, city, interpretations) {
  const mention = findCityMention(
    interpretations,
    CITY_CATALOG.filter(({ id }) => id !== city.id),
  );
  if (!mention) return [];
  const [address] = mention.hasAddress
    ? await findAddresses(db, mention.city, interpretations)
    : [];
  if (address) return [describeAddress(city, address)];
  return [describePoint(city, getCityCenter(mention.city), mention.city.name)];
}

/**
 * Returns suggestions in a city's service area, best first. If the query names another city, the
 * best match there comes last, so that the app can say why it cannot be ordered.
 * @param {Database} db
 * @param {string} cityId
 * @param {string} query
 * @returns {Promise<GeocodedAddress[]>}
 */
export async function searchAddresses(db, cityId, query) {
  const point = parseCoordinates(query);
  if (point) return [await reverseGeocodePoint(db, cityId, point)];

  const city = await getCity(db, cityId);
  const interpretations = parseQuery(query);
  const suggestions = await suggestInCity(db, city, interpretations);
  const remoteSuggestions = await suggestInNamedCity(db, city, interpretations);
  return [...suggestions, ...remoteSuggestions.filter(({ inServiceArea }) => !inServiceArea)];
}

/**
 * Names a point after the nearest house, or by its coordinates. The result keeps the point's own
 * position, because the customer may have put the pin at an entrance.
 * @param {Database} db
 * @param {string} cityId
 * @param {{ lat: number, lon: number }} point
 * @returns {Promise<GeocodedAddress>}
 */
export async function reverseGeocodePoint(db, cityId, point) {
  const city = await getCity(db, cityId);
  const addresses = await queries.selectAddressesInCells(db, {
    gridCells: listSurroundingGridCells(point),
  });
  const [nearest] = addresses
    .map((address) => ({ address, distanceMeters: calculateDistanceMeters(point, address) }))
    .filter(({ distanceMeters }) => distanceMeters <= MAX_REVERSE_DISTANCE_METERS)
    .sort((left, right) => left.distanceMeters - right.distanceMeters);
  return nearest
    ? describeAddress(city, { ...nearest.address, ...point })
    : describePoint(city, point);
}
