import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScheduleType } from '../../../features/medications/form/formValues';
import { useToday } from '../../../shared/time/useNow';
import { Button } from '../../../shared/ui/controls/Button';
import { useEditorForm } from '../useEditorForm';
import { CalendarDateField } from './CalendarDateField';
import { EndFields } from './EndFields';

type PeriodFieldsProps = {
  index: number;
  type: ScheduleType;
};

/** The start and the end of a schedule, which stay hidden until they are requested or set. */
export const PeriodFields = ({ index, type }: PeriodFieldsProps) => {
  const { t } = useTranslation('editor');
  const today = useToday();
  const { control, getValues } = useEditorForm();
  const path = `schedules.${index}` as const;
  const { field: startField } = useController({
    control,
    name: `${path}.startDate`,
    rules: { deps: `${path}.endDate` },
  });
  const [isExpanded, setIsExpanded] = useState(
    startField.value > today || getValues(`${path}.endKind`) !== 'never',
  );
  const isCountedFromStart = type === 'interval' || type === 'cycle';

  return (
    <>
      {(isExpanded || isCountedFromStart) && (
        <CalendarDateField
          label={t('period.startDate')}
          hint={type === 'cycle' ? t('period.cycleStartHint') : undefined}
          value={startField.value}
          onChange={startField.onChange}
        />
      )}
      {isExpanded ? (
        <EndFields index={index} />
      ) : (
        <Button
          variant="text"
          icon={CalendarRange}
          label={t(isCountedFromStart ? 'period.showEnd' : 'period.showStartAndEnd')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
};
