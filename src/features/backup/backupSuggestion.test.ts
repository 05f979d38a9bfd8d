import { millisecondsInDay } from 'date-fns/constants';

import {
  createBackupText,
  restoreBackupText,
  type TestApp,
} from '../../../test/support/backupHelpers';
import { insertNotes } from '../../../test/support/insertHistory';
import { startTestApp } from '../../../test/support/startTestApp';
import { acceptDisclaimer } from '../profile/onboarding';
import { dismissBackupSuggestion, shouldSuggestBackup } from './backupSuggestion';
import { shareBackup } from './shareBackup';

let app: TestApp;

const advanceDays = (dayCount: number) =>
  app.clock.setNow(app.clock.getNow() + dayCount * millisecondsInDay);

beforeEach(async () => {
  app = await startTestApp();
  await acceptDisclaimer(app.services);
  await insertNotes(app.database, [{}]);
});

describe.each([
  ['onboarding', acceptDisclaimer],
  ['a backup', shareBackup],
  ['a dismissal', dismissBackupSuggestion],
])('after %s', (_, runCommand) => {
  it.each([
    [29, false],
    [30, true],
    [-365, true],
  ])('the suggestion %i days later is %s', async (dayCount, isExpected) => {
    advanceDays(100);
    await runCommand(app.services);

    advanceDays(dayCount);

    expect(await shouldSuggestBackup(app)).toBe(isExpected);
  });
});

it('suggests no backup without records', async () => {
  await app.database.deleteFrom('note').execute();

  advanceDays(30);

  expect(await shouldSuggestBackup(app)).toBe(false);
});

it('still suggests a backup after the share sheet is cancelled', async () => {
  advanceDays(30);
  jest.spyOn(app.fileSystem, 'shareFile').mockResolvedValue('cancelled');

  await shareBackup(app);

  expect(await shouldSuggestBackup(app)).toBe(true);
});

it('counts a restored file as the last backup', async () => {
  advanceDays(30);

  await restoreBackupText(app, await createBackupText(app));

  expect(await shouldSuggestBackup(app)).toBe(false);
});
