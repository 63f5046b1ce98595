import { screen } from '@testing-library/react-native';

import { createAddress, DROPOFF, PICKUP } from '../../testing/fixtures';
import { advanceTime, renderApp } from '../../testing/renderApp';

const STREET = createAddress({ title: 'улица Баумана', kind: 'street' });

async function renderSearch(geocodeResponse) {
  const { api, user } = await renderApp({
    routes: { 'GET /geocode': geocodeResponse, 'GET /geocode/reverse': PICKUP },
  });
  await user.press(screen.getByLabelText('Pickup address'));

  async function enterSearchText(text) {
    await user.paste(screen.getByLabelText('Street and house'), text);
    await advanceTime(200);
  }

  return { api, user, enterSearchText };
}

it('returns the chosen address to Home', async () => {
  const { user, enterSearchText } = await renderSearch({ addresses: [PICKUP] });
  await enterSearchText('пушкина 52');

  await user.press(screen.getByText('улица Пушкина, 52'));

  expect(screen.getByLabelText('Pickup address: улица Пушкина, 52')).toBeOnTheScreen();
});

it('keeps newer results when an older response arrives late', async () => {
  const olderResponse = Promise.withResolvers();
  const { enterSearchText } = await renderSearch(({ params }) =>
    params.q === 'пуш' ? olderResponse.promise : { addresses: [DROPOFF] },
  );
  await enterSearchText('пуш');
  await enterSearchText('чист');

  olderResponse.resolve({ addresses: [PICKUP] });
  await advanceTime(200);

  expect(screen.getByText('Чистопольская улица, 33')).toBeOnTheScreen();
});

it('completes the text with a street chosen before a house is typed', async () => {
  const { user, enterSearchText } = await renderSearch({ addresses: [STREET] });
  await enterSearchText('баум');

  await user.press(screen.getByText('улица Баумана'));

  expect(screen.getByLabelText('Street and house')).toHaveDisplayValue('улица Баумана, ');
});

it('keeps the typed number of a house that is set on the map', async () => {
  const { user, enterSearchText } = await renderSearch({ addresses: [STREET] });
  await enterSearchText('баумана 987');

  await user.press(screen.getByText('улица Баумана'));
  await advanceTime(0);
  await user.press(screen.getByText('Use this point'));

  expect(screen.getByLabelText('Pickup address: улица Баумана, 987')).toBeOnTheScreen();
});

it('does not send a text over the limit', async () => {
  const { api, enterSearchText } = await renderSearch({ addresses: [] });

  await enterSearchText('я'.repeat(201));

  expect(screen.getByText('Too long: 200 at most')).toBeOnTheScreen();
  expect(api.getRequests('GET /geocode')).toEqual([]);
});
