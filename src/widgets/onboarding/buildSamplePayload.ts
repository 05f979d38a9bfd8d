import { createReminderPayloadBuilder } from '../../features/reminders/reminderPayloads';
import { i18n } from '../../shared/i18n/i18n';
import type { NotificationPayload } from '../../shared/services/notifier';

/** Builds the reminder of an example dose at 08:00. The payload does not show the date. */
export const buildSamplePayload = ({
  showsNames,
}: {
  showsNames: boolean;
}): NotificationPayload => {
  const scheduledAt = new Date(2001, 0, 10, 8).getTime();
  const buildPayload = createReminderPayloadBuilder({ showsNames, allowsAlarms: false });
  return buildPayload('reminder', [
    {
      id: 'sample',
      medicationId: 'sample',
      name: i18n.t('onboarding:sample.medicationName'),
      strength: i18n.t('onboarding:sample.strength'),
      amount: 1,
      unit: 'tablet',
      instructions: null,
      ringsAsAlarm: 0,
      scheduledAt,
      dueAt: scheduledAt,
      gapEndsAt: null,
      recentIntakeAt: null,
    },
  ]);
};
