import { focusManager } from '@tanstack/react-query';
import { act, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { i18n } from '../i18n';
import { useLiveOrder } from '../stores/liveOrderStore';
import { endSession } from '../stores/sessionStore';
import FakeWebSocket from '../testing/FakeWebSocket';
import { createOrder } from '../testing/fixtures';
import { createCompletedOrder, createCrewOrder } from '../testing/orderFixtures';
import { advanceTime, renderApp } from '../testing/renderApp';
import { renderActiveOrder, renderAppWithOrder } from '../testing/renderLiveOrder';

const getOpenSocketUrls = () => FakeWebSocket.getOpenInstances().map((socket) => socket.url);
const getAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

function createPushService({ initialStatus = 'undetermined', launchMessage } = {}) {
  let status = initialStatus;
  return {
    platform: 'android',
    getPermissionStatus: async () => status,
    register: jest.fn(async () => {
      status = 'granted';
      return 'device-token';
    }),
    onMessage(handler) {
      if (launchMessage) handler(launchMessage);
      return () => {};
    },
  };
}

async function emitPushMessage(services, message) {
  const [handler] = services.pushService.onMessage.mock.lastCall;
  await act(() => handler({ orderId: 'order-1', ...message }));
  await advanceTime(0);
}

describe('sockets', () => {
  it('opens one for each active order', async () => {
    const orders = [createOrder({ id: 'order-2', orderNumber: 1049 }), createOrder()];

    await renderApp({ routes: { 'GET /orders': { orders, nextCursor: null } } });

    expect(getOpenSocketUrls()).toEqual([
      'wss://api.example.test/ws?orderId=order-2',
      'wss://api.example.test/ws?orderId=order-1',
    ]);
  });

  it('closes the socket when its order ends', async () => {
    const { server } = await renderAppWithOrder(createCrewOrder('in_progress'));

    await server.publishOrder(
      createCompletedOrder({ id: 'order-1', orderNumber: 1048, version: 7 }),
    );

    expect(getOpenSocketUrls()).toEqual([]);
  });

  it('closes the socket and deletes the positions at sign-out', async () => {
    const { server } = await renderAppWithOrder(createCrewOrder('en_route'));
    await server.publishLocation('driver');

    await act(() => endSession());

    const { result } = await renderHook(() =>
      useLiveOrder('order-1', (liveOrder) => liveOrder.locationByWorkerId),
    );
    expect(result.current).toEqual({});
    expect(getOpenSocketUrls()).toEqual([]);
  });

  it('signs out on close code 4401', async () => {
    const { server, services } = await renderAppWithOrder(createOrder());

    await server.closeSocket(4401);

    expect(services.tokenStorage.deleteToken).toHaveBeenCalledTimes(1);
  });

  it("adds the van's ETA to the status badge", async () => {
    const { server, user } = await renderAppWithOrder(createCrewOrder('en_route'));
    await user.press(screen.getByRole('tab', { name: /Orders/ }));

    await server.publishLocation('driver', { etaSeconds: 420 });

    expect(screen.getByText('En route · 7 min')).toBeVisible();
  });
});

describe('a status change', () => {
  it('shows a toast that opens the order', async () => {
    const { server, user } = await renderAppWithOrder(createOrder());
    await server.publishOrder(createCrewOrder('assigned'));

    await user.press(screen.getByRole('button', { name: /A crew has been assigned/ }));

    expect(await screen.findByRole('heading', { name: 'Crew assigned' })).toBeVisible();
  });

  it("is only announced on the order's own screen", async () => {
    const { server } = await renderActiveOrder(createOrder());

    await server.publishOrder(createCrewOrder('assigned'));

    expect(getAnnouncements()).toEqual(['A crew has been assigned']);
    expect(screen.queryByText('A crew has been assigned')).toBeNull();
  });

  it('is reported once when push and the socket both bring it', async () => {
    const { server, services } = await renderAppWithOrder(createOrder());
    server.order = createCrewOrder('assigned');

    await emitPushMessage(services, { status: 'assigned', wasTapped: false });
    expect(getAnnouncements()).toEqual(['A crew has been assigned']);

    await server.publishOrder(server.order);
    expect(getAnnouncements()).toEqual(['A crew has been assigned']);
  });

  it('is reported when the order ended while the app was in the background', async () => {
    const { server } = await renderAppWithOrder(createCrewOrder('in_progress'));
    await act(() => focusManager.setFocused(false));
    server.order = createCompletedOrder({ id: 'order-1', orderNumber: 1048, version: 7 });
    await advanceTime(20_000);

    await act(() => focusManager.setFocused(true));
    await advanceTime(0);

    expect(getAnnouncements()).toEqual(['Your order is completed']);
  });

  it('is not undone by a late response with an older version', async () => {
    const { server, services } = await renderActiveOrder(createCrewOrder('arrived'));
    server.order = createCrewOrder('en_route');

    await emitPushMessage(services, { status: 'en_route', wasTapped: false });

    expect(screen.getByRole('heading', { name: 'The crew has arrived' })).toBeVisible();
  });

  it('is shown when notifications are denied', async () => {
    const pushService = createPushService({ initialStatus: 'denied' });
    const { server } = await renderAppWithOrder(createOrder(), { services: { pushService } });

    await server.publishOrder(createCrewOrder('assigned'));

    expect(screen.getByText('A crew has been assigned')).toBeOnTheScreen();
  });
});

describe('push', () => {
  it('does not ask for permission without an active order', async () => {
    const pushService = createPushService();

    await renderAppWithOrder(
      createCompletedOrder({ id: 'order-1', orderNumber: 1048, version: 7 }),
      { services: { pushService } },
    );

    expect(pushService.register).not.toHaveBeenCalled();
  });

  it('asks for permission and registers the device once there is an active order', async () => {
    const { api } = await renderAppWithOrder(createOrder(), {
      services: { pushService: createPushService() },
    });

    expect(api.getRequests('POST /devices')).toMatchObject([
      { body: { token: 'device-token', platform: 'android', locale: 'en' } },
    ]);
  });

  it('registers the device again when the language changes', async () => {
    const pushService = createPushService({ initialStatus: 'granted' });
    const { api } = await renderApp({ services: { pushService } });

    await act(() => i18n.changeLanguage('ru'));
    await advanceTime(0);

    expect(api.getRequests('POST /devices').map(({ body }) => body.locale)).toEqual(['en', 'ru']);
  });

  it('opens the order of a tapped message', async () => {
    const { services } = await renderAppWithOrder(createCrewOrder('assigned'));

    await emitPushMessage(services, { status: 'assigned', wasTapped: true });

    expect(screen.getByRole('heading', { name: 'Crew assigned' })).toBeVisible();
  });

  it('opens the order of the message that launched the app', async () => {
    const launchMessage = { orderId: 'order-1', status: 'assigned', wasTapped: true };
    const pushService = createPushService({ launchMessage });

    await renderAppWithOrder(createCrewOrder('assigned'), { services: { pushService } });

    expect(screen.getByRole('heading', { name: 'Crew assigned' })).toBeVisible();
  });
});
