import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { CalendarDate } from '../../shared/time/calendarDate';
import { BackupError } from './backupFormat';

/** Two days on either side of a date cover every time zone and a dose that an edit has moved. */
const MAX_DISTANCE_FROM_NOON_MS = hoursToMilliseconds(60);

/** Rejects the backup as inconsistent unless `condition` holds. */
export const assertConsistent = (condition: boolean, requirement: string): void => {
  if (!condition) {
    throw new BackupError('inconsistent', requirement);
  }
};

export const isNearDate = (instant: number, date: CalendarDate): boolean =>
  Math.abs(instant - Date.parse(`${date}T12:00:00Z`)) <= MAX_DISTANCE_FROM_NOON_MS;
