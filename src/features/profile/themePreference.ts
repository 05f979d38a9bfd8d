import { THEME_PREFERENCES, type ThemePreference } from '../../shared/database/enums';
import type { Services } from '../../shared/services/services';
import { updateProfile } from './profile';

/** Reads the flag instead of the profile, so the theme also applies when the database fails. */
export const getThemePreference = async ({ flagStorage }: Services): Promise<ThemePreference> => {
  const flag = await flagStorage.getFlag('theme');
  return THEME_PREFERENCES.find(preference => preference === flag) ?? 'system';
};

export const saveThemePreference = async (
  services: Services,
  theme: ThemePreference,
): Promise<void> => {
  await updateProfile(services, { theme });
  await services.flagStorage.setFlag('theme', theme);
};
