import type { ScheduleRow } from '../../shared/database/schema';
import { getTimelineAt, isLogged, type Dose } from '../doses/dose';
import { MAX_SCHEDULES_PER_MEDICATION, MAX_TIMES_PER_SCHEDULE } from '../schedules/schedule';
import { assertConsistent, isNearDate } from './assertions';
import { countDoses, decodeDoseGroup } from './doseGroups';
import type { Backup } from './recordSchemas';

// The sync lists a medication's pending doses, or its doses of ten dates, in one SQL statement.
const MAX_PENDING_DOSES_PER_MEDICATION = 30_000;
const MAX_DAILY_DOSES_PER_MEDICATION = 2 * MAX_SCHEDULES_PER_MEDICATION * MAX_TIMES_PER_SCHEDULE;

/** Returns a function that counts one more occurrence of `key` and returns the new count. */
const createCounter = () => {
  const countByKey = new Map<string, number>();
  return (key: string): number => {
    const count = (countByKey.get(key) ?? 0) + 1;
    countByKey.set(key, count);
    return count;
  };
};

const checkDoseFields = (dose: Dose): void => {
  assertConsistent(
    isLogged(dose) === (dose.actedAt !== null),
    'actedAt must be set for taken and skipped doses only',
  );
  assertConsistent(
    dose.state === 'taken' || (dose.scheduledAt !== null && !dose.overdoseFlag && dose.deductedStock === 0),
    'Only a taken dose may be unscheduled, or have overdoseFlag or deductedStock',
  );
  assertConsistent(
    isNearDate(getTimelineAt(dose), dose.date),
    'doseEvent.date must match its time',
  );
};

/** A row that holds the key of another occurrence would suppress that dose and its reminder. */
const checkOccurrenceKey = (dose: Dose, schedule: ScheduleRow): void => {
  const keySuffix = dose.id.slice(`${schedule.id}/`.length);
  const keyAt = keySuffix.includes('T') ? Date.parse(`${keySuffix}:00Z`) : Number(keySuffix);
  assertConsistent(
    dose.scheduledAt !== null &&
      dose.medicationId === schedule.medicationId &&
      isNearDate(keyAt, dose.date),
    'doseEvent.id must match its medicationId and date',
  );
};

/** Checks each dose, and that the doses together stay within what the sync can process. */
export const checkDoseConsistency = async (
  backup: Backup,
  onGroupChecked: () => Promise<void>,
): Promise<void> => {
  const scheduleByIdPrefix = new Map(backup.schedule.map(row => [`${row.id}/`, row]));
  const doseIds = new Set<string>();
  const incrementPendingCount = createCounter();
  const incrementDailyCount = createCounter();

  for (const group of backup.doseEvent) {
    const schedule = scheduleByIdPrefix.get(group.idPrefix);
    for (const dose of decodeDoseGroup(group)) {
      const { id, medicationId, date, state } = dose;
      checkDoseFields(dose);
      if (schedule) {
        checkOccurrenceKey(dose, schedule);
      }
      assertConsistent(
        state !== 'pending' ||
          incrementPendingCount(medicationId) <= MAX_PENDING_DOSES_PER_MEDICATION,
        'A medication exceeds MAX_PENDING_DOSES_PER_MEDICATION',
      );
      assertConsistent(
        dose.scheduledAt === null ||
          incrementDailyCount(date + medicationId) <= MAX_DAILY_DOSES_PER_MEDICATION,
        'A medication exceeds MAX_DAILY_DOSES_PER_MEDICATION',
      );
      doseIds.add(id);
    }
    await onGroupChecked();
  }
  assertConsistent(doseIds.size === countDoses(backup.doseEvent), 'doseEvent.id must be unique');
};
