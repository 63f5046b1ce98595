import polyline from '@mapbox/polyline';
import { fireEvent, screen } from '@testing-library/react-native';

import { createOrder, SERVER_TIME } from '../../testing/fixtures';
import { createCrewOrder, createLocation, CREW } from '../../testing/orderFixtures';
import { advanceTime } from '../../testing/renderApp';
import { renderActiveOrder } from '../../testing/renderLiveOrder';
import ArrivalPanel from './ArrivalPanel';

// Counts the renders of the real panel, which renders whenever any component above it does.
jest.mock('./ArrivalPanel', () => jest.fn(jest.requireActual('./ArrivalPanel').default));

const APPROACH_ROUTE = {
  polyline: polyline.encode([
    [55.78, 49.15],
    [55.78, 49.126],
    [55.794, 49.126],
  ]),
  isApproximate: false,
};

const getMapProps = () => screen.getByTestId('map').props;
const renderEnRoute = (overrides) =>
  renderActiveOrder(createCrewOrder('en_route', overrides), { 'GET /route': APPROACH_ROUTE });

describe('markers', () => {
  it('pulses around the pickup during the search', async () => {
    await renderActiveOrder(createOrder());

    expect(getMapProps().pulseCenter).toMatchObject({ lat: 55.794, lon: 49.126 });
  });

  it('shows the crew list and no marker while there is no position', async () => {
    await renderEnRoute();

    expect(getMapProps().workers).toEqual([]);
    expect(screen.getByText('Movers: Артём, Тимур')).toBeVisible();
  });

  it('starts from the position stored in the order', async () => {
    await renderEnRoute({ crew: [{ ...CREW[0], location: createLocation() }] });

    expect(getMapProps().workers).toMatchObject([{ kind: 'van', lat: 55.78, label: '7\u00a0min' }]);
  });

  it("counts the movers in the van on the van's marker", async () => {
    const { server } = await renderEnRoute();

    await server.publishLocation('driver');
    await server.publishLocation('mover-1');
    await server.publishLocation('mover-2');

    expect(getMapProps().workers).toMatchObject([{ kind: 'van', passengerCount: 2 }]);
  });

  it('gives a lone mover an initial and an ETA', async () => {
    const { server } = await renderEnRoute();

    await server.publishLocation('driver');
    await server.publishLocation('mover-2', { lat: 55.81, etaSeconds: 700 });

    expect(getMapProps().workers[1]).toMatchObject({
      kind: 'mover',
      initial: 'Т',
      label: '12\u00a0min',
    });
  });

  it("greys a marker out after 60 s by the server's clock", async () => {
    const { server } = await renderEnRoute();
    await server.publishLocation('driver');

    await server.setTime('2027-01-09T11:01:01.000Z');

    expect(getMapProps().workers).toMatchObject([{ isStale: true, label: 'Location updating…' }]);
  });

  it('re-renders the marker and the ETA on a position event, and not the screen', async () => {
    const { server } = await renderEnRoute();
    await server.setTime(SERVER_TIME);
    await server.publishLocation('driver');
    expect(ArrivalPanel).toHaveBeenCalled();
    ArrivalPanel.mockClear();

    await server.publishLocation('driver', { lon: 49.14, etaSeconds: 300 });
    await advanceTime(5_000);

    expect(getMapProps().workers).toMatchObject([{ lon: 49.14 }]);
    expect(screen.getByRole('heading', { name: 'Arriving in 5 minutes' })).toBeVisible();
    expect(ArrivalPanel).not.toHaveBeenCalled();
  });

  it('hides the pin of the stop at which the van is parked', async () => {
    const { server } = await renderActiveOrder(createCrewOrder('in_progress'));

    await server.publishLocation('driver', { lat: 55.794, lon: 49.126 });

    expect(getMapProps().pins).toMatchObject([{ label: 'B' }]);
  });

  it('keeps the crew list when the map fails', async () => {
    await renderEnRoute();

    await fireEvent(screen.getByTestId('map'), 'loadStateChange', 'failed');

    expect(screen.getByText('The map did not load. Everything else works')).toBeVisible();
    expect(screen.getByText('Рустам, driver')).toBeVisible();
  });
});

describe('the road to the pickup', () => {
  it('shortens as the van drives along it', async () => {
    const { server } = await renderEnRoute();
    await server.publishLocation('driver');

    await server.publishLocation('driver', { lat: 55.79, lon: 49.126 });

    expect(polyline.decode(getMapProps().routePolyline)).toEqual([
      [55.79, 49.126],
      [55.794, 49.126],
    ]);
  });

  it.each([
    ['on', 1, { lat: 55.78, lon: 49.14 }],
    ['off', 2, { lat: 55.77, lon: 49.14 }],
  ])('with the van %s it for 15 s, the request count is %i', async (_, requestCount, position) => {
    const { api, server } = await renderEnRoute();
    await server.publishLocation('driver');

    await server.publishLocation('driver', position);
    await advanceTime(15_000);

    expect(api.getRequests('GET /route')).toHaveLength(requestCount);
  });
});

describe('camera', () => {
  it('keeps the pickup and the van in view', async () => {
    const { server } = await renderActiveOrder(createCrewOrder('en_route'));

    await server.publishLocation('driver');

    expect(getMapProps().camera.points).toMatchObject([{ lat: 55.794 }, { lat: 55.78 }]);
  });

  it('stops following once the customer pans', async () => {
    const { server } = await renderEnRoute();

    await fireEvent(screen.getByTestId('map'), 'panStart');
    await server.publishLocation('driver');

    expect(getMapProps().camera).toBeNull();
  });

  it('follows again on request', async () => {
    const { user } = await renderEnRoute();
    await fireEvent(screen.getByTestId('map'), 'panStart');

    await user.press(screen.getByRole('button', { name: 'Follow the order on the map' }));

    expect(getMapProps().camera.points).toMatchObject([{ lat: 55.794 }]);
  });
});
