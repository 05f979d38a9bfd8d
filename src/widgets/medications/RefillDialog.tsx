import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { amountSchema } from '../../features/medications/amountInput';
import { formatAmount, formatUnitName } from '../../features/medications/amounts';
import { formatMedicationLabel, type Medication } from '../../features/medications/medication';
import { refillStock, undoRefill } from '../../features/medications/medicationCommands';
import { MAX_AMOUNT } from '../../shared/database/schema';
import { useCommand, useUndoCommand } from '../../shared/services/useCommand';
import { Button } from '../../shared/ui/controls/Button';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { AMOUNT_INPUT_PROPS } from '../../shared/ui/fields/numberInputProps';
import { Dialog } from '../../shared/ui/overlays/Dialog';

type RefillDialogProps = {
  medication: Medication;
  onClose: () => void;
};

const RefillForm = ({ medication, onClose }: RefillDialogProps) => {
  const { t } = useTranslation(['medications', 'common']);
  const showToast = useShowToast();
  const stockCount = medication.stockCount ?? 0;
  const { control, handleSubmit } = useForm({
    defaultValues: { amount: '' },
    resolver: zodResolver(
      z.object({
        amount: amountSchema.refine(
          amount => stockCount + amount <= MAX_AMOUNT,
          t('refill.tooLarge', { max: MAX_AMOUNT }),
        ),
      }),
    ),
  });
  const undoCommand = useUndoCommand(undoRefill);
  const refillCommand = useCommand(refillStock, refill => {
    showToast({
      message: t('refill.added', {
        amount: formatAmount(refill.amount, medication.doseUnit),
        name: formatMedicationLabel(medication.name, medication.strength),
      }),
      onUndo: () => undoCommand.mutate(refill),
    });
    onClose();
  });
  const submitForm = handleSubmit(({ amount }) =>
    refillCommand.mutate({ medicationId: medication.id, amount }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={t('refill.amount')}
        suffix={formatUnitName(medication.doseUnit)}
        {...AMOUNT_INPUT_PROPS}
        autoFocus
      />
      <Button
        label={t('refill.add')}
        isLoading={refillCommand.isPending}
        onPress={() => void submitForm()}
      />
      <Button variant="text" label={t('common:cancel')} onPress={onClose} />
    </>
  );
};

/** Adds to the stock of `medication`. It is open while mounted. */
export const RefillDialog = ({ medication, onClose }: RefillDialogProps) => {
  const { t } = useTranslation('medications');
  const { name, strength, stockCount, doseUnit } = medication;
  return (
    <Dialog
      isOpen
      title={t('refill.title', { name: formatMedicationLabel(name, strength) })}
      text={
        stockCount === null
          ? t('refill.untracked')
          : t('refill.current', { amount: formatAmount(stockCount, doseUnit) })
      }
      onClose={onClose}
    >
      <RefillForm medication={medication} onClose={onClose} />
    </Dialog>
  );
};
