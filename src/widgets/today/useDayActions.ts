import { useMemo } from 'react';

import { takeDoses } from '../../features/doses/commands/takeCommands';
import { useReminderStore } from '../../features/reminders/reminderHooks';
import { enqueueReviews } from '../../features/reminders/reminderStore';
import { useCommand } from '../../shared/services/useCommand';
import { useDoseStateActions } from '../dose/useDoseStateActions';
import type { IntakeFlow } from '../dose/useIntakeFlow';
import { useUndoToast } from '../dose/useUndoToast';

type OverlayActions = {
  openDose: (doseId: string) => void;
  openRefill: (medicationId: string) => void;
};

export type DayActions = ReturnType<typeof useDayActions>;

/** Returns what the rows can do, as one stable object, so that a command re-renders none of them. */
export const useDayActions = (
  { takeDose, submitRequest, openForm }: IntakeFlow,
  { openDose, openRefill }: OverlayActions,
) => {
  const reminderStore = useReminderStore();
  const showUndoToast = useUndoToast();
  const { skipDoses, snoozeDoses } = useDoseStateActions();
  const { mutate: takeGroup } = useCommand(takeDoses, ({ changes, unloggedDoseIds }) => {
    showUndoToast('take', changes);
    enqueueReviews(reminderStore, unloggedDoseIds);
  });

  return useMemo(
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
};
