import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getDisplayOffset, isLoggedAhead } from '../../features/doses/dose';
import { findIntakeTimeError } from '../../features/doses/limits/intakeTime';
import { amountSchema, formatAmountInput } from '../../features/medications/amountInput';
import { formatUnitName } from '../../features/medications/amounts';
import { useServices } from '../../shared/services/ServicesContext';
import { Button } from '../../shared/ui/controls/Button';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { AMOUNT_INPUT_PROPS } from '../../shared/ui/fields/numberInputProps';
import type { IntakeRequest } from './intakeRequest';
import { IntakeTimeFields } from './IntakeTimeFields';

type IntakeFormProps = {
  request: IntakeRequest;
  isSaving: boolean;
  onSubmit: (request: IntakeRequest) => void;
  onCancel: () => void;
};

export const IntakeForm = ({ request, isSaving, onSubmit, onCancel }: IntakeFormProps) => {
  const { t } = useTranslation(['doses', 'common']);
  const { clock } = useServices();
  const { dose } = request;
  const scheduledDose =
    dose && dose.scheduledAt !== null && !isLoggedAhead(dose, clock.getNow()) ? dose : undefined;

  const intakeAtSchema = z.number().superRefine((intakeAt, context) => {
    const error = findIntakeTimeError(intakeAt, clock.getNow(), scheduledDose);
    if (error && intakeAt !== dose?.actedAt) {
      context.addIssue({ code: 'custom', message: t(`form.errors.${error}`) });
    }
  });
  const { control, handleSubmit } = useForm({
    defaultValues: {
      amount: formatAmountInput(request.amount),
      intakeAt: request.intakeAt ?? clock.getNow(),
    },
    resolver: zodResolver(z.object({ amount: amountSchema, intakeAt: intakeAtSchema })),
  });
  const { field, fieldState } = useController({ control, name: 'intakeAt' });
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
      <IntakeTimeFields
        intakeAt={field.value}
        scheduledAt={scheduledDose?.scheduledAt ?? null}
        utcOffsetMinutes={dose ? getDisplayOffset(dose) : null}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <Button label={t('common:save')} isLoading={isSaving} onPress={() => void submitForm()} />
      <Button variant="text" label={t('common:cancel')} onPress={onCancel} />
    </>
  );
};
