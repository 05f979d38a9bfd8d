import type { Scenario } from './arbitraries/scenarioArbitrary';
import type { Step, StepOf } from './arbitraries/stepArbitraries';
import { checkCurrentNotifications, watchQueueLength } from './properties/currentNotifications';
import { createDeliveryTracker } from './properties/deliveryTracker';
import { checkSecondSync } from './properties/syncIndependence';
import { createSimulationState } from './simulationState';
import { isSynced, waitUntil, waitUntilIdle, type Simulation } from './steps/appControl';
import { deviceSteps } from './steps/deviceSteps';
import { doseSteps } from './steps/doseSteps';
import { faultSteps } from './steps/faultSteps';
import { medicationSteps } from './steps/medicationSteps';

type StepRunners = {
  [Type in Step['type']]: (simulation: Simulation, step: StepOf<Type>) => unknown;
};

const STEP_RUNNERS: StepRunners = {
  ...doseSteps,
  ...medicationSteps,
  ...deviceSteps,
  ...faultSteps,
};

const STEP_INTERVAL_MS = 2003;

/** Lets the last queue fall due. Android replaces it at the first delivery; iOS runs through it. */
const FINAL_DAY_COUNT = { android: 1, ios: 9 };

const runStep = async (simulation: Simulation, step: Step) => {
  await waitUntil(simulation, simulation.clock.getNow() + STEP_INTERVAL_MS);
  simulation.syncedAt = null;
  await STEP_RUNNERS[step.type](simulation, step as never);
  await waitUntilIdle(simulation);

  if (isSynced(simulation)) {
    checkCurrentNotifications(simulation);
    await checkSecondSync(simulation);
  }
};

/** Runs `scenario` against the real app. `outcomes` has one entry for each dose that fell due. */
export const runScenario = async (scenario: Scenario) => {
  const state = await createSimulationState(scenario);
  const simulation = Object.assign(state, { deliveryTracker: createDeliveryTracker(state) });
  watchQueueLength(simulation);
  const initialSteps = scenario.medications.map((template): Step => ({
    type: 'addMedication',
    template,
  }));
  const finalStep: Step = { type: 'stayClosed', days: FINAL_DAY_COUNT[scenario.platform] };
  for (const step of [...initialSteps, ...scenario.steps, finalStep]) {
    await runStep(simulation, step);
  }
  simulation.sqlJsHandle.close();
  return {
    violations: simulation.violations,
    outcomes: simulation.deliveryTracker.outcomes,
  };
};
