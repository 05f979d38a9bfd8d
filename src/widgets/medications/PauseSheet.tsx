import { useTranslation } from 'react-i18next';

import { formatMedicationLabel } from '../../features/medications/medication';
import { usePauseProposal } from '../../features/prescriptions/prescriptionHooks';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { useCloseOnLoadError } from '../../shared/ui/overlays/useCloseOnLoadError';
import { PauseForm } from './pause/PauseForm';

type PauseSheetProps = {
  medicationId: string;
  /** The current or coming pause to change. Without it, the sheet adds a pause. */
  pauseId?: string;
  onClose: () => void;
};

/** It is open while mounted. */
export const PauseSheet = ({ medicationId, pauseId, onClose }: PauseSheetProps) => {
  const { t } = useTranslation('medications');
  const { data: proposal, isError } = usePauseProposal(medicationId);
  useCloseOnLoadError(isError, onClose);

  if (!proposal) {
    return null;
  }
  const name = formatMedicationLabel(proposal.medication.name, proposal.medication.strength);
  return (
    <Sheet isOpen title={t('pause.title', { name })} onClose={onClose}>
      <PauseForm proposal={proposal} pauseId={pauseId} onSaved={onClose} />
    </Sheet>
  );
};
