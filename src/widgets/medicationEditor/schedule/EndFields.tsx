import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { END_KINDS } from '../../../features/medications/form/formValues';
import { getStartDate } from '../../../features/medications/form/scheduleStart';
import type { CourseProjection } from '../../../features/prescriptions/projectCourses';
import { formatRelativeDateTime } from '../../../shared/locale/formatDateTime';
import { useToday } from '../../../shared/time/useNow';
import { ChoiceChips } from '../../../shared/ui/controls/ChoiceChips';
import { Field } from '../../../shared/ui/fields/Field';
import { EditorTextField } from '../EditorTextField';
import { ScrollAnchor } from '../ScrollAnchor';
import { useDraft } from '../useDraft';
import { useEditorForm } from '../useEditorForm';
import { CalendarDateField } from './CalendarDateField';

type EndFieldsProps = {
  index: number;
};

export const EndFields = ({ index }: EndFieldsProps) => {
  const { t } = useTranslation('editor');
  const { control } = useEditorForm();
  const path = `schedules.${index}` as const;
  const today = useToday();
  const { changeDate, summary } = useDraft();
  const values = useWatch({ control, name: path });
  const course = summary?.courseByScheduleId[values.scheduleId];
  const { field: kindField } = useController({ control, name: `${path}.endKind` });
  const { field: dateField, fieldState: dateState } = useController({
    control,
    name: `${path}.endDate`,
  });

  const describeCourse = ({ remainingCount, lastDoseAt }: CourseProjection) =>
    lastDoseAt === null
      ? t('course.finished')
      : t('course.remaining', {
          count: remainingCount,
          dateTime: formatRelativeDateTime(lastDoseAt, today),
        });

  return (
    <>
      <Field label={t('period.end')}>
        <ChoiceChips
          accessibilityLabel={t('period.end')}
          options={END_KINDS.map(value => ({ value, label: t(`period.endKinds.${value}`) }))}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      </Field>
      {kindField.value === 'date' && (
        <ScrollAnchor name={dateField.name}>
          <CalendarDateField
            label={t('period.endDate')}
            error={dateState.error?.message}
            value={dateField.value}
            minimumDate={getStartDate(values, changeDate)}
            onChange={dateField.onChange}
          />
        </ScrollAnchor>
      )}
      {kindField.value === 'count' && (
        <EditorTextField
          name={`${path}.totalDoseCount`}
          kind="integer"
          label={t('period.totalDoseCount')}
          hint={course && describeCourse(course)}
        />
      )}
    </>
  );
};
