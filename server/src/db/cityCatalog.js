import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

/**
 * Returns the 36 cities with their default service areas, in display order.
 * @returns {import('../domain/serviceArea.js').City[]}
 */
export function readCityCatalog() {
  const csvText = readFileSync(new URL('cities.csv', import.meta.url), 'utf8');
  const rows = parse(csvText, { columns: true, cast: true, comment: '#' });
  return rows.map(({ minLon, minLat, maxLon, maxLat, ...city }) => ({
    ...city,
    bbox: [minLon, minLat, maxLon, maxLat],
  }));
}
