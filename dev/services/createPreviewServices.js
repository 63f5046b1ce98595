import { showToast } from '../../src/components/ToastHost';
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

  async function shareText(message) {
    sharedMessages.push(message);
    showToast({ tone: 'info', message: 'A phone would share', detail: message });
  }

  async function openUrl(url) {
    openedUrls.push(url);
    showToast({ tone: 'info', message: 'A phone would open', detail: url });
  }

  const services = {
    apiUrl,
    tokenStorage: browserTokenStorage,
    pushService,
    locationService: browserLocationService,
    shareService: { shareText },
    linkService: { openUrl, openSettings: () => openUrl('app-settings:') },
    DateTimePicker: PreviewDateTimePicker,
    MapView: createPreviewMap({ apiUrl }),
  };

  return { services, controls: { emitPushMessage, sharedMessages, openedUrls } };
}
