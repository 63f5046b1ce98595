import { openSettings, openURL } from 'expo-linking';

/**
 * @typedef {object} LinkService
 * @property {(url: string) => Promise<void>} openUrl Rejects when no app can open `url`.
 * @property {() => Promise<void>} openSettings Opens this app's page in the system settings.
 */

/** @type {LinkService} */
export const linkService = {
  // No canOpenURL check: it is false for every scheme that the native manifests do not declare.
  async openUrl(url) {
    await openURL(url);
  },
  openSettings,
};
