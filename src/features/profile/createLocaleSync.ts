import type { Language } from '../../shared/database/enums';
import { applyLocale } from '../../shared/locale/applyLocale';
import { resolveLocale } from '../../shared/locale/resolveLocale';
import type { Services } from '../../shared/services/services';
import { getProfile } from './profile';

/** Returns a function that applies the device's current settings and the profile's language. */
export const createLocaleSync = ({
  database,
  deviceLocale,
}: Pick<Services, 'database' | 'deviceLocale'>): (() => Promise<void>) => {
  let languageOverride: Language | null = null;

  return async () => {
    // Database failures are shown to the user, so they need a locale too: the last known one.
    languageOverride = await getProfile(database).then(
      profile => profile.language,
      () => languageOverride,
    );
    await applyLocale(resolveLocale(deviceLocale.getSettings(), languageOverride));
  };
};
