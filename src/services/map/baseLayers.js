// Line widths by zoom: [zoom, width, zoom, width, …].
const LINE_WIDTHS = {
  canal: [11, 0.8, 14, 6, 18, 60],
  driveway: [12.5, 0.2, 14, 1.5, 18, 10],
  minor: [8, 0.15, 11, 0.6, 14, 3.2, 18, 22],
  street: [8, 0.3, 11, 1.5, 14, 5.5, 18, 34],
  major: [6, 1, 11, 2.6, 14, 8, 18, 48],
};

// Round ends multiply the vertex count, and are too small to see below zoom 13.
const LINE_LAYOUT = {
  'line-cap': ['step', ['zoom'], 'butt', 13, 'round'],
  'line-join': ['step', ['zoom'], 'miter', 13, 'round'],
};

/**
 * Returns the style layers of the base map, bottom first.
 * @param {object} options
 * @param {Record<string, string>} options.colors The theme's colours.
 * @param {(kind: string) => object} options.selectFeatures Returns the `source`, `source-layer` and
 *   `filter` of a kind: park, water, canal, building, driveway, minor, street, major or house.
 * @param {string[]} options.fontStack
 * @param {unknown[]} options.nameExpression
 * @returns {object[]}
 */
export function createBaseLayers({ colors, selectFeatures, fontStack, nameExpression }) {
  function createFillLayer(kind, color, minzoom = 0) {
    return {
      id: kind,
      type: 'fill',
      minzoom,
      ...selectFeatures(kind),
      paint: { 'fill-color': color },
    };
  }

  function createLineLayer(kind, color) {
    const widthStops = LINE_WIDTHS[kind];
    return {
      id: kind,
      type: 'line',
      minzoom: widthStops[0],
      ...selectFeatures(kind),
      layout: LINE_LAYOUT,
      paint: {
        'line-color': color,
        'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], ...widthStops],
      },
    };
  }

  function createLabelLayer(kind, minzoom, layout) {
    return {
      id: `${kind}-label`,
      type: 'symbol',
      minzoom,
      ...selectFeatures(kind),
      layout: {
        'text-font': fontStack,
        'text-size': ['interpolate', ['linear'], ['zoom'], 13, 10, 17, 13],
        ...layout,
      },
      paint: {
        'text-color': colors.mapLabel,
        'text-halo-color': colors.mapLand,
        'text-halo-width': 1.5,
      },
    };
  }

  const roadLabelLayout = { 'symbol-placement': 'line', 'text-field': nameExpression };
  return [
    { id: 'land', type: 'background', paint: { 'background-color': colors.mapLand } },
    createFillLayer('park', colors.mapPark),
    createFillLayer('water', colors.mapWater),
    createLineLayer('canal', colors.mapWater),
    createFillLayer('building', colors.mapBuilding, 15),
    ...['driveway', 'minor', 'street', 'major'].map((kind) =>
      createLineLayer(kind, colors.mapRoad),
    ),
    createLabelLayer('house', 15.5, { 'text-field': ['get', 'house_num'] }),
    createLabelLayer('minor', 15, roadLabelLayout),
    createLabelLayer('street', 13.5, roadLabelLayout),
    createLabelLayer('major', 12.5, roadLabelLayout),
  ];
}
