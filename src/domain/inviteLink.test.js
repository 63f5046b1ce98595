import { parseInviteLink } from './inviteLink';

it.each([
  ['kuzovok://invite/K7M4RX', 'K7M4RX'],
  ['kuzovok://invite/k7m4rx/?source=chat', 'K7M4RX'],
  ['kuzovok://invite/', null],
  ['kuzovok://orders/order-1', null],
  [null, null],
])('reads the link %j as the code %j', (url, expectedCode) => {
  expect(parseInviteLink(url)).toBe(expectedCode);
});
