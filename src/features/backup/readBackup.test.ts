import { mapValues, range } from 'es-toolkit';
import { set } from 'es-toolkit/compat';

import { startPopulatedApp } from '../../../test/support/addEveryRecordKind';
import {
  createBackupText,
  readBackupText,
  type TestApp,
} from '../../../test/support/backupHelpers';
import { MAX_BACKUP_BYTES } from './backupFormat';
import { readBackup } from './readBackup';
import type { Backup } from './recordSchemas';

let app: TestApp;
let validText: string;

beforeAll(async () => {
  app = await startPopulatedApp();
  validText = await createBackupText(app);
});

/** Sets values by path. A path can also start with a record's id, or the state of a dose group. */
const editBackup = (valueByPath: Record<string, unknown>): string => {
  const content: Backup = JSON.parse(validText);
  const records = [...content.medication, ...content.schedule, ...content.note];
  const roots = {
    file: content,
    ...Object.fromEntries(records.map(record => [record.id, record])),
    ...Object.fromEntries(
      content.doseEvent.filter(group => group.idPrefix).map(group => [group.shared.state, group]),
    ),
  };
  Object.entries(valueByPath).forEach(([path, value]) => set(roots, path, value));
  return JSON.stringify(content);
};

const expectRejection = (text: string, reason: string) =>
  expect(readBackupText(app, text)).rejects.toMatchObject({ reason });

it('rejects an oversized file without reading it', async () => {
  const readText = jest.fn();

  const result = readBackup({ sizeBytes: MAX_BACKUP_BYTES + 1, readText }, app.clock.getNow());

  await expect(result).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(readText).not.toHaveBeenCalled();
});

it('rejects a file that is cut off at any length as truncated', async () => {
  for (const length of range(0, validText.trimEnd().length, 7)) {
    await expectRejection(validText.slice(0, length), 'truncated');
  }
});

it.each(['%PDF-1.7', 'null', '[]', '{"version":1}', '{"format":"other","version":1}'])(
  'rejects %s as an unknown format',
  text => expectRejection(text, 'unknownFormat'),
);

it('rejects a newer version, whatever its content', () =>
  expectRejection('{"format":"dosebeat-backup","version":2}', 'newerVersion'));

it.each([
  ['file.version', 0],
  ['file.createdAt', 9e15],
  ['file.doseEvent', undefined],
  ['file.unknownTable', []],
  ['file.profile.snoozeMinutes', 0],
  ['file.profile.theme', 'sepia'],
  ['file.reading.0.bpm', 72.5],
  ['file.reading.0.beatIntervalsMs', '[820,'],
  ['file.reading.0.zone', 6],
  ['nausea.mood', 6],
  ['nausea.date', '2027-02-30'],
  ['metformin.name', ''],
  ['metformin.form', 'potion'],
  ['metformin.doseAmount', 0],
  ['metformin.stockCount', -1],
  ['metformin.dosesGeneratedThrough', '2099-01-01'],
  ['daily.times', '[]'],
  ['daily.times', '["24:00"]'],
  ['daily.times', '["08:00:00"]'],
  ['daily.times', '["08:00","08:00"]'],
  ['daily.times', '["20:00","08:00"]'],
  ['daily.times', JSON.stringify(range(10, 35).map(minute => `08:${minute}`))],
  ['daily.endDate', '2027-02-28'],
  ['daily.endDate', '9999-12-31'],
  ['daily.totalDoseCount', 0],
  ['daily.intervalHours', 8],
  ['weekdays.weekdays', '[]'],
  ['weekdays.weekdays', '[0]'],
  ['cycle.cycleOnDays', 0],
  ['cycle.cycleOnDays', 1e9],
  ['cycle.cycleOffDays', 0],
  ['cycle.cycleOffDays', null],
  ['interval.intervalHours', 0],
  ['interval.intervalHours', 0.5],
  ['interval.intervalStartAt', null],
  ['taken.shared.state', 'lost'],
  ['taken.shared.amount', -1],
  ['taken.columns.actedAt', [0]],
  ['missed.columns.scheduledAt', [9e15]],
  ['missed.columns.id', ['daily/2027-04-01T08:00']],
])('rejects %s = %j as an invalid value', (path, value) =>
  expectRejection(editBackup({ [path]: value }), 'invalidValue'),
);

it.each<[string, Record<string, unknown>]>([
  ['a schedule of a missing medication', { 'cycle.medicationId': 'missing' }],
  [
    'a dose of a missing medication',
    { 'missed.idPrefix': '', 'missed.shared.medicationId': 'missing' },
  ],
  ['a note of a missing medication', { 'nausea.medicationId': 'missing' }],
  ['an edit of a missing medication', { 'file.unpairedEdit.0.medicationId': 'missing' }],
  ['a reading with a missing note', { 'file.reading.0.noteId': 'missing' }],
  ['a medication without a schedule', { 'prn.medicationId': 'metformin', 'prn.position': 1 }],
  ['two schedules at one position', { 'cycle.position': 0 }],
  ['a taken dose without actedAt', { 'taken.columns.actedAt.0': null }],
  ['a pending dose with actedAt', { 'pending.columns.actedAt.0': 0 }],
  [
    'a pending dose without scheduledAt',
    { 'pending.idPrefix': '', 'pending.columns.scheduledAt.0': null },
  ],
  ['a missed dose with an overdose flag', { 'missed.shared.overdoseFlag': 1 }],
  ['a skipped dose that deducted stock', { 'skipped.shared.deductedStock': 1 }],
  ['a dose whose time is far from its date', { 'pending.columns.scheduledAt.0': 0 }],
  ['a past dose with the key of a future one', { 'taken.columns.id.0': '2027-04-01T08:00' }],
  ['a dose with the key of another medication', { 'taken.shared.medicationId': 'warfarin' }],
  ['a note whose time is far from its date', { 'nausea.date': '2026-03-02' }],
  ['a reading whose time is far from its date', { 'file.reading.0.takenAt': 0 }],
])('rejects %s as inconsistent', (_, valueByPath) =>
  expectRejection(editBackup(valueByPath), 'inconsistent'),
);

it.each(['medication', 'schedule', 'unpairedEdit', 'note', 'reading', 'doseEvent'])(
  'rejects a repeated %s record as inconsistent',
  async table => {
    const content = JSON.parse(validText);
    content[table].push(content[table][0]);

    await expectRejection(JSON.stringify(content), 'inconsistent');
  },
);

it('rejects more doses on one date than the schedules of a medication can have', async () => {
  const content: Backup = JSON.parse(validText);
  const [group] = content.doseEvent.filter(({ shared }) => shared.state === 'missed');
  const columns = mapValues(group?.columns ?? {}, ([value]: unknown[]) => Array(1000).fill(value));
  const groups = range(3).map(index => ({
    ...group,
    idPrefix: `removed-${index}/`,
    columns: { ...columns, id: range(1000).map(String) },
  }));

  await expectRejection(editBackup({ 'file.doseEvent': groups }), 'inconsistent');
});

it('rejects a backup that would make the sync generate a million doses', () =>
  expectRejection(
    editBackup({ 'file.createdAt': Date.parse('1900-01-02'), 'interval.intervalHours': 1 }),
    'tooOld',
  ));

it.each([
  ['metformin.stockCount', 3_000_000],
  ['metformin.notes', 'x'.repeat(50_000)],
  ['daily.startDate', '1850-01-01'],
])('accepts a value of %s beyond the limits of the forms', async (path, value) => {
  await expect(readBackupText(app, editBackup({ [path]: value }))).resolves.toBeDefined();
});

it('reads the same data after an editor has changed the byte order mark, layout and key order', async () => {
  const reverseKeys = (_: string, value: unknown) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;
  const editedText = `\uFEFF${JSON.stringify(JSON.parse(validText), reverseKeys, '\t')}\n`;

  const backup = await readBackupText(app, editedText.replaceAll('\n', '\r\n'));

  expect(backup).toEqual(await readBackupText(app, validText));
});
