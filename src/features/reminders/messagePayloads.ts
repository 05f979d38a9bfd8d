import { i18n } from '../../shared/i18n/i18n';
import { formatTime } from '../../shared/locale/formatDateTime';
import type { NotificationPayload } from '../../shared/services/notifier';

type MessageKey =
  'queueExhausted' | 'queueStillExhausted' | 'saveFailure' | 'testAlarm' | 'testReminder';

export const buildMessagePayload = (
  key: MessageKey,
  doseIds: string[] = [],
): NotificationPayload => ({
  category: 'message',
  title: i18n.t(`notifications:${key}.title`),
  body: i18n.t(`notifications:${key}.body`),
  doseIds,
});

export const buildMedicationPayload = (
  key: 'limit' | 'refill',
  { name }: { name: string },
  showsNames: boolean,
): NotificationPayload => ({
  category: 'message',
  title: i18n.t(`notifications:${key}.title`),
  body: showsNames
    ? i18n.t(`notifications:${key}.namedBody`, { name })
    : i18n.t(`notifications:${key}.body`),
  doseIds: [],
});

export const buildReviewPayload = (
  { id, name }: { id: string; name: string },
  showsNames: boolean,
): NotificationPayload => ({
  category: 'message',
  title: showsNames
    ? i18n.t('notifications:review.namedTitle', { name })
    : i18n.t('notifications:review.title'),
  body: i18n.t('notifications:review.body'),
  doseIds: [id],
});

export const buildIntakeTimePayload = (
  actedAt: number,
  doseIds: string[],
): NotificationPayload => ({
  category: 'message',
  title: i18n.t('notifications:intakeTime.title', { time: formatTime(actedAt) }),
  body: i18n.t('notifications:intakeTime.body'),
  doseIds,
});
