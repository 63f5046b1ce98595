import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { appendUrlPath, sendGatewayRequest } from '../../src/gateways/gatewayRequest.js';
import { startHttpStub, startUnresponsiveStub } from '../support/httpStub.js';

function sendRequest(url, timeoutMs = 10_000) {
  return sendGatewayRequest({ gatewayName: 'Stub', url: new URL(url), timeoutMs });
}

describe('sendGatewayRequest', () => {
  it('times out when the response never starts', async () => {
    const stub = await startUnresponsiveStub();

    await expect(sendRequest(stub.url, 50)).rejects.toThrow(
      'Stub request failed: no response within 50 ms',
    );
  });

  it('times out when the response body never ends', async () => {
    const stub = await startHttpStub((request, response) => response.type('json').write('{'));

    await expect(sendRequest(stub.url, 200)).rejects.toThrow('no response within 200 ms');
  });

  it('reports a reset connection by its error code', async () => {
    const stub = await startHttpStub((request) => request.socket.resetAndDestroy());

    await expect(sendRequest(stub.url)).rejects.toThrow('Stub request failed: ECONNRESET');
  });

  it('rejects malformed JSON without quoting it', async () => {
    const stub = await startHttpStub((request, response) => response.type('json').send('secret'));

    await expect(sendRequest(stub.url)).rejects.toThrow(/^Stub request failed: SyntaxError$/);
  });

  it('omits the URL from an error in which fetch quotes it', async () => {
    const stub = await startUnresponsiveStub();
    const urlWithCredentials = stub.url.replace('//', '//operator:secret@');

    const error = await sendRequest(urlWithCredentials).catch((rejection) => rejection);

    expect(error).toBeInstanceOf(Error);
    expect(inspect(error)).not.toContain('secret');
  });
});

describe('appendUrlPath', () => {
  it.each([
    ['http://localhost:8002', 'http://localhost:8002/route'],
    ['http://localhost:8002/', 'http://localhost:8002/route'],
    ['http://localhost/valhalla', 'http://localhost/valhalla/route'],
    ['http://localhost/valhalla/?key=1', 'http://localhost/valhalla/route?key=1'],
  ])('extends %s to %s', (baseUrl, expectedUrl) => {
    expect(appendUrlPath(baseUrl, '/route').href).toBe(expectedUrl);
  });
});
