import CirclePlus from 'lucide-react-native/icons/circle-plus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMedicationLabel, type Medication } from '../../features/medications/medication';
import { Button } from '../../shared/ui/controls/Button';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { IntakeDialogs } from '../dose/IntakeDialogs';
import { createUnscheduledRequest } from '../dose/intakeRequest';
import { useIntakeFlow } from '../dose/useIntakeFlow';
import { RefillDialog } from './RefillDialog';
import { StatusButton } from './StatusButton';

type MedicationActionsProps = {
  medication: Medication;
  onEdit: (medication: Medication) => void;
  onClose: () => void;
};

/** The action sheet of a medication and the dialogs that it leads to. It is open while mounted. */
export const MedicationActions = ({ medication, onEdit, onClose }: MedicationActionsProps) => {
  const { t } = useTranslation('medications');
  const [isRefilling, setIsRefilling] = useState(false);
  const intakeFlow = useIntakeFlow(onClose);

  const handleEdit = () => {
    onClose();
    onEdit(medication);
  };

  if (isRefilling) {
    return <RefillDialog medication={medication} onClose={onClose} />;
  }
  if (intakeFlow.step) {
    return <IntakeDialogs flow={intakeFlow} />;
  }
  return (
    <Sheet
      isOpen
      title={formatMedicationLabel(medication.name, medication.strength)}
      onClose={onClose}
    >
      {medication.status === 'active' && (
        <>
          <Button
            variant="tonal"
            icon={PackagePlus}
            label={t('actions.refill')}
            onPress={() => setIsRefilling(true)}
          />
          <Button
            variant="tonal"
            icon={CirclePlus}
            label={t('actions.logExtra')}
            onPress={() => intakeFlow.openForm(createUnscheduledRequest(medication.id, medication))}
          />
        </>
      )}
      <Button variant="neutral" icon={Pencil} label={t('actions.edit')} onPress={handleEdit} />
      <StatusButton medication={medication} onChanged={onClose} />
    </Sheet>
  );
};
