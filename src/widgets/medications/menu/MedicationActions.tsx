import { useState } from 'react';

import { formatMedicationLabel, type Medication } from '../../../features/medications/medication';
import { Sheet } from '../../../shared/ui/overlays/Sheet';
import { ExtraDoseFlow } from '../../dose/ExtraDoseFlow';
import { CancelChangeDialog } from '../CancelChangeDialog';
import { DuplicateNameDialog } from '../DuplicateNameDialog';
import { PauseSheet } from '../PauseSheet';
import { RefillDialog } from '../RefillDialog';
import { MedicationMenu } from './MedicationMenu';
import type { MenuStep } from './menuStep';

type MedicationActionsProps = {
  medication: Medication;
  onClose: () => void;
};

/** The menu of a medication and the overlays that it leads to. It is open while mounted. */
export const MedicationActions = ({ medication, onClose }: MedicationActionsProps) => {
  const [step, setStep] = useState<MenuStep>({ kind: 'menu' });
  const { id, name, strength } = medication;

  switch (step.kind) {
    case 'menu':
      return (
        <Sheet
          isOpen
          variant="list"
          title={formatMedicationLabel(name, strength)}
          onClose={onClose}
        >
          <MedicationMenu medication={medication} onOpenStep={setStep} onClose={onClose} />
        </Sheet>
      );
    case 'refill':
      return <RefillDialog medication={medication} onClose={onClose} />;
    case 'extraDose':
      return <ExtraDoseFlow medicationId={id} onClose={onClose} />;
    case 'pause':
      return <PauseSheet medicationId={id} pauseId={step.pauseId} onClose={onClose} />;
    case 'cancelChange':
      return <CancelChangeDialog medication={medication} onClose={onClose} />;
    case 'restore':
      return (
        <DuplicateNameDialog
          medication={medication}
          duplicate={step.duplicate}
          onRestored={onClose}
          onCancel={onClose}
        />
      );
  }
};
