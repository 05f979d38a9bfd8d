import { difference, partition } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database, ReminderDeliveryRow } from '../../shared/database/schema';
import { selectValues } from '../../shared/database/selectValues';
import { applyNotificationPlan, type NotificationPlan } from './applyNotificationPlan';
import type { NotificationContext, NotificationServices } from './notificationContext';
import { createNotificationId, REMINDER_KINDS } from './notificationIds';
import { canDisplay, selectKinds } from './notifierState';
import type { RestoreMode } from './planDueReminders';
import { planReminders } from './planReminders';
import { belongsToGroup } from './reminderGroups';

export type ReminderSyncOptions = { shouldRecreateAlarms: boolean; restoreMode: RestoreMode };

/** Returns the pending doses whose reminder has been displayed, or is scheduled, after `plan`. */
const listDeliveries = (
  { due, upcoming }: NotificationPlan,
  { now, state, timeline }: NotificationContext,
): ReminderDeliveryRow[] => {
  const upcomingIds = new Set(upcoming.map(({ id }) => id));
  const displayedDoseIds = new Set(due.flatMap(({ payload }) => payload.doseIds));
  return timeline
    .filter(dose => dose.state === 'pending' && dose.isReminded)
    .filter(({ id, dueAt }) =>
      dueAt <= now
        ? canDisplay(state.status) || displayedDoseIds.has(id)
        : upcomingIds.has(createNotificationId('reminder', dueAt)),
    )
    .map(({ id, dueAt }) => ({ doseId: id, dueAt }));
};

// The two statements pass their rows as one JSON parameter, because there can be thousands.

const deleteDeliveries = async (database: Database, doseIds: string[]): Promise<void> => {
  if (doseIds.length > 0) {
    await sql`
      delete from reminderDelivery
      where doseId in ${selectValues(doseIds)}`.execute(database);
  }
};

const insertDeliveries = async (database: Database, rows: ReminderDeliveryRow[]): Promise<void> => {
  if (rows.length > 0) {
    await sql`
      insert or replace into reminderDelivery (doseId, dueAt)
      select value ->> 'doseId', value ->> 'dueAt' from json_each(${JSON.stringify(rows)})`.execute(
      database,
    );
  }
};

/** Makes the scheduled and displayed reminders match the doses of `context`. It is idempotent. */
export const syncReminders = async (
  services: NotificationServices,
  context: NotificationContext,
  { shouldRecreateAlarms, restoreMode }: ReminderSyncOptions,
): Promise<void> => {
  const { deliveredDueAtByDoseId, now } = context;
  const state = selectKinds(context.state, [...REMINDER_KINDS, 'limit', 'queueExhausted']);
  const plan = planReminders(context, restoreMode);
  // An alarm that may be lost counts as not scheduled, so a later sync finishes recreating it.
  const [keptDeliveries, newDeliveries] = partition(
    listDeliveries(plan, context),
    ({ doseId, dueAt }) =>
      deliveredDueAtByDoseId.get(doseId) === dueAt && (dueAt <= now || !shouldRecreateAlarms),
  );
  const shouldRecreateAlarm = (id: string) =>
    shouldRecreateAlarms ||
    (state.status.canLoseAlarms && newDeliveries.some(delivery => belongsToGroup(id, delivery)));
  const keptDoseIds = keptDeliveries.map(({ doseId }) => doseId);

  // In this order, an interruption can make a reminder sound twice, but cannot lose one.
  await deleteDeliveries(
    services.database,
    difference([...deliveredDueAtByDoseId.keys()], keptDoseIds),
  );
  await applyNotificationPlan(services, { ...plan, shouldRecreateAlarm }, { state, now });
  if (state.status.isPermissionGranted) {
    await insertDeliveries(services.database, newDeliveries);
  }
};
