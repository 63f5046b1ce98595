import { screen } from '@testing-library/react-native';

import { createOrderRoutes } from '../../testing/fakeApi';
import { createOrder, PICKUP } from '../../testing/fixtures';
import { createCompletedOrder } from '../../testing/orderFixtures';
import { pressControl, renderTab } from '../../testing/renderApp';

async function renderOrderDetails(order = createCompletedOrder()) {
  const app = await renderTab('Orders', { routes: createOrderRoutes([order]) });
  await pressControl(app.user, /No\. \d+/);
  return app;
}

const getDetails = () => screen.getByTestId('order-details');

describe('a completed order', () => {
  it.each([
    ['the amount and the billed hours', /Amount to pay.*4,500 ₽Billed hours: 2.5 h/],
    ['the cost lines', /2,250 ₽Movers.*2,750 ₽Suburb, 0 km0 ₽.*10%−500 ₽Total4,500 ₽/],
    ['the cause of the difference', /30 min longer than estimated: \+900 ₽/],
    ['the crew', /Рустам, driverГАЗель Next · К 482 МТ 116.*Артём, Тимур/],
    ['every status time', /21 Dec, 10:00.*10:00.*10:02.*10:04.*10:21.*10:25.*completed12:48/],
  ])('shows %s', async (_description, expectedText) => {
    await renderOrderDetails();

    expect(getDetails()).toHaveTextContent(expectedText);
  });

  it("shows times in the city's timezone, with a label", async () => {
    await renderOrderDetails(createCompletedOrder({ cityId: 'vladivostok' }));

    expect(getDetails()).toHaveTextContent(/Status timesLocal time in Vladivostok.*21 Dec, 17:00/);
  });

  it('shows the address details, the cargo and the comment', async () => {
    await renderOrderDetails(
      createCompletedOrder({
        pickup: { ...PICKUP, details: { entrance: '2', floor: '3' } },
        cargoItems: [{ itemId: 'box', name: 'Коробка', count: 12 }],
        comment: 'Enter from the yard',
      }),
    );

    expect(getDetails()).toHaveTextContent(/entrance 2, floor 3.*Box × 12.*Enter from the yard/);
  });

  it('shares a summary', async () => {
    const { services, user } = await renderOrderDetails();

    await pressControl(user, 'Share order');

    expect(services.shareService.shareText.mock.lastCall[0].split('\n')).toEqual([
      'Kuzovok · Order No. 973 · Completed',
      '21 December 2026, 10:00',
      'улица Пушкина, 52 → Чистопольская улица, 33',
      'Medium · 2 movers',
      'Amount to pay: 4,500\u00a0₽',
    ]);
  });

  it("calls the city's support", async () => {
    const { services, user } = await renderOrderDetails();

    await pressControl(user, /Call support/);

    expect(services.linkService.openUrl).toHaveBeenCalledWith('tel:+78005550100');
  });
});

describe('an order that was not carried out', () => {
  it('shows the fee and the reason of a cancellation', async () => {
    await renderOrderDetails(
      createOrder({
        status: 'cancelled',
        cancelledBy: 'customer',
        cancelReason: 'Plans changed',
        cancellationFeeRub: 450,
      }),
    );

    expect(getDetails()).toHaveTextContent(/Cancellation fee.*450 ₽.*Reason: Plans changed/);
  });

  it('says that there is nothing to pay when no crew was found', async () => {
    await renderOrderDetails(createOrder({ status: 'no_crew' }));

    expect(getDetails()).toHaveTextContent(/Nothing to pay.*Every crew was busy/);
  });

  it('offers no rating', async () => {
    await renderOrderDetails(createOrder({ status: 'no_crew' }));

    expect(getDetails()).not.toHaveTextContent(/How did it go/);
  });
});
