import { groupBy, uniq, uniqBy } from 'es-toolkit';

import type { Database } from '../../shared/database/schema';
import type { LocalNotification } from '../../shared/services/notifier';
import { addCalendarDays, getStartOfDate } from '../../shared/time/calendarDate';
import {
  getDueAt,
  getLastStoredDate,
  getStartOfUnstoredDates,
  isLogged,
  type NamedScheduledDose,
} from '../doses/dose';
import { DUE_AT_SQL, isSuperseded, selectScheduledDoses } from '../doses/doseQueries';
import { generateNamedDoses } from '../doses/generateDoses';
import type { Medication } from '../medications/medication';
import { listMedications } from '../medications/medicationQueries';
import type { NotifierState } from './applyNotificationPlan';
import { isReminder } from './notificationIds';
import {
  MAX_REMINDER_COUNT,
  MISSED_REMINDER_LIFETIME_MS,
  type ReminderDose,
} from './planReminders';

export const listDoseIds = (notifications: LocalNotification[]): string[] =>
  uniq(notifications.flatMap(({ payload }) => payload.doseIds));

const selectActiveDoses = (database: Database) =>
  selectScheduledDoses(database).where('medication.status', '=', 'active');

/**
 * Returns the missed doses whose reminder is still among `scheduled`, because its alarm is late or
 * was set in another time zone, unless the next dose can already be taken.
 */
const listUnremindedDoses = async (
  database: Database,
  scheduled: LocalNotification[],
  now: number,
): Promise<ReminderDose[]> => {
  const scheduledDoseIds = new Set(listDoseIds(scheduled.filter(isReminder)));
  const missedDoses = await selectActiveDoses(database)
    .where('state', '=', 'missed')
    .where('scheduledAt', '>', now - MISSED_REMINDER_LIFETIME_MS)
    .where(DUE_AT_SQL, '<=', now)
    .execute();
  const unremindedDoses: ReminderDose[] = [];
  for (const dose of missedDoses) {
    if (scheduledDoseIds.has(dose.id) && !(await isSuperseded(database, dose, now))) {
      unremindedDoses.push({ ...dose, isUnreminded: true });
    }
  }
  return unremindedDoses;
};

/** Returns the stored pending doses, and the missed ones that a notification still lists. */
export const listStoredReminderDoses = async (
  database: Database,
  { scheduled, displayed }: NotifierState,
  now: number,
): Promise<ReminderDose[]> => {
  const lastStoredDate = getLastStoredDate(now);
  const pendingDoses = await selectActiveDoses(database).where('state', '=', 'pending').execute();
  const displayedDoses = await selectActiveDoses(database)
    .where('doseEvent.id', 'in', listDoseIds(displayed))
    .execute();
  return uniqBy(
    [
      ...pendingDoses.filter(dose => !dose.isOptional && dose.date <= lastStoredDate),
      ...(await listUnremindedDoses(database, scheduled, now)),
      ...displayedDoses.filter(dose => dose.state === 'missed' && getDueAt(dose) <= now),
    ],
    dose => dose.id,
  );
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
