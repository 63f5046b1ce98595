import { describe, expect, it } from 'vitest';
import { postLocation, postStatus } from '../support/dispatch.js';
import { PICKUP } from '../support/fixtures.js';
import { createOrderInStatus, setUpOrderServer } from '../support/orders.js';

const server = setUpOrderServer();

function postLinkRequest(customer, order) {
  return customer.client.post(`/orders/${order.id}/tracking-link`);
}

async function shareOrderInStatus(status, overrides) {
  const { customer, order } = await createOrderInStatus(server, status, overrides);
  const { url } = (await postLinkRequest(customer, order).expect(201)).body;
  return { customer, order, url };
}

function getPage(url, language = 'ru') {
  return server.publicClient.get(new URL(url).pathname).set('Accept-Language', language);
}

describe('the link', () => {
  it('is under PUBLIC_URL, with a 22-character token', async () => {
    const { url } = await shareOrderInStatus('searching');

    expect(url).toMatch(/^https:\/\/kuzovok\.example\/track\/[\w-]{22}$/);
  });

  it('is the same on a repeated request', async () => {
    const { customer, order, url } = await shareOrderInStatus('searching');

    expect(await postLinkRequest(customer, order)).toMatchObject({ body: { url } });
  });

  it.each([
    { minutes: 59, status: 200, title: 'Заказ выполнен' },
    { minutes: 60, status: 404, title: 'Ссылка больше не работает' },
  ])('shows $title $minutes minutes after the order ends', async ({ minutes, status, title }) => {
    const { order, url } = await shareOrderInStatus('in_progress');
    await postStatus(server, order, 'completed').expect(200);

    server.clock.advance({ minutes });

    expect(await getPage(url)).toMatchObject({ status, text: expect.stringContaining(title) });
  });

  it('stays valid an hour after another order ends', async () => {
    const { url } = await shareOrderInStatus('in_progress');
    await createOrderInStatus(server, 'cancelled');

    server.clock.advance({ minutes: 60 });

    expect(await getPage(url)).toMatchObject({ status: 200 });
  });

  it('is refused an hour after the order ends', async () => {
    const { customer, order } = await createOrderInStatus(server, 'cancelled');
    server.clock.advance({ minutes: 60 });

    expect(await postLinkRequest(customer, order)).toMatchObject({
      body: { code: 'tracking_expired' },
    });
  });
});

describe('the page', () => {
  it.each([
    ['created', 'Машина приедет 1 марта в 15:00'],
    ['searching', 'Обещали приехать до 12:30'],
    ['assigned', 'А 482 ВК'],
    ['en_route', 'Рустам, водитель'],
    ['arrived', 'Бригада на месте с 12:00'],
    ['in_progress', 'Грузчики: Ильдар и Ильдар'],
    ['completed', 'Закончили в 12:00'],
    ['cancelled', 'Заказ отменён'],
    ['no_crew', 'Свободных машин нет'],
  ])('in status %s shows "%s"', async (status, expectedText) => {
    const { url } = await shareOrderInStatus(status);

    expect((await getPage(url)).text).toContain(expectedText);
  });

  it.each([
    { seconds: 60, expectedText: 'Приедем через 7 мин' },
    { seconds: 61, expectedText: 'Бригада в пути' },
    { seconds: 1801, expectedText: 'задерживаемся' },
  ])(
    'shows $expectedText $seconds s after the last position',
    async ({ seconds, expectedText }) => {
      const { order, url } = await shareOrderInStatus('en_route');
      await postLocation(server, order, { etaSeconds: 400 }).expect(200);

      server.clock.advance({ seconds });

      expect((await getPage(url)).text).toContain(expectedText);
    },
  );

  it('shows the status when the position has no ETA', async () => {
    const { order, url } = await shareOrderInStatus('en_route');

    await postLocation(server, order, { lat: 0, lon: 0 }).expect(200);

    expect((await getPage(url)).text).toContain('Бригада в пути');
  });

  it.each([
    ['en-GB,en;q=0.9,ru;q=0.5', 'Looking for a van'],
    ['de', 'Ищем машину'],
  ])('answers Accept-Language %s with "%s"', async (language, expectedText) => {
    const { url } = await shareOrderInStatus('searching');

    expect((await getPage(url, language)).text).toContain(expectedText);
  });

  it("shows no customer's, contact's or driver's phone", async () => {
    const pickup = { ...PICKUP, details: { contactPhoneE164: '+79051234567' } };
    const { url } = await shareOrderInStatus('en_route', {
      pickup,
      comment: 'Звоните 89051234567',
    });

    expect((await getPage(url).expect(200)).text).not.toMatch(/9\d{9}/);
  });

  it("escapes the customer's text", async () => {
    const { url } = await shareOrderInStatus('searching', {
      pickup: { ...PICKUP, text: '<b>дом</b> & двор' },
    });

    expect((await getPage(url)).text).toContain('&lt;b&gt;дом&lt;/b&gt; &amp; двор');
  });

  it.each([
    ['content-security-policy', "script-src 'self'"],
    ['referrer-policy', 'no-referrer'],
    ['cache-control', 'no-store'],
  ])('sends %s with %s', async (headerName, expectedValue) => {
    const { url } = await shareOrderInStatus('searching');

    expect((await getPage(url)).headers[headerName]).toContain(expectedValue);
  });

  it('refers only to assets that this server serves', async () => {
    const { url } = await shareOrderInStatus('en_route');
    const references = [...(await getPage(url)).text.matchAll(/(?:href|src)="(.+?)"/g)];

    const responses = await Promise.all(
      references.map(([, reference]) => getPage(new URL(reference, url))),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });
});
