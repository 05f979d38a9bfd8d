import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScheduleKind } from '../../../features/medications/form/formValues';
import { getStartDate } from '../../../features/medications/form/scheduleStart';
import { spacing } from '../../../shared/theme/tokens';
import { Button } from '../../../shared/ui/controls/Button';
import { useDraft } from '../useDraft';
import { useEditorForm } from '../useEditorForm';
import { EndFields } from './EndFields';
import { StartDateField } from './StartDateField';

type PeriodFieldsProps = {
  index: number;
  kind: ScheduleKind;
};

/** The start and the end of a schedule, which stay hidden until they are requested or set. */
export const PeriodFields = ({ index, kind }: PeriodFieldsProps) => {
  const { t } = useTranslation('editor');
  const { getValues } = useEditorForm();
  const { changeDate } = useDraft();
  const [isExpanded, setIsExpanded] = useState(() => {
    const values = getValues(`schedules.${index}`);
    return getStartDate(values, changeDate) > changeDate || values.endKind !== 'never';
  });
  const isCountedFromStart = kind !== 'daily' && kind !== 'weekdays';
  // An interval has its start beside the time of its first dose.
  const showsStart = (isExpanded || isCountedFromStart) && kind !== 'interval';

  return (
    <>
      {showsStart && <StartDateField index={index} />}
      {isExpanded ? (
        <EndFields index={index} />
      ) : (
        <Button
          variant="text"
          icon={CalendarRange}
          label={t(isCountedFromStart ? 'period.showEnd' : 'period.showStartAndEnd')}
          onPress={() => setIsExpanded(true)}
          style={styles.button}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // The touch target extends into the spacing of the card.
  button: { marginVertical: -spacing.sm },
});
