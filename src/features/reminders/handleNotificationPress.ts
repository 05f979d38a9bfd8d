import type { NotificationEvent } from '../../shared/services/notifier';
import { getNotificationKey, getNotificationKind } from './notificationIds';
import { enqueueReviews, type NotificationSubject, type ReminderStore } from './reminderStore';

const getSubject = ({ id, payload: { doseIds } }: NotificationEvent): NotificationSubject => {
  const kind = getNotificationKind(id);
  if (kind === 'refill' || kind === 'limit') {
    return { kind, medicationId: getNotificationKey(id) };
  }
  if (kind === 'intakeTime') {
    return { kind, doseIds };
  }
  return doseIds.length > 0 ? { kind: 'doses', doseIds } : { kind: 'today' };
};

/** Tells the screens what a notification that was tapped at `now` is about. */
export const handleNotificationPress = (
  store: ReminderStore,
  event: NotificationEvent,
  now: number,
): void => {
  store.setState({ lastPress: { subject: getSubject(event), at: now } });
  if (getNotificationKind(event.id) === 'review') {
    enqueueReviews(store, event.payload.doseIds);
  }
};
