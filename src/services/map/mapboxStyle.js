import { createBaseLayers } from './baseLayers';

/** @import { Colors } from '../../theme/colors' */

// Layers and classes: https://docs.mapbox.com/data/tilesets/reference/mapbox-streets-v8/
const FEATURE_SELECTORS = {
  park: selectClasses('landuse', ['park', 'grass', 'wood', 'scrub', 'pitch', 'cemetery']),
  water: { 'source-layer': 'water' },
  canal: selectClasses('waterway', ['river', 'canal']),
  building: { 'source-layer': 'building', filter: ['!=', ['get', 'underground'], 'true'] },
  driveway: selectClasses('road', ['service', 'track']),
  minor: selectClasses('road', [
    'street',
    'street_limited',
    'pedestrian',
    'secondary_link',
    'tertiary_link',
  ]),
  street: selectClasses('road', [
    'secondary',
    'tertiary',
    'motorway_link',
    'trunk_link',
    'primary_link',
  ]),
  major: selectClasses('road', ['motorway', 'trunk', 'primary']),
  house: { 'source-layer': 'housenum_label' },
};

/**
 * Returns a style that draws Mapbox's street tiles in the theme's colours.
 * @param {Colors} colors
 * @param {'ru' | 'en'} language
 * @returns {object}
 */
export function createMapboxStyle(colors, language) {
  return {
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: { streets: { type: 'vector', url: 'mapbox://mapbox.mapbox-streets-v8' } },
    layers: createBaseLayers({
      colors,
      selectFeatures: (kind) => ({ source: 'streets', ...FEATURE_SELECTORS[kind] }),
      fontStack: ['DIN Pro Medium', 'Arial Unicode MS Regular'],
      nameExpression: ['coalesce', ['get', `name_${language}`], ['get', 'name']],
    }),
  };
}

function selectClasses(sourceLayer, classes) {
  return { 'source-layer': sourceLayer, filter: ['match', ['get', 'class'], classes, true, false] };
}
