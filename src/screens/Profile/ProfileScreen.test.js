import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createErrorResponse, NETWORK_FAILURE } from '../../testing/fakeApi';
import { createFakeServices } from '../../testing/fakeServices';
import { CONFIG, CUSTOMER } from '../../testing/fixtures';
import { pressControl, renderTab } from '../../testing/renderApp';

const ROUTES = {
  'PATCH /customers/me': ({ body }) => ({ ...CUSTOMER, ...body }),
  'POST /auth/logout': {},
  'DELETE /customers/me': {},
};

const renderProfile = (routes, services) =>
  renderTab('Profile', { routes: { ...ROUTES, ...routes }, services });

describe('settings', () => {
  it('shows the new name after saving it', async () => {
    const { user } = await renderProfile();

    await pressControl(user, 'Name: Алия');
    await user.paste(screen.getByLabelText('Name'), 'Алия Галеева');
    await pressControl(user, 'Save');

    expect(screen.getByRole('button', { name: 'Name: Алия Галеева' })).toBeOnTheScreen();
  });

  it('changes the city', async () => {
    const { user } = await renderProfile();

    await pressControl(user, 'City: Kazan');
    await pressControl(user, 'Vladivostok', 'radio');

    expect(screen.getByRole('button', { name: 'City: Vladivostok' })).toBeOnTheScreen();
  });

  it('changes the language', async () => {
    const { user } = await renderProfile();

    await pressControl(user, 'Language: English');
    await pressControl(user, 'Русский', 'radio');

    expect(screen.getByRole('button', { name: 'Город: Казань' })).toBeOnTheScreen();
  });

  it('asks for a notification permission that is undetermined', async () => {
    const { services, user } = await renderProfile();

    await pressControl(user, 'Notifications: Turn on');

    expect(services.pushService.register).toHaveBeenCalledTimes(1);
  });

  it("opens the phone's settings when notifications are denied", async () => {
    const { pushService } = createFakeServices(null);
    pushService.getPermissionStatus.mockResolvedValue('denied');
    const { services, user } = await renderProfile({}, { pushService });

    await pressControl(user, 'Notifications: Off');

    expect(services.linkService.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('links', () => {
  it("calls the city's support", async () => {
    const { services, user } = await renderProfile();

    await pressControl(user, 'Call support');

    expect(services.linkService.openUrl).toHaveBeenCalledWith('tel:+78005550100');
  });

  it("opens the worker app in this platform's store", async () => {
    const { services, user } = await renderProfile({
      'GET /config': {
        ...CONFIG,
        workerAppIosUrl: 'https://example.test/ios',
        workerAppAndroidUrl: 'https://example.test/android',
      },
    });

    await pressControl(user, 'Become a driver or mover');

    expect(services.linkService.openUrl).toHaveBeenCalledWith(
      `https://example.test/${Platform.OS}`,
    );
  });

  it('hides the worker app when it has no store page', async () => {
    await renderProfile();

    expect(screen.queryByText('Become a driver or mover')).not.toBeOnTheScreen();
  });
});

describe('signing out', () => {
  async function signOut(routes) {
    const app = await renderProfile(routes);
    await pressControl(app.user, /Sign out/);
    await pressControl(app.user, /Sign out/);
    return app;
  }

  it('revokes the session', async () => {
    const { api } = await signOut();

    const [request] = api.getRequests('POST /auth/logout');
    expect(request.headers.Authorization).toBe('Bearer session-token');
  });

  it('works without a connection', async () => {
    const { services } = await signOut({ 'POST /auth/logout': NETWORK_FAILURE });

    expect(services.tokenStorage.deleteToken).toHaveBeenCalled();
    expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function deleteAccount(response) {
    const app = await renderProfile({ 'DELETE /customers/me': response });
    await pressControl(app.user, /Delete account/);
    await pressControl(app.user, 'Delete permanently');
    return app;
  }

  it('returns to Sign-in', async () => {
    await deleteAccount({});

    expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
  });

  it('leads to the orders when an active one prevents it', async () => {
    const { user } = await deleteAccount(createErrorResponse(409, 'active_orders_exist'));

    await pressControl(user, 'Go to orders');

    expect(screen.getByRole('tab', { name: /Orders/ })).toBeSelected();
  });

  it('shows a failure in the dialog', async () => {
    await deleteAccount(NETWORK_FAILURE);

    expect(screen.getByRole('alert')).toHaveTextContent('No internet connection');
  });
});
