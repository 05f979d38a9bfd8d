import { memoize, uniq } from 'es-toolkit';

import type { MedicationRow } from '../../shared/database/schema';
import { i18n } from '../../shared/i18n/i18n';
import { formatTime } from '../../shared/locale/formatDateTime';
import type { NotificationPayload } from '../../shared/services/notifier';
import type { NamedDose, NamedScheduledDose } from '../doses/dose';
import { formatAmount } from '../medications/amounts';
import { formatMedicationLabel } from '../medications/medication';

/** The system truncates longer bodies. The title still counts every medication. */
const MAX_LISTED_NAME_COUNT = 20;

export type TextSettings = {
  showsNames: boolean;
};

// Each sync describes the same few doses in 64 notifications, and translation dominates its time.
const describeDose = memoize(
  (dose: NamedDose): string =>
    i18n.t('notifications:doseLine', {
      name: formatMedicationLabel(dose.name, dose.strength),
      amount: formatAmount(dose.amount, dose.unit),
    }),
  {
    getCacheKey: ({ name, strength, amount, unit }) =>
      JSON.stringify([name, strength, amount, unit]),
  },
);

const describeDoses = (doses: NamedDose[]): string => {
  const lines = doses.slice(0, MAX_LISTED_NAME_COUNT).map(describeDose);
  if (doses.length > lines.length) {
    lines.push(i18n.t('notifications:moreDoses', { count: doses.length - lines.length }));
  }
  return lines.join('\n');
};

export const buildReminderPayload = (
  kind: 'reminder' | 'repeat',
  doses: NamedScheduledDose[],
  { showsNames }: TextSettings,
): NotificationPayload => ({
  category: doses.length === 1 ? 'singleDose' : 'doseGroup',
  title: i18n.t(`notifications:${kind}Title`, {
    count: uniq(doses.map(dose => dose.medicationId)).length,
    time: uniq(doses.map(dose => dose.scheduledAt))
      .map(scheduledAt => formatTime(scheduledAt))
      .join(', '),
  }),
  body: showsNames ? describeDoses(doses) : i18n.t('notifications:hiddenNamesBody'),
  doseIds: doses.map(dose => dose.id),
});

export const buildReviewPayload = (dose: NamedDose, showsNames: boolean): NotificationPayload => ({
  category: 'message',
  title: showsNames
    ? i18n.t('notifications:review.namedTitle', { name: dose.name })
    : i18n.t('notifications:review.title'),
  body: i18n.t('notifications:review.body'),
  doseIds: [dose.id],
});

export const buildRefillPayload = (
  medication: MedicationRow,
  showsNames: boolean,
): NotificationPayload => ({
  category: 'message',
  title: i18n.t('notifications:refill.title'),
  body: showsNames
    ? i18n.t('notifications:refill.namedBody', { name: medication.name })
    : i18n.t('notifications:refill.body'),
  doseIds: [],
});

export const buildMessagePayload = (
  kind: 'queueExhausted' | 'saveFailure' | 'testReminder',
): NotificationPayload => ({
  category: 'message',
  title: i18n.t(`notifications:${kind}.title`),
  body: i18n.t(`notifications:${kind}.body`),
  doseIds: [],
});
