import { useTranslation } from 'react-i18next';

import type { OverdoseWarning } from '../../features/doses/limits/checkOverdose';
import { formatAmount } from '../../features/medications/amounts';
import type { DoseUnit } from '../../shared/database/enums';
import { formatDuration, formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { useToday } from '../../shared/time/useNow';
import { Button } from '../../shared/ui/controls/Button';
import { Dialog } from '../../shared/ui/overlays/Dialog';
import { AppText } from '../../shared/ui/primitives/AppText';

type OverdoseDialogProps = {
  name: string;
  unit: DoseUnit;
  warning: OverdoseWarning;
  onTakeAnyway: () => void;
  onCancel: () => void;
};

export const OverdoseDialog = ({
  name,
  unit,
  warning,
  onTakeAnyway,
  onCancel,
}: OverdoseDialogProps) => {
  const { t } = useTranslation(['doses', 'common']);
  const today = useToday();
  const { intakeAt, previousIntakeAt, gap, limit } = warning;

  return (
    <Dialog
      isOpen
      tone="error"
      title={t(limit ? 'overdose.limitTitle' : 'overdose.gapTitle')}
      onClose={onCancel}
      buttons={
        <>
          <Button label={t('common:cancel')} onPress={onCancel} />
          <Button variant="destructive" label={t('overdose.takeAnyway')} onPress={onTakeAnyway} />
        </>
      }
    >
      {previousIntakeAt !== null && (
        <AppText>
          {t('overdose.lastDose', {
            name,
            dateTime: formatRelativeDateTime(previousIntakeAt, today),
          })}
        </AppText>
      )}
      {gap && (
        <AppText variant="name">
          {t(gap.nearestIntakeAt > intakeAt ? 'overdose.gapBefore' : 'overdose.gapAfter', {
            name,
            gap: formatDuration(Math.abs(intakeAt - gap.nearestIntakeAt)),
            minGap: formatDuration(gap.minGapMs),
            dateTime: formatRelativeDateTime(gap.nearestIntakeAt, today),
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
      <AppText color="onSurfaceVariant">{t('overdose.advice')}</AppText>
    </Dialog>
  );
};
