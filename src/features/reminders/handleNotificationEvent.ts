import type { LocalNotification, NotificationEvent } from '../../shared/services/notifier';
import type { Services } from '../../shared/services/services';
import { getDueAt, isScheduled } from '../doses/dose';
import { selectNamedDoses } from '../doses/doseQueries';
import { listDoses } from '../doses/doseRows';
import { getProfile } from '../profile/profile';
import { applyNotificationAction } from './applyNotificationAction';
import { getReminderId, getReviewId } from './notificationIds';
import { buildReviewPayload } from './notificationPayloads';
import { enqueueReviews, type ReminderStore } from './reminderStore';

/**
 * Records that the reminder `id` has sounded. A dose that was not stored when its reminder
 * was scheduled has no such record, and the next sync would display that reminder again.
 */
const recordDelivery = async (
  { database }: Services,
  { id, payload }: Omit<LocalNotification, 'at'>,
): Promise<void> => {
  const remindedDoseIds = (await listDoses(database, payload.doseIds))
    .filter(dose => isScheduled(dose) && getReminderId(getDueAt(dose)) === id)
    .map(dose => dose.id);
  await database
    .updateTable('doseEvent')
    .set({ notificationId: id })
    .where('id', 'in', remindedDoseIds)
    .execute();
};

const displayReviewNotifications = async (
  { database, notifier }: Services,
  doseIds: string[],
): Promise<void> => {
  const { showsNamesInNotifications } = await getProfile(database);
  const doses = await selectNamedDoses(database).where('doseEvent.id', 'in', doseIds).execute();
  for (const dose of doses) {
    await notifier.display(
      getReviewId(dose.id),
      buildReviewPayload(dose, showsNamesInNotifications === 1),
    );
  }
};

/** Applies a press or an action of the user. The stored doses must be up to date. */
export const handleNotificationEvent = async (
  services: Services,
  store: ReminderStore,
  { id, type, payload }: NotificationEvent,
): Promise<void> => {
  await recordDelivery(services, { id, payload });
  if (type === 'deliver' || type === 'display') {
    return;
  }
  if (type === 'press') {
    store.setState(({ notificationPressCount }) => ({
      notificationPressCount: notificationPressCount + 1,
    }));
    enqueueReviews(
      store,
      payload.doseIds.filter(doseId => getReviewId(doseId) === id),
    );
    return;
  }
  const unloggedDoseIds = await applyNotificationAction(services, type, payload.doseIds);
  enqueueReviews(store, unloggedDoseIds);
  if (unloggedDoseIds.length > 0 && !services.appLifecycle.isForeground()) {
    await displayReviewNotifications(services, unloggedDoseIds);
  }
};
