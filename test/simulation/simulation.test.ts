import { memoize } from 'es-toolkit';
import fc from 'fast-check';

import { runScenario } from './runScenario';
import { denseScenarioArbitrary } from './scenarioArbitrary';
import type { PropertyName } from './simulationState';

// Shrinking takes minutes, so it is left to `npm run simulate`.
const PARAMETERS = { seed: 1, numRuns: 8, unbiased: true, endOnFailure: true };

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

it('reminds of every dose that was ahead at the last completed sync', () =>
  expectNoViolation('reminderDelivery'));

it('lists no logged dose and no archived or deleted medication in a notification', () =>
  expectNoViolation('currentNotifications'));

it('has no dose twice, and changes a logged dose only through the user', () =>
  expectNoViolation('doseIntegrity'));

it('keeps stock at its starting value plus refills minus deductions', () =>
  expectNoViolation('stockBalance'));

it('schedules at most 64 notifications, and changes nothing in a second sync', () =>
  expectNoViolation('stableQueue'));
