// Usage: runShard.ts FIRST_SEED DOSE_COUNT. Prints the number of doses of each outcome as JSON.
import { countBy, identity } from 'es-toolkit';
import fc from 'fast-check';

import { scenarioArbitrary } from './arbitraries/scenarioArbitrary';
import type { ReminderOutcome } from './properties/deliveryTracker';
import { runScenario } from './runScenario';

const runShard = async (firstSeed: number, doseCount: number) => {
  const allOutcomes: ReminderOutcome[] = [];
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const { violations, outcomes } = await runScenario(scenario);
    if (violations.length > 0) {
      throw new Error(`${violations[0].property}: ${violations[0].message}`);
    }
    allOutcomes.push(...outcomes);
  });
  // One scenario per seed lets a reported seed reproduce its violation at once.
  for (let seed = firstSeed; allOutcomes.length < doseCount; seed++) {
    await fc.assert(property, { seed, numRuns: 1, unbiased: true });
  }
  console.log(JSON.stringify(countBy(allOutcomes, identity)));
};

void runShard(Number(process.argv[2]), Number(process.argv[3]));
