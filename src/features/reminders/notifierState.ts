import {
  NOTIFICATION_LIFETIME_MS,
  type LocalNotification,
  type NotificationPayload,
  type Notifier,
  type NotifierStatus,
} from '../../shared/services/notifier';
import { getNotificationKind, type NotificationKind } from './notificationIds';

export type NotifierState = {
  status: NotifierStatus;
  scheduled: LocalNotification[];
  displayed: LocalNotification[];
};

export const readNotifierState = async (notifier: Notifier): Promise<NotifierState> => ({
  status: await notifier.getStatus(),
  // In this order, a notification that is delivered between the reads is in both lists.
  scheduled: await notifier.listScheduled(),
  displayed: await notifier.listDisplayed(),
});

export const selectKinds = (state: NotifierState, kinds: NotificationKind[]): NotifierState => {
  const hasKind = ({ id }: LocalNotification) => kinds.includes(getNotificationKind(id));
  return {
    status: state.status,
    scheduled: state.scheduled.filter(hasKind),
    displayed: state.displayed.filter(hasKind),
  };
};

export const findById = <Item extends { id: string }>(
  items: Item[],
  id: string,
): Item | undefined => items.find(item => item.id === id);

export const isExpired = ({ at }: { at: number }, now: number): boolean =>
  now - at >= NOTIFICATION_LIFETIME_MS;

/** Android accepts a notification for a blocked channel, and never displays it. */
export const canDisplay = (
  { isPermissionGranted, isChannelBlocked }: NotifierStatus,
  { isAlarm = false }: Pick<NotificationPayload, 'isAlarm'> = {},
): boolean => isPermissionGranted && (isAlarm || !isChannelBlocked);
