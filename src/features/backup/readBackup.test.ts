import { isPlainObject, range } from 'es-toolkit';

import { readBackupText, readFixture } from '../../../test/support/backupHelpers';
import { editBackupFixture } from '../../../test/support/editBackupFixture';

const expectRejection = (text: string, reason: string) =>
  expect(readBackupText(text)).rejects.toMatchObject({ reason });

it.each(['%PDF-1.7', 'null', '[]', '{"version":1}', '{"format":"other","name":"dosebeat-backup"}'])(
  'rejects %s as an unknown format',
  text => expectRejection(text, 'unknownFormat'),
);

it('rejects a newer version, whatever its content', () =>
  expectRejection('{"format":"dosebeat-backup","version":3}', 'newerVersion'));

describe.each(['backup-v1.json', 'backup-v2.json'])('%s', fileName => {
  const readEditedFixture = (valueByPath: Record<string, unknown>) =>
    readBackupText(editBackupFixture(fileName, valueByPath));

  it.each([
    ['file.createdAt', 9e15],
    ['file.doseEvent', undefined],
    ['file.profile.snoozeMinutes', 0],
    ['file.profile.theme', 'sepia'],
    ['file.reading.0.bpm', 72.5],
    ['file.reading.0.beatIntervalsMs', '[820,'],
    ['nausea.mood', 6],
    ['nausea.date', '2027-02-30'],
    ['metformin.form', 'potion'],
    ['metformin.stockCount', -1],
    ['taken.shared.state', 'lost'],
    ['taken.shared.amount', -1],
    ['missed.columns.actedAt', [null, null]],
    ['missed.columns.scheduledAt', [9e15]],
    ['missed.columns.id', ['2027-03-02 00:00']],
  ])('rejects %s = %j as an invalid value', (path, value) =>
    expectRejection(editBackupFixture(fileName, { [path]: value }), 'invalidValue'),
  );

  it('accepts a stock above the limit of the editor, which refills can reach', async () => {
    await expect(readEditedFixture({ 'metformin.stockCount': 3_000_000 })).resolves.toBeDefined();
  });

  it('ignores unknown keys', async () => {
    const backup = await readEditedFixture({
      'file.extra': [],
      'metformin.extra': 1,
      'taken.shared.extra': 1,
      'taken.columns.extra': [],
    });

    expect(backup).toEqual(await readEditedFixture({}));
  });

  it('gives missing optional keys their defaults', async () => {
    const backup = await readEditedFixture({
      'file.profile.onlineLookup': undefined,
      'warfarin.stockCount': undefined,
      'missed.shared.deductedStock': undefined,
    });

    expect(backup).toEqual(await readEditedFixture({}));
  });

  it('reads the same data with a byte order mark, another layout and another key order', async () => {
    const reverseKeys = (_: string, value: unknown) =>
      isPlainObject(value) ? Object.fromEntries(Object.entries(value).reverse()) : value;
    const editedText = `\uFEFF${JSON.stringify(JSON.parse(readFixture(fileName)), reverseKeys, '\t')}\n`;

    const backup = await readBackupText(editedText.replaceAll('\n', '\r\n'));

    expect(backup).toEqual(await readEditedFixture({}));
  });
});

it.each([
  ['file.regimen.0.name', ''],
  ['file.regimen.0.schedules', '[{"id":"a","type":"daily","startDate":"2027-03-01","times":[]}]'],
  ['file.pause.0.firstDate', 'tomorrow'],
  ['file.zoneChange.0.previousUtcOffsetMinutes', 5000],
  ['file.clockRollback.0.missedDoses', '[{}]'],
])('rejects %s = %j in version 2 as an invalid value', (path, value) =>
  expectRejection(editBackupFixture('backup-v2.json', { [path]: value }), 'invalidValue'),
);

it.each([
  ['metformin.name', ''],
  ['metformin.doseAmount', 0],
  ['daily.times', '['],
  ['daily.times', '[]'],
  ['daily.times', '["24:00"]'],
  ['daily.times', '["20:00","08:00"]'],
  ['daily.times', JSON.stringify(range(10, 35).map(minute => `08:${minute}`))],
  ['daily.endDate', '2027-02-28'],
  ['daily.totalDoseCount', 0],
  ['weekdays.weekdays', '[]'],
  ['cycle.cycleOnDays', 1e9],
  ['cycle.cycleOffDays', null],
  ['interval.intervalHours', 0],
  ['interval.intervalStartAt', null],
])('rejects %s = %j in version 1 as an invalid value', (path, value) =>
  expectRejection(editBackupFixture('backup-v1.json', { [path]: value }), 'invalidValue'),
);
