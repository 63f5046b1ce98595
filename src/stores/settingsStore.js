import { i18n } from '../i18n';
import { createPersistedStore } from './persistedStore';

/** @import { Language } from '../i18n' */

// A null language follows the phone.
const useSettingsStore = createPersistedStore(
  { language: null },
  { name: 'kuzovok.settings', version: 1 },
);

/** @returns {Promise<void>} Resolves once the stored language is applied. */
export async function restoreSettings() {
  await useSettingsStore.persist.rehydrate();
  const { language } = useSettingsStore.getState();
  if (language) await i18n.changeLanguage(language);
}

/**
 * @param {Language} language
 * @returns {Promise<void>}
 */
export async function setLanguage(language) {
  useSettingsStore.setState({ language });
  await i18n.changeLanguage(language);
}
