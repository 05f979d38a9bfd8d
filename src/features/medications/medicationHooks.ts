import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../shared/services/ServicesContext';
import { findMedication, listMedications } from './medicationQueries';

/** Returns all medications, active and archived, sorted by name. */
export const useMedications = () => {
  const services = useServices();
  return useQuery({ queryKey: ['medications'], queryFn: () => listMedications(services) });
};

/** Returns the current state of a medication. Null if deleted. */
export const useMedication = (medicationId: string) => {
  const services = useServices();
  return useQuery({
    queryKey: ['medication', medicationId],
    queryFn: async () => (await findMedication(services, medicationId)) ?? null,
    gcTime: 0,
  });
};

/** Reads a medication once, so that later writes do not change an open form. Null if deleted. */
export const useMedicationSnapshot = (medicationId: string) => {
  const services = useServices();
  return useQuery({
    queryKey: ['medicationSnapshot', medicationId],
    queryFn: async () => (await findMedication(services, medicationId)) ?? null,
    staleTime: 'static',
    gcTime: 0,
  });
};
