// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { noop } from 'es-toolkit';
import { createInstance, type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { addSpanishTimeArticle } from '../locale/addSpanishTimeArticle';
import { formatNumber } from '../locale/formatNumber';
import { catalogue as englishCatalogue } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishCatalogue;
  }
}

/**
 * Gives every interpolated number, `count` included, the separators of the device, and implements
 * the `{{time, withArticle}}` format of the Spanish catalogue.
 */
const valueFormatter: FormatterModule = {
  type: 'formatter',
  init: noop,
  add: noop,
  addCached: noop,
  format: (value: number | string, formatName) => {
    if (typeof value === 'number') {
      return formatNumber(value);
    }
    return formatName === 'withArticle' ? addSpanishTimeArticle(value) : value;
  },
};

export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .use(valueFormatter)
  .init({
    lng: 'en',
    fallbackLng: 'en',
    load: 'currentOnly',
    defaultNS: 'common',
    resources: { en: englishCatalogue },
    initAsync: false,
    // Translations are rendered as plain text, never as HTML.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
