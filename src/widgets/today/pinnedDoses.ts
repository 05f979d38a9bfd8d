import { keyBy } from 'es-toolkit';

import { isLogged, type ProjectedDose } from '../../features/doses/dose';
import { getDoseStatus, isPostponed } from '../../features/doses/doseStatus';

/**
 * The doses that were just answered, by id, as they were before. The list lays them out in that
 * state, so that an answer moves no other button.
 */
export type PinnedDoses = Record<string, ProjectedDose>;

export const NO_PINNED_DOSES: PinnedDoses = {};

const isAnswered = (before: ProjectedDose, dose: ProjectedDose, now: number): boolean =>
  !isLogged(before) &&
  (isLogged(dose) ||
    (dose.snoozedUntil !== before.snoozedUntil && getDoseStatus(dose, now) === 'snoozed'));

/** The layout of such a dose would count it as missed although it was answered. */
const isExpired = (before: ProjectedDose, now: number): boolean =>
  before.state === 'pending' && getDoseStatus(before, now) === 'missed';

/** Returns those of `candidates` that `doses` show as taken, skipped or snoozed since. */
export const pinAnsweredDoses = (
  candidates: PinnedDoses,
  doses: ProjectedDose[],
  now: number,
): PinnedDoses =>
  keyBy(
    doses.flatMap(dose => {
      const before = candidates[dose.id];
      return before && isAnswered(before, dose, now) && !isExpired(before, now) ? before : [];
    }),
    dose => dose.id,
  );

/** Keeps only the pinned doses that share their time with one that still needs an answer. */
export const unpinFinishedGroups = (
  pinnedDoses: PinnedDoses,
  doses: ProjectedDose[],
  now: number,
): PinnedDoses => {
  const needsAnswer = (dose: ProjectedDose) =>
    !isLogged(dose) && !isPostponed(getDoseStatus(dose, now));
  const openTimes = new Set(doses.filter(needsAnswer).map(dose => dose.scheduledAt));
  return keyBy(
    Object.values(pinnedDoses).filter(dose => openTimes.has(dose.scheduledAt)),
    dose => dose.id,
  );
};
