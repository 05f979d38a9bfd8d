import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getStartDate } from '../../../features/medications/form/scheduleStart';
import { ScrollAnchor } from '../ScrollAnchor';
import { useDraft } from '../useDraft';
import { useEditorForm } from '../useEditorForm';
import { CalendarDateField } from './CalendarDateField';

type StartDateFieldProps = {
  index: number;
};

export const StartDateField = ({ index }: StartDateFieldProps) => {
  const { t } = useTranslation('editor');
  const { control } = useEditorForm();
  const { changeDate } = useDraft();
  const values = useWatch({ control, name: `schedules.${index}` });
  const { field, fieldState } = useController({
    control,
    name: `schedules.${index}.startDate`,
    rules: { deps: `schedules.${index}.endDate` },
  });

  return (
    <ScrollAnchor name={field.name}>
      <CalendarDateField
        label={t('period.startDate')}
        hint={values.kind === 'cycle' ? t('period.cycleStartHint') : undefined}
        error={fieldState.error?.message}
        value={getStartDate(values, changeDate)}
        onChange={field.onChange}
      />
    </ScrollAnchor>
  );
};
