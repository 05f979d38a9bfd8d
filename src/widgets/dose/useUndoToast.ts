import { useTranslation } from 'react-i18next';

import { getChangedDose, type DoseChange } from '../../features/doses/commands/changeDoses';
import { undoDoseChanges } from '../../features/doses/commands/stateCommands';
import { formatMedicationLabel } from '../../features/medications/medication';
import { formatTime } from '../../shared/locale/formatDateTime';
import { useUndoCommand } from '../../shared/services/useCommand';
import type { Tone } from '../../shared/theme/tones';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';

const ACTION_TONES = {
  take: 'success',
  skip: 'neutral',
  snooze: 'primary',
  takeFlagged: 'error',
  edit: 'success',
  editToExtra: 'success',
  correctToSkipped: 'neutral',
  cancelSnooze: 'neutral',
  delete: 'neutral',
  deleteToPending: 'neutral',
  deleteToMissed: 'neutral',
} satisfies Record<string, Tone>;

export type DoseAction = keyof typeof ACTION_TONES;

/** Any other action concerns one dose: that of its first change. */
const isGroupAction = (action: DoseAction) =>
  action === 'take' || action === 'skip' || action === 'snooze';

/** Returns a function that reports `changes` in a toast with Undo. No change shows no toast. */
export const useUndoToast = () => {
  const { t } = useTranslation('doses');
  const showToast = useShowToast();
  const undoCommand = useUndoCommand(undoDoseChanges);

  return (action: DoseAction, changes: DoseChange[]) => {
    if (!changes[0]) {
      return;
    }
    const { name, strength, snoozedUntil } = getChangedDose(changes[0]);
    const time = snoozedUntil ? formatTime(snoozedUntil) : '';
    showToast({
      message:
        changes.length > 1 && isGroupAction(action)
          ? t(`groupToasts.${action}`, { count: changes.length, time })
          : t(`toasts.${action}`, { name: formatMedicationLabel(name, strength), time }),
      tone: ACTION_TONES[action],
      onUndo: () => undoCommand.mutate(changes),
    });
  };
};
