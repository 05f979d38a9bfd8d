import { useMemo } from 'react';

import { takeDoses } from '../../features/doses/commands/takeCommands';
import { useReminderStore } from '../../features/reminders/reminderHooks';
import { enqueueReviews } from '../../features/reminders/reminderStore';
import { useDoseStateActions } from '../dose/useDoseStateActions';
import { useIntakeCommand } from '../dose/useIntakeCommand';
import type { IntakeFlow } from '../dose/useIntakeFlow';
import { useUndoToast } from '../dose/useUndoToast';

type OverlayActions = {
  openDose: (doseId: string) => void;
  openRefill: (medicationId: string) => void;
};

export type DayActions = ReturnType<typeof useDayActions>['actions'];

/** `actions` is one stable object, so that a command re-renders none of the rows. */
export const useDayActions = (
  { takeDose, submitRequest, openForm, unsyncedChanges: intakeChanges }: IntakeFlow,
  { openDose, openRefill }: OverlayActions,
) => {
  const reminderStore = useReminderStore();
  const showUndoToast = useUndoToast();
  const { skipDoses, snoozeDoses } = useDoseStateActions();
  const { mutate: takeGroup, unsyncedChanges: groupChanges } = useIntakeCommand(
    takeDoses,
    ({ changes, unloggedDoseIds }) => {
      showUndoToast('take', changes);
      enqueueReviews(reminderStore, unloggedDoseIds);
    },
  );

  const actions = useMemo(
    () => ({
      openDose,
      openRefill,
      takeDose,
      takeGroup,
      skipDoses,
      snoozeDoses,
      submitRequest,
      openForm,
    }),
    [openDose, openRefill, takeDose, takeGroup, skipDoses, snoozeDoses, submitRequest, openForm],
  );
  const unsyncedChanges = useMemo(
    () => [...intakeChanges, ...groupChanges],
    [intakeChanges, groupChanges],
  );
  return { actions, unsyncedChanges };
};
