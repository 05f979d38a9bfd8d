import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OverdoseWarning } from '../../features/doses/limits/checkOverdose';
import { needsIntakeTime, type ProjectedDose } from '../../features/doses/dose';
import { useServices } from '../../shared/services/ServicesContext';
import { useCommand } from '../../shared/services/useCommand';
import { createDoseRequest, submitIntakeRequest, type IntakeRequest } from './intakeRequest';
import { useUndoToast } from './useUndoToast';

export type IntakeStep =
  | { kind: 'timeQuestion'; dose: ProjectedDose }
  | { kind: 'form'; request: IntakeRequest }
  | { kind: 'warning'; request: IntakeRequest; warning: OverdoseWarning };

export type IntakeFlow = ReturnType<typeof useIntakeFlow>;

/**
 * Holds the steps between a tap on Take and the recorded intake. `IntakeDialogs` renders them.
 * `onFinish` runs when the intake has been recorded or the user has cancelled it.
 */
export const useIntakeFlow = (onFinish?: () => void, initialStep: IntakeStep | null = null) => {
  const { t } = useTranslation('doses');
  const { clock } = useServices();
  const showUndoToast = useUndoToast();
  const [step, setStep] = useState(initialStep);

  const finishFlow = () => {
    setStep(null);
    onFinish?.();
  };

  const { mutate: submitRequest, isPending: isSaving } = useCommand(
    submitIntakeRequest,
    (result, request) => {
      if (result.status === 'warning') {
        setStep({ kind: 'warning', request, warning: result.warning });
        return;
      }
      if (result.status === 'recorded') {
        const isFlagged = result.changes[0]?.after?.overdoseFlag === 1;
        const outcome = request.kind === 'edit' ? 'edited' : 'taken';
        const message = t(`toasts.${isFlagged ? 'flagged' : outcome}`, { name: request.name });
        showUndoToast(result.changes, message, isFlagged ? 'error' : 'success');
      }
      finishFlow();
    },
  );

  const openForm = useCallback((request: IntakeRequest) => setStep({ kind: 'form', request }), []);

  /** Takes `dose` now, or first asks for the intake time when its time has long passed. */
  const takeDose = useCallback(
    (dose: ProjectedDose) => {
      if (needsIntakeTime(dose, clock.getNow())) {
        setStep({ kind: 'timeQuestion', dose });
      } else {
        submitRequest(createDoseRequest(dose));
      }
    },
    [clock, submitRequest],
  );

  return { step, isSaving, finishFlow, submitRequest, openForm, takeDose };
};
