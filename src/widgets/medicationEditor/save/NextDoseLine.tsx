import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProjectedDose } from '../../../features/doses/dose';
import { formatAmount } from '../../../features/medications/amounts';
import { formatRelativeDateTime } from '../../../shared/locale/formatDateTime';
import { toCalendarDate } from '../../../shared/time/calendarDate';
import { useNow } from '../../../shared/time/useNow';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { useDraft } from '../useDraft';

/** States the first dose that saving the form would lead to. */
export const NextDoseLine = () => {
  const { t } = useTranslation('editor');
  const now = useNow();
  const { dosage, summary } = useDraft();

  const getDoseTexts = ({ amount, unit, dueAt }: ProjectedDose) => ({
    amount: formatAmount(amount, unit),
    dateTime: formatRelativeDateTime(dueAt, toCalendarDate(now)),
  });

  const describeNextDose = () => {
    if (!dosage || !summary) {
      return t('nextDose.unknown');
    }
    const { nextDose, medication } = summary;
    if (nextDose) {
      return t(
        nextDose.dueAt <= now ? 'nextDose.due' : 'nextDose.scheduled',
        getDoseTexts(nextDose),
      );
    }
    if (medication.status === 'archived') {
      return t('nextDose.archived');
    }
    if (medication.pauses.some(({ lastDate }) => lastDate === null)) {
      return t('nextDose.paused');
    }
    const isAsNeeded = dosage.schedules.some(({ type }) => type === 'prn');
    return t(isAsNeeded ? 'nextDose.asNeeded' : 'nextDose.none');
  };

  const changedDose = summary?.firstChangedDose;
  return (
    <View>
      <AppText variant="label" color="onSurfaceVariant" isCentered>
        {describeNextDose()}
      </AppText>
      {changedDose && changedDose.id !== summary.nextDose?.id && (
        <AppText variant="label" color="onSurfaceVariant" isCentered>
          {t('nextDose.changed', getDoseTexts(changedDose))}
        </AppText>
      )}
    </View>
  );
};
