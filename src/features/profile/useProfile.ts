import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../shared/services/ServicesContext';
import { getProfile } from './profile';

export const useProfile = () => {
  const { database } = useServices();
  return useQuery({ queryKey: ['profile'], queryFn: () => getProfile(database) });
};
