import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import type { Medication } from '../../features/medications/medication';
import { Button } from '../../shared/ui/controls/Button';
import { usePauseCommands } from './usePauseCommands';

type StatusButtonProps = {
  medication: Medication;
  onChanged?: () => void;
};

/** Archives an active medication, or restores an archived one. */
export const StatusButton = ({ medication, onChanged }: StatusButtonProps) => {
  const { t } = useTranslation('medications');
  const { archiveMedication, restoreMedication } = usePauseCommands(medication, onChanged);
  const isActive = medication.status === 'active';
  return (
    <Button
      variant="neutral"
      icon={isActive ? Archive : ArchiveRestore}
      label={t(isActive ? 'actions.archive' : 'actions.restore')}
      onPress={isActive ? archiveMedication : restoreMedication}
    />
  );
};
