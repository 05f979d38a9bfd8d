import { mapValues, range } from 'es-toolkit';

import { startPopulatedApp } from '../../../test/support/addEveryRecordKind';
import {
  createBackupText,
  dumpRecords,
  readBackupText,
  restoreBackupText,
} from '../../../test/support/backupHelpers';
import { buildSchedule, parseLocalTime } from '../../../test/support/builders';
import { insertNotes } from '../../../test/support/insertHistory';
import { startTestApp } from '../../../test/support/startTestApp';
import { deleteMedication } from '../medications/medicationCommands';
import { listMedications } from '../medications/medicationQueries';
import { MAX_BACKUP_BYTES } from './backupFormat';
import { shareBackup } from './shareBackup';

const TEN_YEAR_DOSE_COUNT = 219_000;

/** Starts an app with a year of three daily doses for each of two medications. */
const startAppWithHistory = async () => {
  const app = await startTestApp();
  for (const index of range(2)) {
    await app.addMedication({
      name: `Medication ${index}`,
      schedules: [buildSchedule({ times: ['08:00', '14:00', '20:00'] })],
    });
  }
  app.appLifecycle.setForeground(false);
  await app.notifier.cancelAll();
  app.clock.setNow(parseLocalTime('2028-03-01 06:00'));
  await app.runtime.syncDatabase();
  return app;
};

it('shares one JSON file that is named after the date', async () => {
  const app = await startTestApp();

  await shareBackup(app);

  expect(app.fileSystem.sharedFiles).toMatchObject([
    { name: 'dosebeat-backup-2027-03-01.json', mimeType: 'application/json', encoding: 'utf8' },
  ]);
});

it('writes every column of every table that a restore does not derive', async () => {
  const app = await startPopulatedApp();
  const content = JSON.parse(await createBackupText(app));
  const [{ shared, columns }] = content.doseEvent;
  const recordsByTable = { ...content, doseEvent: { ...shared, ...columns } };
  const listColumns = (records: unknown) => Object.keys([records].flat()[0]).sort();

  expect(mapValues(recordsByTable, listColumns)).toMatchObject(
    mapValues(dumpRecords(app), listColumns),
  );
});

it('refuses to write a file whose size in bytes a restore would reject', async () => {
  const app = await startTestApp();
  const threeByteCharacter = '薬';
  await insertNotes(app.database, [{ text: threeByteCharacter.repeat(MAX_BACKUP_BYTES / 3) }]);

  await expect(shareBackup(app)).rejects.toMatchObject({ reason: 'tooLarge' });

  expect(app.fileSystem.sharedFiles).toEqual([]);
});

it('leaves out a change that is made while the file is being written', async () => {
  const app = await startPopulatedApp();
  const expectedText = await createBackupText(app);
  let text = '';
  let deletion;
  app.fileSystem.shareFile = async ({ chunks }) => {
    for await (const chunk of chunks) {
      text += chunk;
      deletion ??= deleteMedication(app, 'metformin');
      await new Promise(resolve => setTimeout(resolve, 0));
    }
  };

  await shareBackup(app);
  await deletion;

  expect(text).toBe(expectedText);
});

it('releases the database before the share sheet opens', async () => {
  const app = await startPopulatedApp();
  const { shareFile } = app.fileSystem;
  let medicationsWhileSharing;
  app.fileSystem.shareFile = async file => {
    await shareFile(file);
    medicationsWhileSharing = await listMedications(app);
  };

  await shareBackup(app);

  expect(medicationsWhileSharing).toHaveLength(4);
});

it('releases the database when the file cannot be written', async () => {
  const app = await startPopulatedApp();
  app.fileSystem.shareFile = async ({ chunks }) => {
    for await (const chunk of chunks) {
      throw new Error(`ENOSPC: cannot write ${chunk.length} characters`);
    }
  };

  await expect(shareBackup(app)).rejects.toThrow('ENOSPC');

  expect(await listMedications(app)).toHaveLength(4);
});

it('writes a valid backup of an empty database', async () => {
  const app = await startTestApp();

  const backup = await readBackupText(await createBackupText(app));

  expect(backup).toMatchObject({ recordsByTable: { medication: [] }, doseGroups: [] });
});

it('keeps every dose of a history that spans several pages', async () => {
  const app = await startAppWithHistory();
  const expectedDoses = dumpRecords(app).doseEvent;

  await restoreBackupText(app, await createBackupText(app));

  expect(dumpRecords(app).doseEvent).toEqual(expectedDoses);
});

it('reports progress after each page', async () => {
  const app = await startAppWithHistory();
  const percents: number[] = [];

  await shareBackup(app, percent => percents.push(percent));

  expect(percents).toEqual([45, 91, 100]);
});

it.each([
  { layout: 'as written', indentWidth: 0, maxShare: 0.3 },
  { layout: 'indented by four spaces with CRLF', indentWidth: 4, maxShare: 0.65 },
])(
  'fits ten years of 20 medications well under the limit, $layout',
  async ({ indentWidth, maxShare }) => {
    const app = await startAppWithHistory();
    // A taken dose has a value in every column.
    app.sqlJsHandle.run("update doseEvent set state = 'taken', actedAt = scheduledAt");
    const { doseEvent } = JSON.parse(await createBackupText(app));

    const text = JSON.stringify({ doseEvent }, null, indentWidth).replaceAll('\n', '\r\n');

    const bytesPerDose = text.length / (await app.listDoses('taken')).length;
    expect(bytesPerDose * TEN_YEAR_DOSE_COUNT).toBeLessThan(maxShare * MAX_BACKUP_BYTES);
  },
);
