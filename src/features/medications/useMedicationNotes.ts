import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../shared/services/ServicesContext';
import { getNotesByMedicationId } from './medicationQueries';

export const useMedicationNotes = () => {
  const { database } = useServices();
  return useQuery({
    queryKey: ['medicationNotes'],
    queryFn: () => getNotesByMedicationId(database),
  });
};
