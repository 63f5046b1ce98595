// Hermes has no Intl.PluralRules, which i18next needs for Russian plurals.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en';
import ru from './ru';

/** @typedef {'ru' | 'en'} Language */

/** @type {Language[]} */
export const LANGUAGES = ['ru', 'en'];

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: getLocales()[0].languageCode === 'en' ? 'en' : 'ru',
  fallbackLng: 'ru',
  resources: { ru: { translation: ru }, en: { translation: en } },
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
  initAsync: false,
});
