import { isEqual, takeWhile } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import { useController, useWatch, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listStepDates } from '../../../features/medications/form/listStepDates';
import { getStartDate } from '../../../features/medications/form/scheduleStart';
import { MAX_SCHEDULES_PER_MEDICATION } from '../../../features/schedules/schedule';
import type { ClockTime } from '../../../shared/time/clockTime';
import { Button } from '../../../shared/ui/controls/Button';
import { Chip } from '../../../shared/ui/controls/Chip';
import { WrappingRow } from '../../../shared/ui/layout/WrappingRow';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { ScrollAnchor } from '../ScrollAnchor';
import { useDraft } from '../useDraft';
import { useEditorForm } from '../useEditorForm';
import { TaperHeader, TaperStepRow } from './TaperStepRow';

type TaperFieldsProps = {
  index: number;
};

export const TaperFields = ({ index }: TaperFieldsProps) => {
  const { t } = useTranslation('editor');
  const { control, setValue } = useEditorForm();
  const { changeDate } = useDraft();
  const path = `schedules.${index}` as const;
  const { fields, append, remove } = useFieldArray({ control, name: `${path}.steps` });
  const { field: continuationField } = useController({
    control,
    name: `${path}.continuesLastStep`,
    rules: { deps: `${path}.steps` },
  });
  const values = useWatch({ control, name: path });
  const { steps } = values;
  const stepDates = listStepDates(steps, getStartDate(values, changeDate));
  const isFull = fields.length >= MAX_SCHEDULES_PER_MEDICATION;

  const handleAdd = () =>
    append(
      { times: values.times, dayCount: '', ...steps.at(-1), amount: '' },
      { focusName: `${path}.steps.${fields.length}.amount` },
    );

  const handleTimesChange = (stepIndex: number, times: ClockTime[]) => {
    const previousTimes = steps[stepIndex]?.times;
    takeWhile(steps.slice(stepIndex), step => isEqual(step.times, previousTimes)).forEach(
      (_, offset) =>
        setValue(`${path}.steps.${stepIndex + offset}.times`, times, { shouldDirty: true }),
    );
  };

  return (
    <>
      <ScrollAnchor name={`${path}.steps`}>
        <TaperHeader />
        {fields.map((step, stepIndex) => (
          <TaperStepRow
            key={step.id}
            path={`${path}.steps.${stepIndex}`}
            number={stepIndex + 1}
            dates={stepDates[stepIndex]}
            isOpenEnded={continuationField.value && stepIndex === fields.length - 1}
            onTimesChange={times => handleTimesChange(stepIndex, times)}
            onRemove={fields.length > 1 ? () => remove(stepIndex) : undefined}
          />
        ))}
      </ScrollAnchor>
      <WrappingRow>
        <Button
          variant="tonal"
          isCompact
          icon={Plus}
          label={t('taper.add')}
          isDisabled={isFull}
          onPress={handleAdd}
        />
        <Chip
          role="checkbox"
          icon={Square}
          label={t('taper.continuesLastStep')}
          isSelected={continuationField.value}
          onPress={() => continuationField.onChange(!continuationField.value)}
        />
      </WrappingRow>
      {isFull && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('taper.limitReached', { max: MAX_SCHEDULES_PER_MEDICATION })}
        </AppText>
      )}
    </>
  );
};
