import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit';

import { i18n } from '../i18n/i18n';
import { loadCatalogue } from '../i18n/loadCatalogue';
import { getLocale, localeStore, type Locale } from './locale';

// Catalogues load asynchronously, so two overlapping calls could otherwise finish out of order.
const mutex = new Mutex();

/**
 * Makes `locale` the locale of `i18n` and of the formatters. Any change, also one that keeps the
 * language, re-renders the components that call `useTranslation`.
 */
export const applyLocale = (locale: Locale): Promise<void> =>
  mutex.runExclusive(async () => {
    if (!isEqual(locale, getLocale())) {
      await loadCatalogue(locale.language);
      localeStore.setState(locale);
      await i18n.changeLanguage(locale.language);
    }
  });
