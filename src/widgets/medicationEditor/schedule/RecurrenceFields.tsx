import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScheduleKind } from '../../../features/medications/form/formValues';
import { formatWeekday } from '../../../shared/locale/formatDateTime';
import { listWeekdays } from '../../../shared/locale/region';
import { EditorTextField } from '../EditorTextField';
import { FieldPair } from '../FieldPair';
import { useEditorForm } from '../useEditorForm';
import { DayToggles } from './DayToggles';
import { IntervalFields } from './IntervalFields';
import { MonthlyFields } from './MonthlyFields';
import { PeriodFields } from './PeriodFields';
import { TaperFields } from './TaperFields';
import { TimesField } from './TimesField';

type RecurrenceFieldsProps = {
  index: number;
  kind: ScheduleKind;
};

export const RecurrenceFields = ({ index, kind }: RecurrenceFieldsProps) => {
  const { t } = useTranslation('editor');
  const { control } = useEditorForm();
  const path = `schedules.${index}` as const;
  const { field: timesField } = useController({ control, name: `${path}.times` });

  if (kind === 'prn') {
    return null;
  }
  if (kind === 'taper') {
    return <TaperFields index={index} />;
  }
  return (
    <>
      {kind === 'weekdays' && (
        <DayToggles
          name={`${path}.weekdays`}
          label={t('schedule.weekdays')}
          days={listWeekdays()}
          formatDay={formatWeekday}
        />
      )}
      {kind === 'monthly' && <MonthlyFields index={index} />}
      {kind === 'cycle' && (
        <FieldPair>
          <EditorTextField
            name={`${path}.cycleOnDays`}
            kind="integer"
            label={t('schedule.cycleOnDays')}
          />
          <EditorTextField
            name={`${path}.cycleOffDays`}
            kind="integer"
            label={t('schedule.cycleOffDays')}
          />
        </FieldPair>
      )}
      {kind === 'interval' ? (
        <IntervalFields index={index} />
      ) : (
        <TimesField times={timesField.value} onChange={timesField.onChange} />
      )}
      <PeriodFields index={index} kind={kind} />
    </>
  );
};
