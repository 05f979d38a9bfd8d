import { sumBy } from 'es-toolkit';

import { countDaysBetween, toCalendarDate } from '../../shared/time/calendarDate';
import { getLastStoredDate } from '../doses/dose';
import { HOURS_PER_DAY, type Schedule } from '../schedules/schedule';
import { toSchedule } from '../schedules/scheduleRows';
import { BackupError } from './backupFormat';
import type { Backup } from './recordSchemas';

/** More than 20 years of 20 medications at 3 doses a day. */
const MAX_GENERATED_DOSE_COUNT = 500_000;

const getMaxDailyDoseCount = (schedule: Schedule): number =>
  schedule.type === 'interval' ? HOURS_PER_DAY / schedule.intervalHours : schedule.times.length;

/** The sync after a restore stores every dose since `backup.createdAt`. This bounds that work. */
export const checkBackupAge = (backup: Backup, now: number): void => {
  const activeIds = new Set(
    backup.medication.filter(row => row.status === 'active').map(row => row.id),
  );
  const schedules = backup.schedule.filter(row => activeIds.has(row.medicationId)).map(toSchedule);
  const firstDate = toCalendarDate(Math.min(backup.createdAt, now));
  const doseCount =
    countDaysBetween(firstDate, getLastStoredDate(now)) * sumBy(schedules, getMaxDailyDoseCount);
  if (doseCount > MAX_GENERATED_DOSE_COUNT) {
    throw new BackupError(
      'tooOld',
      `The dose count since ${firstDate} must be at most ${MAX_GENERATED_DOSE_COUNT}, estimated ${doseCount}`,
    );
  }
};
