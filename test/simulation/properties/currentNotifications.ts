import { getRefillId } from '../appAdapter';
import { isLogged } from '../oracle/model';
import type { SimulationState } from '../simulationState';

export const MAX_SCHEDULED_COUNT = 64;

/** Checks the limit after every change of the queue, so also in the middle of a sync. */
export const watchQueueLength = (state: SimulationState) =>
  state.notifier.subscribe(() => {
    const { length } = state.notifier.getSnapshot().scheduled;
    if (length > MAX_SCHEDULED_COUNT) {
      state.reportViolation('currentNotifications', `${length} notifications are scheduled`);
    }
  });

/** No scheduled or displayed notification lists a logged dose or an inactive medication. */
export const checkCurrentNotifications = (state: SimulationState) => {
  const { scheduled, displayed } = state.notifier.getSnapshot();
  const notifications = [...scheduled, ...displayed];
  const doseIds = notifications.flatMap(({ payload }) => payload.doseIds);
  for (const dose of state.observation.doses.filter(isLogged)) {
    if (doseIds.includes(dose.id)) {
      state.reportViolation('currentNotifications', `The ${dose.state} dose ${dose.id} is listed`);
    }
  }
  for (const { id: medicationId, status } of state.medications) {
    // The id of a schedule, and so of a dose, starts with the id of its medication.
    const isListed =
      doseIds.some(doseId => doseId.startsWith(`${medicationId}-`)) ||
      notifications.some(({ id }) => id === getRefillId(medicationId));
    if (isListed && status !== 'active') {
      state.reportViolation('currentNotifications', `The ${status} ${medicationId} is listed`);
    }
  }
};
