import { memoize } from 'es-toolkit';
import fc from 'fast-check';

import { denseScenarioArbitrary } from './arbitraries/scenarioArbitrary';
import { runScenario } from './runScenario';
import type { PropertyName } from './simulationState';

// Shrinking takes minutes, so it is left to `npm run simulate`.
const PARAMETERS = { seed: 1, numRuns: 6, unbiased: true, endOnFailure: true };

// Every test uses the same scenarios, and one run of a scenario checks all properties.
const getResult = memoize(runScenario, { getCacheKey: scenario => JSON.stringify(scenario) });

const expectNoViolation = (propertyName: PropertyName) =>
  fc.assert(
    fc.asyncProperty(denseScenarioArbitrary, async scenario => {
      const { violations } = await getResult(scenario);
      expect(violations.find(({ property }) => property === propertyName)).toBeUndefined();
    }),
    PARAMETERS,
  );

it('asks for the doses of the regimen, and continues from the last one after a change', () =>
  expectNoViolation('scheduledDoses'));

it('asks for exactly the count of a counted course', () => expectNoViolation('courseCount'));

it('logs no two intakes too close without a question', () => expectNoViolation('intakeSpacing'));

it('leaves no gap over twice the longest usual one after an edit or a journey', () =>
  expectNoViolation('longestGap'));

it('asks next for the dose that the editor announced', () => expectNoViolation('nextDosePreview'));

it('changes history only by a correction', () => expectNoViolation('history'));

it('shows the same after an extra sync or the deletion of the pending rows', () =>
  expectNoViolation('syncIndependence'));

it('brings back the same doses and snoozes on Undo', () => expectNoViolation('undo'));

it('reminds of every dose that falls due', () => expectNoViolation('reminderDelivery'));

it('schedules at most 64 notifications, none for a logged dose or an inactive medication', () =>
  expectNoViolation('currentNotifications'));

it('keeps stock at its starting value plus refills minus deductions', () =>
  expectNoViolation('stockBalance'));
