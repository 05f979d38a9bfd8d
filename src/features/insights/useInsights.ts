import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '../../shared/services/ServicesContext';
import { getInsights } from './getInsights';

export const useInsights = (dayCount: number) => {
  const services = useServices();
  return useQuery({
    queryKey: ['insights', dayCount],
    queryFn: () => getInsights(services, dayCount),
    placeholderData: keepPreviousData,
  });
};
