import { partition } from 'es-toolkit';

import type { Database, SqlBoolean } from '../../shared/database/schema';
import { isStockLow } from '../doses/stockForecast';
import type { Medication } from '../medications/medication';
import { applyNotificationPlan, type DueNotification } from './applyNotificationPlan';
import { buildMedicationPayload } from './messagePayloads';
import type { NotificationContext, NotificationServices } from './notificationContext';
import { createNotificationId } from './notificationIds';
import { canDisplay, findById, isExpired, selectKinds } from './notifierState';

const planRefillAlert = (
  medication: Medication,
  { now, showsNames, state }: NotificationContext,
): DueNotification[] => {
  const id = createNotificationId('refill', medication.id);
  const payload = buildMedicationPayload('refill', medication, showsNames);
  if (!medication.wasRefillNotified) {
    return [{ id, at: now, payload, shouldSound: true }];
  }
  const displayed = findById(state.displayed, id);
  return displayed && !isExpired(displayed, now)
    ? [{ ...displayed, payload, shouldSound: false }]
    : [];
};

const setRefillNotified = async (
  database: Database,
  medications: Medication[],
  wasRefillNotified: SqlBoolean,
): Promise<void> => {
  const changedIds = medications
    .filter(medication => medication.wasRefillNotified !== wasRefillNotified)
    .map(({ id }) => id);
  if (changedIds.length > 0) {
    await database
      .updateTable('medication')
      .set({ wasRefillNotified })
      .where('id', 'in', changedIds)
      .execute();
  }
};

/** Displays one notification each time that a stock runs low, as soon as it can be displayed. */
export const syncRefillAlerts = async (
  services: NotificationServices,
  context: NotificationContext,
): Promise<void> => {
  const { allFacts, now } = context;
  const state = selectKinds(context.state, ['refill']);
  const [lowStockFacts, stockedFacts] = partition(allFacts, facts => isStockLow(facts, now));
  const notifiedMedications = canDisplay(state.status)
    ? lowStockFacts.map(facts => facts.medication)
    : [];
  const stockedMedications = stockedFacts.map(facts => facts.medication);
  const due = notifiedMedications.flatMap(medication => planRefillAlert(medication, context));

  await applyNotificationPlan(services, { due, upcoming: [] }, { state, now });
  await setRefillNotified(services.database, notifiedMedications, 1);
  await setRefillNotified(services.database, stockedMedications, 0);
};
