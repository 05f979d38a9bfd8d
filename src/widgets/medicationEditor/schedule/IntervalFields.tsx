import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DEFAULT_TIME, INTERVAL_UNITS } from '../../../features/medications/form/formValues';
import { formatClockTime } from '../../../shared/locale/formatDateTime';
import { toClockTime } from '../../../shared/time/clockTime';
import { SegmentedControl } from '../../../shared/ui/controls/SegmentedControl';
import { DateTimeField } from '../../../shared/ui/fields/DateTimeField';
import { Field } from '../../../shared/ui/fields/Field';
import { EditorTextField } from '../EditorTextField';
import { FieldPair } from '../FieldPair';
import { useEditorForm } from '../useEditorForm';
import { toPickerTime } from './toPickerTime';

type IntervalFieldsProps = {
  index: number;
};

export const IntervalFields = ({ index }: IntervalFieldsProps) => {
  const { t } = useTranslation('editor');
  const { control } = useEditorForm();
  const path = `schedules.${index}` as const;
  const { field: timesField } = useController({ control, name: `${path}.times` });
  const { field: unitField } = useController({
    control,
    name: `${path}.intervalUnit`,
    rules: { deps: `${path}.intervalLength` },
  });
  const [firstTime = DEFAULT_TIME] = timesField.value;

  return (
    <>
      <FieldPair>
        <EditorTextField
          name={`${path}.intervalLength`}
          kind="integer"
          label={t('schedule.intervalLength')}
        />
        <Field label={t('schedule.intervalUnit')}>
          <SegmentedControl
            accessibilityLabel={t('schedule.intervalUnit')}
            options={INTERVAL_UNITS.map(value => ({
              value,
              label: t(`schedule.intervalUnits.${value}`),
            }))}
            value={unitField.value}
            onChange={unitField.onChange}
          />
        </Field>
      </FieldPair>
      <DateTimeField
        mode="time"
        label={t('times.firstDose')}
        value={toPickerTime(firstTime)}
        valueText={formatClockTime(firstTime)}
        onChange={value => timesField.onChange([toClockTime(value)])}
      />
    </>
  );
};
