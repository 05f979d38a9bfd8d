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
import { useVisibilityChange } from './useVisibilityChange';

/**
 * Pins each dose that is answered, until its toast has gone and the rest of its group is answered
 * too, or until the user leaves the screen.
 */
export const usePinnedDoses = (doses: ProjectedDose[], now: number): PinnedDoses => {
  const [state, setState] = useState({ doses, now, pinnedDoses: NO_PINNED_DOSES });
  const pinnedIds = Object.keys(state.pinnedDoses).join();

  // Derived during render, so that no frame shows an answered dose in another position.
  if (doses !== state.doses || now !== state.now) {
    const candidates = { ...keyBy(state.doses, dose => dose.id), ...state.pinnedDoses };
    setState({ doses, now, pinnedDoses: pinAnsweredDoses(candidates, doses, now) });
  }

  useVisibilityChange(() => {
    if (pinnedIds !== '') {
      setState(current => ({ ...current, pinnedDoses: NO_PINNED_DOSES }));
    }
  });

  useEffect(() => {
    if (pinnedIds === '') {
      return;
    }
    const timeoutId = setTimeout(() => {
      setState(current => ({
        ...current,
        pinnedDoses: unpinFinishedGroups(current.pinnedDoses, current.doses, current.now),
      }));
    }, TOAST_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [pinnedIds]);

  return state.pinnedDoses;
};
