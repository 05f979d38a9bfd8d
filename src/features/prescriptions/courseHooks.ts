import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDeferredValue, useId } from 'react';

import { useEnabledWhileVisible } from '../../shared/navigation/useEnabledWhileVisible';
import { useServices } from '../../shared/services/ServicesContext';
import { loadCourseStates, type CourseState } from './courseStates';
import type { PauseInput } from './pauseCommands';
import { previewPause, proposePause } from './previewPause';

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
