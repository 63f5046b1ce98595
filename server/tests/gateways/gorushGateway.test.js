import { describe, expect, it } from 'vitest';
import { createGorushGateway } from '../../src/gateways/gorushGateway.js';
import { startHttpStub, startUnresponsiveStub } from '../support/httpStub.js';

const MESSAGE = {
  token: 'a1b2c3d4',
  platform: 'ios',
  title: 'Машина в пути',
  body: 'Заказ № 1048',
  data: { orderId: 'order-1', status: 'en_route' },
};
const DELIVERED = { success: 'ok', counts: 1, logs: [] };

async function createGateway(responseBody, status = 200) {
  const { url, requests } = await startHttpStub((request, response) =>
    response.status(status).json(responseBody),
  );
  return { gateway: createGorushGateway({ url }), requests };
}

function buildFailureResponse(error) {
  return { ...DELIVERED, logs: [{ type: 'failed-push', token: '**b2c3**', error }] };
}

describe('Gorush gateway', () => {
  it.each([
    ['ios', { platform: 1, topic: 'ru.kuzovok.app', collapse_id: 'order-1' }],
    ['android', { platform: 2, android: { notification: { tag: 'order-1' } } }],
  ])('posts one notification for %s', async (platform, expectedFields) => {
    const { gateway, requests } = await createGateway(DELIVERED);

    await gateway.sendPush({ ...MESSAGE, platform });

    expect(requests[0].path).toBe('/api/push');
    expect(requests[0].body.notifications).toEqual([
      {
        tokens: ['a1b2c3d4'],
        title: 'Машина в пути',
        message: 'Заказ № 1048',
        data: { orderId: 'order-1', status: 'en_route' },
        priority: 'high',
        sound: 'default',
        ...expectedFields,
      },
    ]);
  });

  it('keeps the token of a delivered message', async () => {
    const { gateway } = await createGateway(DELIVERED);

    expect(await gateway.sendPush(MESSAGE)).toEqual({ isTokenInvalid: false });
  });

  it.each([
    'BadDeviceToken',
    'ExpiredToken',
    'Unregistered',
    'NotRegistered',
    'Requested entity was not found.',
    'The registration token is not a valid FCM registration token',
  ])('reports an invalid token on "%s"', async (error) => {
    const { gateway } = await createGateway(buildFailureResponse(error));

    expect(await gateway.sendPush(MESSAGE)).toEqual({ isTokenInvalid: true });
  });

  it.each(['TooManyRequests', 'ExpiredProviderToken', 'max capacity reached'])(
    'rejects on "%s", so that the job is retried',
    async (error) => {
      const { gateway } = await createGateway(buildFailureResponse(error));

      await expect(gateway.sendPush(MESSAGE)).rejects.toThrow(`deliver to ios: ${error}`);
    },
  );

  it('removes the device token from a transport error', async () => {
    const { gateway } = await createGateway(buildFailureResponse('Post "/3/device/a1b2c3d4": EOF'));

    await expect(gateway.sendPush(MESSAGE)).rejects.toThrow('Post "/3/device/[token]": EOF');
  });

  it('rejects when Gorush skips a disabled platform', async () => {
    const { gateway } = await createGateway({ ...DELIVERED, counts: 0 });

    await expect(gateway.sendPush(MESSAGE)).rejects.toThrow('Gorush has platform ios disabled');
  });

  it('rejects when Gorush refuses the request', async () => {
    const { gateway } = await createGateway({ code: 400, message: 'Missing field.' }, 400);

    await expect(gateway.sendPush(MESSAGE)).rejects.toThrow('status 400');
  });

  it('rejects after timeoutMs', async () => {
    const { url } = await startUnresponsiveStub();
    const gateway = createGorushGateway({ url, timeoutMs: 50 });

    await expect(gateway.sendPush(MESSAGE)).rejects.toThrow('no response within 50 ms');
  });
});
