import type { Language } from '../../src/shared/database/enums';
import { applyLocale } from '../../src/shared/locale/applyLocale';
import { DEFAULT_LOCALE } from '../../src/shared/locale/locale';
import { resolveLocale } from '../../src/shared/locale/resolveLocale';
import { buildLocaleSettings } from '../fakes/fakeDeviceLocale';

afterEach(() => applyLocale(DEFAULT_LOCALE));

/** Applies the locale of a device that is set to `languageTag`, until the end of the test. */
export const applyTestLocale = (languageTag: string, languageOverride: Language | null = null) =>
  applyLocale(resolveLocale(buildLocaleSettings(languageTag), languageOverride));
