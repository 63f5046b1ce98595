import { extractCityMentions } from '../../domain/address/cityMention.js';
import { describeAddress, describePoint } from '../../domain/address/geocodedAddress.js';
import { listSurroundingGridCells } from '../../domain/address/gridCell.js';
import { findNeighbourHouse } from '../../domain/address/houseMatcher.js';
import { parseQuery } from '../../domain/address/queryParser.js';
import { compareHouses, rankAddresses, rankStreets } from '../../domain/address/ranking.js';
import { createTermLookups } from '../../domain/address/searchTerms.js';
import { calculateDistanceMeters } from '../../domain/serviceArea.js';
import { readCityCatalog } from '../../db/cityCatalog.js';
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
  const matchesWithHouse = streetMatches.filter((match) => match.typedHouse);
  const houses = await queries.selectNumberedHouses(db, {
    streetIds: matchesWithHouse.map((match) => match.street.id),
    numbers: [...new Set(matchesWithHouse.map((match) => match.typedHouse.number))],
  });
  return rankAddresses(streetMatches, houses);
}

/** Offers the street at the closest house number, then the houses that an unfinished number starts. */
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
  const matches = await findMatches(db, city, interpretations);
  const addresses = matches.map(({ street, house }) => ({ ...street, ...house }));
  const [bestMatch] = matches;
  if (!bestMatch?.typedHouse || bestMatch.house) return addresses;
  const [street, ...completions] = await substituteMissingHouse(db, bestMatch);
  const { houses = [], streets = [] } = Object.groupBy(addresses, ({ label }) =>
    label ? 'houses' : 'streets',
  );
  return [street, ...houses, ...completions, ...streets];
}

function isDuplicate(address, other) {
  return (
    address.text === other.text &&
    (address.kind === 'street' ||
      calculateDistanceMeters(address, other) < MAX_DUPLICATE_DISTANCE_METERS)
  );
}

async function suggestInCity(db, city, interpretations) {
  const withoutCityName = extractCityMentions(interpretations, city);
  const suggestions = [];
  for (const address of await findAddresses(db, city, [...withoutCityName, ...interpretations])) {
    const suggestion = describeAddress(city, address);
    // The operator may have reduced the service area since the import.
    if (suggestion.inServiceArea && !suggestions.some((other) => isDuplicate(suggestion, other))) {
      suggestions.push(suggestion);
    }
    if (suggestions.length === MAX_SUGGESTION_COUNT) break;
  }
  return suggestions;
}

async function suggestInNamedCity(db, city, interpretations) {
  for (const namedCity of CITY_CATALOG.filter(({ id }) => id !== city.id)) {
    const withoutCityName = extractCityMentions(interpretations, namedCity);
    if (withoutCityName.length > 0) {
      const [address] = await findAddresses(db, namedCity, withoutCityName);
      const center = { lat: namedCity.centerLat, lon: namedCity.centerLon };
      return [
        address ? describeAddress(city, address) : describePoint(city, center, namedCity.name),
      ];
    }
  }
  return [];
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
