import { LANGUAGES, type Language } from '../database/enums';
import type { DeviceLocaleSettings } from '../services/deviceLocale';
import { DEFAULT_LOCALE, type Locale } from './locale';

const findDeviceLanguage = (languageCodes: string[]): Language | undefined =>
  languageCodes.flatMap(code => LANGUAGES.filter(language => language.split('-')[0] === code))[0];

/** A null `languageOverride` selects the first language of the device that the app supports. */
export const resolveLocale = (
  { languageCodes, ...regionalSettings }: DeviceLocaleSettings,
  languageOverride: Language | null,
): Locale => {
  // The app writes Latin digits, and its number fields reject the Arabic decimal separator.
  const hasLatinSeparators = ['.', ','].includes(regionalSettings.decimalSeparator);
  const { decimalSeparator, groupingSeparator } = hasLatinSeparators
    ? regionalSettings
    : DEFAULT_LOCALE;
  const language = languageOverride ?? findDeviceLanguage(languageCodes) ?? DEFAULT_LOCALE.language;
  return { ...regionalSettings, decimalSeparator, groupingSeparator, language };
};
