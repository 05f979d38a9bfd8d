import { selectNamedDoses } from '../../src/features/doses/doseRows';
import { restoreMedication } from '../../src/features/prescriptions/pauseCommands';
import { getProfile } from '../../src/features/profile/profile';
import { migrateDatabase } from '../../src/shared/database/migrateDatabase';
import { setTimeZone } from '../setup/timeZone';
import {
  dumpTables,
  loadDatabaseDump,
  openFixture,
  readFixture,
  type TestApp,
} from '../support/backupHelpers';
import { parseLocalTime } from '../support/builders';
import { formatLocalTime, startTestApp } from '../support/startTestApp';
import { failStatements } from '../support/statementHooks';

// Version 1 wrote the "edited" fixtures in Berlin at this time, after three days in New York.
const FIXTURE_TIME = '2027-03-05 14:10';

let app: TestApp;

beforeEach(() => setTimeZone('Europe/Berlin'));

const listDoses = (medicationId: string, state: string) =>
  selectNamedDoses(app.database)
    .where('doseEvent.medicationId', '=', medicationId)
    .where('state', '=', state)
    .orderBy('scheduledAt')
    .execute();

const listTimes = async (medicationId: string, state: string) =>
  (await listDoses(medicationId, state)).map(dose => formatLocalTime(dose.scheduledAt));

describe.each(['database-v1-edited.sql', 'backup-v1-edited.json'])('%s', fileName => {
  beforeEach(async () => {
    app = await openFixture(fileName, FIXTURE_TIME);
  });

  it('has only the missed dose that version 1 had, although an edit removed its time', async () => {
    expect(await app.listDoseTimes('missed')).toEqual(['2027-03-04 20:00']);
  });

  it('keeps the strength that each dose had', async () => {
    const doses = await listDoses('lisinopril', 'taken');

    expect(doses.map(dose => dose.strength)).toEqual(['10 mg', '10 mg', '10 mg', '20 mg', '20 mg']);
  });

  it('recovers the UTC offset of each dose, also of one whose time was moved later', async () => {
    const doses = await listDoses('lisinopril', 'taken');

    expect(doses.map(dose => dose.utcOffsetMinutes)).toEqual([-300, -300, -300, 60, 60]);
  });

  it('gives each note the UTC offset of the doses around it', () => {
    expect(dumpTables(app).note).toMatchObject([
      { id: 'berlin', utcOffsetMinutes: 60 },
      { id: 'new-york', utcOffsetMinutes: -300 },
    ]);
  });

  it.each([
    ['was added after its first two times', 'amoxicillin', '2027-03-07 20:00'],
    ['went from two times a day to one', 'cefalexin', '2027-03-09 08:00'],
    ['has finished', 'azithromycin', undefined],
  ])(
    'keeps the last coming dose of a counted course that %s',
    async (_, medicationId, expectedTime) => {
      expect((await listTimes(medicationId, 'pending')).at(-1)).toBe(expectedTime);
    },
  );

  it('continues a taper of several schedules', async () => {
    const doses = await listDoses('prednisone', 'pending');

    expect(doses.map(dose => dose.amount)).toEqual([2, 1, 1, 1]);
  });

  it('keeps a time optional that had passed when it was added', async () => {
    const [dose] = await listDoses('vitamin', 'pending');

    expect(dose).toMatchObject({ date: '2027-03-05', isOptional: 1 });
  });

  it('asks for no dose of an archived medication', async () => {
    expect(await listTimes('iron', 'pending')).toEqual([]);
  });

  it('adds no missed dose when the archived medication is restored', async () => {
    await app.runCommand(restoreMedication, 'iron');

    expect(await listTimes('iron', 'missed')).toEqual([]);
  });

  it('withholds the variability of an uneven pulse', () => {
    expect(dumpTables(app).reading).toMatchObject([
      { bpm: 78, rmssdMs: null, sdnnMs: null, variabilityIssue: 'unevenPulse' },
    ]);
  });

  it('keeps repeated reminders off', async () => {
    expect(await getProfile(app.database)).toMatchObject({ repeatMinutes: null });
  });
});

describe('the first launch after the update', () => {
  const startOnVersion1 = async (now: string, statement = '') => {
    app = await startTestApp({ now });
    loadDatabaseDump(app, readFixture('database-v1-edited.sql') + statement);
  };

  it('records the doses since the last launch as missed', async () => {
    app = await openFixture('database-v1-edited.sql', '2027-03-25 12:00');

    expect(await listTimes('lisinopril', 'missed')).toHaveLength(20);
  });

  it('changes no history when its clock is at 1970', async () => {
    app = await openFixture('database-v1-edited.sql', '1970-01-01 01:00');

    app.clock.setNow(parseLocalTime(FIXTURE_TIME));
    await app.runtime.syncAppState();

    expect(await app.listDoseTimes('missed')).toEqual(['2027-03-04 20:00']);
  });

  it('continues from the last dose when it is in another time zone', async () => {
    setTimeZone('America/New_York');

    app = await openFixture('database-v1-edited.sql', '2027-03-05 08:10');

    expect((await listTimes('lisinopril', 'pending'))[0]).toBe('2027-03-06 09:00');
  });

  it('applies a save that no sync of version 1 followed', async () => {
    await startOnVersion1(
      FIXTURE_TIME,
      `update schedule set times = '["09:00","12:00","21:00"]' where id = 'lisinopril';
       update medication set dosesInvalidatedAt = ${parseLocalTime(FIXTURE_TIME)} where id = 'lisinopril';`,
    );

    await migrateDatabase(app.database);
    await app.runtime.syncAppState();

    expect((await listDoses('lisinopril', 'pending')).slice(0, 2)).toMatchObject([
      { id: 'lisinopril/2027-03-05T12:00', isOptional: 1 },
      { id: 'lisinopril/2027-03-05T21:00', isOptional: 0 },
    ]);
  });

  describe('with a first dose that an edit moved across midnight into its course', () => {
    beforeEach(async () => {
      await startOnVersion1(
        FIXTURE_TIME,
        "update doseEvent set date = '2027-02-28' where id = 'amoxicillin/2027-03-01T20:00';",
      );
      await migrateDatabase(app.database);
      await app.runtime.syncAppState();
    });

    it('keeps that dose as taken', async () => {
      expect(await listTimes('amoxicillin', 'taken')).toHaveLength(11);
    });

    it('keeps the last dose of the course', async () => {
      expect((await listTimes('amoxicillin', 'pending')).at(-1)).toBe('2027-03-07 20:00');
    });
  });

  it('leaves version 1 whole when the migration fails', async () => {
    await startOnVersion1(FIXTURE_TIME);
    const expectedTables = dumpTables(app);
    failStatements(app, 'create trigger');

    await expect(migrateDatabase(app.database)).rejects.toThrow('disk is full');

    expect(dumpTables(app)).toEqual(expectedTables);
  });
});

describe('a backup that version 1 made at 1970, with an intake in 1899 and an end in 9999', () => {
  beforeEach(async () => {
    setTimeZone('America/New_York');
    app = await openFixture('backup-v1-extreme-dates.json', '2027-03-05 06:00');
  });

  it('has both intakes', async () => {
    const doses = await app.listDoses('taken');

    expect(doses.map(dose => dose.date)).toEqual(['1899-12-31', '2027-03-01']);
  });

  it('asks for the next dose', async () => {
    expect((await app.listDoseTimes('pending'))[0]).toBe('2027-03-05 08:00');
  });
});
