import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../shared/services/ServicesContext';
import { getStreak } from './streak';

export const useStreak = () => {
  const { database } = useServices();
  return useQuery({ queryKey: ['streak'], queryFn: () => getStreak(database) });
};
