import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { describeComingChange } from '../../../features/medications/describeDosage';
import { describePause } from '../../../features/medications/describePause';
import type { Medication } from '../../../features/medications/medication';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { CalendarDate } from '../../../shared/time/calendarDate';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { HomeTimeButton } from './HomeTimeButton';
import { MedicationLine } from './MedicationLine';

type NoticeRowProps = {
  medication: Medication;
  today: CalendarDate;
};

/** The pauses, the coming change and the home time of `medication`. */
export const NoticeRow = ({ medication, today }: NoticeRowProps) => {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const keepsHomeTime = medication.homeTimeZone !== null;
  const lines = compact([
    ...medication.pauses.map(pause => describePause(pause, today)),
    describeComingChange(medication, today),
    keepsHomeTime && t('travel.keepsHomeTime'),
  ]);

  return (
    <>
      <MedicationLine
        medication={medication}
        onPress={() => navigation.navigate('MedicationEditor', { medicationId: medication.id })}
      >
        <AppText variant="caption" color="onSurfaceVariant">
          {lines.join('\n')}
        </AppText>
      </MedicationLine>
      {keepsHomeTime && <HomeTimeButton medication={medication} />}
    </>
  );
};
