import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { DEFERRED_QUERY_META } from '../../shared/services/deferredQuery';
import { useServices } from '../../shared/services/ServicesContext';
import type { CalendarDate, DateRange } from '../../shared/time/calendarDate';
import { countDosesByDate } from './day/dayCounts';
import { getDayOverview } from './day/dayOverview';
import { findDoseDetails } from './doseQueries';
import { getDoseReview, proposeExtraDose } from './doseReview';
import { getHistorySummary, getMedicationDoses } from './medicationHistory';

export const useDayOverview = (date: CalendarDate) => {
  const services = useServices();
  return useQuery({
    queryKey: ['dayOverview', date],
    queryFn: () => getDayOverview(services, date),
    placeholderData: keepPreviousData,
  });
};

export const useDayCounts = (range: DateRange) => {
  const services = useServices();
  return useQuery({
    queryKey: ['dayCounts', range],
    queryFn: () => countDosesByDate(services, range),
    meta: DEFERRED_QUERY_META,
  });
};

/** Returns the current state of a dose. Null for one that is gone, or more than a week ahead. */
export const useDoseDetails = (doseId: string) => {
  const { clock, database } = useServices();
  return useQuery({
    queryKey: ['doseDetails', doseId],
    queryFn: async () => (await findDoseDetails(database, doseId, clock.getNow())) ?? null,
    meta: DEFERRED_QUERY_META,
    gcTime: 0,
  });
};

/** The review is computed once, so an open dialog does not change while the user answers it. */
export const useDoseReview = (doseId: string) => {
  const services = useServices();
  return useQuery({
    queryKey: ['doseReview', doseId],
    queryFn: () => getDoseReview(services, doseId),
    staleTime: 'static',
    gcTime: 0,
  });
};

/** Like the review, the proposal is computed once for each dialog. */
export const useExtraDoseProposal = (medicationId: string) => {
  const services = useServices();
  return useQuery({
    queryKey: ['extraDoseProposal', medicationId],
    queryFn: () => proposeExtraDose(services, medicationId),
    staleTime: 'static',
    gcTime: 0,
  });
};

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
