import { appendUrlPath, sendGatewayRequest } from './gatewayRequest.js';

const DEFAULT_TIMEOUT_MS = 10_000;
const IOS_BUNDLE_ID = 'ru.kuzovok.app';
const IOS_PLATFORM = 1;
const ANDROID_PLATFORM = 2;

// APNs reasons, then FCM messages, which Gorush passes on as text.
const INVALID_TOKEN_ERRORS = [
  'BadDeviceToken',
  'ExpiredToken',
  'Unregistered',
  'NotRegistered',
  'Requested entity was not found',
  'not a valid FCM registration token',
];

/**
 * @typedef {object} PushMessage
 * @property {string} token
 * @property {'ios' | 'android'} platform
 * @property {string} title
 * @property {string} body
 * @property {{ orderId: string, status: string }} data
 */

/**
 * @typedef {object} PushGateway
 * @property {(message: PushMessage) => Promise<{ isTokenInvalid: boolean }>} sendPush
 *   Rejects when a retry can succeed.
 */

/**
 * Creates a push gateway over Gorush's HTTP API. Gorush reports delivery failures only when it
 * runs with `core.sync: true`.
 * @param {{ url: string, timeoutMs?: number }} options `url` is the base URL, without `/api/push`.
 * @returns {PushGateway}
 */
export function createGorushGateway({ url, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  const pushUrl = appendUrlPath(url, '/api/push');

  async function sendPush(message) {
    const { status, json } = await sendGatewayRequest({
      gatewayName: 'Gorush',
      url: pushUrl,
      timeoutMs,
      jsonBody: { notifications: [buildNotification(message)] },
    });
    if (json?.success !== 'ok') {
      throw new Error(`Gorush did not accept the notification: status ${status}`);
    }
    if (json.counts === 0) {
      throw new Error(`Gorush has platform ${message.platform} disabled`);
    }

    const failure = json.logs.find((entry) => entry.type === 'failed-push');
    if (!failure) return { isTokenInvalid: false };
    if (INVALID_TOKEN_ERRORS.some((text) => failure.error.includes(text))) {
      return { isTokenInvalid: true };
    }
    // An APNs transport error quotes the request URL, which ends with the device token.
    const reason = failure.error.replaceAll(message.token, '[token]');
    throw new Error(`Gorush failed to deliver to ${message.platform}: ${reason}`);
  }

  return { sendPush };
}

// `collapse_id` and `tag` make a new status replace the order's previous notification.
function buildNotification({ token, platform, title, body, data }) {
  const common = {
    tokens: [token],
    title,
    message: body,
    data,
    priority: 'high',
    sound: 'default',
  };
  if (platform === 'ios') {
    return { ...common, platform: IOS_PLATFORM, topic: IOS_BUNDLE_ID, collapse_id: data.orderId };
  }
  // No `topic` here: FCM would broadcast the message to that topic's subscribers.
  return {
    ...common,
    platform: ANDROID_PLATFORM,
    android: { notification: { tag: data.orderId } },
  };
}
