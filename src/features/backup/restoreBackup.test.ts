import { setTimeZone } from '../../../test/setup/timeZone';
import { POPULATED_TIME, startPopulatedApp } from '../../../test/support/addEveryRecordKind';
import {
  createBackupText,
  dumpRecords,
  readBackupText,
  restoreBackupText,
  restoreOnNewDevice,
  type TestApp,
} from '../../../test/support/backupHelpers';
import { buildSchedule, parseLocalTime } from '../../../test/support/builders';
import { formatLocalTime, startTestApp } from '../../../test/support/startTestApp';
import { getStreak } from '../insights/streak';
import { upsertNote } from '../notes/noteCommands';
import { isOnboardingComplete } from '../profile/onboarding';
import { getThemePreference } from '../profile/themePreference';
import { restoreBackup } from './restoreBackup';

const listReminderTimes = async ({ notifier }: TestApp): Promise<string[]> =>
  (await notifier.listScheduled())
    .filter(({ id }) => id.startsWith('reminder:'))
    .map(({ at }) => formatLocalTime(at))
    .sort();

/** Backs up one daily 08:00 medication at 06:00 on March 1. */
const createDailyBackupText = async (totalDoseCount: number | null = null): Promise<string> => {
  const app = await startTestApp();
  await app.addMedication({ schedules: [buildSchedule({ totalDoseCount })] });
  return createBackupText(app);
};

describe('a backup with every kind of record', () => {
  let source: TestApp;
  let target: TestApp;

  beforeAll(async () => {
    source = await startPopulatedApp();
    target = await startTestApp({ now: POPULATED_TIME });
    await target.addMedication({ name: 'Replaced' });
    await restoreBackupText(target, await createBackupText(source));
  });

  it('replaces the current records', () => {
    expect(dumpRecords(target)).toEqual(dumpRecords(source));
  });

  it('replaces the scheduled notifications', async () => {
    expect(new Set(await target.notifier.listScheduled())).toEqual(
      new Set(await source.notifier.listScheduled()),
    );
  });

  it('leaves every index and trigger in place', () => {
    const listDefinitions = ({ sqlJsHandle }: TestApp) =>
      sqlJsHandle.exec('select sql from sqlite_master order by name');

    expect(listDefinitions(target)).toEqual(listDefinitions(source));
  });

  it('rebuilds the streak', async () => {
    expect(await getStreak(target.database)).toMatchObject({ current: 1, best: 1 });
  });

  it('applies its theme', async () => {
    expect(await getThemePreference(target.services)).toBe('dark');
  });
});

it('keeps onboarding complete when the backup has no accepted disclaimer', async () => {
  const app = await startPopulatedApp();

  await restoreBackupText(app, await createDailyBackupText());

  expect(await isOnboardingComplete(app.services)).toBe(true);
});

describe('a backup that is 30 days old', () => {
  const RESTORE_TIME = '2027-03-31 06:00';

  it('adds no missed dose', async () => {
    const app = await restoreOnNewDevice(await createDailyBackupText(), RESTORE_TIME);

    expect(await app.listDoses('missed')).toEqual([]);
  });

  it('counts the doses since then toward a course', async () => {
    const app = await restoreOnNewDevice(await createDailyBackupText(32), RESTORE_TIME);

    expect(await listReminderTimes(app)).toEqual(['2027-03-31 08:00', '2027-04-01 08:00']);
  });

  it('records a dose that elapses after the restore as missed', async () => {
    const app = await restoreOnNewDevice(await createDailyBackupText(), RESTORE_TIME);

    await app.advanceClock('2027-03-31 12:00');

    expect(await app.listDoseTimes('missed')).toEqual(['2027-03-31 08:00']);
  });
});

describe('a clock at 1970', () => {
  const NOW = '2027-03-03 12:00';
  let source: TestApp;

  beforeEach(async () => {
    source = await startTestApp();
    await source.addMedication();
    await source.takeDosesOnTime('2027-03-01 08:00', '2027-03-03 08:00');
  });

  it('changes no history when the backup is made', async () => {
    source.clock.setNow(0);
    await source.runtime.syncAppState();

    const app = await restoreOnNewDevice(await createBackupText(source), NOW);

    expect(await app.listDoseTimes('missed')).toEqual(['2027-03-02 08:00']);
  });

  it('changes no history when the backup is restored', async () => {
    const app = await restoreOnNewDevice(await createBackupText(source), '1970-01-01 00:00');

    app.clock.setNow(parseLocalTime('2027-03-20 12:00'));
    await app.runtime.syncAppState();

    expect(await app.listDoseTimes('missed')).toEqual(['2027-03-02 08:00']);
  });
});

it('displays the reminder of a due dose that only the other device had scheduled', async () => {
  const app = await restoreOnNewDevice(await createDailyBackupText(), '08:10');

  expect(app.listDeliveryTimes()).toEqual(['2027-03-01 08:10']);
});

describe('the refill notification', () => {
  const restoreWithStock = async (stockCount: number) => {
    const source = await startTestApp();
    await source.addMedication({ stockCount, refillThreshold: 5 });
    return restoreOnNewDevice(await createBackupText(source));
  };

  it('is not repeated for stock that was low in the backup', async () => {
    const app = await restoreWithStock(5);

    expect(app.notifier.deliveries).toEqual([]);
  });

  it('is sent when the stock becomes low after the restore', async () => {
    const app = await restoreWithStock(6);

    await app.takeDose('08:00');

    expect(app.notifier.deliveries).toHaveLength(1);
  });
});

it('moves the pending doses to the time zone of this device', async () => {
  const text = await createDailyBackupText();
  setTimeZone('Asia/Tokyo');

  const app = await restoreOnNewDevice(text, '2027-03-03 06:00');

  expect((await listReminderTimes(app)).slice(0, 2)).toEqual([
    '2027-03-03 08:00',
    '2027-03-04 08:00',
  ]);
});

it('reminds from today when the clock of the other device was a year ahead', async () => {
  const source = await startTestApp({ now: '2028-03-01 06:00' });
  await source.addMedication();

  const app = await restoreOnNewDevice(await createBackupText(source));

  expect((await listReminderTimes(app))[0]).toBe('2027-03-01 08:00');
});

it('schedules the reminders when the theme flag cannot be written', async () => {
  const app = await startTestApp();
  jest.spyOn(app.flagStorage, 'setFlag').mockRejectedValue(new Error('ENOSPC'));

  await restoreBackupText(app, await createDailyBackupText());

  expect((await listReminderTimes(app))[0]).toBe('2027-03-01 08:00');
});

it('yields to the event loop after each progress report', async () => {
  const app = await startPopulatedApp();
  const backup = await readBackupText(await createBackupText(app));
  const renderedPercents: number[] = [];

  await restoreBackup(app, {
    backup,
    onProgress: percent => setTimeout(() => renderedPercents.push(percent), 0),
  });

  expect(renderedPercents.length).toBeGreaterThan(1);
  expect(renderedPercents.at(-1)).toBe(100);
});

it.each([
  `O'Brien's "night" pill'); drop table medication; --`,
  '100% _ \\ \\u0041 ${name} {{name}}',
  '<b>bold</b> &amp; </script>',
  '"}],"version":2,\r\n\t\u2028',
  '💊👩‍⚕️',
  '\u202Eאקמול دواء',
])('keeps %j as text', async text => {
  const source = await startTestApp();
  await source.addMedication({ name: text, strength: text, instructions: text });
  await upsertNote(
    source.database,
    { id: 'note', type: 'symptom', text, mood: null },
    source.clock.getNow(),
  );

  const records = dumpRecords(await restoreOnNewDevice(await createBackupText(source)));

  expect(records).toMatchObject({
    medication: [{ instructions: text }],
    regimen: [{ name: text, strength: text }],
    note: [{ text }],
  });
});
