import type { NamedScheduledDose } from '../../features/doses/dose';
import {
  buildReminderPayload,
  type TextSettings,
} from '../../features/reminders/notificationPayloads';
import { i18n } from '../../shared/i18n/i18n';
import type { NotificationPayload } from '../../shared/services/notifier';
import { toCalendarDate } from '../../shared/time/calendarDate';

/** Builds the reminder of an example dose at 08:00. The payload does not show the date. */
export const buildSamplePayload = (settings: TextSettings): NotificationPayload => {
  const scheduledAt = new Date(2001, 0, 10, 8).getTime();
  const dose: NamedScheduledDose = {
    id: 'sample',
    medicationId: 'sample',
    name: i18n.t('onboarding:sample.medicationName'),
    strength: i18n.t('onboarding:sample.strength'),
    form: 'tablet',
    amount: 1,
    scheduledAmount: 1,
    unit: 'tablet',
    date: toCalendarDate(scheduledAt),
    scheduledAt,
    state: 'pending',
    actedAt: null,
    snoozedUntil: null,
    notificationId: null,
    overdoseFlag: 0,
    deductedStock: 0,
    isOptional: 0,
  };
  return buildReminderPayload('reminder', [dose], settings);
};
