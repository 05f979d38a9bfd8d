import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { DEFERRED_QUERY_META } from '../../shared/services/deferredQuery';
import { enableWhileVisible } from '../../shared/services/enableWhileVisible';
import type { DataServices } from '../../shared/services/services';
import { useServices } from '../../shared/services/ServicesContext';
import { getAdherence, getInsights } from './getInsights';
import { getStreak } from './streak';

const usePeriodQuery = <Data>(
  name: string,
  loadData: (services: DataServices, dayCount: number) => Promise<Data>,
  dayCount: number,
  isVisible: boolean,
) => {
  const services = useServices();
  return useQuery({
    queryKey: [name, dayCount],
    queryFn: () => loadData(services, dayCount),
    placeholderData: keepPreviousData,
    meta: DEFERRED_QUERY_META,
    enabled: enableWhileVisible(isVisible),
  });
};

export const useAdherence = (dayCount: number, isVisible: boolean) =>
  usePeriodQuery('adherence', getAdherence, dayCount, isVisible);

export const useInsights = (dayCount: number, isVisible: boolean) =>
  usePeriodQuery('insights', getInsights, dayCount, isVisible);

export const useStreak = () => {
  const { database } = useServices();
  return useQuery({
    queryKey: ['streak'],
    queryFn: () => getStreak(database),
    meta: DEFERRED_QUERY_META,
  });
};
