import { screen } from '@testing-library/react-native';

import { PICKUP } from '../../testing/fixtures';
import { renderApp } from '../../testing/renderApp';

async function renderDetails() {
  const { user } = await renderApp({ draft: { pickup: PICKUP } });
  await user.press(screen.getByLabelText('Entrance, floor and contact'));
  return user;
}

it('saves the details when the customer goes back', async () => {
  const user = await renderDetails();
  await user.paste(screen.getByLabelText('Floor'), ' 7 ');

  await user.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('floor 7')).toBeOnTheScreen();
});

it('keeps an incomplete phone number in the form, with its error', async () => {
  const user = await renderDetails();
  await user.paste(screen.getByLabelText('Phone'), '917 55');

  await user.press(screen.getByText('Done'));

  expect(await screen.findByText(/Enter a Russian mobile number/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('+7 917 55');
});
