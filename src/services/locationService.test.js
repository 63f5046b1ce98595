import * as Location from 'expo-location';

import { locationService } from './locationService';

jest.mock('expo-location');

beforeEach(() => {
  jest.useFakeTimers();
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 55.79, longitude: 49.12 },
  });
});

afterEach(() => jest.useRealTimers());

it('reads the permission status without prompting', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

  expect(await locationService.getPermissionStatus()).toBe('undetermined');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  [{ granted: true, status: 'granted' }, 'granted'],
  [{ granted: false, status: 'denied' }, 'denied'],
  [{ granted: false, status: 'undetermined' }, 'denied'],
])('maps the prompt result %j to %s', async (permission, expectedStatus) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await locationService.requestPermission()).toBe(expectedStatus);
});

it('prefers a recent cached position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 55.8, longitude: 49.1 },
  });

  expect(await locationService.getCurrentPosition()).toEqual({ lat: 55.8, lon: 49.1 });
});

it('measures a new position when none is cached', async () => {
  expect(await locationService.getCurrentPosition()).toEqual({ lat: 55.79, lon: 49.12 });
});

it('returns null when location is turned off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await locationService.getCurrentPosition()).toBeNull();
});

it('returns null when no position arrives in 10 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const positionRequest = locationService.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await positionRequest).toBeNull();
});
