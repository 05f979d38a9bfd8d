import { createStore } from 'zustand/vanilla';

import type { Language } from '../database/enums';
import type { DeviceLocaleSettings } from '../services/deviceLocale';

/** The language of the app, with the regional settings of the device. */
export type Locale = Omit<DeviceLocaleSettings, 'languageCodes'> & { language: Language };

export const DEFAULT_LOCALE: Locale = {
  language: 'en',
  region: 'US',
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: false,
};

/** Holds the locale that every formatter reads. Only `applyLocale` writes to it. */
export const localeStore = createStore<Locale>(() => DEFAULT_LOCALE);

export const getLocale = (): Locale => localeStore.getState();
