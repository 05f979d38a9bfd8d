import { i18n } from '../../shared/i18n/i18n';
import { formatRelativeDateTime, formatTime } from '../../shared/locale/formatDateTime';
import { getDateAtOffset, type CalendarDate } from '../../shared/time/calendarDate';
import { formatAmount, roundAmount } from '../medications/amounts';
import { getDisplayOffset, type Dose, type NamedDose, type ProjectedDose } from './dose';
import type { DoseStatus } from './doseStatus';

/** Returns `status` in words, with the intake time or the end of the snooze. */
export const describeDoseStatus = (
  dose: Dose & { snoozedUntil?: number | null },
  status: DoseStatus,
  today: CalendarDate,
): string => {
  if (status === 'snoozed') {
    return i18n.t('doses:status.snoozed', { time: formatTime(dose.snoozedUntil ?? 0) });
  }
  if (status !== 'taken' && status !== 'flagged') {
    return i18n.t(`doses:status.${status}`);
  }
  const intakeAt = dose.actedAt ?? 0;
  const offset = getDisplayOffset(dose);
  return getDateAtOffset(intakeAt, offset) === dose.date
    ? i18n.t(`doses:status.${status}`, { time: formatTime(intakeAt, offset) })
    : i18n.t(`doses:status.${status}OnOtherDate`, {
        dateTime: formatRelativeDateTime(intakeAt, today, offset),
      });
};

/** Returns "2 tablets", or "2 tablets instead of 1 tablet" when the user logged another amount. */
export const describeDoseAmount = ({ amount, scheduledAmount, unit }: NamedDose): string =>
  scheduledAmount === null || roundAmount(scheduledAmount) === roundAmount(amount)
    ? formatAmount(amount, unit)
    : i18n.t('doses:changedAmount', {
        amount: formatAmount(amount, unit),
        scheduledAmount: formatAmount(scheduledAmount, unit),
      });

/** Returns why a pending dose waits or is not reminded, or the recent intake that precedes it. */
export const describeDoseCaution = (
  dose: ProjectedDose,
  status: DoseStatus,
  today: CalendarDate,
): string | null => {
  const { state, gapEndsAt, recentIntakeAt } = dose;
  if (state !== 'pending') {
    return null;
  }
  if (gapEndsAt !== null && (status === 'waiting' || status === 'insideGap')) {
    return i18n.t(`doses:caution.${status}`, {
      dateTime: formatRelativeDateTime(gapEndsAt, today),
    });
  }
  return recentIntakeAt === null
    ? null
    : i18n.t('doses:caution.recentIntake', {
        dateTime: formatRelativeDateTime(recentIntakeAt, today),
      });
};
