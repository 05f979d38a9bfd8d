import type { DataServices } from '../../../src/shared/services/services';
import { ignoreInjectedError } from '../device/createDevice';
import { observeDoses } from '../observeDoses';
import type { DeliveryTracker } from '../properties/deliveryTracker';
import type { SimulationState } from '../simulationState';

export type Simulation = SimulationState & { deliveryTracker: DeliveryTracker };

export const selectByIndex = <Item>(items: Item[], index: number): Item | undefined =>
  items[index % items.length];

/** Returns true when a sync has completed and nothing has happened since. */
export const isSynced = ({ syncedAt, clock }: Simulation) => syncedAt === clock.getNow();

export const waitUntilIdle = async (simulation: Simulation) => {
  const syncOutcome = await simulation.device.waitUntilIdle();
  if (syncOutcome !== 'none') {
    simulation.syncedAt = syncOutcome === 'completed' ? simulation.clock.getNow() : null;
    await observeDoses(simulation);
  }
  simulation.deliveryTracker.update(syncOutcome);
};

/** Lets time pass until `target`. Alarms and the app's timers fire on the way. */
export const waitUntil = async (simulation: Simulation, target: number) => {
  const { clock } = simulation;
  await clock.stepTo(Math.max(target, clock.getNow()), () => waitUntilIdle(simulation));
  await waitUntilIdle(simulation);
};

export const syncApp = async (simulation: Simulation) => {
  await simulation.device.getRuntime().syncAppState();
  await waitUntilIdle(simulation);
};

/** Launches or resumes the app, and launches it again after a crash. */
export const openApp = async (simulation: Simulation) => {
  while (!simulation.appLifecycle.isForeground()) {
    simulation.appLifecycle.setForeground(true);
    simulation.undoableChanges = [];
    await syncApp(simulation);
  }
};

/** Runs `command` and then the sync, as a screen does. The app must be open. */
export const runCommand = async <Result>(
  simulation: Simulation,
  command: (services: DataServices) => Promise<Result>,
): Promise<Result | undefined> => {
  const result = await command(simulation).catch(ignoreInjectedError);
  simulation.syncedAt = null;
  simulation.undoableChanges = [];
  if (simulation.crashesAfterCommand) {
    simulation.crashesAfterCommand = false;
    simulation.device.crashProcess();
  }
  await simulation.device.getRuntime().syncAppState();
  return result;
};

export const openAppAndRun: typeof runCommand = async (simulation, command) => {
  await openApp(simulation);
  const result = await runCommand(simulation, command);
  await waitUntilIdle(simulation);
  return result;
};
