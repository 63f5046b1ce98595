import { createBaseLayers } from '../../src/services/map/baseLayers';
import { createRouteCollection } from '../../src/services/map/geometry';
import { ROUTE_CASING_WIDTH, ROUTE_WIDTH } from '../../src/services/map/mapProps';
import { fonts } from '../../src/theme';

const EMPTY_COLLECTION = { type: 'FeatureCollection', features: [] };

// Invisible symbols along the route hide the street names that it would partly cover.
const ROUTE_COLLISION_LAYER = {
  id: 'route-collision',
  type: 'symbol',
  source: 'route',
  layout: {
    'symbol-placement': 'line',
    'symbol-spacing': 20,
    'text-field': 'x',
    'text-size': 8,
    'text-allow-overlap': true,
  },
  paint: { 'text-opacity': 0 },
};

/**
 * Returns the MapLibre style. It has no glyph URL, so labels use the fonts that the page has loaded.
 * @param {{ colors: Record<string, string>, baseMapUrl: string | null, routePolyline?: string | null }} options
 * @returns {object}
 */
export function createPreviewStyle({ colors, baseMapUrl, routePolyline }) {
  const [landLayer, ...baseLayers] = createBaseLayers({
    colors,
    selectFeatures: (kind) => ({ source: 'base', filter: ['==', ['get', 'kind'], kind] }),
    fontStack: [fonts.medium],
    nameExpression: ['get', 'name'],
  });
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      base: { type: 'geojson', data: baseMapUrl ?? EMPTY_COLLECTION, maxzoom: 15 },
      route: { type: 'geojson', data: createRouteCollection(routePolyline) },
    },
    layers: [
      landLayer,
      ...createBuildingLayers(colors),
      ...baseLayers,
      createRouteLayer('route-casing', colors.surface, ROUTE_CASING_WIDTH),
      createRouteLayer('route', colors.pickup, ROUTE_WIDTH),
      ROUTE_COLLISION_LAYER,
    ],
  };
}

/** The sample has no building outlines: thick dashes on both sides of each street stand for them. */
function createBuildingLayers(colors) {
  const streetLayer = {
    type: 'line',
    source: 'base',
    minzoom: 14.5,
    filter: ['in', ['get', 'kind'], ['literal', ['major', 'street', 'minor', 'driveway']]],
  };
  return [
    {
      ...streetLayer,
      id: 'building-rows',
      paint: {
        'line-color': colors.mapBuilding,
        'line-width': convertMetersToWidth(16),
        'line-gap-width': convertMetersToWidth(34),
        'line-dasharray': [2.6, 0.7, 1.4, 0.6, 3.4, 0.9],
      },
    },
    {
      ...streetLayer,
      id: 'building-setback',
      layout: { 'line-cap': 'square' },
      paint: { 'line-color': colors.mapLand, 'line-width': convertMetersToWidth(34) },
    },
  ];
}

// At Kazan's latitude, one meter is 0.375 px at zoom 14.
function convertMetersToWidth(meters) {
  return ['interpolate', ['exponential', 2], ['zoom'], 14, meters * 0.375, 18, meters * 6];
}

function createRouteLayer(id, color, width) {
  return {
    id,
    type: 'line',
    source: 'route',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}
