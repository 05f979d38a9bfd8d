import { useTranslation } from 'react-i18next';

import {
  requestLimitReminder,
  undoLimitReminder,
} from '../../features/doses/commands/limitReminder';
import { formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { useCommand, useUndoCommand } from '../../shared/services/useCommand';
import { useToday } from '../../shared/time/useNow';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';
import type { IntakeRequest } from './intakeRequest';

/** Returns the action of "Remind me then", which reports its result with Undo. */
export const useLimitReminder = (
  { medicationId, dose, label }: IntakeRequest,
  onSuccess: () => void,
): ((remindAt: number) => void) => {
  const { t } = useTranslation('doses');
  const today = useToday();
  const showToast = useShowToast();
  const undoCommand = useUndoCommand(undoLimitReminder);

  return useCommand(
    (services, remindAt: number) =>
      requestLimitReminder(services, { medicationId, doseId: dose?.id, remindAt }),
    (reminder, remindAt) => {
      showToast({
        message: t('overdose.reminderSet', {
          name: label,
          dateTime: formatRelativeDateTime(remindAt, today),
        }),
        tone: 'primary',
        onUndo: reminder ? () => undoCommand.mutate(reminder) : undefined,
      });
      onSuccess();
    },
  ).mutate;
};
