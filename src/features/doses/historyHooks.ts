import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '../../shared/services/ServicesContext';
import type { DateRange } from '../../shared/time/calendarDate';
import { getHistorySummary, getMedicationDoses } from './medicationHistory';

export const useHistorySummary = (medicationId: string) => {
  const services = useServices();
  return useQuery({
    queryKey: ['historySummary', medicationId],
    queryFn: () => getHistorySummary(services, medicationId),
    gcTime: 0,
  });
};

export const useMedicationDoses = (medicationId: string, range: DateRange) => {
  const services = useServices();
  return useQuery({
    queryKey: ['medicationDoses', medicationId, range],
    queryFn: () => getMedicationDoses(services, medicationId, range),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
};
