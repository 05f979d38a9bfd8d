import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useDeferredValue, useId } from 'react';

import { useEnabledWhileVisible } from '../../shared/navigation/useEnabledWhileVisible';
import { DEFERRED_QUERY_META } from '../../shared/services/deferredQuery';
import { useServices } from '../../shared/services/ServicesContext';
import { useNow } from '../../shared/time/useNow';
import type { Medication } from '../medications/medication';
import { loadCourseStates, type CourseState } from './courseStates';
import type { PauseInput } from './pauseCommands';
import { previewPause, proposePause } from './previewPause';
import type { MedicationInput } from './saveMedication';
import { summarizeSave, type SaveSummary } from './summarizeSave';

/** Renders at low priority, after the list that shows the states has been drawn. */
export const useCourseStates = (): Map<string, CourseState> | undefined => {
  const services = useServices();
  const { data } = useQuery({
    queryKey: ['courseStates'],
    queryFn: () => loadCourseStates(services),
    enabled: useEnabledWhileVisible(),
  });
  return useDeferredValue(data);
};

export const usePausePreview = (input: PauseInput) => {
  const services = useServices();
  return useQuery({
    queryKey: ['pausePreview', input],
    queryFn: () => previewPause(services, input),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
};

/** The proposal is computed once per mount, so that saving a pause does not change its open form. */
export const usePauseProposal = (medicationId: string) => {
  const services = useServices();
  return useQuery({
    queryKey: ['pauseProposal', medicationId, useId()],
    queryFn: () => proposePause(services, medicationId),
    staleTime: 'static',
    gcTime: 0,
  });
};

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
