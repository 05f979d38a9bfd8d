import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useThemePreference } from '../features/profile/profileHooks';
import { useServices } from '../shared/services/ServicesContext';
import { UiProvider } from '../shared/ui/UiProvider';

type AppThemeProviderProps = {
  children: ReactNode;
};

export const AppThemeProvider = ({ children }: AppThemeProviderProps) => {
  const { appearance } = useServices();
  const systemScheme = useColorScheme();
  const { data: preference = 'system', isFetched } = useThemePreference();
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => {
    appearance.setTheme(preference);
  }, [appearance, preference]);

  return isFetched && <UiProvider isDark={scheme === 'dark'}>{children}</UiProvider>;
};
