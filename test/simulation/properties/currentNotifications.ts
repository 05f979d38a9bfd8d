import { isLogged } from '../../../src/features/doses/dose';
import { listDoses } from '../../../src/features/doses/doseRows';
import { getRefillId } from '../../../src/features/reminders/notificationIds';
import type { SimulationState } from '../simulationState';

/** No scheduled or displayed notification lists a logged dose or an inactive medication. */
export const checkCurrentNotifications = async (state: SimulationState) => {
  const { scheduled, displayed } = state.notifier.getSnapshot();
  const notifications = [...scheduled, ...displayed];
  const doseIds = notifications.flatMap(({ payload }) => payload.doseIds);

  for (const dose of (await listDoses(state.database, doseIds)).filter(isLogged)) {
    state.reportViolation('currentNotifications', `The ${dose.state} dose ${dose.id} is listed`);
  }
  for (const { input, status } of state.medications) {
    // The id of a schedule, and so of a dose, starts with the id of its medication.
    const isListed =
      doseIds.some(doseId => doseId.startsWith(`${input.id}-`)) ||
      notifications.some(({ id }) => id === getRefillId(input.id));
    if (isListed && status !== 'active') {
      state.reportViolation('currentNotifications', `The ${status} ${input.id} is listed`);
    }
  }
};
