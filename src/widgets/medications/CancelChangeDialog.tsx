import { useTranslation } from 'react-i18next';

import { describeComingChange } from '../../features/medications/describeDosage';
import { formatMedicationLabel, type Medication } from '../../features/medications/medication';
import { cancelComingChange } from '../../features/prescriptions/changeRegimen';
import { joinNumbersToUnits } from '../../shared/locale/lineBreaks';
import { useCommand } from '../../shared/services/useCommand';
import { useToday } from '../../shared/time/useNow';
import { Button } from '../../shared/ui/controls/Button';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';
import { Dialog } from '../../shared/ui/overlays/Dialog';
import { AppText } from '../../shared/ui/primitives/AppText';

type CancelChangeDialogProps = {
  medication: Medication;
  onClose: () => void;
};

/** Asks before it cancels the coming change, which has no Undo. It is open while mounted. */
export const CancelChangeDialog = ({ medication, onClose }: CancelChangeDialogProps) => {
  const { t } = useTranslation('medications');
  const showToast = useShowToast();
  const today = useToday();
  const name = formatMedicationLabel(medication.name, medication.strength);
  const cancelCommand = useCommand(cancelComingChange, () => {
    showToast({ message: t('toasts.changeCancelled', { name }), tone: 'neutral' });
    onClose();
  });

  return (
    <Dialog
      isOpen
      title={joinNumbersToUnits(t('cancelChange.title', { name }))}
      text={joinNumbersToUnits(describeComingChange(medication, today) ?? '')}
      onClose={onClose}
      buttons={
        <>
          <Button
            variant="destructive"
            label={t('cancelChange.confirm')}
            isLoading={cancelCommand.isPending}
            onPress={() => cancelCommand.mutate(medication.id)}
          />
          <Button variant="neutral" label={t('cancelChange.keep')} onPress={onClose} />
        </>
      }
    >
      <AppText color="onSurfaceVariant" isCentered>
        {t('cancelChange.text')}
      </AppText>
    </Dialog>
  );
};
