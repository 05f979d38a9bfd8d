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
 * Pins each dose that is answered during the current visit, until its toast has gone and the rest
 * of its group is answered too.
 */
export const usePinnedDoses = (
  doses: ProjectedDose[],
  now: number,
  visitId: number | null,
): PinnedDoses => {
  const [state, setState] = useState({ doses, now, visitId, pinnedDoses: NO_PINNED_DOSES });
  const pinnedIds = Object.keys(state.pinnedDoses).join();

  // Derived during render, so that no frame shows an answered dose in another position.
  if (doses !== state.doses || now !== state.now || visitId !== state.visitId) {
    const candidates = { ...keyBy(state.doses, dose => dose.id), ...state.pinnedDoses };
    const pinnedDoses =
      visitId !== null && visitId === state.visitId
        ? pinAnsweredDoses(candidates, doses, now)
        : NO_PINNED_DOSES;
    setState({ doses, now, visitId, pinnedDoses });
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
