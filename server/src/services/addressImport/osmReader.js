import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';
import RBush from 'rbush';
import { exportOsmFeatures } from './osmiumExport.js';

/** @import { SourceRecord } from './recordValidator.js' */

const SETTLEMENT_TYPES = ['city', 'town', 'village', 'hamlet'];
const DISTRICT_TYPES = ['suburb', 'allotments'];

/** How far a settlement mapped only as a point is taken to extend: about 1.5 km. */
const SETTLEMENT_POINT_MARGIN_DEGREES = 0.02;

/** A corner house carries its second address in one of two tagging schemes. */
const ADDRESS_TAGS = [
  { house: 'addr:housenumber', streets: ['addr:street', 'addr:place'] },
  { house: 'addr2:housenumber', streets: ['addr2:street', 'addr2:place'] },
  { house: 'addr:housenumber2', streets: ['addr:street2', 'addr:street'] },
];

function calculateBounds({ type, coordinates }, marginDegrees = 0) {
  const positions = type === 'Point' ? [coordinates] : coordinates.flat(2);
  const [longitudes, latitudes] = [0, 1].map((axis) =>
    Float64Array.from(positions, (position) => position[axis]).sort(),
  );
  return {
    minX: longitudes[0] - marginDegrees,
    minY: latitudes[0] - marginDegrees,
    maxX: longitudes.at(-1) + marginDegrees,
    maxY: latitudes.at(-1) + marginDegrees,
  };
}

function calculateBoundsArea({ minX, minY, maxX, maxY }) {
  return (maxX - minX) * (maxY - minY);
}

async function loadLocalityIndex(filePath) {
  const localityIndex = new RBush();
  for await (const { geometry, properties } of exportOsmFeatures(filePath, ['place', 'name'])) {
    const { place: type, name } = properties;
    if (name && [...SETTLEMENT_TYPES, ...DISTRICT_TYPES].includes(type)) {
      const marginDegrees = geometry.type === 'Point' ? SETTLEMENT_POINT_MARGIN_DEGREES : 0;
      localityIndex.insert({ ...calculateBounds(geometry, marginDegrees), geometry, type, name });
    }
  }
  return localityIndex;
}

function findLocalityName(localityIndex, position, tags) {
  const localities = localityIndex.search(
    calculateBounds({ type: 'Point', coordinates: position }),
  );
  const polygons = localities
    .filter(
      ({ geometry }) => geometry.type !== 'Point' && booleanPointInPolygon(position, geometry),
    )
    .sort((left, right) => calculateBoundsArea(left) - calculateBoundsArea(right));
  const points = localities
    .filter(({ geometry }) => geometry.type === 'Point')
    .sort((left, right) => distance(position, left.geometry) - distance(position, right.geometry));

  const settlement = [...polygons, ...points].find(({ type }) => SETTLEMENT_TYPES.includes(type));
  const district = polygons.find(({ type }) => DISTRICT_TYPES.includes(type));
  const names = new Set([tags['addr:city'] ?? settlement?.name, district?.name]);
  return [...names].filter(Boolean).join(', ');
}

/**
 * Streams the addresses of an `.osm.pbf` file. Most houses have no `addr:city`, so the file is read
 * twice: first for the settlements, then for the houses.
 * @param {string} filePath
 * @returns {AsyncGenerator<SourceRecord>}
 */
export async function* readOsmRecords(filePath) {
  const localityIndex = await loadLocalityIndex(filePath);
  for await (const { geometry, properties: tags } of exportOsmFeatures(filePath, ['addr*'])) {
    const { minX, minY, maxX, maxY } = calculateBounds(geometry);
    const [lon, lat] = [(minX + maxX) / 2, (minY + maxY) / 2];
    const locality = findLocalityName(localityIndex, [lon, lat], tags);
    for (const { house, streets } of ADDRESS_TAGS.filter((scheme) => tags[scheme.house])) {
      const street = streets.map((key) => tags[key]).find(Boolean);
      yield {
        position: `${tags['@type']} ${tags['@id']}`,
        fields: { locality, street, house: tags[house], lat: lat.toFixed(6), lon: lon.toFixed(6) },
      };
    }
  }
}
