import { millisecondsInDay } from 'date-fns/constants';

import type { PauseRow } from '../../../shared/database/schema';
import type { CalendarDate } from '../../../shared/time/calendarDate';
import { toWallTime, type WallTime } from '../../../shared/time/wallTime';
import { coversDose } from '../../medications/pause';
import { countsFromLastDose, type Schedule } from '../../schedules/schedule';
import { getMissedAt, type DoseTiming } from '../dose';
import { isRevisableMiss, MAX_ZONE_SHIFT_MS, type DoseFacts, type Outcome } from './doseFacts';
import type { Segment } from './segments';

/** A dose time while the projection works on it. */
export type DoseSlot = DoseTiming & {
  id: string;
  segment: Segment;
  /** The segment whose minimum gap applies. It is a later one for a dose whose schedule is gone. */
  limitSegment: Segment;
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

/** Returns true for a miss that is too old for a change to replace it, also while it is snoozed. */
export const isFinalMiss = (
  { outcome, scheduledAt, snoozedUntil }: DoseSlot,
  facts: DoseFacts,
): boolean =>
  outcome
    ? outcome.state === 'missed' && !isRevisableMiss(outcome, facts)
    : snoozedUntil !== null && snoozedUntil > scheduledAt + MAX_ZONE_SHIFT_MS;

/**
 * Returns true for an old time that no sync has recorded, so that it was never asked for. The
 * replay of a change can produce one after the user has corrected the dose before that change.
 */
export const wasNeverAsked = (
  slot: DoseSlot,
  { settledBefore, syncedAt, snoozeByDoseId }: DoseFacts,
): boolean =>
  !slot.outcome &&
  snoozeByDoseId.get(slot.id)?.snoozedUntil !== null &&
  (slot.scheduledAt < settledBefore || slot.dueAt <= syncedAt - MAX_ZONE_SHIFT_MS);

/** A course counts the doses from its start date on, in whichever zone the first one falls. */
export const clampToStartDate = (date: CalendarDate, { startDate }: Schedule): CalendarDate =>
  date < startDate ? startDate : date;

/** Returns the pause that removes `slot`. */
export const findPause = (pauses: PauseRow[], slot: DoseSlot): PauseRow | undefined =>
  pauses.find(
    pause =>
      !isAnswered(slot) && coversDose(pause, { date: slot.date, missedAt: getMissedAt(slot) }),
  );

export const wasAnsweredBy = (slot: DoseSlot, instant: number): boolean =>
  isAnswered(slot) && (slot.outcome?.actedAt ?? slot.scheduledAt) <= instant;

/** Returns true for an answer so far ahead of `instant` that only a wrong clock can have logged it. */
export const wasLoggedAhead = (slot: DoseSlot, instant: number): boolean =>
  isAnswered(slot) && slot.scheduledAt > instant + Math.max(slot.usualGapMs, MAX_ZONE_SHIFT_MS);

/**
 * Returns true when `slot` was answered or due at a change. A change for a later day assumes that
 * the doses from its save on are taken, so that a miss cannot bring a dose that has no reminder.
 */
export const wasAnsweredOrDue = (
  slot: DoseSlot,
  { savedAt, startAt }: Pick<Segment, 'savedAt' | 'startAt'>,
): boolean => {
  const wasDue = slot.scheduledAt < startAt || slot.scheduledAt <= savedAt;
  return (
    wasAnsweredBy(slot, startAt) || (!slot.isOptional && wasDue && getMissedAt(slot) > savedAt)
  );
};

/** Returns the number of days from the start of `segment` to `slot`, where its clock times apply. */
export const getDayOffset = (
  slot: DoseSlot,
  { startAt, scheduleOffsetMinutes }: Segment,
): number => {
  const getEpochDay = (instant: number) =>
    Math.floor(toWallTime(instant, scheduleOffsetMinutes) / millisecondsInDay);
  return getEpochDay(slot.scheduledAt) - getEpochDay(startAt);
};

/** Returns the time from which a change at `instant` continues when `slot` is the last dose. */
export const getContinuationTime = (
  slot: Pick<DoseSlot, 'outcome' | 'schedule' | 'scheduledAt'>,
  instant: number,
): number => {
  const intakeAt = slot.outcome?.state === 'taken' ? slot.outcome.actedAt : null;
  if (intakeAt === null || intakeAt > instant) {
    return slot.scheduledAt;
  }
  return countsFromLastDose(slot.schedule) ? intakeAt : Math.max(slot.scheduledAt, intakeAt);
};
