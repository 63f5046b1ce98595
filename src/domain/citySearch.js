/** @import { City } from '../api/schema' */

const normalizeName = (name) =>
  name
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/[^a-zа-я]/g, '');

/**
 * Matches Russian and English names, ignoring case, spaces and hyphens.
 * @param {City[]} cities
 * @param {string} searchText
 * @returns {City[]} A new array.
 */
export function filterCities(cities, searchText) {
  const searchKey = normalizeName(searchText);
  return cities.filter((city) =>
    [city.name, city.nameEn].some((name) => normalizeName(name).includes(searchKey)),
  );
}
