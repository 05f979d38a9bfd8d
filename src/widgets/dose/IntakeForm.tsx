import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { amountSchema, formatAmountInput } from '../../features/medications/amountInput';
import { formatUnitName } from '../../features/medications/amounts';
import { formatFullDate, formatTime } from '../../shared/locale/formatDateTime';
import { useServices } from '../../shared/services/ServicesContext';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { setClockTime, toClockTime } from '../../shared/time/clockTime';
import { Button } from '../../shared/ui/controls/Button';
import { DateTimeField } from '../../shared/ui/fields/DateTimeField';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { AMOUNT_INPUT_PROPS } from '../../shared/ui/fields/numberInputProps';
import type { IntakeRequest } from './intakeRequest';

type IntakeFormProps = {
  request: IntakeRequest;
  isSaving: boolean;
  onSubmit: (request: IntakeRequest) => void;
  onCancel: () => void;
};

export const IntakeForm = ({ request, isSaving, onSubmit, onCancel }: IntakeFormProps) => {
  const { t } = useTranslation(['doses', 'common']);
  const { clock } = useServices();
  const { control, handleSubmit } = useForm({
    defaultValues: {
      amount: formatAmountInput(request.amount),
      intakeAt: request.intakeAt ?? clock.getNow(),
    },
    resolver: zodResolver(
      z.object({
        amount: amountSchema,
        intakeAt: z.number().refine(instant => instant <= clock.getNow(), t('form.futureTime')),
      }),
    ),
  });
  const { field, fieldState } = useController({ control, name: 'intakeAt' });
  const intakeDate = new Date(field.value);
  const submitForm = handleSubmit(values => onSubmit({ ...request, ...values }));

  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={t('form.amount')}
        suffix={formatUnitName(request.unit)}
        {...AMOUNT_INPUT_PROPS}
      />
      <DateTimeField
        mode="date"
        label={t('form.date')}
        value={intakeDate}
        valueText={formatFullDate(toCalendarDate(intakeDate))}
        maximumDate={new Date(clock.getNow())}
        onChange={day => field.onChange(setClockTime(day, toClockTime(intakeDate)))}
      />
      <DateTimeField
        mode="time"
        label={t('form.time')}
        value={intakeDate}
        valueText={formatTime(field.value)}
        error={fieldState.error?.message}
        onChange={time => field.onChange(setClockTime(intakeDate, toClockTime(time)))}
      />
      <Button label={t('common:save')} isLoading={isSaving} onPress={() => void submitForm()} />
      <Button variant="text" label={t('common:cancel')} onPress={onCancel} />
    </>
  );
};
