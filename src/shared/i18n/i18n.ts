// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { noop } from 'es-toolkit';
import { createInstance, type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { addTimeArticle } from '../locale/addTimeArticle';
import { formatNumber } from '../locale/formatNumber';
import { catalogue as englishCatalogue } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishCatalogue;
  }
}

/**
 * Gives every interpolated number, `count` included, the separators of the device. The only format
 * that a placeholder can have is the article forms of a time: `{{time, la|las}}`.
 */
const valueFormatter: FormatterModule = {
  type: 'formatter',
  init: noop,
  add: noop,
  addCached: noop,
  format: (value: number | string, articleForms) => {
    if (typeof value === 'number') {
      return formatNumber(value);
    }
    return articleForms ? addTimeArticle(value, articleForms) : value;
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
