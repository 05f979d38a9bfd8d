import type { NotificationEvent } from '../../shared/services/notifier';
import type { Services } from '../../shared/services/services';
import { selectNamedDoses } from '../doses/doseQueries';
import { getProfile } from '../profile/profile';
import { applyNotificationAction } from './applyNotificationAction';
import { getReviewId } from './notificationIds';
import { buildReviewPayload } from './notificationPayloads';
import { enqueueReviews, type ReminderStore } from './reminderStore';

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
  if (type === 'deliver') {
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
