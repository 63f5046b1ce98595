import { screen } from '@testing-library/react-native';

import { NETWORK_FAILURE } from '../../testing/fakeApi';
import { TARIFFS } from '../../testing/fixtures';
import { pressControl, renderTab } from '../../testing/renderApp';

const renderTariffs = (tariffs) =>
  renderTab('Tariffs', { routes: { 'GET /tariffs': { tariffs } } });

it.each([
  ['hourly rate', /^1,100 ₽\/h/],
  ['minimum hours', 'min. 2 hours'],
  ['capacity', 'up to 1,400 kg'],
  ['body size', '380 × 180 × 180 cm'],
])('shows the %s of a class', async (_description, expectedText) => {
  await renderTariffs([TARIFFS[2]]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the mover and suburb rates once when all classes share them', async () => {
  await renderTariffs(TARIFFS);

  expect(screen.getAllByText('550 ₽/h')).toHaveLength(1);
  expect(screen.getAllByText('30 ₽/km')).toHaveLength(1);
});

it('shows a rate for each class when the classes differ', async () => {
  await renderTariffs([TARIFFS[0], { ...TARIFFS[2], suburbPerKmRub: 45 }]);

  expect(screen.getByText('30 ₽/km')).toBeOnTheScreen();
  expect(screen.getByText('45 ₽/km')).toBeOnTheScreen();
});

it('shows the date of the cached tariffs while offline', async () => {
  const { api, user } = await renderTariffs(TARIFFS);
  api.routes['GET /tariffs'] = NETWORK_FAILURE;

  await pressControl(user, /Home/, 'tab');
  await pressControl(user, /Tariffs/, 'tab');

  expect(screen.getByText(/As of 9 January, 14:00/)).toBeOnTheScreen();
});

it('says that ordering is unavailable in a city without tariffs', async () => {
  await renderTariffs([]);

  expect(screen.getByText('No tariffs here yet')).toBeOnTheScreen();
});
