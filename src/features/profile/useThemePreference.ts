import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../shared/services/ServicesContext';
import { getThemePreference } from './themePreference';

export const useThemePreference = () => {
  const services = useServices();
  return useQuery({ queryKey: ['themePreference'], queryFn: () => getThemePreference(services) });
};
