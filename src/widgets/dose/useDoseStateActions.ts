import { useTranslation } from 'react-i18next';

import {
  cancelSnooze,
  correctDoseToSkipped,
  deleteDoseEntry,
  skipDoses,
  snoozeDoses,
} from '../../features/doses/commands/stateCommands';
import type { NamedDose } from '../../features/doses/dose';
import { formatTime } from '../../shared/locale/formatDateTime';
import { useCommand } from '../../shared/services/useCommand';
import { useUndoToast } from './useUndoToast';

/** Returns the dose actions that need no question. Each reports its result with Undo. */
export const useDoseStateActions = () => {
  const { t } = useTranslation('doses');
  const showUndoToast = useUndoToast();

  const skipCommand = useCommand(
    // Only a screen that shows the dose as taken may overwrite that state.
    (services, dose: NamedDose) =>
      dose.state === 'taken'
        ? correctDoseToSkipped(services, dose.id)
        : skipDoses(services, [dose.id]),
    (changes, { name }) => showUndoToast(changes, t('toasts.skipped', { name }), 'neutral'),
  );
  const snoozeCommand = useCommand(
    (services, dose: NamedDose) => snoozeDoses(services, { doseIds: [dose.id] }),
    (changes, { name }) => {
      const snoozedUntil = changes[0]?.after?.snoozedUntil;
      if (snoozedUntil) {
        showUndoToast(
          changes,
          t('toasts.snoozed', { name, time: formatTime(snoozedUntil) }),
          'primary',
        );
      }
    },
  );
  const cancelSnoozeCommand = useCommand(cancelSnooze, changes =>
    showUndoToast(changes, t('toasts.snoozeCancelled'), 'neutral'),
  );
  const deleteCommand = useCommand(deleteDoseEntry, changes =>
    showUndoToast(changes, t('toasts.deleted'), 'neutral'),
  );

  return {
    skipDose: skipCommand.mutate,
    snoozeDose: snoozeCommand.mutate,
    cancelSnooze: cancelSnoozeCommand.mutate,
    deleteEntry: deleteCommand.mutate,
  };
};
