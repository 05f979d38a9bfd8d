// Usage: runShard.ts FIRST_SEED DOSE_COUNT. Prints its `ShardResult` as JSON.
import fc from 'fast-check';

import { scenarioArbitrary } from './arbitraries/scenarioArbitrary';
import type { ReminderOutcome } from './properties/deliveryTracker';
import { runScenario } from './runScenario';

export type ShardResult = { scenarioCount: number; outcomes: ReminderOutcome[] };

const SHRINK_TIMEOUT_MS = 60_000;

const runShard = async (firstSeed: number, doseCount: number) => {
  const result: ShardResult = { scenarioCount: 0, outcomes: [] };
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    const { violations, outcomes } = await runScenario(scenario);
    if (violations.length > 0) {
      throw new Error(`${violations[0].property}: ${violations[0].message}`);
    }
    result.scenarioCount++;
    result.outcomes.push(...outcomes);
  });
  // One scenario per seed lets a reported seed reproduce its violation at once.
  for (let seed = firstSeed; result.outcomes.length < doseCount; seed++) {
    await fc.assert(property, {
      seed,
      numRuns: 1,
      unbiased: true,
      interruptAfterTimeLimit: SHRINK_TIMEOUT_MS,
      markInterruptAsFailure: true,
    });
  }
  console.log(JSON.stringify(result));
};

void runShard(Number(process.argv[2]), Number(process.argv[3]));
