import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { DEFERRED_QUERY_META } from '../../shared/services/deferredQuery';
import { useServices } from '../../shared/services/ServicesContext';
import { useNow } from '../../shared/time/useNow';
import type { Medication } from '../medications/medication';
import type { MedicationInput } from './saveMedication';
import { summarizeSave, type SaveSummary } from './summarizeSave';

/** Returns what saving `input` would lead to. Null without `input`, and until the first result. */
export const useSaveSummary = (
  input: MedicationInput | null,
  stored: Medication | undefined,
): SaveSummary | null => {
  const services = useServices();
  const now = useNow();
  const { data } = useQuery({
    queryKey: ['saveSummary', input, stored, now],
    queryFn: input ? () => summarizeSave(services, input, stored) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: DEFERRED_QUERY_META,
  });
  return input && data ? data : null;
};
