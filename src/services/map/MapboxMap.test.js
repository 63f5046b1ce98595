import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { MapView } from '@rnmapbox/maps';
import { NativeModules, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { i18n } from '../../i18n';
import { createMapboxMap } from './createMapboxMap';

const mockSetCamera = jest.fn();

// The real Camera needs a native view handle, which the test renderer does not have.
jest.mock('@rnmapbox/maps', () => ({
  ...jest.requireActual('@rnmapbox/maps'),
  Camera: function Camera({ ref }) {
    require('react').useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
    return null;
  },
}));

const KAZAN = { lat: 55.782, lon: 49.124 };
const CAMERA = { points: [KAZAN] };
const queryFeatures = jest.spyOn(MapView.prototype, 'queryRenderedFeaturesInRect');
jest.spyOn(MapView.prototype, '_runNative').mockResolvedValue();

async function renderMap(props) {
  const MapboxMap = createMapboxMap({ accessToken: 'pk.test' });
  const createElement = (changedProps) => (
    <MapboxMap camera={CAMERA} padding={{ top: 0, bottom: 0 }} {...props} {...changedProps} />
  );
  const layoutEvent = { nativeEvent: { layout: { width: 390, height: 844 } } };
  await render(createElement());
  await fireEvent(screen.getByLabelText('Карта'), 'layout', layoutEvent);
  await fireEvent(screen.getByTestId('map'), 'layout', layoutEvent);
  return { updateProps: (changedProps) => screen.rerender(createElement(changedProps)) };
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function emitCameraChange({ isGestureActive }) {
  const payload = {
    gestures: { isGestureActive },
    properties: { center: [49.124, 55.7784], zoom: 14 },
  };
  return fireEvent(screen.getByTestId('map'), 'cameraChanged', { nativeEvent: { payload } });
}

function emitCameraSteady() {
  const [observer] = screen.root.queryAll((element) => element.props.hasOnMapSteady);
  return fireEvent(observer, 'mapSteady');
}

beforeEach(async () => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
  queryFeatures.mockResolvedValue({ features: [] });
  await i18n.changeLanguage('ru');
});

describe('loading', () => {
  it('passes the access token to the SDK', () => {
    createMapboxMap({ accessToken: 'pk.test' });

    expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
  });

  it('reports a failure at once without an access token', async () => {
    const MapWithoutToken = createMapboxMap({ accessToken: '' });
    const onLoadStateChange = jest.fn();

    await render(<MapWithoutToken onLoadStateChange={onLoadStateChange} />);

    expect(onLoadStateChange.mock.calls).toEqual([['failed']]);
  });

  it('reports no failure after tiles are drawn', async () => {
    const onLoadStateChange = jest.fn();
    queryFeatures.mockResolvedValue({ features: [{ type: 'Feature' }] });
    await renderMap({ onLoadStateChange });

    await advanceTime(1500);
    await advanceTime(10_000);

    expect(onLoadStateChange.mock.calls).toEqual([['loaded']]);
  });

  it('reports a failure when the native view does not answer for 10 seconds', async () => {
    const onLoadStateChange = jest.fn();
    queryFeatures.mockRejectedValue(new Error('Unknown reactTag'));
    await renderMap({ onLoadStateChange });

    await advanceTime(10_000);

    expect(onLoadStateChange.mock.calls).toEqual([['failed']]);
  });

  it('recovers when tiles are drawn after the timeout', async () => {
    const onLoadStateChange = jest.fn();
    await renderMap({ onLoadStateChange });
    await advanceTime(10_000);

    queryFeatures.mockResolvedValue({ features: [{ type: 'Feature' }] });
    await advanceTime(1500);

    expect(onLoadStateChange.mock.calls).toEqual([['failed'], ['loaded']]);
  });
});

describe('base map', () => {
  it.each([
    ['ru', 'name_ru'],
    ['en', 'name_en'],
  ])('labels streets in %s', async (language, nameField) => {
    await renderMap();

    await act(() => i18n.changeLanguage(language));

    expect(screen.getByTestId('map').props.styleURL).toContain(nameField);
  });

  it('keeps the logo and the attribution above the sheet', async () => {
    await renderMap({ padding: { top: 0, bottom: 400 } });

    expect(screen.getByTestId('map').props).toMatchObject({
      logoPosition: { bottom: 408 },
      attributionPosition: { bottom: 408 },
    });
  });
});

describe('camera', () => {
  const getDurationsMs = () => mockSetCamera.mock.calls.map(([stop]) => stop.animationDuration);

  it.each([
    ['animates to a new camera object', { camera: { ...CAMERA } }, [0, 600]],
    ['animates to a new padding', { padding: { top: 0, bottom: 300 } }, [0, 600]],
    ['stays still when only an overlay changes', { pulseCenter: KAZAN }, [0]],
    ['stays still when the camera becomes null', { camera: null }, [0]],
  ])('%s', async (_description, changedProps, expectedDurationsMs) => {
    const { updateProps } = await renderMap();

    await updateProps(changedProps);

    expect(getDurationsMs()).toEqual(expectedDurationsMs);
  });

  it('jumps with reduced motion', async () => {
    useReducedMotion.mockReturnValue(true);
    const { updateProps } = await renderMap();

    await updateProps({ camera: { ...CAMERA } });

    expect(getDurationsMs()).toEqual([0, 0]);
  });
});

describe('panning', () => {
  it.each([
    ['one start for a gesture', true, 1],
    ['no start for a fit', false, 0],
  ])('reports %s', async (_description, isGestureActive, expectedCallCount) => {
    const onPanStart = jest.fn();
    await renderMap({ onPanStart });

    await emitCameraChange({ isGestureActive });
    await emitCameraChange({ isGestureActive });

    expect(onPanStart).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('treats an unflagged move as a double-tap zoom on Android, and as a fit on iOS', async () => {
    const onPanEnd = jest.fn();
    await renderMap({ onPanEnd });

    await emitCameraChange({ isGestureActive: false });
    await emitCameraSteady();

    expect(onPanEnd).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
  });

  it('ends with the centre of the area above the sheet', async () => {
    const onPanEnd = jest.fn();
    await renderMap({ onPanEnd, padding: { top: 100, bottom: 400 } });

    await emitCameraChange({ isGestureActive: true });
    await emitCameraSteady();

    expect(onPanEnd).toHaveBeenCalledWith({
      lat: expect.closeTo(55.782, 4),
      lon: expect.closeTo(49.124, 4),
      zoom: 14,
    });
  });
});
