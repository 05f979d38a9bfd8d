import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { formatDateLabel } from '../../../shared/locale/formatDateTime';
import { useToday } from '../../../shared/time/useNow';
import { useDraft } from '../useDraft';
import { EffectiveDateField } from './EffectiveDateField';
import { OptionCard } from './OptionCard';

/** Appears only for a stored medication. */
export const EffectiveDateCard = () => {
  const { t } = useTranslation('editor');
  const today = useToday();
  const { storedMedication, changeDate } = useDraft();
  return (
    storedMedication && (
      <OptionCard
        title={t('change.title')}
        icon={CalendarClock}
        summary={changeDate === today ? t('change.now') : formatDateLabel(changeDate, today)}
        fieldNames={['effectiveDate']}
      >
        <EffectiveDateField />
      </OptionCard>
    )
  );
};
