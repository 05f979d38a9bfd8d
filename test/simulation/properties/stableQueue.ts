import { isEqual, sumBy } from 'es-toolkit';

import { WRITE_METHODS } from '../interceptNotifier';
import type { SimulationState } from '../simulationState';
import { syncApp, type Simulation } from '../steps/appControl';

const MAX_SCHEDULED_COUNT = 64;

// One text value is much quicker to read than thousands of rows.
const DOSE_SUMMARY_SQL = `select json_group_array(json_array(
  id, date, scheduledAt, amount, state, snoozedUntil, notificationId, isOptional
)) from doseEvent`;

/** Checks the limit after every change of the queue, so also in the middle of a sync. */
export const watchQueueLength = (state: SimulationState) =>
  state.notifier.subscribe(() => {
    const { length } = state.notifier.getSnapshot().scheduled;
    if (length > MAX_SCHEDULED_COUNT) {
      state.reportViolation('stableQueue', `${length} notifications are scheduled`);
    }
  });

const takeSnapshot = ({ notifier, sqlJsHandle }: SimulationState) => ({
  notifierWriteCount: sumBy(WRITE_METHODS, notifier.getCallCount),
  doses: sqlJsHandle.exec(DOSE_SUMMARY_SQL),
  medications: sqlJsHandle.exec('select * from medication'),
});

/** A sync that directly follows a completed one changes no dose, medication or notification. */
export const checkSecondSync = async (simulation: Simulation) => {
  const snapshot = takeSnapshot(simulation);
  await syncApp(simulation);
  if (!isEqual(takeSnapshot(simulation), snapshot)) {
    simulation.reportViolation('stableQueue', 'A second sync made changes');
  }
};
