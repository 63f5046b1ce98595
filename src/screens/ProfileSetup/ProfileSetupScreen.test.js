import { screen } from '@testing-library/react-native';
import { useLinkingURL } from 'expo-linking';

import { createErrorResponse } from '../../testing/fakeApi';
import { CUSTOMER } from '../../testing/fixtures';
import { advanceTime, pressControl, renderApp } from '../../testing/renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  useLinkingURL: jest.fn(),
}));

const KAZAN_POSITION = { lat: 55.79, lon: 49.12 };

function renderProfileSetup({ routes, permission = 'granted', position, url = null } = {}) {
  useLinkingURL.mockReturnValue(url);
  return renderApp({
    customer: null,
    routes: {
      'GET /customers/me': createErrorResponse(403, 'profile_required'),
      'POST /customers': CUSTOMER,
      ...routes,
    },
    services: {
      locationService: {
        getPermissionStatus: async () => 'undetermined',
        requestPermission: async () => permission,
        getCurrentPosition: async () => position ?? KAZAN_POSITION,
      },
    },
  });
}

async function submitName(user, name = 'Алия') {
  await user.paste(screen.getByLabelText('Name'), name);
  await pressControl(user, 'Continue');
}

async function chooseVladivostok(user) {
  await pressControl(user, 'City: Choose a city');
  await pressControl(user, 'Vladivostok', 'radio');
}

it("creates the profile in the city of the phone's location", async () => {
  const { api, user } = await renderProfileSetup();

  await submitName(user, ' Алия ');

  expect(api.getRequests('POST /customers')[0].body).toEqual({ name: 'Алия', cityId: 'kazan' });
  expect(screen.getByRole('tab', { name: /Home/ })).toBeSelected();
});

it('takes a city from the list when the location permission is denied', async () => {
  const { api, user } = await renderProfileSetup({ permission: 'denied' });

  await chooseVladivostok(user);
  await submitName(user);

  expect(api.getRequests('POST /customers')[0].body.cityId).toBe('vladivostok');
});

it('keeps the chosen city when the location arrives later', async () => {
  const { promise: position, resolve: resolvePosition } = Promise.withResolvers();
  const { user } = await renderProfileSetup({ position });
  await chooseVladivostok(user);

  resolvePosition(KAZAN_POSITION);
  await advanceTime(0);

  expect(screen.getByRole('button', { name: 'City: Vladivostok' })).toBeOnTheScreen();
});

it('asks for the city when the phone is outside every service area', async () => {
  const { user } = await renderProfileSetup({ position: { lat: 68.97, lon: 33.07 } });

  await submitName(user);

  expect(screen.getByRole('alert')).toHaveTextContent('Choose your city');
});

it.each([
  ['Enter your name', '  '],
  ['Too long: 60 at most', 'А'.repeat(61)],
])('shows "%s" beside an invalid name', async (message, name) => {
  const { user } = await renderProfileSetup();

  await submitName(user, name);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

it('fills in the referral code of an invite link', async () => {
  await renderProfileSetup({ url: 'kuzovok://invite/K7M4RX' });

  expect(screen.getByLabelText('Referral code')).toHaveDisplayValue('K7M4RX');
});

it('keeps the form open when the referral code is unknown', async () => {
  const routes = { 'POST /customers': createErrorResponse(400, 'unknown_referral_code') };
  const { user } = await renderProfileSetup({ routes });
  await user.paste(screen.getByLabelText('Referral code'), 'ZZZZZZ');

  await submitName(user);

  expect(screen.getByRole('alert')).toHaveTextContent(/There is no such code/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Алия');
});

it('opens Home when an earlier attempt has already created the profile', async () => {
  const routes = { 'POST /customers': createErrorResponse(409, 'customer_exists') };
  const { api, user } = await renderProfileSetup({ routes });
  api.routes['GET /customers/me'] = CUSTOMER;

  await submitName(user);

  expect(screen.getByRole('tab', { name: /Home/ })).toBeSelected();
});

it('returns to Sign-in on Sign out', async () => {
  const { user } = await renderProfileSetup({ routes: { 'POST /auth/logout': {} } });

  await pressControl(user, 'Sign out');

  expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
});
