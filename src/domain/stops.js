/**
 * @template Stop
 * @param {{ pickup: Stop, dropoffs: Stop[] }} order An order, an order request or a draft.
 * @returns {Stop[]} A new array: the pickup, then the drop-offs.
 */
export function getStops({ pickup, dropoffs }) {
  return [pickup, ...dropoffs];
}
