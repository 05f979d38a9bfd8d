// Usage: npm run simulate [-- FIRST_SEED]
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { countBy, identity, range, sumBy } from 'es-toolkit';

import type { ShardResult } from './runShard';

const MIN_DOSE_COUNT = 100_000;
// The time zone belongs to a process, so scenarios run in parallel only in separate processes.
const SHARD_COUNT = 2;
const SEEDS_PER_SHARD = 20_000;

const startShard = async (firstSeed: number, signal: AbortSignal): Promise<ShardResult> => {
  const shardArguments = [firstSeed, MIN_DOSE_COUNT / SHARD_COUNT].map(String);
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [...process.execArgv, path.join(__dirname, 'runShard.ts'), ...shardArguments],
    { signal, maxBuffer: Infinity },
  );
  return JSON.parse(stdout);
};

const runLongSimulation = async (firstSeed: number) => {
  const controller = new AbortController();
  const results = await Promise.all(
    range(SHARD_COUNT).map(index =>
      startShard(firstSeed + index * SEEDS_PER_SHARD, controller.signal),
    ),
  ).finally(() => controller.abort());
  const outcomes = results.flatMap(result => result.outcomes);
  const scenarioCount = sumBy(results, result => result.scenarioCount);
  console.table(countBy(outcomes, identity));
  console.log(
    `${outcomes.length} doses fell due in ${scenarioCount} scenarios, with no violation.`,
  );
};

void runLongSimulation(Number(process.argv[2] ?? 1));
