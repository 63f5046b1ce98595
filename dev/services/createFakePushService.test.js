import { createFakePushService } from './createFakePushService';

function createStorage(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
  };
}

it('grants permission on registration', async () => {
  const { pushService } = createFakePushService({ storage: createStorage() });

  await pushService.register();

  expect(await pushService.getPermissionStatus()).toBe('granted');
});

it('keeps its device token across page loads', async () => {
  const storage = createStorage({ 'preview.deviceToken': 'preview-1' });
  const { pushService } = createFakePushService({ storage });

  expect(await pushService.register()).toBe('preview-1');
});

it('returns no token when permission is denied', async () => {
  const storage = createStorage({ 'preview.pushPermission': 'denied' });
  const { pushService } = createFakePushService({ storage });

  expect(await pushService.register()).toBeNull();
});

it('emits messages to a handler until it unsubscribes', () => {
  const { pushService, emitPushMessage } = createFakePushService({ storage: createStorage() });
  const handler = jest.fn();
  const unsubscribe = pushService.onMessage(handler);

  emitPushMessage({ orderId: 'order-1', status: 'assigned' });
  unsubscribe();
  emitPushMessage({ orderId: 'order-1', status: 'arrived' });

  expect(handler.mock.calls).toEqual([
    [{ orderId: 'order-1', status: 'assigned', wasTapped: false }],
  ]);
});
