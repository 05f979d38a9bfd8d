import { readFixture, restoreOnNewDevice } from '../../../test/support/backupHelpers';
import { editBackupFixture } from '../../../test/support/editBackupFixture';

const expectInconsistency = (text: string) =>
  expect(restoreOnNewDevice(text)).rejects.toMatchObject({ reason: 'inconsistent' });

describe.each(['backup-v1.json', 'backup-v2.json'])('%s', fileName => {
  it.each<[string, Record<string, unknown>]>([
    ['a dose of a missing medication', { 'missed.shared.medicationId': 'missing' }],
    ['a note of a missing medication', { 'nausea.medicationId': 'missing' }],
    ['a reading with a missing note', { 'file.reading.0.noteId': 'missing' }],
    ['a taken dose without actedAt', { 'taken.columns.actedAt.0': null }],
    ['an unscheduled dose without actedAt', { 'unscheduled.columns.actedAt.0': null }],
    ['a missed dose with actedAt', { 'missed.columns.actedAt.0': 0 }],
    ['a missed dose without scheduledAt', { 'missed.columns.scheduledAt.0': null }],
    ['a missed dose with an overdose flag', { 'missed.shared.overdoseFlag': 1 }],
    ['a skipped dose that deducted stock', { 'skipped.shared.deductedStock': 1 }],
    ['a dose whose time is far from its date', { 'taken.columns.scheduledAt.0': 0 }],
    ['a note whose time is far from its date', { 'nausea.date': '2026-03-02' }],
    ['a reading whose time is far from its date', { 'file.reading.0.takenAt': 0 }],
  ])('rejects %s', (_, valueByPath) =>
    expectInconsistency(editBackupFixture(fileName, valueByPath)),
  );

  it.each(['medication', 'note', 'reading', 'doseEvent'])('rejects a repeated %s record', table => {
    const content = JSON.parse(readFixture(fileName));
    content[table].push(content[table][0]);

    return expectInconsistency(JSON.stringify(content));
  });
});

it.each([
  ['backup-v1.json', { 'prn.medicationId': 'metformin' }],
  ['backup-v2.json', { 'file.regimen.0.schedules': '[]' }],
])('rejects a medication without a schedule in %s', (fileName, valueByPath) =>
  expectInconsistency(editBackupFixture(fileName, valueByPath)),
);

it('rejects a schedule of a missing medication in version 1', () =>
  expectInconsistency(editBackupFixture('backup-v1.json', { 'cycle.medicationId': 'missing' })));

it('rejects a dose with the regimen of another medication', () =>
  expectInconsistency(editBackupFixture('backup-v2.json', { 'taken.shared.regimenId': 1 })));
