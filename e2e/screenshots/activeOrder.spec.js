import polyline from '@mapbox/polyline';

import { launchActiveOrder, postPositionAt } from '../steps/tracking.js';
import { api, devServer, dispatch, expect, test } from '../support/index.js';

const VAN_ADDRESS = 'улица Достоевского, 20';
const MS_PER_DAY = 86_400_000;

test('scheduled in another timezone', async ({ app, page, t, captureState }) => {
  const dayNumber = Math.floor((await devServer.getTime()) / MS_PER_DAY);
  const scheduledAt = new Date((dayNumber + 3) * MS_PER_DAY).toISOString();
  await launchActiveOrder(app, { cityId: 'vladivostok', mode: 'scheduled', scheduledAt });
  await expect(page.getByRole('button', { name: t('activeOrder.actions.share') })).toBeVisible();

  await captureState('active-order-scheduled');
});

test('a search that finds no crew', async ({ app, page, t, captureState }) => {
  await launchActiveOrder(app);
  await expect(page.getByRole('timer')).toBeVisible();
  await devServer.advanceClock({ minutes: 1 });
  await expect(page.getByRole('timer')).not.toHaveText(/^0:/);
  await captureState('active-order-searching');

  await devServer.advanceClock({ minutes: 10 });
  await expect(page.getByRole('button', { name: t('activeOrder.noCrew.retry') })).toBeEnabled();
  await captureState('active-order-no-crew');
});

test('an assigned crew that withdraws', async ({ app, page, t, captureState }) => {
  const activeOrder = await launchActiveOrder(app, {
    status: 'assigned',
    vehicleClass: 'large',
    moverCount: 4,
  });
  await expect(page.getByText(t('activeOrder.crew.noPosition'))).toBeVisible();
  await captureState('active-order-no-position');

  await captureState('active-order-assigned', {
    async prepare() {
      await postPositionAt(activeOrder, 'улица Адоратского, 25', { heading: 200 });
      await expect(page.getByTestId('worker-marker')).toBeVisible();
    },
  });

  await dispatch.withdrawCrew(activeOrder.order);
  await expect(
    page.getByText(t('activeOrder.search.replacementTitle'), { exact: true }),
  ).toBeVisible();
  await captureState('active-order-crew-withdrawn');
});

test('en route', async ({ app, page, t, captureState }) => {
  const activeOrder = await launchActiveOrder(app, { status: 'en_route' });

  async function postCrewPositions() {
    for (const crewIndex of [0, 1, 2]) {
      await postPositionAt(activeOrder, VAN_ADDRESS, { crewIndex, heading: 250, etaSeconds: 420 });
    }
    await expect(page.getByText(t('activeOrder.arrival.eta', { count: 7 }))).toBeVisible();
  }
  await captureState('active-order-en-route', { prepare: postCrewPositions });

  await captureState('active-order-lone-mover', {
    async prepare() {
      await postCrewPositions();
      await postPositionAt(activeOrder, 'Петербургская улица, 10', {
        crewIndex: 2,
        heading: 350,
        etaSeconds: 720,
      });
      await expect(page.getByTestId('worker-marker')).toHaveCount(2);
    },
  });
});

test('a crew that loses its signal and is late', async ({ app, page, t, captureState }) => {
  const activeOrder = await launchActiveOrder(app, { status: 'en_route', moverCount: 0 });
  const postVanPosition = () =>
    postPositionAt(activeOrder, VAN_ADDRESS, { heading: 250, etaSeconds: 240 });
  await postVanPosition();
  await expect(page.getByTestId('worker-marker')).toBeVisible();

  await devServer.advanceClock({ seconds: 61 });
  await expect(page.getByText(t('activeOrder.locationUpdating'))).toBeVisible();
  await captureState('active-order-stale-position');

  await devServer.advanceClock({ minutes: 30 });
  await expect(page.getByText(t('activeOrder.arrival.late'))).toBeVisible();
  await captureState('active-order-late', { prepare: postVanPosition });
});

test('the crew at work', async ({ app, page, t, captureState }) => {
  const activeOrder = await launchActiveOrder(app, { status: 'arrived' });
  await expect(page.getByText(t('activeOrder.work.arrived'))).toBeVisible();
  await captureState('active-order-arrived', {
    prepare: () => postPositionAt(activeOrder, 'улица Пушкина, 52'),
  });

  await devServer.advanceClock({ minutes: 72 });
  await dispatch.advanceOrder(activeOrder.order, 'in_progress');
  await expect(page.getByText(t('activeOrder.work.in_progress'))).toBeVisible();
  const routePoints = polyline.decode(activeOrder.order.routePolyline);
  const [lat, lon] = routePoints[Math.floor(routePoints.length / 2)];
  await captureState('active-order-in-progress', {
    prepare: () => dispatch.postPosition(activeOrder.order, { lat, lon }),
  });
});

test('details', async ({ app, page, t, captureState }) => {
  const pickup = await api.findAddress(await api.createCustomer(), 'улица Пушкина, 52');
  await launchActiveOrder(app, {
    pickup: { ...pickup, details: { entrance: '2', floor: '3', apartment: '14', lift: 'freight' } },
    comment: 'Шлагбаум во дворе, позвоните за пять минут.',
    cargoItems: [
      { itemId: 'sofa', name: 'Диван', count: 1 },
      { itemId: 'box', name: 'Коробка', count: 12 },
    ],
  });

  await page.getByRole('button', { name: t('activeOrder.actions.details') }).click();
  await expect(page.getByTestId('order-details')).toBeVisible();

  await captureState('active-order-details');
});

test('cancellation', async ({ app, page, t, captureState }) => {
  const { order } = await launchActiveOrder(app);
  await page.getByRole('button', { name: t('activeOrder.actions.cancel') }).click();
  await page.getByRole('radio', { name: t('activeOrder.cancel.reasons.plansChanged') }).click();
  await captureState('active-order-cancel-free');

  await dispatch.assignCrew(order);
  await expect(page.getByText(t('activeOrder.cancel.crewJustAssigned'))).toBeVisible();
  await captureState('active-order-cancel-fee');

  await dispatch.advanceOrder(order, 'arrived');
  await expect(page.getByText(t('errors.order_not_cancellable'))).toBeVisible();
  await captureState('active-order-cancel-refused');
});
