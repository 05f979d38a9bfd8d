import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { getThemePreference } from '../features/profile/themePreference';
import { useServices } from '../shared/services/ServicesContext';
import { UiProvider } from '../shared/ui/UiProvider';

type AppThemeProviderProps = {
  children: ReactNode;
};

export const AppThemeProvider = ({ children }: AppThemeProviderProps) => {
  const services = useServices();
  const systemScheme = useColorScheme();
  const { data: preference = 'system', isFetched } = useQuery({
    queryKey: ['themePreference'],
    queryFn: () => getThemePreference(services),
  });
  const scheme = preference === 'system' ? systemScheme : preference;

  return isFetched && <UiProvider isDark={scheme === 'dark'}>{children}</UiProvider>;
};
