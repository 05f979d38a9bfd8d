import { useNotificationResult } from '../../features/reminders/reminderHooks';
import { useUndoToast } from './useUndoToast';

/** Reports what a notification's button did, with Undo, when the app is open. */
export const NotificationResultToast = () => {
  const showUndoToast = useUndoToast();
  useNotificationResult(({ action, changes }) => showUndoToast(action, changes));
  return null;
};
