/**
 * @typedef {object} CatalogItem
 * @property {string} id
 * @property {[number, number, number]} sizeCm Length, width and height.
 * @property {number} weightKg
 * @property {boolean} [isUprightOnly] The item must not be laid on its side.
 */

/**
 * Typical sizes, as packed for transport. Drafts and orders store the ids, so they never change.
 * @type {CatalogItem[]}
 */
export const CARGO_CATALOG = [
  { id: 'sofa', sizeCm: [200, 90, 85], weightKg: 70 },
  { id: 'fridge', sizeCm: [60, 65, 170], weightKg: 65, isUprightOnly: true },
  { id: 'washingMachine', sizeCm: [60, 55, 85], weightKg: 65 },
  { id: 'box', sizeCm: [60, 40, 40], weightKg: 14 },
  { id: 'television', sizeCm: [125, 15, 80], weightKg: 12 },
  { id: 'bag', sizeCm: [70, 45, 30], weightKg: 15 },
  { id: 'bed', sizeCm: [200, 90, 25], weightKg: 55 },
  { id: 'mattress', sizeCm: [200, 160, 20], weightKg: 32 },
  { id: 'wardrobe', sizeCm: [100, 55, 200], weightKg: 80 },
  { id: 'dresser', sizeCm: [90, 45, 85], weightKg: 35 },
  { id: 'bookcase', sizeCm: [80, 30, 190], weightKg: 35 },
  { id: 'cornerSofa', sizeCm: [250, 160, 85], weightKg: 120 },
  { id: 'armchair', sizeCm: [85, 80, 90], weightKg: 25 },
  { id: 'table', sizeCm: [120, 75, 75], weightKg: 25 },
  { id: 'desk', sizeCm: [120, 60, 75], weightKg: 30 },
  { id: 'chair', sizeCm: [45, 45, 85], weightKg: 5 },
  { id: 'kitchenCabinet', sizeCm: [60, 55, 82], weightKg: 25 },
  { id: 'stove', sizeCm: [60, 60, 85], weightKg: 45 },
  { id: 'dishwasher', sizeCm: [60, 60, 85], weightKg: 45, isUprightOnly: true },
  { id: 'microwave', sizeCm: [50, 40, 30], weightKg: 13 },
  { id: 'bicycle', sizeCm: [175, 30, 100], weightKg: 15 },
  { id: 'piano', sizeCm: [150, 62, 125], weightKg: 240, isUprightOnly: true },
  { id: 'door', sizeCm: [205, 85, 8], weightKg: 28 },
  { id: 'drywallSheet', sizeCm: [250, 120, 1], weightKg: 26 },
  { id: 'cementBag', sizeCm: [55, 35, 12], weightKg: 30 },
];

/** Item counts of common jobs. */
export const CARGO_PRESETS = {
  purchase: { washingMachine: 1, television: 1 },
  studio: { sofa: 1, fridge: 1, washingMachine: 1, box: 12, television: 1 },
  oneRoom: {
    sofa: 1,
    fridge: 1,
    washingMachine: 1,
    box: 18,
    television: 1,
    bag: 3,
    wardrobe: 1,
    table: 1,
    chair: 2,
  },
  twoRooms: {
    sofa: 1,
    fridge: 1,
    washingMachine: 1,
    box: 26,
    television: 1,
    bag: 4,
    bed: 1,
    mattress: 1,
    wardrobe: 1,
    dresser: 1,
    table: 1,
    chair: 4,
  },
  office: { box: 10, bookcase: 2, desk: 4, chair: 6 },
};

/** @typedef {{ item: CatalogItem, count: number }} CargoLine */

/**
 * @param {Record<string, number>} cargoCounts
 * @returns {CargoLine[]} The catalogue items with a positive count, in catalogue order.
 */
export function getCargoLines(cargoCounts) {
  return CARGO_CATALOG.map((item) => ({ item, count: cargoCounts[item.id] ?? 0 })).filter(
    (line) => line.count > 0,
  );
}
