import { screen } from '@testing-library/react-native';

import { createEstimateList, PRICED_DRAFT } from '../../testing/estimateFixtures';
import { renderApp } from '../../testing/renderApp';

async function renderCargo(cargoCounts = {}) {
  const { user } = await renderApp({
    draft: { ...PRICED_DRAFT, cargoCounts },
    routes: { 'GET /estimates': createEstimateList() },
  });
  await user.press(screen.getByText(/^Cargo$|items$/));
  return user;
}

it('says why the smaller class fails', async () => {
  const user = await renderCargo();

  await user.press(screen.getByText('Studio'));

  expect(screen.getByText('The fridge does not fit upright in Medium')).toBeOnTheScreen();
});

it('selects the recommended class on Home', async () => {
  const user = await renderCargo();
  await user.press(screen.getByLabelText('Add: Box'));

  await user.press(screen.getByText('Choose'));

  expect(screen.getByRole('radio', { name: /Small/ })).toBeChecked();
});

it('offers no class when nothing fits', async () => {
  await renderCargo({ cementBag: 50 });

  expect(screen.getByText('Large cannot carry this weight')).toBeOnTheScreen();
  expect(screen.queryByText('Choose')).toBeNull();
});
