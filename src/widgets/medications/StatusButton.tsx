import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import type { MedicationStatus } from '../../shared/database/enums';
import { Button } from '../../shared/ui/controls/Button';
import { getOppositeStatus } from './useStatusChange';

type StatusButtonProps = {
  status: MedicationStatus;
  onChange: (status: MedicationStatus) => void;
};

/** Archives an active medication, or restores an archived one. */
export const StatusButton = ({ status, onChange }: StatusButtonProps) => {
  const { t } = useTranslation('medications');
  const isActive = status === 'active';
  return (
    <Button
      variant="neutral"
      icon={isActive ? Archive : ArchiveRestore}
      label={t(isActive ? 'actions.archive' : 'actions.restore')}
      onPress={() => onChange(getOppositeStatus(status))}
    />
  );
};
