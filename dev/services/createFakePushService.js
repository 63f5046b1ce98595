const PERMISSION_KEY = 'preview.pushPermission';
export const DEVICE_TOKEN_KEY = 'preview.deviceToken';

/**
 * Creates a PushService that delivers messages on demand. It grants permission when asked, unless
 * `storage` holds 'denied' under `preview.pushPermission`.
 * @param {{ storage: Storage }} options
 * @returns {{ pushService: object, emitPushMessage: (message: object) => void }}
 */
export function createFakePushService({ storage }) {
  const handlers = new Set();

  const pushService = {
    platform: 'android',

    async register() {
      if (storage.getItem(PERMISSION_KEY) === 'denied') {
        return null;
      }
      const deviceToken = storage.getItem(DEVICE_TOKEN_KEY) ?? `preview-${crypto.randomUUID()}`;
      storage.setItem(DEVICE_TOKEN_KEY, deviceToken);
      storage.setItem(PERMISSION_KEY, 'granted');
      return deviceToken;
    },

    async getPermissionStatus() {
      return storage.getItem(PERMISSION_KEY) ?? 'undetermined';
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
  };

  function emitPushMessage({ orderId, status, wasTapped = false }) {
    handlers.forEach((handler) => handler({ orderId, status, wasTapped }));
  }

  return { pushService, emitPushMessage };
}
