import { sortBy } from 'es-toolkit';

import { addCalendarDays, type DateRange, type Period } from '../../../shared/time/calendarDate';

/** Returns the dates of `range` that are in `period`, or null when there are none. */
export const intersectDates = (range: DateRange, period: Period): DateRange | null => {
  const periodEnd = period.lastDate ?? range.lastDate;
  const firstDate = range.firstDate > period.firstDate ? range.firstDate : period.firstDate;
  const lastDate = range.lastDate < periodEnd ? range.lastDate : periodEnd;
  return firstDate <= lastDate ? { firstDate, lastDate } : null;
};

/** Returns the shortest range that contains all `ranges`, or null when there are none. */
export const encloseDates = (ranges: (DateRange | null)[]): DateRange | null => {
  const dates = ranges.flatMap(range => (range ? [range.firstDate, range.lastDate] : [])).sort();
  const firstDate = dates.at(0);
  const lastDate = dates.at(-1);
  return firstDate && lastDate ? { firstDate, lastDate } : null;
};

/** Removes the dates at both ends of `range` that `periods` cover. Null when they cover all. */
export const trimDates = (range: DateRange, periods: Period[]): DateRange | null => {
  const uncoveredRanges: (DateRange | null)[] = [];
  let { firstDate } = range;
  for (const period of sortBy(periods, ['firstDate'])) {
    const lastDate = addCalendarDays(period.firstDate, -1);
    uncoveredRanges.push(intersectDates(range, { firstDate, lastDate }));
    const nextDate = addCalendarDays(period.lastDate ?? range.lastDate, 1);
    firstDate = nextDate > firstDate ? nextDate : firstDate;
  }
  return encloseDates([...uncoveredRanges, intersectDates(range, { firstDate, lastDate: null })]);
};
