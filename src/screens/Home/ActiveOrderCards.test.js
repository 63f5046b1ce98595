import { screen } from '@testing-library/react-native';
import { createErrorResponse, createOrderRoutes } from '../../testing/fakeApi';
import { createOrder } from '../../testing/fixtures';
import { advanceTime, pressControl, renderApp, renderTab } from '../../testing/renderApp';

it('shows the active order once a server outage at launch is over', async () => {
  const { api } = await renderApp({
    routes: { 'GET /orders': createErrorResponse(503, 'database_unavailable') },
  });

  Object.assign(api.routes, createOrderRoutes([createOrder()]));
  await advanceTime(10_000);

  expect(screen.getByText('Searching')).toBeOnTheScreen();
});

it('shows an order from another phone once the history lists it', async () => {
  const { api, user } = await renderTab('Orders');
  await pressControl(user, /Home/, 'tab');
  Object.assign(api.routes, createOrderRoutes([createOrder()]));

  await pressControl(user, /Orders/, 'tab');
  await pressControl(user, /Home/, 'tab');

  expect(screen.getByText('Пушкина, 52 → Чистопольская, 33')).toBeOnTheScreen();
});

it("labels a scheduled time in a timezone other than the phone's", async () => {
  const order = createOrder({
    cityId: 'vladivostok',
    mode: 'scheduled',
    status: 'created',
    scheduledAt: '2027-01-10T00:00:00.000Z',
  });

  await renderApp({ routes: createOrderRoutes([order]) });

  expect(screen.getByRole('button', { name: /Tomorrow, 10:00/ })).toHaveTextContent(
    /Local time in Vladivostok/,
  );
});
