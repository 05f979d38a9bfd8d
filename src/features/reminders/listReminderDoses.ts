import { groupBy, uniq } from 'es-toolkit';

import type { Database } from '../../shared/database/schema';
import { addCalendarDays, getStartOfDate } from '../../shared/time/calendarDate';
import {
  getDueAt,
  getLastStoredDate,
  getStartOfUnstoredDates,
  isLogged,
  type NamedScheduledDose,
} from '../doses/dose';
import { selectScheduledDoses } from '../doses/doseQueries';
import { generateNamedDoses } from '../doses/generateDoses';
import type { Medication } from '../medications/medication';
import { listMedications } from '../medications/medicationQueries';
import { MAX_REMINDER_COUNT } from './planReminders';

const selectActiveDoses = (database: Database) =>
  selectScheduledDoses(database).where('medication.status', '=', 'active');

/** Returns the stored pending doses, and those of `displayedDoseIds` that have been missed. */
export const listStoredReminderDoses = async (
  database: Database,
  displayedDoseIds: string[],
  now: number,
): Promise<NamedScheduledDose[]> => {
  const lastStoredDate = getLastStoredDate(now);
  const pendingDoses = await selectActiveDoses(database).where('state', '=', 'pending').execute();
  const displayedDoses = await selectActiveDoses(database)
    .where('doseEvent.id', 'in', displayedDoseIds)
    .execute();
  return [
    ...pendingDoses.filter(dose => !dose.isOptional && dose.date <= lastStoredDate),
    ...displayedDoses.filter(dose => dose.state === 'missed' && getDueAt(dose) <= now),
  ];
};

/** The stored dates of `medication` end earlier when midnight has passed since `syncDoseEvents`. */
const getStartOfUnstoredDoses = ({ dosesGeneratedThrough }: Medication, now: number): number =>
  dosesGeneratedThrough !== null && dosesGeneratedThrough < getLastStoredDate(now)
    ? Math.max(now, getStartOfDate(addCalendarDays(dosesGeneratedThrough, 1)))
    : getStartOfUnstoredDates(now);

/** Generates enough doses after the stored dates to fill the queue and to find where it ends. */
export const generateLaterReminderDoses = async (
  database: Database,
  storedDoses: NamedScheduledDose[],
  now: number,
): Promise<NamedScheduledDose[]> => {
  const storedReminderCount = uniq(storedDoses.map(getDueAt)).filter(dueAt => dueAt > now).length;
  const missingReminderCount = MAX_REMINDER_COUNT + 1 - storedReminderCount;
  if (missingReminderCount <= 0) {
    return [];
  }
  // Doses after the stored dates can be logged only when the clock has since been set back.
  const laterRows = await database
    .selectFrom('doseEvent')
    .selectAll()
    .where('date', '>', getLastStoredDate(now))
    .execute();
  const loggedDoses = groupBy(laterRows.filter(isLogged), dose => dose.medicationId);
  const medications = await listMedications(database, 'active');
  return medications.flatMap(medication => {
    const loggedIds = (loggedDoses[medication.id] ?? []).map(dose => dose.id);
    // A logged dose adds no reminder, nor does one that daylight saving time moves onto another.
    const dailyTimeCount = Math.max(0, ...medication.schedules.map(({ times }) => times.length));
    const doseCount = missingReminderCount + loggedIds.length + dailyTimeCount;
    const range = { start: getStartOfUnstoredDoses(medication, now), end: Infinity };
    return generateNamedDoses(medication, range, doseCount).filter(
      dose => !loggedIds.includes(dose.id),
    );
  });
};
