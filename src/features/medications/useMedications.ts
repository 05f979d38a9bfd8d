import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../shared/services/ServicesContext';
import { listMedications } from './medicationQueries';

/** Returns all medications, active and archived, sorted by name. */
export const useMedications = () => {
  const { database } = useServices();
  return useQuery({ queryKey: ['medications'], queryFn: () => listMedications(database) });
};
