import { buildLocaleSettings } from '../../test/fakes/fakeDeviceLocale';

// Without a system locale, Chromium reports "en-US@posix", which is not a valid language tag.
export const browserLocaleSettings = buildLocaleSettings(
  ...navigator.languages.map(tag => tag.replace(/@.*/, '')),
);
