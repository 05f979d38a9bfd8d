import { i18n } from '../i18n/i18n';
import type { NotificationAction, NotificationCategory } from './notifier';

type NotificationButton = {
  action: NotificationAction;
  title: string;
};

const NOTIFICATION_ACTIONS: NotificationAction[] = ['take', 'skip', 'snooze'];

export const listNotificationButtons = (category: NotificationCategory): NotificationButton[] =>
  category === 'message'
    ? []
    : NOTIFICATION_ACTIONS.map(action => ({
        action,
        title: i18n.t(`notifications:buttons.${category}.${action}`),
      }));
