import { useTranslation } from 'react-i18next';

import type { ScheduleType } from '../../../features/medications/form/formValues';
import { EditorTextField } from '../EditorTextField';
import { FieldPair } from '../FieldPair';
import { IntervalFields } from './IntervalFields';
import { TimesFields } from './TimesFields';
import { WeekdaysField } from './WeekdaysField';

type RecurrenceFieldsProps = {
  index: number;
  type: Exclude<ScheduleType, 'prn'>;
};

export const RecurrenceFields = ({ index, type }: RecurrenceFieldsProps) => {
  const { t } = useTranslation('editor');
  if (type === 'interval') {
    return <IntervalFields index={index} />;
  }
  return (
    <>
      {type === 'weekdays' && <WeekdaysField index={index} />}
      {type === 'cycle' && (
        <FieldPair>
          <EditorTextField
            name={`schedules.${index}.cycleOnDays`}
            kind="integer"
            label={t('schedule.cycleOnDays')}
          />
          <EditorTextField
            name={`schedules.${index}.cycleOffDays`}
            kind="integer"
            label={t('schedule.cycleOffDays')}
          />
        </FieldPair>
      )}
      <TimesFields index={index} />
    </>
  );
};
