import type { ThemePreference } from '../../src/shared/database/enums';
import type { Appearance } from '../../src/shared/services/appearance';

type FakeAppearance = Appearance & {
  getTheme: () => ThemePreference;
};

export const createFakeAppearance = (): FakeAppearance => {
  let theme: ThemePreference = 'system';
  return {
    setTheme: preference => {
      theme = preference;
    },
    getTheme: () => theme,
  };
};
