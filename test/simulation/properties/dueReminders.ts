import type { SimulationState } from '../simulationState';
import { isReminderOrRepeat, listRemindedDoses } from './currentNotifications';

/** Checks that a sync leaves no due dose without a reminder, whatever became of its alarm. */
export const createDueReminderCheck = (state: SimulationState) => {
  const { notifier } = state;
  let remindedDoseIds = new Set<string>();
  let checkedDeliveryCount = 0;
  let wasDisplayCleared = false;

  return {
    /** Call it when the system has removed the displayed notifications. */
    recordClearedDisplay: () => {
      wasDisplayCleared = true;
    },

    /** Call it after a completed sync. */
    checkDueReminders: () => {
      const { displayed, status } = notifier.getSnapshot();
      if (!status.isPermissionGranted) {
        return;
      }
      const listDoseIds = (notifications: typeof displayed) =>
        notifications.filter(isReminderOrRepeat).flatMap(({ payload }) => payload.doseIds);
      const soundedIds = listDoseIds(notifier.deliveries.slice(checkedDeliveryCount));
      const dueDoseIds = listRemindedDoses(state.observation)
        .filter(({ dueAt }) => dueAt <= state.observation.at)
        .flatMap(({ listedDose }) => listedDose?.id ?? []);
      for (const doseId of dueDoseIds) {
        // Opening the app displays a removed reminder again, without a sound.
        const isReminded = wasDisplayCleared
          ? listDoseIds(displayed).includes(doseId)
          : remindedDoseIds.has(doseId) || soundedIds.includes(doseId);
        if (!isReminded) {
          state.reportViolation('reminderDelivery', `Due dose ${doseId} has no reminder`);
        }
      }
      // A dose that becomes due once more, after an undo or a snooze, needs another reminder.
      remindedDoseIds = new Set([...dueDoseIds, ...listDoseIds(displayed)]);
      checkedDeliveryCount = notifier.deliveries.length;
      wasDisplayCleared = false;
    },
  };
};
