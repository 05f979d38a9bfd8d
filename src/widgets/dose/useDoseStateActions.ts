import {
  cancelSnooze,
  correctDoseToSkipped,
  deleteDoseEntry,
  skipDoses,
  snoozeDoses,
} from '../../features/doses/commands/stateCommands';
import { findDoseDetails } from '../../features/doses/doseQueries';
import type { DoseState } from '../../shared/database/enums';
import type { DataServices } from '../../shared/services/services';
import { useCommand } from '../../shared/services/useCommand';
import { useUndoToast, type DoseAction } from './useUndoToast';

const DELETE_ACTIONS: Partial<Record<DoseState, DoseAction>> = {
  pending: 'deleteToPending',
  missed: 'deleteToMissed',
};

/** Reads the dose back, because a pause or an edit since the intake can have removed it. */
const deleteEntryAndGetAction = async (services: DataServices, doseId: string) => {
  const changes = await deleteDoseEntry(services, doseId);
  const details = await findDoseDetails(services.database, doseId, services.clock.getNow());
  return { changes, action: (details && DELETE_ACTIONS[details.dose.state]) ?? 'delete' };
};

/** Returns the dose actions that need no question. Each reports its result with Undo. */
export const useDoseStateActions = () => {
  const showUndoToast = useUndoToast();
  return {
    skipDoses: useCommand(skipDoses, changes => showUndoToast('skip', changes)).mutate,
    snoozeDoses: useCommand(snoozeDoses, changes => showUndoToast('snooze', changes)).mutate,
    cancelSnooze: useCommand(cancelSnooze, changes => showUndoToast('cancelSnooze', changes))
      .mutate,
    correctToSkipped: useCommand(correctDoseToSkipped, changes =>
      showUndoToast('correctToSkipped', changes),
    ).mutate,
    deleteEntry: useCommand(deleteEntryAndGetAction, ({ action, changes }) =>
      showUndoToast(action, changes),
    ).mutate,
  };
};
