import { LANGUAGES, type Language } from '../database/enums';
import type { DeviceLocaleSettings } from '../services/deviceLocale';
import { DEFAULT_LOCALE, type Locale } from './locale';

const findDeviceLanguage = (languageCodes: string[]): Language | undefined =>
  languageCodes.flatMap(code => LANGUAGES.filter(language => language.split('-')[0] === code))[0];

/** A null `languageOverride` selects the first language of the device that the app supports. */
export const resolveLocale = (
  { languageCodes, ...regionalSettings }: DeviceLocaleSettings,
  languageOverride: Language | null,
): Locale => ({
  ...regionalSettings,
  language: languageOverride ?? findDeviceLanguage(languageCodes) ?? DEFAULT_LOCALE.language,
});
