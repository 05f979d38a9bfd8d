import { millisecondsInDay } from 'date-fns/constants';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { inRange } from 'es-toolkit';

import {
  addCalendarDays,
  getDateAtOffset,
  getStartOfDate,
  MIN_DATE,
  type CalendarDate,
} from '../../../shared/time/calendarDate';
import type { ClockTime } from '../../../shared/time/clockTime';
import { fromWallTime, toWallTime } from '../../../shared/time/wallTime';
import { getEarliestIntakeAt, type DoseTiming } from '../dose';

/** A time of day alone lies from this long before its dose until 24 hours after that. */
const TIME_OF_DAY_LEAD_MS = hoursToMilliseconds(6);

export type IntakeTimeError = 'future' | 'tooLongBeforeDose' | 'beforeMinDate';

/**
 * Returns `intakeAt` with the time of day `time`. An intake that lies in the 24 hours around
 * `scheduledAt` stays in them; any other keeps its date.
 */
export const setIntakeTime = (
  intakeAt: number,
  time: ClockTime,
  { scheduledAt, utcOffsetMinutes }: Record<'scheduledAt' | 'utcOffsetMinutes', number | null>,
): number => {
  const date = getDateAtOffset(intakeAt, utcOffsetMinutes);
  const getInstant = (dayOffset: number) =>
    fromWallTime(Date.parse(`${addCalendarDays(date, dayOffset)}T${time}:00Z`), utcOffsetMinutes);
  const isNearDose = (instant: number) =>
    scheduledAt !== null && inRange(instant - scheduledAt + TIME_OF_DAY_LEAD_MS, millisecondsInDay);
  const candidates = isNearDose(intakeAt) ? [-1, 0, 1].map(getInstant) : [];
  return candidates.find(isNearDose) ?? getInstant(0);
};

/** Returns the time of day of `intakeAt` on `date`. */
export const setIntakeDate = (
  intakeAt: number,
  date: CalendarDate,
  utcOffsetMinutes: number | null,
): number => {
  const timeOfDayMs = toWallTime(intakeAt, utcOffsetMinutes) % millisecondsInDay;
  return fromWallTime(Date.parse(date) + timeOfDayMs, utcOffsetMinutes);
};

/** Checks a time that the user entered. `dose` is absent for an unscheduled intake. */
export const findIntakeTimeError = (
  intakeAt: number,
  now: number,
  dose?: DoseTiming,
): IntakeTimeError | null => {
  if (intakeAt > now) {
    return 'future';
  }
  if (dose && intakeAt < getEarliestIntakeAt(dose)) {
    return 'tooLongBeforeDose';
  }
  return intakeAt < getStartOfDate(MIN_DATE) ? 'beforeMinDate' : null;
};
