import { suggestLocalTime } from './schedule';

it.each([
  ['2027-01-09T12:00:00Z', 'Europe/Moscow', '2027-01-09T15:30'],
  ['2027-01-09T12:16:00Z', 'Europe/Moscow', '2027-01-09T16:00'],
  ['2027-01-09T13:40:00Z', 'Asia/Vladivostok', '2027-01-10T00:00'],
])('from %s in %s suggests %s', (earliestTime, timezone, expectedLocalTime) => {
  expect(suggestLocalTime(new Date(earliestTime), timezone)).toBe(expectedLocalTime);
});
