import { attemptAsync, isEqual } from 'es-toolkit';
import { get, set } from 'es-toolkit/compat';
import fc from 'fast-check';

import { POPULATED_TIME } from '../../../test/support/addEveryRecordKind';
import {
  createBackupText,
  dumpTables,
  readBackupText,
  readFixture,
  restoreBackupText,
} from '../../../test/support/backupHelpers';
import { startTestApp } from '../../../test/support/startTestApp';
import { BackupError } from './backupFormat';

const listPaths = (value: unknown): string[][] =>
  Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);

/** Generates copies of `text` with some characters replaced, or with one JSON value replaced. */
const createDamagedTexts = (text: string) => {
  const paths = fc.constantFrom(...listPaths(JSON.parse(text)));
  const values = fc.oneof(
    fc.constantFrom(undefined, null, 0, 1, -1, 0.5, 1e15, '', '[]', '2999-12-31'),
    fc.jsonValue({ maxDepth: 1 }),
    paths.map(path => get(JSON.parse(text), path)),
  );
  return fc.oneof(
    fc
      .tuple(
        fc.noBias(fc.nat(text.length)),
        fc.constantFrom(0, 1, 1, 40),
        fc.constantFrom('', ...'0129-e"],'),
      )
      .map(
        ([index, length, insertion]) =>
          text.slice(0, index) + insertion + text.slice(index + length),
      ),
    fc
      .tuple(paths, values)
      .map(([path, value]) => JSON.stringify(set(JSON.parse(text), path, value))),
  );
};

describe.each(['backup-v1.json', 'backup-v2.json'])('damaged copies of %s', fileName => {
  const rejections: { error: unknown; isUnchanged: boolean }[] = [];
  const restores: { syncErrors: unknown[]; nextBackupText: string }[] = [];

  beforeAll(async () => {
    const app = await startTestApp({ now: POPULATED_TIME });
    const texts = createDamagedTexts(readFixture(fileName));
    for (const text of fc.sample(texts, { seed: 20270301, numRuns: 150 })) {
      const previousTables = dumpTables(app);
      const [error] = await attemptAsync(() => restoreBackupText(app, text));
      if (error) {
        rejections.push({ error, isUnchanged: isEqual(dumpTables(app), previousTables) });
      } else {
        restores.push({
          syncErrors: app.logger.entries.splice(0),
          nextBackupText: await createBackupText(app),
        });
      }
    }
  });

  it('include rejected and restored ones', () => {
    expect(Math.min(rejections.length, restores.length)).toBeGreaterThan(10);
  });

  it('are rejected with a reason', () => {
    expect(rejections.filter(({ error }) => !(error instanceof BackupError))).toEqual([]);
  });

  it('change nothing when they are rejected', () => {
    expect(rejections.filter(({ isUnchanged }) => !isUnchanged)).toEqual([]);
  });

  it('sync without an error when they are restored', () => {
    expect(restores.flatMap(({ syncErrors }) => syncErrors)).toEqual([]);
  });

  it('give a valid next backup when they are restored', async () => {
    for (const { nextBackupText } of restores) {
      await expect(readBackupText(nextBackupText)).resolves.toBeDefined();
    }
  });
});
