import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import appConfig from '../../app.json';
import { pushService } from './pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', canAskAgain: true };
const DENIED = { status: 'denied', canAskAgain: false };
const NOT_REQUESTED = Platform.select({
  ios: { status: 'undetermined', canAskAgain: true },
  android: { status: 'denied', canAskAgain: true },
});

beforeEach(() => AsyncStorage.clear());

describe('getPermissionStatus', () => {
  it.each([
    [GRANTED, 'granted'],
    [DENIED, 'denied'],
    [NOT_REQUESTED, 'undetermined'],
  ])('maps %j to %s', async (permission, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    expect(await pushService.getPermissionStatus()).toBe(expectedStatus);
  });
});

describe('register', () => {
  const registerDevice = () => pushService.register({ channelName: 'Заказы' });

  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    Notifications.getPermissionsAsync.mockResolvedValue(NOT_REQUESTED);
    Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
  });

  afterEach(() => jest.useRealTimers());

  it('returns the device token when the customer accepts the prompt', async () => {
    expect(await registerDevice()).toBe('device-token');
  });

  it('returns null when the customer declines the prompt', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(DENIED);

    expect(await registerDevice()).toBeNull();
  });

  it.each([GRANTED, DENIED])('does not prompt when permission is $status', async (permission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    await registerDevice();

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('does not prompt again after a refusal, although Android would allow it', async () => {
    const firstRefusal = { status: 'denied', canAskAgain: true };
    Notifications.requestPermissionsAsync.mockResolvedValue(firstRefusal);
    await registerDevice();
    Notifications.getPermissionsAsync.mockResolvedValue(firstRefusal);

    await registerDevice();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('returns null when the token request fails', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    expect(await registerDevice()).toBeNull();
  });

  it('returns null when the token request takes 15 seconds', async () => {
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const registration = registerDevice();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await registration).toBeNull();
  });

  it('creates the default channel of app.json on Android only', async () => {
    const [, { defaultChannel }] = appConfig.expo.plugins.find(
      ([pluginName]) => pluginName === 'expo-notifications',
    );

    await registerDevice();

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ ios: [], android: [[defaultChannel, { name: 'Заказы', importance: 6 }]] }),
    );
  });
});

describe('onMessage', () => {
  const STATUS_DATA = { orderId: 'order-1', status: 'arrived' };
  const receivedListeners = new Set();
  const responseListeners = new Set();
  const handler = jest.fn();
  let lastResponse;

  // The shapes that the Swift and Java serializers of expo-notifications give a raw push message.
  function createNotification(data) {
    const request = Platform.select({
      ios: { content: { data: null }, trigger: { type: 'push', payload: { aps: {}, ...data } } },
      android: { content: { data }, trigger: { type: 'push' } },
    });
    return { request };
  }

  function receiveNotification(data) {
    receivedListeners.forEach((listener) => listener(createNotification(data)));
  }

  function tapNotification(data) {
    const response = { notification: createNotification(data) };
    lastResponse = response;
    responseListeners.forEach((listener) => listener(response));
  }

  function mockSubscription(addListener, listeners) {
    listeners.clear();
    addListener.mockImplementation((listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  }

  beforeEach(() => {
    lastResponse = null;
    mockSubscription(Notifications.addNotificationReceivedListener, receivedListeners);
    mockSubscription(Notifications.addNotificationResponseReceivedListener, responseListeners);
    Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
    Notifications.clearLastNotificationResponse.mockImplementation(() => {
      lastResponse = null;
    });
  });

  it('delivers a message that arrives while the app is open', () => {
    pushService.onMessage(handler);

    receiveNotification(STATUS_DATA);

    expect(handler.mock.calls).toEqual([[{ ...STATUS_DATA, wasTapped: false }]]);
  });

  it('delivers a tap', () => {
    pushService.onMessage(handler);

    tapNotification(STATUS_DATA);

    expect(handler.mock.calls).toEqual([[{ ...STATUS_DATA, wasTapped: true }]]);
  });

  it('delivers the tap that launched the app', () => {
    tapNotification(STATUS_DATA);

    pushService.onMessage(handler);

    expect(handler.mock.calls).toEqual([[{ ...STATUS_DATA, wasTapped: true }]]);
  });

  it('does not replay a delivered tap to the next subscriber', () => {
    const unsubscribe = pushService.onMessage(() => {});
    tapNotification(STATUS_DATA);
    unsubscribe();

    pushService.onMessage(handler);

    expect(handler).not.toHaveBeenCalled();
  });

  it('ignores a notification that names no order', () => {
    pushService.onMessage(handler);

    tapNotification({ campaign: 'spring' });

    expect(handler).not.toHaveBeenCalled();
  });

  it('delivers nothing after unsubscribing', () => {
    const unsubscribe = pushService.onMessage(handler);

    unsubscribe();
    receiveNotification(STATUS_DATA);
    tapNotification(STATUS_DATA);

    expect(handler).not.toHaveBeenCalled();
  });
});
