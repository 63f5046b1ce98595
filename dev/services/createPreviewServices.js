import { showToast } from '../../src/components/ToastHost';
import { i18n } from '../../src/i18n';
import { createPreviewMap } from '../map/createPreviewMap';
import { browserLocationService } from './browserLocationService';
import { browserTokenStorage } from './browserTokenStorage';
import { createFakePushService } from './createFakePushService';
import PreviewDateTimePicker from './PreviewDateTimePicker';

const SHARE_NOTICES = { ru: 'Телефон предложил бы отправить', en: 'A phone would share' };
const LINK_NOTICES = { ru: 'Телефон открыл бы', en: 'A phone would open' };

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
    showToast({ tone: 'info', message: SHARE_NOTICES[i18n.language], detail: message });
  }

  async function openUrl(url) {
    openedUrls.push(url);
    showToast({ tone: 'info', message: LINK_NOTICES[i18n.language], detail: url });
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
