// Usage: npm run simulate [-- FIRST_SEED]
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { mergeWith, range, sum } from 'es-toolkit';

const MIN_DOSE_COUNT = 100_000;
// The time zone belongs to a process, so scenarios run in parallel only in separate processes.
const SHARD_COUNT = 4;
const SEEDS_PER_SHARD = 10_000;

type OutcomeCounts = Record<string, number>;

const startShard = async (firstSeed: number, signal: AbortSignal): Promise<OutcomeCounts> => {
  const shardArguments = [firstSeed, MIN_DOSE_COUNT / SHARD_COUNT].map(String);
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [...process.execArgv, path.join(__dirname, 'runShard.ts'), ...shardArguments],
    { signal },
  );
  return JSON.parse(stdout);
};

const runLongSimulation = async (firstSeed: number) => {
  const controller = new AbortController();
  const shardCounts = await Promise.all(
    range(SHARD_COUNT).map(index =>
      startShard(firstSeed + index * SEEDS_PER_SHARD, controller.signal),
    ),
  ).finally(() => controller.abort());
  const totalCounts = shardCounts.reduce((totals, counts) =>
    mergeWith(totals, counts, (total = 0, count) => total + count),
  );
  console.table(totalCounts);
  console.log(`${sum(Object.values(totalCounts))} doses fell due. No property was violated.`);
};

void runLongSimulation(Number(process.argv[2] ?? 1));
