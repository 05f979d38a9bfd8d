/** The language and region settings of the device. */
export type DeviceLocaleSettings = {
  /** ISO 639-1 codes, in the user's order of preference. */
  languageCodes: string[];
  /** An ISO 3166-1 alpha-2 code. */
  region: string;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
};

export type DeviceLocale = {
  getSettings: () => DeviceLocaleSettings;
};
