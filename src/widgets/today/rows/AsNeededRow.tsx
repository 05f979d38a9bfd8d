import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import type { AsNeededSummary } from '../../../features/doses/day/asNeededSummary';
import { formatAmount } from '../../../features/medications/amounts';
import { formatRelativeDateTime } from '../../../shared/locale/formatDateTime';
import type { CalendarDate } from '../../../shared/time/calendarDate';
import { useNow } from '../../../shared/time/useNow';
import { Button } from '../../../shared/ui/controls/Button';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { DoseStatusLabel } from '../../dose/DoseStatusLabel';
import { createUnscheduledRequest } from '../../dose/intakeRequest';
import type { DayActions } from '../useDayActions';
import { LineActions } from './LineActions';
import { MedicationLine } from './MedicationLine';

type AsNeededRowProps = {
  summary: AsNeededSummary;
  today: CalendarDate;
  actions: DayActions;
};

export const AsNeededRow = ({ summary, today, actions }: AsNeededRowProps) => {
  const { t } = useTranslation('today');
  const now = useNow();
  const { medication, amount, lastIntakeAt, totalIn24Hours, nextAllowedAt } = summary;
  const { doseUnit, instructions, limitReminderAt } = medication;
  const request = createUnscheduledRequest(medication, amount);
  const historyLines = compact([
    lastIntakeAt === null
      ? t('asNeeded.neverTaken')
      : t('asNeeded.lastTaken', { dateTime: formatRelativeDateTime(lastIntakeAt, today) }),
    totalIn24Hours > 0 && t('asNeeded.total', { total: formatAmount(totalIn24Hours, doseUnit) }),
  ]);

  return (
    <>
      <MedicationLine medication={medication} amount={formatAmount(amount, doseUnit)}>
        {instructions !== null && (
          <AppText variant="caption" color="secondary">
            {instructions}
          </AppText>
        )}
        {historyLines.map(line => (
          <AppText key={line} variant="caption" color="onSurfaceVariant">
            {line}
          </AppText>
        ))}
        {nextAllowedAt !== null && nextAllowedAt > now && (
          <DoseStatusLabel
            status={limitReminderAt === nextAllowedAt ? 'snoozed' : 'waiting'}
            text={t(
              limitReminderAt === nextAllowedAt ? 'asNeeded.reminderSet' : 'asNeeded.nextAllowed',
              {
                dateTime: formatRelativeDateTime(nextAllowedAt, today),
              },
            )}
          />
        )}
      </MedicationLine>
      <LineActions>
        <Button
          variant="tonal"
          label={t('asNeeded.takeNow')}
          accessibilityLabel={t('asNeeded.takeNowLabel', { name: request.label })}
          onPress={() => actions.submitRequest(request)}
        />
        <Button
          variant="text"
          isCompact
          label={t('asNeeded.logOther')}
          accessibilityLabel={t('asNeeded.logOtherLabel', { name: request.label })}
          onPress={() => actions.openForm(request)}
        />
      </LineActions>
    </>
  );
};
