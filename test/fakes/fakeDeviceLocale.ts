import type { DeviceLocaleSettings } from '../../src/shared/services/deviceLocale';

/** Returns the default settings of a device whose languages are `languageTags`, such as "de-DE". */
export const buildLocaleSettings = (...languageTags: string[]): DeviceLocaleSettings => {
  const locales = languageTags.map(tag => new Intl.Locale(tag).maximize());
  const numberParts = new Intl.NumberFormat(languageTags).formatToParts(10_000.5);
  const findSeparator = (type: string) => numberParts.find(part => part.type === type)?.value;
  const timeFormat = new Intl.DateTimeFormat(languageTags, { hour: 'numeric' });
  return {
    languageCodes: locales.map(locale => locale.language),
    region: locales[0]?.region ?? 'US',
    decimalSeparator: findSeparator('decimal') ?? '.',
    groupingSeparator: findSeparator('group') ?? ',',
    uses24HourClock: !timeFormat.resolvedOptions().hour12,
  };
};

export const createFakeDeviceLocale = () => {
  let settings = buildLocaleSettings('en-US');
  return {
    getSettings: () => settings,
    updateSettings: (changes: Partial<DeviceLocaleSettings>) => {
      settings = { ...settings, ...changes };
    },
  };
};
