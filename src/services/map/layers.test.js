import { act, render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import PinLayers from './PinLayers';
import PulseLayers from './PulseLayers';
import RouteLayers from './RouteLayers';
import WorkerLayers from './WorkerLayers';

const KAZAN = { lat: 55.782, lon: 49.124 };
const VAN = {
  id: 'driver',
  lat: 55,
  lon: 49,
  heading: 90,
  kind: 'van',
  initial: 'Р',
  passengerCount: 2,
  label: '7 мин',
  isStale: false,
};

function getNativeProps(id) {
  return screen.container.queryAll((element) => element.props.id === id)[0].props;
}

function getFeatures(sourceId) {
  return JSON.parse(getNativeProps(sourceId).shape).features;
}

beforeEach(() => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
});

describe('map layers', () => {
  it('draws a pin with its label and tone', async () => {
    await render(<PinLayers pins={[{ id: 'dropoff', ...KAZAN, label: 'Б', tone: 'dropoff' }]} />);

    expect(getFeatures('pins')).toMatchObject([
      {
        geometry: { coordinates: [49.124, 55.782] },
        properties: { label: 'Б', image: 'pin-dropoff' },
      },
    ]);
  });

  it('draws the route', async () => {
    await render(<RouteLayers polyline="_p~iF~ps|U_ulLnnqC" />);

    expect(getFeatures('route')[0].geometry.coordinates.flat()).toEqual([
      -120.2, 38.5, -120.95, 40.7,
    ]);
  });

  it.each([
    ['spreads the pulse', false, 100],
    ['keeps the pulse still with reduced motion', true, 50],
  ])('%s', async (_description, isMotionReduced, expectedRadius) => {
    useReducedMotion.mockReturnValue(isMotionReduced);
    await render(<PulseLayers center={KAZAN} />);

    await act(() => jest.advanceTimersByTime(900));

    const { circleRadius } = getNativeProps('pulse-ring-1').reactStyle;
    expect(circleRadius.stylevalue.value).toBe(expectedRadius);
  });

  it.each([
    ['counts the movers in the van', {}, { passengerText: '+2' }],
    ['mirrors a van that heads west', { heading: 270 }, { vanImage: 'van-mirrored' }],
    ['greys a stale van', { isStale: true }, { vanImage: 'van-stale', labelImage: 'label-muted' }],
  ])('%s', async (_description, changes, expectedProperties) => {
    await render(<WorkerLayers workers={[{ ...VAN, ...changes }]} />);

    expect(getFeatures('workers')[0].properties).toMatchObject(expectedProperties);
  });

  it.each([
    ['glides a worker halfway in 500 ms', false, 500, 49.5],
    ['ends the glide at the new point', false, 1100, 50],
    ['moves a worker at once with reduced motion', true, 0, 50],
  ])('%s', async (_description, isMotionReduced, elapsedMs, expectedLon) => {
    useReducedMotion.mockReturnValue(isMotionReduced);
    await render(<WorkerLayers workers={[VAN]} />);

    await screen.rerender(<WorkerLayers workers={[{ ...VAN, lon: 50 }]} />);
    await act(() => jest.advanceTimersByTime(elapsedMs));

    expect(getFeatures('workers')[0].geometry.coordinates[0]).toBeCloseTo(expectedLon, 1);
  });
});
