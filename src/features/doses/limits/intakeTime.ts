import { addDays } from 'date-fns/addDays';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { getStartOfDate, MIN_DATE } from '../../../shared/time/calendarDate';
import { setClockTime, type ClockTime } from '../../../shared/time/clockTime';
import { getEarliestIntakeAt, type DoseTiming } from '../dose';

/** A time of day alone lies from this long before its dose until 24 hours after that. */
const TIME_OF_DAY_LEAD_MS = hoursToMilliseconds(6);

export type IntakeTimeError = 'future' | 'tooLongBeforeDose' | 'beforeMinDate';

/** Returns the instant that `time` means for a dose at `scheduledAt`. */
export const resolveIntakeTime = (scheduledAt: number, time: ClockTime): number => {
  const earliestAt = scheduledAt - TIME_OF_DAY_LEAD_MS;
  const instant = setClockTime(earliestAt, time);
  return instant >= earliestAt ? instant : setClockTime(addDays(earliestAt, 1), time);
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
