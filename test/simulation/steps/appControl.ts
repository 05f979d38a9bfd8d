import type { DataServices } from '../../../src/shared/services/services';
import { syncDoseEvents } from '../appAdapter';
import { ignoreInjectedError } from '../createDevice';
import { observeDoses } from '../observeDoses';
import { getStatus } from '../oracle/model';
import { checkCurrentNotifications } from '../properties/currentNotifications';
import type { createDeliveryTracker } from '../properties/deliveryTracker';
import type { createDueReminderCheck } from '../properties/dueReminders';
import type { SimulationState } from '../simulationState';

export type Simulation = SimulationState &
  ReturnType<typeof createDeliveryTracker> &
  ReturnType<typeof createDueReminderCheck>;

/** The time between two taps. It is no whole second, so that instants rarely coincide. */
export const TAP_INTERVAL_MS = 2003;

export const selectByIndex = <Item>(items: readonly Item[], index: number): Item | undefined =>
  items[index % items.length];

export const selectMedication = ({ medications }: Simulation, index: number, status = 'active') =>
  selectByIndex(
    medications.filter(medication => getStatus(medication) === status),
    index,
  );

/** Returns true when a sync has completed and nothing has happened since. */
export const isSynced = ({ syncedAt, clock }: Simulation) => syncedAt === clock.getNow();

/** Waits until the app has no work left. When it has synced, checks every property. */
export const waitUntilIdle = async (simulation: Simulation, { isPlanCurrent = true } = {}) => {
  const syncOutcome = await simulation.device.waitUntilIdle();
  if (syncOutcome === 'none') {
    return;
  }
  const isComplete = syncOutcome === 'completed' && isPlanCurrent;
  if (!isComplete) {
    // The observation reads the pending rows, which an incomplete sync can leave outdated.
    await syncDoseEvents(simulation);
  }
  simulation.syncedAt = isComplete ? simulation.clock.getNow() : null;
  await observeDoses(simulation);
  simulation.recordSync(syncOutcome);
  if (isComplete) {
    checkCurrentNotifications(simulation);
    simulation.checkDueReminders();
  }
};

/** Lets time pass. Alarms and the app's timers fire on the way. */
export const advanceClock = async (simulation: Simulation, durationMs: number) => {
  const { clock } = simulation;
  await clock.stepTo(clock.getNow() + Math.max(0, durationMs), () => waitUntilIdle(simulation));
  simulation.checkDeliveries();
};

export const syncApp = async (simulation: Simulation) => {
  await simulation.device.getRuntime().syncAppState();
  await waitUntilIdle(simulation);
};

/** Launches or resumes the app, and launches it again after a crash. */
export const openApp = async (simulation: Simulation) => {
  while (!simulation.appLifecycle.isForeground()) {
    simulation.appLifecycle.setForeground(true);
    simulation.undo = null;
    await syncApp(simulation);
    await advanceClock(simulation, TAP_INTERVAL_MS);
  }
};

/** Runs `command` and then the sync, as a screen does. The app must be open. */
export const startCommand = async <Result>(
  simulation: Simulation,
  command: (services: DataServices) => Promise<Result>,
): Promise<Result | undefined> => {
  simulation.undo = null;
  const result = await command(simulation).catch(ignoreInjectedError);
  simulation.syncedAt = null;
  if (simulation.crashesAfterCommand) {
    simulation.crashesAfterCommand = false;
    simulation.device.crashProcess();
  }
  await simulation.device.getRuntime().syncAppState();
  return result;
};

/** Opens the app, runs `command`, and checks the properties. */
export const runCommand: typeof startCommand = async (simulation, command) => {
  await openApp(simulation);
  const result = await startCommand(simulation, command);
  await waitUntilIdle(simulation);
  return result;
};
