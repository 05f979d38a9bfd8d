import { getNotificationKind } from '../../src/features/reminders/notificationIds';
import type { LocalNotification } from '../../src/shared/services/notifier';

type NotificationTagsProps = { notification: LocalNotification };

export const NotificationTags = ({ notification: { id, payload } }: NotificationTagsProps) => (
  <>
    {getNotificationKind(id) === 'repeat' && <span className="notification-tag">Repeat</span>}
    {payload.isAlarm && <span className="notification-tag">Alarm</span>}
  </>
);
