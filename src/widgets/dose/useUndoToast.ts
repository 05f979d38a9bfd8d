import { useTranslation } from 'react-i18next';

import type { DoseChange } from '../../features/doses/commands/changeDoses';
import { undoDoseChanges } from '../../features/doses/commands/stateCommands';
import { useCommand } from '../../shared/services/useCommand';
import type { Tone } from '../../shared/theme/tones';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';

/** Returns a function that reports `changes` in a toast with Undo. No change shows no toast. */
export const useUndoToast = () => {
  const { t } = useTranslation('doses');
  const showToast = useShowToast();
  const undoCommand = useCommand(undoDoseChanges, () =>
    showToast({ message: t('toasts.undone'), tone: 'neutral' }),
  );

  return (changes: DoseChange[], message: string, tone: Tone) => {
    if (changes.length > 0) {
      showToast({ message, tone, onUndo: () => undoCommand.mutate(changes) });
    }
  };
};
