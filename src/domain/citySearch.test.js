import { filterCities } from './citySearch';

const CITIES = [
  { id: 'kazan', name: 'Казань', nameEn: 'Kazan' },
  { id: 'rostov-on-don', name: 'Ростов-на-Дону', nameEn: 'Rostov-on-Don' },
];

it.each([
  [' КАЗ', ['kazan']],
  ['ростов на дону', ['rostov-on-don']],
  ['rostov', ['rostov-on-don']],
  ['', ['kazan', 'rostov-on-don']],
  ['Сочи', []],
])('finds for "%s" the cities %j', (searchText, expectedIds) => {
  expect(filterCities(CITIES, searchText).map((city) => city.id)).toEqual(expectedIds);
});
