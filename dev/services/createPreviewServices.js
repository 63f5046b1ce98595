import { createPreviewMap } from '../map/createPreviewMap';
import { browserLocationService } from './browserLocationService';
import { browserTokenStorage } from './browserTokenStorage';
import { createFakePushService } from './createFakePushService';
import PreviewDateTimePicker from './PreviewDateTimePicker';

/**
 * Creates the browser stand-ins, and the controls through which the panel and tests reach them.
 * @param {{ apiUrl: string }} options
 * @returns {{ services: object, controls: object }}
 */
export function createPreviewServices({ apiUrl }) {
  const sharedMessages = [];
  const openedUrls = [];
  const { pushService, emitPushMessage } = createFakePushService({ storage: localStorage });

  const services = {
    apiUrl,
    tokenStorage: browserTokenStorage,
    pushService,
    locationService: browserLocationService,
    shareService: {
      async shareText(message) {
        sharedMessages.push(message);
      },
    },
    linkService: {
      async openUrl(url) {
        openedUrls.push(url);
      },
      async openSettings() {
        openedUrls.push('app-settings:');
      },
    },
    DateTimePicker: PreviewDateTimePicker,
    MapView: createPreviewMap({ apiUrl }),
  };

  return { services, controls: { emitPushMessage, sharedMessages, openedUrls } };
}
