import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Medication } from '../../features/medications/medication';
import { useDuplicateMedication } from '../../features/medications/medicationHooks';
import { Button } from '../../shared/ui/controls/Button';
import { DuplicateNameDialog } from './DuplicateNameDialog';
import { usePauseCommands } from './usePauseCommands';

type StatusButtonProps = {
  medication: Medication;
  onChanged?: () => void;
};

/** Archives an active medication, or restores an archived one. */
export const StatusButton = ({ medication, onChanged }: StatusButtonProps) => {
  const { t } = useTranslation('medications');
  const [isConfirming, setIsConfirming] = useState(false);
  const duplicate = useDuplicateMedication(medication);
  const handleChanged = () => {
    setIsConfirming(false);
    onChanged?.();
  };
  const { archiveMedication, restoreMedication } = usePauseCommands(medication, handleChanged);

  if (medication.status === 'active') {
    return (
      <Button
        variant="neutral"
        icon={Archive}
        label={t('actions.archive')}
        onPress={archiveMedication}
      />
    );
  }
  return (
    <>
      <Button
        variant="neutral"
        icon={ArchiveRestore}
        label={t('actions.restore')}
        onPress={duplicate ? () => setIsConfirming(true) : restoreMedication}
      />
      {isConfirming && duplicate && (
        <DuplicateNameDialog
          medication={medication}
          duplicate={duplicate}
          onRestored={handleChanged}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
