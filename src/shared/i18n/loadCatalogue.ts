import type { ResourceLanguage } from 'i18next';

import type { Language } from '../database/enums';
import { i18n } from './i18n';

type CatalogueModule = { catalogue: ResourceLanguage };

const CATALOGUE_IMPORTS: Record<Exclude<Language, 'en'>, () => Promise<CatalogueModule>> = {
  es: () => import('./locales/es'),
  de: () => import('./locales/de'),
  fr: () => import('./locales/fr'),
  'pt-BR': () => import('./locales/pt-BR'),
  ru: () => import('./locales/ru'),
};

/** Adds the catalogue of `language` to `i18n`. English, the fallback, is always loaded. */
export const loadCatalogue = async (language: Language): Promise<void> => {
  if (language === 'en') {
    return;
  }
  const { catalogue } = await CATALOGUE_IMPORTS[language]();
  for (const [namespace, resources] of Object.entries(catalogue)) {
    i18n.addResourceBundle(language, namespace, resources);
  }
};
