import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../shared/services/ServicesContext';
import { findMedication } from './medicationQueries';

/** Reads a medication once, so that later writes do not change an open form. Null if deleted. */
export const useMedicationSnapshot = (medicationId: string) => {
  const { database } = useServices();
  return useQuery({
    queryKey: ['medicationSnapshot', medicationId],
    queryFn: async () => (await findMedication(database, medicationId)) ?? null,
    staleTime: 'static',
    gcTime: 0,
  });
};
