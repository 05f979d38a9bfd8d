import { addCalendarDays, getStartOfDate, toCalendarDate } from '../../../shared/time/calendarDate';
import { getEarliestTakeAt, getMissedAt, type ProjectedDose } from '../dose';

/** Returns the next midnight, or an earlier instant at which a dose opens, falls due or is missed. */
export const getNextSyncAt = (pendingDoses: ProjectedDose[], now: number): number =>
  pendingDoses
    .flatMap(dose => [getEarliestTakeAt(dose), dose.dueAt, getMissedAt(dose)])
    .filter(instant => instant > now)
    .reduce(
      (earliestAt, instant) => Math.min(earliestAt, instant),
      getStartOfDate(addCalendarDays(toCalendarDate(now), 1)),
    );
