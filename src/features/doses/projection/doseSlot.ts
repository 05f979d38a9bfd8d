import type { CalendarDate } from '../../../shared/time/calendarDate';
import type { WallTime } from '../../../shared/time/wallTime';
import { countsFromLastDose, type Schedule } from '../../schedules/schedule';
import { getMissedAt, type DoseTiming } from '../dose';
import type { Outcome } from './doseFacts';
import type { Segment } from './segments';

/** A dose time while the projection works on it. */
export type DoseSlot = DoseTiming & {
  id: string;
  segment: Segment;
  schedule: Schedule;
  date: CalendarDate;
  wallTime: WallTime;
  amount: number;
  /** The time had passed when it was added. */
  isOptional: boolean;
  /** An edit added the time on the dose's own date. */
  wasAddedOnDate: boolean;
  outcome: Outcome | undefined;
};

/** Returns true when `slot` has an outcome that no projection can revise, as it can a miss. */
export const isAnswered = ({ outcome }: DoseSlot): boolean =>
  outcome !== undefined && outcome.state !== 'missed';

export const wasAnsweredBy = (slot: DoseSlot, instant: number): boolean =>
  isAnswered(slot) && (slot.outcome?.actedAt ?? slot.scheduledAt) <= instant;

/**
 * Returns true when `slot` was answered or due at `instant`. For an `instant` after `now`, the
 * pending doses until then are assumed to be taken.
 */
export const wasAnsweredOrDue = (slot: DoseSlot, instant: number, now: number): boolean =>
  wasAnsweredBy(slot, instant) ||
  (!slot.isOptional && slot.scheduledAt <= instant && getMissedAt(slot) > Math.min(instant, now));

/** Returns the time from which a change at `instant` continues when `slot` is the last dose. */
export const getContinuationTime = (slot: DoseSlot, instant: number): number => {
  const intakeAt = slot.outcome?.state === 'taken' ? slot.outcome.actedAt : null;
  if (intakeAt === null || intakeAt > instant) {
    return slot.scheduledAt;
  }
  return countsFromLastDose(slot.schedule) ? intakeAt : Math.max(slot.scheduledAt, intakeAt);
};
