import { useQuery } from '@tanstack/react-query';

import { useEnabledWhileVisible } from '../../shared/navigation/useEnabledWhileVisible';
import { useServices } from '../../shared/services/ServicesContext';
import type { Medication } from './medication';
import { findMedication, listMedications } from './medicationQueries';
import { findDuplicateByName } from './searchMedications';

/** Returns the active and archived medications by name. Only a focused screen refetches them. */
export const useMedications = () => {
  const services = useServices();
  return useQuery({
    queryKey: ['medications'],
    queryFn: () => listMedications(services),
    enabled: useEnabledWhileVisible(),
  });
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

/** Returns another active medication that has the name of `medication`. */
export const useDuplicateMedication = (medication: Medication): Medication | undefined =>
  findDuplicateByName(useMedications().data ?? [], medication);
