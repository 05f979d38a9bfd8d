import { groupBy } from 'es-toolkit';

import type { Database, MedicationRow } from '../../shared/database/schema';
import type { NotifierResult } from '../../shared/services/notifier';
import type { Services } from '../../shared/services/services';
import { getDueAt, type NamedScheduledDose } from '../doses/dose';
import { listLowStockMedications } from '../medications/medicationQueries';
import { getProfile } from '../profile/profile';
import { applyNotificationPlan, cancelOutdatedNotifications } from './applyNotificationPlan';
import {
  generateLaterReminderDoses,
  listDoseIds,
  listStoredReminderDoses,
} from './listReminderDoses';
import { getRefillId, getReminderId, getReviewId } from './notificationIds';
import { buildRefillPayload, buildReviewPayload } from './notificationPayloads';
import { planReminders, type DueNotification, type NotificationPlan } from './planReminders';

export type ReminderServices = Pick<Services, 'clock' | 'database' | 'notifier'>;

const planRefill = (medication: MedicationRow, showsNames: boolean): DueNotification => ({
  id: getRefillId(medication.id),
  payload: buildRefillPayload(medication, showsNames),
  displayPolicy: medication.wasRefillNotified ? 'never' : 'always',
});

/** Keeps a displayed review notification until its dose is logged. */
const planReview = (dose: NamedScheduledDose, showsNames: boolean): DueNotification => ({
  id: getReviewId(dose.id),
  payload: buildReviewPayload(dose, showsNames),
  displayPolicy: 'never',
});

/** Stores the reminder of each of `doses`, or null for one that lies beyond the queue. */
const recordNotificationIds = async (
  database: Database,
  doses: NamedScheduledDose[],
  plan: NotificationPlan,
): Promise<void> => {
  const dosesByReminderId = groupBy(doses, dose => getReminderId(getDueAt(dose)));
  const plannedIds = [...plan.due, ...plan.upcoming].map(({ id }) => id);
  for (const [id, reminderDoses] of Object.entries(dosesByReminderId)) {
    const notificationId = plannedIds.includes(id) ? id : null;
    const doseIds = reminderDoses
      .filter(dose => dose.notificationId !== notificationId)
      .map(dose => dose.id);
    if (doseIds.length > 0) {
      await database
        .updateTable('doseEvent')
        .set({ notificationId })
        .where('id', 'in', doseIds)
        .execute();
    }
  }
};

/** Marks low stock as notified, and resets the alert of stock that is no longer low. */
const recordRefillAlerts = async (
  database: Database,
  lowStockMedications: MedicationRow[],
): Promise<void> => {
  const lowStockIds = lowStockMedications.map(({ id }) => id);
  const notifiedIds = lowStockMedications
    .filter(({ wasRefillNotified }) => !wasRefillNotified)
    .map(({ id }) => id);
  await database
    .updateTable('medication')
    .set({ wasRefillNotified: 1 })
    .where('id', 'in', notifiedIds)
    .execute();
  await database
    .updateTable('medication')
    .set({ wasRefillNotified: 0 })
    .where('wasRefillNotified', '=', 1)
    .where('id', 'not in', lowStockIds)
    .execute();
};

/**
 * Derives the scheduled and displayed notifications from the database. It is idempotent. Call it
 * after `syncDoseEvents`, and never concurrently with itself.
 */
export const syncReminders = async (
  { clock, database, notifier }: ReminderServices,
  { recreatesAlarms }: { recreatesAlarms: boolean },
): Promise<NotifierResult> => {
  // In this order, a notification that is delivered between the reads is listed as displayed and due.
  const state = {
    scheduled: await notifier.listScheduled(),
    displayed: await notifier.listDisplayed(),
  };
  const now = clock.getNow();

  const profile = await getProfile(database);
  const showsNames = profile.showsNamesInNotifications === 1;
  const displayedDoseIds = new Set(listDoseIds(state.displayed));
  const storedDoses = await listStoredReminderDoses(database, state, now);
  const laterDoses = await generateLaterReminderDoses(database, storedDoses, now);
  const lowStockMedications = await listLowStockMedications(database);

  const reminderPlan = planReminders(
    [...storedDoses, ...laterDoses],
    {
      showsNames,
      repeatsReminders: profile.repeatMinutes !== null,
    },
    now,
  );
  const reviews = storedDoses
    .filter(dose => displayedDoseIds.has(dose.id))
    .map(dose => planReview(dose, showsNames));
  const refills = lowStockMedications.map(medication => planRefill(medication, showsNames));
  const plan = { ...reminderPlan, due: [...reminderPlan.due, ...reviews, ...refills] };

  if (!(await notifier.getStatus()).isPermissionGranted) {
    // The permission can return while the app is closed, so the alarms that are still right stay.
    await cancelOutdatedNotifications(notifier, plan, state);
    return 'denied';
  }
  await applyNotificationPlan(notifier, { plan, state, recreatesAlarms });

  await database.transaction().execute(async transaction => {
    await recordNotificationIds(transaction, storedDoses, reminderPlan);
    await recordRefillAlerts(transaction, lowStockMedications);
  });
  return 'accepted';
};
