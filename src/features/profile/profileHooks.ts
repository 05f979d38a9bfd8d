import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../shared/services/ServicesContext';
import { getProfile } from './profile';
import { getThemePreference } from './themePreference';

export const useProfile = () => {
  const { database } = useServices();
  return useQuery({ queryKey: ['profile'], queryFn: () => getProfile(database) });
};

export const useThemePreference = () => {
  const services = useServices();
  return useQuery({ queryKey: ['themePreference'], queryFn: () => getThemePreference(services) });
};
