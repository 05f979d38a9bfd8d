import { keyBy } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { ProjectedDose } from '../../features/doses/dose';
import { TOAST_TIMEOUT_MS } from '../../shared/ui/feedback/ToastProvider';
import {
  NO_PINNED_DOSES,
  pinAnsweredDoses,
  unpinFinishedGroups,
  type PinnedDoses,
} from './pinnedDoses';

/**
 * Pins each dose that is answered while the list is visible, until its toast has gone and the rest
 * of its group is answered too.
 */
export const usePinnedDoses = (
  doses: ProjectedDose[],
  now: number,
  isVisible: boolean,
): PinnedDoses => {
  const [state, setState] = useState({ doses, now, isVisible, pinnedDoses: NO_PINNED_DOSES });
  const pinnedIds = Object.keys(state.pinnedDoses).join();

  // Derived during render, so that no frame shows an answered dose in another position.
  if (doses !== state.doses || now !== state.now || isVisible !== state.isVisible) {
    const candidates = { ...keyBy(state.doses, dose => dose.id), ...state.pinnedDoses };
    const pinnedDoses = isVisible ? pinAnsweredDoses(candidates, doses, now) : NO_PINNED_DOSES;
    setState({ doses, now, isVisible, pinnedDoses });
  }

  useEffect(() => {
    if (pinnedIds === '') {
      return;
    }
    const timeoutId = setTimeout(() => {
      setState(current => ({
        ...current,
        pinnedDoses: unpinFinishedGroups(current.pinnedDoses, current.doses),
      }));
    }, TOAST_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [pinnedIds]);

  return state.pinnedDoses;
};
