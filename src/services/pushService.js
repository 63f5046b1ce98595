import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { rejectAfterTimeout } from './rejectAfterTimeout';

// The server names no channel, so FCM posts to `defaultChannel` of app.json.
const CHANNEL_ID = 'orders';
// iOS leaves the token request pending for as long as APNs is unreachable.
const DEVICE_TOKEN_TIMEOUT_MS = 15_000;
// Android 13 and later give the same response before the first prompt and after one refusal.
const PROMPT_MARKER_KEY = 'hasRequestedPushPermission';

/**
 * @typedef {object} PushMessage
 * @property {string} orderId
 * @property {string} status
 * @property {boolean} wasTapped False when the message arrived while the app was open.
 */

/**
 * @typedef {object} PushService
 * @property {'ios' | 'android'} platform
 * @property {(options: { channelName: string }) => Promise<string | null>} register Asks for
 *   permission if it is undetermined. Resolves to the APNs or FCM token, or to null without one.
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermissionStatus
 * @property {(handler: (message: PushMessage) => void) => () => void} onMessage Also delivers the
 *   tap that launched the app. Returns the function that unsubscribes.
 */

/** @type {PushService['getPermissionStatus']} */
async function getPermissionStatus() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'denied' || !canAskAgain) {
    return status;
  }
  const hasPrompted = (await AsyncStorage.getItem(PROMPT_MARKER_KEY)) !== null;
  return hasPrompted ? 'denied' : 'undetermined';
}

async function requestPermissionIfUndetermined() {
  const currentStatus = await getPermissionStatus();
  if (currentStatus !== 'undetermined') {
    return currentStatus;
  }
  const { status } = await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(PROMPT_MARKER_KEY, 'true');
  return status;
}

/** @type {PushService['register']} */
async function register({ channelName }) {
  try {
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    if ((await requestPermissionIfUndetermined()) !== 'granted') {
      return null;
    }
    const tokenRequest = Notifications.getDevicePushTokenAsync();
    const { data: deviceToken } = await rejectAfterTimeout(tokenRequest, DEVICE_TOKEN_TIMEOUT_MS);
    return deviceToken;
  } catch (error) {
    // Expected on a phone without Google services, and in a build without google-services.json.
    console.warn('Could not register for push notifications', error);
    return null;
  }
}

// On iOS `content.data` holds only the payload's `body` key, and Gorush puts data at the top level.
function getNotificationData({ request }) {
  return Platform.OS === 'ios' ? request.trigger?.payload : request.content.data;
}

/** @type {PushService['onMessage']} */
function onMessage(handler) {
  function deliverNotification(notification, { wasTapped }) {
    const data = getNotificationData(notification);
    if (data?.orderId) {
      handler({ orderId: data.orderId, status: data.status, wasTapped });
    }
  }

  function deliverTap({ notification }) {
    // The native module keeps the last tap, and would replay it to the next subscriber.
    Notifications.clearLastNotificationResponse();
    deliverNotification(notification, { wasTapped: true });
  }

  // No notification handler is set, so the system shows no banner while the app is open.
  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) =>
      deliverNotification(notification, { wasTapped: false }),
    ),
    Notifications.addNotificationResponseReceivedListener(deliverTap),
  ];

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    deliverTap(launchResponse);
  }

  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** @type {PushService} */
export const pushService = { platform: Platform.OS, register, getPermissionStatus, onMessage };
