import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { INTERVAL_UNITS } from '../../../features/medications/form/formValues';
import { getIntervalTime } from '../../../features/medications/form/scheduleStart';
import { countsFromLastDose } from '../../../features/schedules/schedule';
import { formatClockTime } from '../../../shared/locale/formatDateTime';
import { toClockTime } from '../../../shared/time/clockTime';
import { toPickerTime } from '../../../shared/time/pickerValues';
import { SegmentedControl } from '../../../shared/ui/controls/SegmentedControl';
import { DateTimeField } from '../../../shared/ui/fields/DateTimeField';
import { Field } from '../../../shared/ui/fields/Field';
import { CardSwitchRow } from '../CardSwitchRow';
import { EditorTextField } from '../EditorTextField';
import { FieldPair } from '../FieldPair';
import { useDraft } from '../useDraft';
import { USER_EDIT_OPTIONS, useEditorForm } from '../useEditorForm';
import { StartDateField } from './StartDateField';

type IntervalFieldsProps = {
  index: number;
};

export const IntervalFields = ({ index }: IntervalFieldsProps) => {
  const { t } = useTranslation('editor');
  const { control, setValue } = useEditorForm();
  const { dosage } = useDraft();
  const path = `schedules.${index}` as const;
  const values = useWatch({ control, name: path });
  const { field: unitField } = useController({
    control,
    name: `${path}.intervalUnit`,
    rules: { deps: `${path}.intervalLength` },
  });
  const time = getIntervalTime(values);
  const schedule = dosage?.schedules[index];

  return (
    <>
      <FieldPair minWidths={[130, 208]}>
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
      <FieldPair>
        <StartDateField index={index} />
        <DateTimeField
          mode="time"
          label={t(unitField.value === 'hours' ? 'times.firstDose' : 'times.timeOfDay')}
          value={toPickerTime(time)}
          valueText={formatClockTime(time)}
          onChange={value =>
            setValue(`${path}.intervalTime`, toClockTime(value), USER_EDIT_OPTIONS)
          }
        />
      </FieldPair>
      <CardSwitchRow
        label={t('schedule.fromLastDose')}
        description={t('schedule.fromLastDoseHint')}
        value={
          values.countsFromLastDose ?? (schedule !== undefined && countsFromLastDose(schedule))
        }
        onChange={value => setValue(`${path}.countsFromLastDose`, value, USER_EDIT_OPTIONS)}
      />
    </>
  );
};
