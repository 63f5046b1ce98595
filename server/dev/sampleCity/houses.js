import { getLengthMeters, locateAlongLine, movePosition, RIGHT_ANGLE } from './geometry.js';

/** @import { Position } from './geometry.js' */
/** @import { Shape } from './schematic.js' */

const SETBACK_METERS = 26;
const BUILDING_SPACING_METERS = 32;

/**
 * Spreads a road's house numbers along it, odd on the left and even on the right. Further buildings
 * of one number ("33А") stand behind it.
 * @param {Shape} road
 * @returns {{ street: string, house: string, position: Position }[]}
 */
export function listHouses(road) {
  const [range, ...annexes] = road.houses.split('|');
  const [firstNumber, lastNumber] = range.split('-').map(Number);
  const spacingMeters = getLengthMeters(road.positions) / (lastNumber - firstNumber + 2);
  const houses = [];
  for (let number = firstNumber; number <= lastNumber; number += 1) {
    const offsetMeters = (number - firstNumber + 1) * spacingMeters;
    const { position, angle } = locateAlongLine(road.positions, offsetMeters);
    const sideAngle = angle + (number % 2 === 1 ? RIGHT_ANGLE : -RIGHT_ANGLE);
    const labels = [String(number), ...annexes.filter((annex) => parseInt(annex, 10) === number)];
    labels.forEach((house, rowIndex) => {
      const setbackMeters = SETBACK_METERS + rowIndex * BUILDING_SPACING_METERS;
      houses.push({
        street: road.name,
        house,
        position: movePosition(position, sideAngle, setbackMeters),
      });
    });
  }
  return houses;
}
