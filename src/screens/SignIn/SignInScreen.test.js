import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createErrorResponse, NETWORK_FAILURE } from '../../testing/fakeApi';
import { advanceTime, pressControl, renderApp } from '../../testing/renderApp';

const ROUTES = {
  'POST /auth/code': { resendAfterSeconds: 60 },
  'POST /auth/verify': { token: 'new-token', isNewUser: false },
};

const renderSignIn = (routes) => renderApp({ token: null, routes: { ...ROUTES, ...routes } });

async function submitPhone(routes, phoneText = '9171234567') {
  const app = await renderSignIn(routes);
  await app.user.type(screen.getByLabelText('Phone number'), phoneText);
  await pressControl(app.user, /I consent/, 'checkbox');
  await pressControl(app.user, 'Get code');
  return app;
}

async function typeCode(user, code) {
  await user.type(screen.getByLabelText('One-time code'), code);
  await advanceTime(0);
}

describe('the phone step', () => {
  it('sends the number in E.164 with the version of the consent', async () => {
    const { api } = await submitPhone({}, '8 (917) 123-45-67');

    expect(api.getRequests('POST /auth/code')[0].body).toEqual({
      phoneE164: '+79171234567',
      consentVersion: '2027-01',
    });
  });

  it('keeps an incomplete number and says what is expected', async () => {
    await submitPhone({}, '91712');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a Russian mobile number/);
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('+7 917 12');
  });

  it('sends nothing without consent', async () => {
    const { api, user } = await renderSignIn();
    await user.type(screen.getByLabelText('Phone number'), '9171234567');

    await pressControl(user, 'Get code');

    expect(screen.getByRole('alert')).toHaveTextContent('We need your consent to send the code');
    expect(api.getRequests('POST /auth/code')).toEqual([]);
  });

  it('checks the box when the consent text is accepted', async () => {
    const { user } = await renderSignIn();

    await pressControl(user, /consent to data processing/);
    await pressControl(user, 'I agree');

    expect(screen.getByRole('checkbox')).toBeChecked();
  });

  it.each([
    ['Could not send the SMS. Try again', createErrorResponse(503, 'sms_unavailable')],
    [
      'Too many codes requested. Try again in 1 h 30 min',
      createErrorResponse(429, 'rate_limited', { retryAfterSeconds: 5400 }),
    ],
    ['No internet connection', NETWORK_FAILURE],
  ])('shows "%s" when the code is not sent', async (message, response) => {
    await submitPhone({ 'POST /auth/code': response });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('says that the session has ended after a 401', async () => {
    await renderApp({ routes: { 'GET /customers/me': createErrorResponse(401, 'unauthorized') } });

    expect(screen.getByText('Your session has ended. Sign in again')).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  it('signs in on the sixth digit', async () => {
    const { services, user } = await submitPhone();

    await typeCode(user, '482913');

    expect(services.tokenStorage.saveToken).toHaveBeenCalledWith('new-token');
    expect(await screen.findByRole('tab', { name: /Home/ })).toBeSelected();
  });

  it('takes the code out of a pasted message', async () => {
    const { api, user } = await submitPhone();

    await user.paste(screen.getByLabelText('One-time code'), 'Код 482 913, действует 5 минут');
    await advanceTime(0);

    expect(api.getRequests('POST /auth/verify')[0].body.code).toBe('482913');
  });

  it.each([
    ['invalid_code', 400, 'Wrong code. Check the SMS'],
    ['expired_code', 400, 'The code has expired. Request a new one'],
    ['too_many_attempts', 429, 'Too many attempts. Request a new code'],
  ])('keeps the code and explains %s', async (errorCode, status, message) => {
    const { user } = await submitPhone({
      'POST /auth/verify': createErrorResponse(status, errorCode),
    });

    await typeCode(user, '111111');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('One-time code')).toHaveDisplayValue('111111');
  });

  it('replaces a rejected code with the digits typed after it', async () => {
    const { user } = await submitPhone({
      'POST /auth/verify': createErrorResponse(400, 'invalid_code'),
    });
    await typeCode(user, '111111');

    await typeCode(user, '48');

    expect(screen.getByLabelText('One-time code')).toHaveDisplayValue('48');
  });

  it('submits the same code again after a network failure', async () => {
    const { api, services, user } = await submitPhone({ 'POST /auth/verify': NETWORK_FAILURE });
    await typeCode(user, '482913');
    Object.assign(api.routes, ROUTES);

    await pressControl(user, 'Sign in');

    expect(services.tokenStorage.saveToken).toHaveBeenCalledWith('new-token');
  });

  it('counts down to the next code', async () => {
    await submitPhone();

    await advanceTime(18_000);

    expect(screen.getByRole('button', { name: 'New code in 42 s' })).toBeDisabled();
  });

  it('restarts the countdown after a new code is sent', async () => {
    const { api, user } = await submitPhone();
    await advanceTime(60_000);
    api.serverTime = '2027-01-09T11:01:00.000Z';

    await pressControl(user, /Send a new code/);

    expect(api.getRequests('POST /auth/code')).toHaveLength(2);
    expect(screen.getByText('New code in 60 s')).toBeOnTheScreen();
  });

  it("returns to the filled phone form on Android's Back", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await submitPhone();
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(handleBackPress);

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('+7 917 123-45-67');
  });

  it('reuses the recent code when the same number is submitted again', async () => {
    const { api, user } = await submitPhone();

    await pressControl(user, 'Back');
    await pressControl(user, 'Get code');

    expect(screen.getByLabelText('One-time code')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/code')).toHaveLength(1);
  });
});
