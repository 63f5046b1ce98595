import { screen } from '@testing-library/react-native';

import { isOrderActive } from '../domain/orderStatus';
import { advanceTime, renderApp } from './renderApp';

/**
 * Launches the app and opens a tab.
 * @param {string} tabName
 * @param {Parameters<typeof renderApp>[0]} [options]
 * @returns {ReturnType<typeof renderApp>}
 */
export async function renderTab(tabName, options) {
  const app = await renderApp(options);
  await pressControl(app.user, new RegExp(tabName), 'tab');
  return app;
}

/**
 * Presses a control and renders the responses to the requests that it starts.
 * @param {object} user The `user` of `renderApp`.
 * @param {string | RegExp} name
 * @param {string} [role]
 * @returns {Promise<void>}
 */
export async function pressControl(user, name, role = 'button') {
  // A dialog is rendered after the row that opens it, and may repeat the row's name.
  await user.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime(0);
}

/**
 * @param {import('../api/schema').Order[]} orders
 * @returns {import('./fakeApi').Routes} Routes that serve `orders`, as one page and one by one.
 */
export function createOrderRoutes(orders) {
  return {
    'GET /orders': ({ params }) => ({
      orders: params.isActive ? orders.filter(isOrderActive) : orders,
      nextCursor: null,
    }),
    ...Object.fromEntries(orders.map((order) => [`GET /orders/${order.id}`, order])),
  };
}
