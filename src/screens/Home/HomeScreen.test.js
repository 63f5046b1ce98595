import { act, fireEvent, screen } from '@testing-library/react-native';

import { setStop } from '../../stores/draftStore';
import { setCustomer } from '../../stores/sessionStore';
import { createEstimateList, PRICED_DRAFT } from '../../testing/estimateFixtures';
import { createErrorResponse, NETWORK_FAILURE } from '../../testing/fakeApi';
import { createAddress, CUSTOMER, DROPOFF, PICKUP, TARIFFS } from '../../testing/fixtures';
import { advanceTime, renderApp } from '../../testing/renderApp';

const SECOND_DROPOFF = createAddress({ title: 'улица Баумана, 19' });

const getOrderButton = () => screen.getByRole('button', { name: /^Order/ });
const getDropoffLabels = () =>
  screen.getAllByLabelText(/^Drop-off address/).map((row) => row.props.accessibilityLabel);

function renderHome({ draft, routes, services } = {}) {
  return renderApp({
    draft: { ...PRICED_DRAFT, ...draft },
    routes: { 'GET /estimates': createEstimateList(), 'GET /geocode/reverse': PICKUP, ...routes },
    services,
  });
}

describe('without a route', () => {
  const draft = { pickup: null, dropoffs: [] };

  it('centres the map on the city', async () => {
    await renderHome({ draft });

    expect(screen.getByTestId('map').props.camera.points).toEqual([{ lat: 55.782, lon: 49.124 }]);
  });

  it('does not ask for the location permission at launch', async () => {
    const { services } = await renderHome({ draft });

    expect(services.locationService.requestPermission).not.toHaveBeenCalled();
  });

  it('fills in the pickup if the location permission is granted', async () => {
    const locationService = {
      getPermissionStatus: async () => 'granted',
      getCurrentPosition: async () => ({ lat: 55.794, lon: 49.126 }),
    };

    await renderHome({ draft, services: { locationService } });

    expect(screen.getByLabelText('Pickup address: улица Пушкина, 52')).toBeOnTheScreen();
  });

  it('explains a denied location permission', async () => {
    const { user } = await renderHome({ draft });

    await user.press(screen.getByLabelText('My location'));

    expect(await screen.findByText('No access to your location')).toBeOnTheScreen();
  });

  it('sets the pickup to the address under the pin', async () => {
    await renderHome({ draft });

    await fireEvent(screen.getByTestId('map'), 'panEnd', { lat: 55.794, lon: 49.126, zoom: 14 });

    expect(await screen.findByLabelText('Pickup address: улица Пушкина, 52')).toBeOnTheScreen();
  });

  it.each([
    ['the pickup', () => setStop(0, SECOND_DROPOFF), 'Pickup address: улица Баумана, 19'],
    ['the city', () => setCustomer({ ...CUSTOMER, cityId: 'vladivostok' }), 'Pickup address'],
  ])(
    'ignores a pin address that arrives after %s has changed',
    async (_description, applyChange, expectedLabel) => {
      const response = Promise.withResolvers();
      await renderHome({ draft, routes: { 'GET /geocode/reverse': () => response.promise } });
      await fireEvent(screen.getByTestId('map'), 'panEnd', { lat: 55.794, lon: 49.126, zoom: 14 });

      await act(applyChange);
      response.resolve(PICKUP);
      await advanceTime(0);

      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  it('says that a city without tariffs takes no orders', async () => {
    await renderHome({ draft, routes: { 'GET /tariffs': { tariffs: [] } } });

    expect(screen.getByText('Ordering is not available in this city yet')).toBeOnTheScreen();
  });
});

describe('price', () => {
  it('is on the Order button', async () => {
    await renderHome();

    expect(getOrderButton()).toHaveTextContent(/4,000 ₽ for 2 h/);
  });

  it('follows the class and the mover count', async () => {
    const { user } = await renderHome();

    await user.press(screen.getByRole('radio', { name: /Large/ }));
    await user.press(screen.getByLabelText('Add a mover'));

    expect(getOrderButton()).toHaveTextContent(/5,500 ₽/);
  });

  it('is explained with its hours and the price of a further half hour', async () => {
    const { user } = await renderHome();

    await user.press(screen.getByText('Breakdown'));

    expect(
      screen.getByText(/includes 2 h of work. Each further half hour is 1,000 ₽/),
    ).toBeOnTheScreen();
  });

  it('of a further half hour is marked as before the discount', async () => {
    const estimateList = { ...createEstimateList({ discountRub: 400 }), discountPercent: 10 };
    const { user } = await renderHome({ routes: { 'GET /estimates': estimateList } });

    await user.press(screen.getByText('Discount 400 ₽'));

    expect(screen.getByText(/1,000 ₽ before the discount/)).toBeOnTheScreen();
  });

  it('is calculated again after a failure', async () => {
    const { api, user } = await renderHome({
      routes: { 'GET /estimates': createErrorResponse(503, 'database_unavailable') },
    });
    api.routes['GET /estimates'] = createEstimateList();

    await user.press(screen.getByText('Could not calculate the price. Retry'));

    expect(await screen.findByText('≈ 4,000 ₽ for 2 h')).toBeOnTheScreen();
  });
});

describe('a stored scheduled time', () => {
  const draft = { mode: 'scheduled', scheduledLocalTime: '2027-01-09T15:01' };

  it("is accepted on a phone whose clock is a month behind the server's", async () => {
    jest.setSystemTime(new Date('2026-12-09T11:00:00.000Z'));
    await renderHome({ draft });

    await advanceTime(1_000);

    expect(getOrderButton()).toBeEnabled();
  });

  it('disables Order once it is less than 60 minutes ahead', async () => {
    await renderHome({ draft });

    await advanceTime(120_000);

    expect(getOrderButton()).toBeDisabled();
  });
});

describe('movers', () => {
  it('are limited to four', async () => {
    await renderHome({ draft: { moverCount: 4 } });

    expect(screen.getByLabelText('Add a mover')).toBeDisabled();
  });

  it('at zero, come with a note that the driver does not carry', async () => {
    await renderHome({ draft: { moverCount: 0 } });

    expect(screen.getByText(/The driver does not carry/)).toBeOnTheScreen();
  });
});

describe('drop-offs', () => {
  it('are limited to five', async () => {
    await renderHome({ draft: { dropoffs: Array(5).fill(DROPOFF) } });

    expect(screen.queryByLabelText('Add a drop-off')).toBeNull();
  });

  it.each([
    [
      'Visit later',
      ['Drop-off address: улица Баумана, 19', 'Drop-off address: Чистопольская улица, 33'],
    ],
    [
      'Swap with the pickup',
      ['Drop-off address: улица Пушкина, 52', 'Drop-off address: улица Баумана, 19'],
    ],
    ['Remove address', ['Drop-off address: улица Баумана, 19']],
  ])('change after "%s"', async (action, expectedLabels) => {
    const { user } = await renderHome({ draft: { dropoffs: [DROPOFF, SECOND_DROPOFF] } });

    await user.press(screen.getByLabelText('Options for Чистопольская улица, 33'));
    await user.press(screen.getByText(action));

    expect(getDropoffLabels()).toEqual(expectedLabels);
  });

  it('are cleared by a change of city', async () => {
    const routes = { 'PATCH /customers/me': { ...CUSTOMER, cityId: 'vladivostok' } };
    const { user } = await renderHome({ routes });

    await user.press(screen.getByLabelText('City: Kazan'));
    await user.press(screen.getByText('Vladivostok'));

    await screen.findByLabelText('City: Vladivostok');
    expect(getDropoffLabels()).toEqual(['Drop-off address']);
  });
});

it.each([
  ['Address outside service area', { draft: { dropoffs: [{ ...DROPOFF, inServiceArea: false }] } }],
  [
    'The drop-off is too close to the pickup',
    { routes: { 'GET /estimates': createErrorResponse(400, 'dropoff_too_close') } },
  ],
  [
    'No internet connection',
    {
      routes: {
        'GET /estimates': NETWORK_FAILURE,
        'GET /health': NETWORK_FAILURE,
        'GET /orders': NETWORK_FAILURE,
      },
    },
  ],
  [
    'This vehicle is not available in this city. Choose another',
    { routes: { 'GET /tariffs': { tariffs: [TARIFFS[0]] } } },
  ],
  ['Shorten the comment to 500 characters', { draft: { comment: 'я'.repeat(501) } }],
  [
    'Choose a time at least 60 minutes ahead, or order for now',
    { draft: { mode: 'scheduled', scheduledLocalTime: '2027-01-09T14:59' } },
  ],
  [
    'You can book at most 14 days ahead',
    { draft: { mode: 'scheduled', scheduledLocalTime: '2027-01-23T14:01' } },
  ],
])('disables Order under "%s"', async (message, options) => {
  await renderHome(options);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getOrderButton()).toBeDisabled();
});
