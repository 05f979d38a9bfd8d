import { millisecondsInDay } from 'date-fns/constants';
import { mapValues } from 'es-toolkit';

import { addCalendarDays, getDateAtOffset } from '../../shared/time/calendarDate';
import { truncateToMinute } from '../../shared/time/wallTime';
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

/** Returns the anchor that makes `schedule` count from its last dose before the change. */
const findAnchor = (
  facts: DoseFacts,
  schedule: IntervalSchedule,
  { now, effectiveFrom }: Change,
) => {
  const lastSlot = projectSlots(facts, now, { end: effectiveFrom, extraCount: 1 }).findLast(
    slot => slot.schedule.id === schedule.id && wasAnsweredOrDue(slot, effectiveFrom, now),
  );
  if (!lastSlot) {
    return {};
  }
  const lastDoseAt = truncateToMinute(getContinuationTime(lastSlot, effectiveFrom));
  const delayDays = Math.round((lastDoseAt - lastSlot.scheduledAt) / millisecondsInDay);
  const doseDate = getDateAtOffset(lastSlot.scheduledAt, lastSlot.segment.scheduleOffsetMinutes);
  return schedule.type === 'hourInterval'
    ? { anchorAt: lastDoseAt }
    : { anchorDate: addCalendarDays(doseDate, delayDays) };
};

const getAnchor = (schedule: Schedule) => ({
  ...(schedule.type === 'hourInterval' && { anchorAt: schedule.anchorAt }),
  ...(schedule.type === 'dayInterval' && { anchorDate: schedule.anchorDate }),
});

/**
 * Sets the fields of `schedules` that the user does not edit. They continue those of the current
 * regimen, and an interval whose length changes counts from its last dose.
 */
export const continueSchedules = (
  facts: DoseFacts,
  schedules: Schedule[],
  change: Change,
): Schedule[] =>
  schedules.map(edited => {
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
    const anchor = hasSameLength ? getAnchor(previous) : findAnchor(facts, schedule, change);
    return { ...schedule, addedDoseCount, ...(!hasNewFirstDose && anchor) };
  });
