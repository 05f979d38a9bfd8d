import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import type { OverdoseWarning } from '../../features/doses/limits/checkOverdose';
import { formatAmount } from '../../features/medications/amounts';
import { formatDuration, formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { useNow, useToday } from '../../shared/time/useNow';
import { Button } from '../../shared/ui/controls/Button';
import { Dialog } from '../../shared/ui/overlays/Dialog';
import { AppText } from '../../shared/ui/primitives/AppText';
import type { IntakeRequest } from './intakeRequest';
import { useLimitReminder } from './useLimitReminder';

/** An older intake has already happened, so a reminder of it would prompt a double dose. */
const MAX_POSTPONABLE_AGE_MS = minutesToMilliseconds(5);

type OverdoseDialogProps = {
  request: IntakeRequest;
  warning: OverdoseWarning;
  nextAllowedAt: number | null;
  isSaving: boolean;
  onTakeAnyway: () => void;
  onClose: () => void;
};

const getTitleKey = ({ limit, gap }: OverdoseWarning) => {
  if (limit) {
    return 'overdose.limitTitle';
  }
  return gap ? 'overdose.gapTitle' : 'overdose.otherUnitTitle';
};

export const OverdoseDialog = ({
  request,
  warning,
  nextAllowedAt,
  isSaving,
  onTakeAnyway,
  onClose,
}: OverdoseDialogProps) => {
  const { t } = useTranslation(['doses', 'common']);
  const today = useToday();
  const now = useNow();
  const requestReminder = useLimitReminder(request, onClose);
  const { intakeAt, previousIntakeAt, gap, limit, otherUnitIntake } = warning;
  const { label: name, unit } = request;
  const canPostpone = request.kind !== 'edit' && now - intakeAt < MAX_POSTPONABLE_AGE_MS;
  const formatInstant = (instant: number) => formatRelativeDateTime(instant, today);

  return (
    <Dialog
      isOpen
      tone="error"
      title={t(getTitleKey(warning))}
      onClose={onClose}
      buttons={
        <>
          <Button label={t('common:cancel')} onPress={onClose} />
          {nextAllowedAt !== null && canPostpone && (
            <Button
              variant="tonal"
              icon={BellRing}
              label={t('overdose.remind')}
              onPress={() => requestReminder(nextAllowedAt)}
            />
          )}
          <Button
            variant="destructive"
            label={t(request.kind === 'edit' ? 'overdose.saveAnyway' : 'overdose.takeAnyway')}
            isLoading={isSaving}
            onPress={onTakeAnyway}
          />
        </>
      }
    >
      {previousIntakeAt !== null && (
        <AppText>
          {t('overdose.lastDose', { name, dateTime: formatInstant(previousIntakeAt) })}
        </AppText>
      )}
      {gap && (
        <AppText variant="name">
          {t(gap.nearestIntakeAt > intakeAt ? 'overdose.gapBefore' : 'overdose.gapAfter', {
            name,
            gap: formatDuration(gap.gapMs),
            minGap: formatDuration(gap.minGapMs),
            dateTime: formatInstant(gap.nearestIntakeAt),
          })}
        </AppText>
      )}
      {limit && (
        <AppText variant="name">
          {t(`overdose.${limit.period}`, {
            name,
            total: formatAmount(limit.total, unit),
            limit: formatAmount(limit.maxPerDay, unit),
          })}
        </AppText>
      )}
      {otherUnitIntake && (
        <AppText variant="name">
          {t('overdose.otherUnit', {
            amount: formatAmount(otherUnitIntake.amount, otherUnitIntake.unit),
            dateTime: formatInstant(otherUnitIntake.actedAt),
          })}
        </AppText>
      )}
      {nextAllowedAt !== null && (
        <AppText>{t('overdose.nextAllowed', { dateTime: formatInstant(nextAllowedAt) })}</AppText>
      )}
      <AppText color="onSurfaceVariant">{t('overdose.advice')}</AppText>
    </Dialog>
  );
};
