import { parseVehiclePlate } from './vehiclePlate';

it.each([
  ['К 482 МТ 116', { prefix: 'К', number: '482', suffix: 'МТ', region: '116' }],
  ['к482мт16', { prefix: 'К', number: '482', suffix: 'МТ', region: '16' }],
  ['A001BC 777 rus', { prefix: 'A', number: '001', suffix: 'BC', region: '777' }],
])('splits %s', (plate, expectedParts) => {
  expect(parseVehiclePlate(plate)).toEqual(expectedParts);
});

it.each(['', 'К 482 МТ', '123 ABC 02', 'АВ 123 77'])('returns null for "%s"', (plate) => {
  expect(parseVehiclePlate(plate)).toBeNull();
});
