import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useEnabledWhileVisible } from '../../shared/navigation/useEnabledWhileVisible';
import { DEFERRED_QUERY_META } from '../../shared/services/deferredQuery';
import type { DataServices } from '../../shared/services/services';
import { useServices } from '../../shared/services/ServicesContext';
import { getAdherence, getInsights } from './getInsights';
import { getStreak } from './streak';

const usePeriodQuery = <Data>(
  name: string,
  loadData: (services: DataServices, dayCount: number) => Promise<Data>,
  dayCount: number,
) => {
  const services = useServices();
  return useQuery({
    queryKey: [name, dayCount],
    queryFn: () => loadData(services, dayCount),
    placeholderData: keepPreviousData,
    meta: DEFERRED_QUERY_META,
    enabled: useEnabledWhileVisible(),
  });
};

export const useAdherence = (dayCount: number) =>
  usePeriodQuery('adherence', getAdherence, dayCount);

export const useInsights = (dayCount: number) => usePeriodQuery('insights', getInsights, dayCount);

export const useStreak = () => {
  const { database } = useServices();
  return useQuery({
    queryKey: ['streak'],
    queryFn: () => getStreak(database),
    meta: DEFERRED_QUERY_META,
  });
};
