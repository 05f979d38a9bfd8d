import type { Scenario } from './arbitraries/scenarioArbitrary';
import type { Step, StepOf } from './arbitraries/stepArbitraries';
import { watchQueueLength } from './properties/currentNotifications';
import { createDeliveryTracker } from './properties/deliveryTracker';
import { createDueReminderCheck } from './properties/dueReminders';
import { createSimulationState } from './simulationState';
import { advanceClock, TAP_INTERVAL_MS, waitUntilIdle, type Simulation } from './steps/appControl';
import { deviceSteps } from './steps/deviceSteps';
import { doseSteps } from './steps/doseSteps';
import { editorSteps } from './steps/editorSteps';
import { faultSteps } from './steps/faultSteps';
import { medicationSteps } from './steps/medicationSteps';

type StepRunners = {
  [Type in Step['type']]: (simulation: Simulation, step: StepOf<Type>) => unknown;
};

const STEP_RUNNERS: StepRunners = {
  ...doseSteps,
  ...editorSteps,
  ...medicationSteps,
  ...deviceSteps,
  ...faultSteps,
};

/** Lets the last queue fall due. Android replaces it at the first delivery; iOS runs through it. */
const FINAL_DAY_COUNT = { android: 1, ios: 9 };

const runStep = async (simulation: Simulation, step: Step) => {
  await advanceClock(simulation, TAP_INTERVAL_MS);
  simulation.syncedAt = null;
  await STEP_RUNNERS[step.type](simulation, step as never);
  await waitUntilIdle(simulation);
};

/**
 * Runs `scenario` against the real app, up to the first step with a violation. `outcomes` has one
 * entry for each dose that fell due.
 */
export const runScenario = async (
  scenario: Scenario,
  onStep?: (simulation: Simulation, step: Step) => void,
) => {
  const state = await createSimulationState(scenario);
  const simulation = Object.assign(
    state,
    createDeliveryTracker(state),
    createDueReminderCheck(state),
  );
  watchQueueLength(simulation);
  const steps: Step[] = [
    ...scenario.medications.map((template): Step => ({ type: 'addMedication', template })),
    ...scenario.steps,
    { type: 'advanceClockWhileTerminated', days: FINAL_DAY_COUNT[scenario.platform] },
    { type: 'launchApp' },
  ];
  for (const step of steps) {
    await runStep(simulation, step);
    onStep?.(simulation, step);
    if (simulation.violations.length > 0) {
      break;
    }
  }
  simulation.sqlJsHandle.close();
  return { violations: simulation.violations, outcomes: simulation.listOutcomes() };
};
