import { useTranslation } from 'react-i18next';

import { useNextDosePreview } from '../../features/doses/useNextDosePreview';
import { formatAmount } from '../../features/medications/amounts';
import { formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { useToday } from '../../shared/time/useNow';
import { AppText } from '../../shared/ui/primitives/AppText';
import { useDosage } from './useDosage';

type NextDoseLineProps = {
  medicationId: string;
  isArchived: boolean;
};

/** States the first reminder that saving the form would lead to. */
export const NextDoseLine = ({ medicationId, isArchived }: NextDoseLineProps) => {
  const { t } = useTranslation('editor');
  const today = useToday();
  const dosage = useDosage();
  const { data: nextDose } = useNextDosePreview(
    dosage && { ...dosage, id: medicationId, strength: null },
  );

  const describeNextDose = () => {
    if (isArchived) {
      return t('nextDose.archived');
    }
    if (dosage === null || nextDose === undefined) {
      return t('nextDose.unknown');
    }
    if (nextDose === null) {
      const isAsNeeded = dosage.schedules.some(({ type }) => type === 'prn');
      return t(isAsNeeded ? 'nextDose.asNeeded' : 'nextDose.none');
    }
    return t('nextDose.scheduled', {
      amount: formatAmount(nextDose.amount, nextDose.unit),
      dateTime: formatRelativeDateTime(nextDose.scheduledAt, today),
    });
  };

  return (
    <AppText variant="label" color="onSurfaceVariant" isCentered>
      {describeNextDose()}
    </AppText>
  );
};
