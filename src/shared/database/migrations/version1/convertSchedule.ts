import { pick } from 'es-toolkit';

import type { Version1Schedule } from './rows';

const HOURS_PER_DAY = 24;

/** Returns null unless `row` is an interval that counts calendar days. */
export const getIntervalDays = ({ intervalHours }: Version1Schedule): number | null =>
  intervalHours !== null && intervalHours % HOURS_PER_DAY === 0
    ? intervalHours / HOURS_PER_DAY
    : null;

const convertInterval = (row: Version1Schedule, [time]: string[]) => {
  const { intervalHours, intervalStartAt } = row;
  const intervalDays = getIntervalDays(row);
  return intervalDays === null
    ? { type: 'hourInterval', intervalHours, firstDoseAt: intervalStartAt, anchorAt: null }
    : { type: 'dayInterval', intervalDays, time, anchorDate: null };
};

const convertRecurrence = (row: Version1Schedule) => {
  const { type, cycleOnDays, cycleOffDays } = row;
  const times = JSON.parse(row.times) as string[];
  switch (type) {
    case 'daily':
      return { type, times };
    case 'weekdays':
      return { type, times, weekdays: JSON.parse(row.weekdays) as number[] };
    case 'cycle':
      return { type, times, cycleOnDays, cycleOffDays };
    case 'interval':
      return { ...convertInterval(row, times), countsFromLastDose: false };
    default:
      return { type };
  }
};

/** Returns the element of `regimen.schedules` that has the dose times and dose ids of `row`. */
export const convertSchedule = (row: Version1Schedule, countChange = 0) => ({
  ...pick(row, ['id', 'amount', 'startDate', 'endDate']),
  totalDoseCount: row.totalDoseCount && Math.max(1, row.totalDoseCount + Math.min(0, countChange)),
  addedDoseCount: Math.max(0, countChange),
  ...convertRecurrence(row),
});
