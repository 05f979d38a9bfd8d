import { millisecondsInDay } from 'date-fns/constants';
import { mapValues } from 'es-toolkit';

import type { Database } from '../../shared/database/schema';
import { addCalendarDays, getDateAtOffset } from '../../shared/time/calendarDate';
import { truncateToMinute } from '../../shared/time/wallTime';
import { LOGGED_STATES } from '../doses/dose';
import type { DoseFacts } from '../doses/projection/doseFacts';
import { getContinuationTime, wasAnsweredOrDue } from '../doses/projection/doseSlot';
import { projectSlots } from '../doses/projection/projectSlots';
import {
  countsFromLastDose,
  getPeriodMs,
  hasSameStart,
  isInterval,
  type IntervalSchedule,
  type Schedule,
} from '../schedules/schedule';

export type Change = { now: number; effectiveFrom: number };

/** Returns the last dose of `schedule` that was answered or due at the change, however long ago. */
const findLastDose = async (
  database: Database,
  facts: DoseFacts,
  schedule: Schedule,
  { now, effectiveFrom }: Change,
) => {
  const slot = projectSlots(facts, now, { end: effectiveFrom, extraCount: 1 }).findLast(
    candidate =>
      candidate.schedule.id === schedule.id &&
      wasAnsweredOrDue(candidate, { savedAt: now, startAt: effectiveFrom }),
  );
  if (slot) {
    return { ...slot, schedule };
  }
  const outcome = await database
    .selectFrom('doseEvent')
    .selectAll()
    .where('medicationId', '=', facts.medication.id)
    .where('scheduleId', '=', schedule.id)
    .where('state', 'in', LOGGED_STATES)
    .where('actedAt', '<=', now)
    .orderBy('scheduledAt', 'desc')
    .limit(1)
    .$narrowType<{ scheduledAt: number }>()
    .executeTakeFirst();
  return outcome && { scheduledAt: outcome.scheduledAt, outcome, schedule };
};

/** Returns the anchor that makes `schedule` count from `lastDose`. */
const createAnchor = (
  schedule: IntervalSchedule,
  lastDose: Awaited<ReturnType<typeof findLastDose>>,
  {
    effectiveFrom,
    homeUtcOffsetMinutes,
  }: { effectiveFrom: number; homeUtcOffsetMinutes: number | null },
) => {
  if (!lastDose) {
    return {};
  }
  const lastDoseAt = truncateToMinute(getContinuationTime(lastDose, effectiveFrom));
  const delayDays = Math.round((lastDoseAt - lastDose.scheduledAt) / millisecondsInDay);
  const doseDate = getDateAtOffset(lastDose.scheduledAt, homeUtcOffsetMinutes);
  return schedule.type === 'hourInterval'
    ? { anchorAt: lastDoseAt }
    : { anchorDate: addCalendarDays(doseDate, delayDays) };
};

const getAnchor = (schedule: Schedule) => ({
  ...(schedule.type === 'hourInterval' && { anchorAt: schedule.anchorAt }),
  ...(schedule.type === 'dayInterval' && { anchorDate: schedule.anchorDate }),
});

/**
 * Sets the fields of `edited` that the user does not edit. They continue those of the current
 * regimen, and an interval whose length changes counts from its last dose.
 */
export const continueSchedule = async (
  database: Database,
  facts: DoseFacts,
  edited: Schedule,
  change: Change,
): Promise<Schedule> => {
  const schedule: Schedule = { ...edited, ...mapValues(getAnchor(edited), () => null) };
  const previous = facts.medication.schedules.find(({ id }) => id === schedule.id);
  if (!previous || !hasSameStart(previous, schedule)) {
    return { ...schedule, addedDoseCount: 0 };
  }

  const addedDoseCount =
    previous.totalDoseCount === schedule.totalDoseCount ? previous.addedDoseCount : 0;
  if (!isInterval(schedule) || schedule.countsFromLastDose) {
    return { ...schedule, addedDoseCount };
  }
  const hasSameLength =
    previous.type === schedule.type &&
    !countsFromLastDose(previous) &&
    getPeriodMs(previous) === getPeriodMs(schedule);
  // The user has just entered the first dose of what was no interval in hours before.
  const hasNewFirstDose = schedule.type === 'hourInterval' && !isInterval(previous);
  const anchor = hasSameLength
    ? getAnchor(previous)
    : createAnchor(schedule, await findLastDose(database, facts, previous, change), {
        ...change,
        homeUtcOffsetMinutes: facts.medication.homeUtcOffsetMinutes,
      });
  return { ...schedule, addedDoseCount, ...(!hasNewFirstDose && anchor) };
};
