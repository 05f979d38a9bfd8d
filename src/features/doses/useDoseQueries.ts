import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '../../shared/services/ServicesContext';
import type { CalendarDate, DateRange } from '../../shared/time/calendarDate';
import { getMedicationRow } from '../medications/medicationQueries';
import { getDayOverview, listDoseDates } from './dayOverview';
import type { NamedDose } from './dose';
import { getDoseAlerts } from './doseAlerts';
import { findDose } from './doseRows';
import { getDoseReview } from './getDoseReview';

export const useDayOverview = (date: CalendarDate) => {
  const services = useServices();
  return useQuery({
    queryKey: ['dayOverview', date],
    queryFn: () => getDayOverview(services, date),
    placeholderData: keepPreviousData,
  });
};

export const useDoseDates = (range: DateRange) => {
  const services = useServices();
  return useQuery({
    queryKey: ['doseDates', range],
    queryFn: () => listDoseDates(services, range),
  });
};

export const useDoseAlerts = () => {
  const services = useServices();
  return useQuery({ queryKey: ['doseAlerts'], queryFn: () => getDoseAlerts(services) });
};

/** Returns the current state of `dose` and its medication. A dose that is not stored is kept as given. */
export const useDoseDetails = (dose: NamedDose) => {
  const { database } = useServices();
  return useQuery({
    queryKey: ['doseDetails', dose],
    queryFn: async () => ({
      dose: { ...dose, ...(await findDose(database, dose.id)) },
      medication: await getMedicationRow(database, dose.medicationId),
    }),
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
