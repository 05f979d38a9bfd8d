import { useCallback, useState } from 'react';

import type { DoseChange } from '../../features/doses/commands/changeDoses';
import type { IntakeQuestion } from '../../features/doses/commands/reviewIntake';
import { needsIntakeTime, type ProjectedDose } from '../../features/doses/dose';
import { useServices } from '../../shared/services/ServicesContext';
import { createTakeRequest, submitIntakeRequest, type IntakeRequest } from './intakeRequest';
import { useIntakeCommand } from './useIntakeCommand';
import { useUndoToast, type DoseAction } from './useUndoToast';

export type IntakeStep =
  | { status: 'timeQuestion'; dose: ProjectedDose }
  /** Asks whether the extra dose of `request` is the scheduled `dose`. */
  | { status: 'nextDoseQuestion'; dose: ProjectedDose; request: IntakeRequest }
  | { status: 'form'; request: IntakeRequest }
  | (IntakeQuestion & { request: IntakeRequest });

export type IntakeFlow = ReturnType<typeof useIntakeFlow>;

const getRecordedAction = (request: IntakeRequest, [change]: DoseChange[]): DoseAction => {
  if (request.isWarningAccepted && change?.after?.overdoseFlag) {
    return 'takeFlagged';
  }
  if (request.kind !== 'edit') {
    return 'take';
  }
  return change?.before ? 'edit' : 'editToExtra';
};

/**
 * Holds the steps between a tap on Take and the recorded intake. `IntakeDialogs` renders them.
 * `onFinish` runs when the intake has been recorded or the user has cancelled it.
 */
export const useIntakeFlow = (onFinish?: () => void, initialStep: IntakeStep | null = null) => {
  const { clock } = useServices();
  const showUndoToast = useUndoToast();
  const [step, setStep] = useState(initialStep);

  const finishFlow = () => {
    setStep(null);
    onFinish?.();
  };

  const {
    mutate: submitRequest,
    isPending: isSaving,
    unsyncedChanges,
  } = useIntakeCommand(submitIntakeRequest, (result, request) => {
    if (result.status === 'warning' || result.status === 'tooClose') {
      setStep({ ...result, request });
      return;
    }
    if (result.status === 'recorded') {
      showUndoToast(getRecordedAction(request, result.changes), result.changes);
    }
    finishFlow();
  });

  const openForm = useCallback(
    (request: IntakeRequest) => setStep({ status: 'form', request }),
    [],
  );

  /** Takes `dose` now, or first asks for the intake time when its time has long passed. */
  const takeDose = useCallback(
    (dose: ProjectedDose) => {
      if (needsIntakeTime(dose, clock.getNow())) {
        setStep({ status: 'timeQuestion', dose });
      } else {
        submitRequest(createTakeRequest(dose));
      }
    },
    [clock, submitRequest],
  );

  return { step, isSaving, unsyncedChanges, finishFlow, submitRequest, openForm, takeDose };
};
