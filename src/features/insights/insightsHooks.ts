import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { DEFERRED_QUERY_META } from '../../shared/services/deferredQuery';
import { useServices } from '../../shared/services/ServicesContext';
import { getInsights } from './getInsights';
import { getStreak } from './streak';

export const useInsights = (dayCount: number) => {
  const services = useServices();
  return useQuery({
    queryKey: ['insights', dayCount],
    queryFn: () => getInsights(services, dayCount),
    placeholderData: keepPreviousData,
    meta: DEFERRED_QUERY_META,
  });
};

export const useStreak = () => {
  const { database } = useServices();
  return useQuery({
    queryKey: ['streak'],
    queryFn: () => getStreak(database),
    meta: DEFERRED_QUERY_META,
  });
};
