import { truncateToMinute } from '../../shared/time/wallTime';
import { getMissedAt, isRequired, type Dose, type ProjectedDose } from './dose';

type StoredStatus = 'taken' | 'flagged' | 'skipped' | 'missed' | 'optional';

/**
 * A `waiting` dose falls due at the end of the minimum gap. An `insideGap` one is never reminded,
 * because that gap ends too near the next dose.
 */
export type DoseStatus = StoredStatus | 'upcoming' | 'due' | 'snoozed' | 'waiting' | 'insideGap';

/** Returns the status of a dose that does not depend on the time, such as one of the history. */
export const getStoredStatus = ({ state, overdoseFlag }: Dose): StoredStatus => {
  if (state === 'pending' || state === 'unknown') {
    return 'optional';
  }
  return overdoseFlag ? 'flagged' : state;
};

/** Returns the status that a screen shows for `dose`. `now` is the start of the current minute. */
export const getDoseStatus = (dose: ProjectedDose, now: number): DoseStatus => {
  if (!isRequired(dose)) {
    return getStoredStatus(dose);
  }
  if (getMissedAt(dose) <= now) {
    return 'missed';
  }
  if (!dose.isReminded) {
    return 'insideGap';
  }
  if (truncateToMinute(dose.dueAt) <= now) {
    return 'due';
  }
  if (dose.dueAt === dose.gapEndsAt) {
    return 'waiting';
  }
  return dose.dueAt === dose.snoozedUntil ? 'snoozed' : 'upcoming';
};

export const isPostponed = (status: DoseStatus): boolean =>
  status === 'snoozed' || status === 'waiting';
