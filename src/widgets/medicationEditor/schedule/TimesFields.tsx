import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '../../../shared/ui/controls/ChoiceChips';
import { Field } from '../../../shared/ui/fields/Field';
import { useEditorForm } from '../useEditorForm';
import { TimeChips } from './TimeChips';

const FREQUENCIES = ['once', 'twice', 'threeTimes', 'fourTimes'] as const;

type Frequency = (typeof FREQUENCIES)[number];

const TIMES_BY_FREQUENCY = {
  once: ['08:00'],
  twice: ['08:00', '20:00'],
  threeTimes: ['08:00', '14:00', '20:00'],
  fourTimes: ['08:00', '12:00', '16:00', '20:00'],
};

type TimesFieldsProps = {
  index: number;
};

export const TimesFields = ({ index }: TimesFieldsProps) => {
  const { t } = useTranslation('editor');
  const { control } = useEditorForm();
  const { field } = useController({ control, name: `schedules.${index}.times` });
  const currentFrequency =
    FREQUENCIES.find(frequency => TIMES_BY_FREQUENCY[frequency].length === field.value.length) ??
    null;

  const handleFrequencyChange = (frequency: Frequency) => {
    if (frequency !== currentFrequency) {
      field.onChange(TIMES_BY_FREQUENCY[frequency]);
    }
  };

  return (
    <>
      <Field label={t('times.frequency')}>
        <ChoiceChips
          accessibilityLabel={t('times.frequency')}
          options={FREQUENCIES.map(value => ({ value, label: t(`times.frequencies.${value}`) }))}
          value={currentFrequency}
          onChange={handleFrequencyChange}
        />
      </Field>
      <TimeChips times={field.value} onChange={field.onChange} />
    </>
  );
};
