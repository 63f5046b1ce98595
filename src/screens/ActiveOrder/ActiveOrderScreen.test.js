import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../testing/fakeApi';
import { createCost, createOrder, PICKUP, SERVER_TIME } from '../../testing/fixtures';
import { createCompletedOrder, createCrewOrder } from '../../testing/orderFixtures';
import { advanceTime } from '../../testing/renderApp';
import { renderActiveOrder } from '../../testing/renderLiveOrder';

const ORDER_ROUTE = 'GET /orders/order-1';

describe('loading', () => {
  function renderUnlistedOrder(orderResponse) {
    return renderActiveOrder(createOrder(), {
      'GET /orders': { orders: [], nextCursor: null },
      [ORDER_ROUTE]: orderResponse,
    });
  }

  it('shows a skeleton until the order arrives', async () => {
    await renderUnlistedOrder(() => new Promise(() => {}));

    expect(screen.getAllByLabelText('Loading')).not.toHaveLength(0);
  });

  it('loads the order on Retry after an error', async () => {
    const { api, user } = await renderUnlistedOrder(createErrorResponse(500, 'internal_error'));
    api.routes[ORDER_ROUTE] = createOrder();

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('heading', { name: 'Searching for a crew' })).toBeVisible();
  });

  it("says that another customer's order is not found", async () => {
    await renderUnlistedOrder(createErrorResponse(404, 'not_found'));

    expect(screen.getByRole('heading', { name: 'Order not found' })).toBeVisible();
  });
});

describe('before a crew is assigned', () => {
  const scheduledOrder = createOrder({
    cityId: 'vladivostok',
    mode: 'scheduled',
    status: 'created',
    scheduledAt: '2027-01-10T00:00:00.000Z',
  });

  it("shows a scheduled time in the timezone of the order's city", async () => {
    await renderActiveOrder(scheduledOrder);

    expect(screen.getByRole('heading', { name: 'Tomorrow, 10:00' })).toBeVisible();
  });

  it('says when the search for a scheduled order starts', async () => {
    await renderActiveOrder(scheduledOrder);

    expect(screen.getByText('Scheduled. We start searching for a crew at 09:15')).toBeVisible();
  });

  it("times the search by the server's clock", async () => {
    const { server } = await renderActiveOrder(createOrder());

    await server.setTime('2027-01-09T11:01:24.000Z');

    expect(screen.getByRole('timer')).toHaveTextContent('1:24');
  });

  it('explains a search that resumed because the crew withdrew', async () => {
    const { server } = await renderActiveOrder(createCrewOrder('assigned'));
    const statusTimes = { searching: SERVER_TIME, assigned: SERVER_TIME };

    await server.publishOrder(createOrder({ version: 9, statusTimes }));

    expect(screen.getByRole('heading', { name: 'Finding another crew' })).toBeVisible();
  });
});

describe('with a crew', () => {
  it('names the crew and the van', async () => {
    await renderActiveOrder(createCrewOrder('assigned'));

    expect(screen.getByText('Рустам, driver')).toBeVisible();
    expect(screen.getByText('Movers: Артём, Тимур')).toBeVisible();
    expect(screen.getByText('ГАЗель Next')).toBeVisible();
    expect(screen.getByLabelText('Plate К 482 МТ 116')).toBeVisible();
  });

  it('shows the promised arrival time', async () => {
    await renderActiveOrder(createCrewOrder('en_route'));

    expect(screen.getByText('Promised by 14:30 · улица Пушкина, 52')).toBeVisible();
  });

  it('offers support once the promised time has passed', async () => {
    const { server, services, user } = await renderActiveOrder(createCrewOrder('en_route'));
    await server.setTime('2027-01-09T11:30:01.000Z');

    await user.press(screen.getByRole('button', { name: /Sorry, we are late/ }));

    expect(services.linkService.openUrl).toHaveBeenCalledWith('tel:+78005550100');
  });

  it('refetches the amount so far when a further half hour begins', async () => {
    const { server } = await renderActiveOrder(createCrewOrder('in_progress'));
    await server.setTime('2027-01-09T12:59:00.000Z');
    const accruedCost = createCost({ billableHours: 2.5, totalRub: 5000 });
    server.order = createCrewOrder('in_progress', { accruedCost });

    await server.setTime('2027-01-09T13:01:00.000Z');

    expect(screen.getByText('2 h 1 min')).toBeVisible();
    expect(screen.getByText('5,000 ₽')).toBeVisible();
  });

  it.each([
    [0, 'Includes 2 h, until 16:00 Each further half hour is 1,000 ₽'],
    [10, 'Includes 2 h, until 16:00 Each further half hour is 1,000 ₽ before the discount'],
  ])(
    'prices a further half hour with a discount of %i%%',
    async (discountPercent, expectedText) => {
      await renderActiveOrder(createCrewOrder('arrived', { discountPercent }));

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('is replaced by the order details on completion', async () => {
    const { server } = await renderActiveOrder(createCrewOrder('in_progress'));

    await server.publishOrder(
      createCompletedOrder({ id: 'order-1', orderNumber: 1048, version: 7 }),
    );

    expect(screen.getByRole('heading', { name: 'Order No. 1048' })).toBeVisible();
  });

  it('leaves the stack when the order is completed under its open details', async () => {
    const { server, user } = await renderActiveOrder(createCrewOrder('in_progress'));
    await user.press(screen.getByRole('button', { name: 'Details' }));
    await server.publishOrder(
      createCompletedOrder({ id: 'order-1', orderNumber: 1048, version: 7 }),
    );

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen.getByRole('tab', { name: /Home/ })).toBeSelected();
  });
});

describe('actions', () => {
  it.each([
    ['Call the driver', 'tel:+79000000100'],
    ['Call support', 'tel:+78005550100'],
  ])('"%s" opens %s', async (name, expectedUrl) => {
    const { services, user } = await renderActiveOrder(createCrewOrder('en_route'));

    await user.press(screen.getByRole('button', { name }));

    expect(services.linkService.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('shares the tracking link', async () => {
    const { services, user } = await renderActiveOrder(createOrder(), {
      'POST /orders/order-1/tracking-link': { url: 'https://example.test/track/abc' },
    });

    await user.press(screen.getByRole('button', { name: 'Share' }));
    await advanceTime(0);

    expect(services.shareService.shareText).toHaveBeenCalledWith(
      'Kuzovok, order No. 1048. Follow the van here: https://example.test/track/abc',
    );
  });

  it('lists the address details, cargo, comment and cost lines under Details', async () => {
    const { user } = await renderActiveOrder(
      createOrder({
        pickup: { ...PICKUP, details: { entrance: '2', floor: '3' } },
        cargoItems: [{ itemId: 'box', name: 'Box', count: 12 }],
        comment: 'Ring twice',
      }),
    );

    await user.press(screen.getByRole('button', { name: 'Details' }));

    expect(screen.getByText('entrance 2, floor 3')).toBeVisible();
    expect(screen.getByText('Box × 12')).toBeVisible();
    expect(screen.getByText('Ring twice')).toBeVisible();
    expect(screen.getByText('2 × 2 h × 550 ₽')).toBeVisible();
  });
});

describe('connection', () => {
  it('says that it is reconnecting until the order is refetched', async () => {
    const { server } = await renderActiveOrder(createCrewOrder('en_route'));

    await server.closeSocket(1006);
    await advanceTime(1_000);
    expect(screen.getByText('Reconnecting…')).toBeVisible();

    await server.setTime(SERVER_TIME);
    expect(screen.queryByText('Reconnecting…')).toBeNull();
  });

  it('keeps the order readable under the offline banner', async () => {
    await renderActiveOrder(createCrewOrder('en_route'));

    await act(() => onlineManager.setOnline(false));

    expect(screen.getByText('No internet connection')).toBeVisible();
    expect(screen.getByText('Рустам, driver')).toBeVisible();
  });
});
