import {
  getCountry,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';

import type { DeviceLocale } from '../shared/services/deviceLocale';

export const nativeDeviceLocale: DeviceLocale = {
  getSettings: () => ({
    languageCodes: getLocales().map(locale => locale.languageCode),
    region: getCountry(),
    ...getNumberFormatSettings(),
    uses24HourClock: uses24HourClock(),
  }),
};
