import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';

import {
  describeComingChange,
  summarizeDosage,
} from '../../../features/medications/describeDosage';
import { describePause } from '../../../features/medications/describePause';
import type { Medication } from '../../../features/medications/medication';
import type { CourseState } from '../../../features/prescriptions/courseStates';
import { joinNumbersToUnits } from '../../../shared/locale/lineBreaks';
import type { CalendarDate } from '../../../shared/time/calendarDate';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { StatusLine } from './StatusLine';

/** Includes the line that counts the omitted ones. */
const MAX_DOSAGE_LINE_COUNT = 3;

type RegimenSummaryProps = {
  medication: Medication;
  course: CourseState | undefined;
  today: CalendarDate;
};

/** The dosage of a medication, and a line for each exception to it. */
export const RegimenSummary = ({ medication, course, today }: RegimenSummaryProps) => {
  const { t } = useTranslation('medications');
  const lines = summarizeDosage(medication, today);
  if (lines.length > MAX_DOSAGE_LINE_COUNT) {
    const omittedLines = lines.splice(MAX_DOSAGE_LINE_COUNT - 1);
    lines.push(t('moreLines', { count: omittedLines.length }));
  }
  const comingChangeText = describeComingChange(medication, today);

  return (
    <>
      {lines.map((line, index) => (
        <AppText key={index} variant="caption">
          {joinNumbersToUnits(line)}
        </AppText>
      ))}
      {medication.status === 'active' && (
        <>
          {medication.pauses.map(pause => (
            <StatusLine
              key={pause.id}
              icon={CirclePause}
              color="secondary"
              text={describePause(pause, today)}
            />
          ))}
          {comingChangeText !== null && (
            <StatusLine
              icon={CalendarClock}
              color="primary"
              text={joinNumbersToUnits(comingChangeText)}
            />
          )}
          {medication.homeTimeZone !== null && (
            <StatusLine icon={House} color="primary" text={t('keepsHomeTime')} />
          )}
        </>
      )}
      {course?.isFinished && <StatusLine icon={Flag} color="success" text={t('courseFinished')} />}
    </>
  );
};
