import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { useDraftStore } from '../../stores/draftStore';
import { createErrorResponse, createOrderRoutes } from '../../testing/fakeApi';
import { createOrder } from '../../testing/fixtures';
import { createCompletedOrder } from '../../testing/orderFixtures';
import { advanceTime, pressControl, renderTab } from '../../testing/renderApp';

const SECOND_PAGE = {
  orders: [createCompletedOrder({ id: 'order-950', orderNumber: 950 })],
  nextCursor: null,
};

const renderOrders = (orders) => renderTab('Orders', { routes: createOrderRoutes(orders) });

async function reachSecondPage(getSecondPage) {
  const firstPage = { orders: [createCompletedOrder()], nextCursor: 'page-2' };
  const getPage = ({ params }) => (params.cursor === 'page-2' ? getSecondPage() : firstPage);
  const app = await renderTab('Orders', { routes: { 'GET /orders': getPage } });
  await fireEvent(screen.getByTestId('order-list'), 'endReached');
  await advanceTime(0);
  return app;
}

it('leads from the empty list to Home', async () => {
  const { user } = await renderOrders([]);
  expect(screen.getByText('No orders yet')).toBeOnTheScreen();

  await pressControl(user, 'Order a van');

  expect(screen.getByRole('tab', { name: /Home/ })).toBeSelected();
});

it('lists active orders first, then ended ones by month', async () => {
  await renderOrders([
    createCompletedOrder({ id: 'new-year', createdAt: '2026-12-31T21:30:00.000Z' }),
    createCompletedOrder(),
    createOrder({ id: 'scheduled', status: 'created', scheduledAt: '2027-01-12T07:00:00.000Z' }),
    createOrder(),
  ]);

  const headings = within(screen.getByTestId('order-list')).getAllByRole('heading');

  expect(headings.map((heading) => heading.props.children)).toEqual([
    'Now',
    'Upcoming',
    'January',
    'December 2026',
  ]);
});

it('shows the status, date, final price and route of a past order', async () => {
  await renderOrders([createCompletedOrder()]);

  expect(screen.getByRole('button', { name: /No. 973/ })).toHaveTextContent(
    /Completed.*21 December, 10:00.*4,500 ₽.*улица Пушкина, 52.*Чистопольская улица, 33/,
  );
});

it('opens an active order on the map', async () => {
  const { user } = await renderOrders([createOrder()]);

  await pressControl(user, /No. 1048/);

  expect(screen.getByTestId('map').props.pulseCenter).toMatchObject({ lat: 55.794, lon: 49.126 });
});

it('copies a past order to Home on Repeat', async () => {
  const { user } = await renderOrders([createCompletedOrder()]);

  await pressControl(user, 'Repeat order 973');

  expect(screen.getByRole('tab', { name: /Home/ })).toBeSelected();
  expect(useDraftStore.getState()).toMatchObject({
    dropoffs: [{ text: 'Чистопольская улица, 33' }],
    moverCount: 2,
  });
});

it('loads the next page at the end of the list', async () => {
  await reachSecondPage(() => SECOND_PAGE);

  expect(await screen.findByText('No. 950')).toBeOnTheScreen();
});

it('retries a page that failed to load', async () => {
  const getSecondPage = jest.fn(() => SECOND_PAGE);
  getSecondPage.mockReturnValueOnce(createErrorResponse(500, 'internal_error'));
  const { user } = await reachSecondPage(getSecondPage);

  await pressControl(user, /Could not load earlier orders/);

  expect(await screen.findByText('No. 950')).toBeOnTheScreen();
});

it('reloads on pull to refresh', async () => {
  const { api } = await renderOrders([]);
  Object.assign(api.routes, createOrderRoutes([createCompletedOrder()]));

  const [refreshControl] = screen.container.queryAll(({ type }) => /Refresh/.test(type));
  await act(() => void fireEvent(refreshControl, 'refresh'));
  await advanceTime(0);

  expect(await screen.findByText('No. 973')).toBeOnTheScreen();
});

it('mounts only a window of 1,000 orders while scrolling', async () => {
  const orders = Array.from({ length: 1000 }, (_, index) =>
    createCompletedOrder({ id: `order-${index}`, orderNumber: index }),
  );
  const { user } = await renderOrders(orders);
  const initialRowCount = screen.getAllByText(/^No\. \d+$/).length;

  await user.scrollTo(screen.getByTestId('order-list'), {
    y: 2000,
    contentSize: { width: 390, height: 200_000 },
    layoutMeasurement: { width: 390, height: 700 },
  });
  await advanceTime(5_000);

  const mountedRowCount = screen.getAllByText(/^No\. \d+$/).length;
  expect(mountedRowCount).toBeGreaterThan(initialRowCount);
  expect(mountedRowCount).toBeLessThan(50);
});
