import { i18n } from '.';
import en from './en';
import { formatDuration, formatError, formatHours, formatRub } from './format';
import ru from './ru';

function listKeys(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'object' ? listKeys(value, `${prefix}${key}.`) : [`${prefix}${key}`],
  );
}

function getKeysWithoutPluralSuffix(strings) {
  return new Set(listKeys(strings).map((key) => key.replace(/_(zero|one|few|many|other)$/, '')));
}

beforeEach(() => i18n.changeLanguage('ru'));

it('has every string in both languages', () => {
  expect(getKeysWithoutPluralSuffix(en)).toEqual(getKeysWithoutPluralSuffix(ru));
});

it.each([
  [0, 'без грузчиков'],
  [1, '1 грузчик'],
  [2, '2 грузчика'],
  [5, '5 грузчиков'],
])('writes %i movers in Russian as "%s"', (count, expectedText) => {
  expect(i18n.t('movers', { count })).toBe(expectedText);
});

it('groups rubles with non-breaking spaces', () => {
  expect(formatRub(3600)).toBe('3\u00a0600\u00a0₽');
});

it('writes hours with a decimal comma', () => {
  expect(formatHours(2.5)).toBe('2,5\u00a0ч');
});

it.each([
  [14, '14\u00a0мин'],
  [120, '2\u00a0ч'],
  [95, '1\u00a0ч 35\u00a0мин'],
])('writes %i minutes as "%s"', (durationMinutes, expectedText) => {
  expect(formatDuration(durationMinutes)).toBe(expectedText);
});

it('has a general message for an unknown error code', () => {
  expect(formatError({ code: 'new_code' })).toBe('Что-то пошло не так. Попробуйте ещё раз');
});
