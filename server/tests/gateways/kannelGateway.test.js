import { describe, expect, it } from 'vitest';
import { createKannelGateway } from '../../src/gateways/kannelGateway.js';
import { startHttpStub, startUnresponsiveStub } from '../support/httpStub.js';

const MESSAGE = { phoneE164: '+79171234567', text: 'Код 482915 & 100%' };

async function createGateway(status, body) {
  const stub = await startHttpStub((request, response) => response.status(status).send(body));
  const url = `${stub.url}/cgi-bin/sendsms?username=kuzovok&password=p%26ss&from=Kuzovok`;
  return { gateway: createKannelGateway({ url }), requests: stub.requests };
}

describe('Kannel gateway', () => {
  it('adds the message to the configured parameters, as UCS-2', async () => {
    const { gateway, requests } = await createGateway(202, '0: Accepted for delivery');

    await gateway.sendSms(MESSAGE);

    expect(requests[0].path).toBe('/cgi-bin/sendsms');
    expect(requests[0].query).toEqual({
      username: 'kuzovok',
      password: 'p&ss',
      from: 'Kuzovok',
      to: '+79171234567',
      text: 'Код 482915 & 100%',
      validity: '5',
      coding: '2',
      charset: 'UTF-8',
    });
  });

  it('treats a queued message as sent', async () => {
    const { gateway } = await createGateway(202, '3: Queued for later delivery');

    await expect(gateway.sendSms(MESSAGE)).resolves.toBeUndefined();
  });

  it.each([
    [400, 'a parameter is missing or the recipient is denied'],
    [403, 'wrong username or password, or no route to the recipient'],
    [404, 'the URL path is not the sendsms URL'],
    [503, 'temporary failure'],
    [200, 'expected 202'],
  ])('explains status %i without quoting the response', async (status, expectedReason) => {
    const { gateway } = await createGateway(status, 'Denied receivers are: +79171234567');

    await expect(gateway.sendSms(MESSAGE)).rejects.toEqual(
      new Error(`Kannel responded with status ${status}: ${expectedReason}`),
    );
  });

  it('rejects after timeoutMs', async () => {
    const { url } = await startUnresponsiveStub();
    const gateway = createKannelGateway({ url, timeoutMs: 50 });

    await expect(gateway.sendSms(MESSAGE)).rejects.toThrow('no response within 50 ms');
  });
});
