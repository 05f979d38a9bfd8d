import { useExtraDoseProposal } from '../../features/doses/doseHooks';
import { useCloseOnLoadError } from '../../shared/ui/overlays/useCloseOnLoadError';
import { StandaloneIntakeDialogs } from './IntakeDialogs';
import { createUnscheduledRequest } from './intakeRequest';

type ExtraDoseFlowProps = {
  medicationId: string;
  onClose: () => void;
};

/** Logs an unscheduled dose, unless the user says that it is the next scheduled one. */
export const ExtraDoseFlow = ({ medicationId, onClose }: ExtraDoseFlowProps) => {
  const { data: proposal, isError } = useExtraDoseProposal(medicationId);
  useCloseOnLoadError(isError, onClose);

  if (!proposal) {
    return null;
  }
  const { medication, amount, nextDose } = proposal;
  const request = createUnscheduledRequest(medication, amount);
  return (
    <StandaloneIntakeDialogs
      initialStep={
        nextDose
          ? { status: 'nextDoseQuestion', dose: nextDose, request }
          : { status: 'form', request }
      }
      onFinish={onClose}
    />
  );
};
