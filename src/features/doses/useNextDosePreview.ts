import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '../../shared/services/ServicesContext';
import { useNow } from '../../shared/time/useNow';
import type { Regimen } from './generateDoses';
import { previewNextDose } from './previewNextDose';

/** Returns the next dose of an unsaved `regimen`. A null `regimen` disables the query. */
export const useNextDosePreview = (regimen: Regimen | null) => {
  const services = useServices();
  const now = useNow();
  return useQuery({
    queryKey: ['nextDosePreview', regimen, now],
    queryFn: regimen ? () => previewNextDose(services, regimen) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
};
