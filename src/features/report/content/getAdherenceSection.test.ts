import { buildSchedule, parseLocalTime } from '../../../../test/support/builders';
import { insertDoses } from '../../../../test/support/insertHistory';
import { getSectionContent, listCellTexts } from '../../../../test/support/reportContent';
import { startWithSchedules } from '../../../../test/support/startWithSchedules';
import {
  archiveMedication,
  pauseMedication,
  restoreMedication,
} from '../../prescriptions/pauseCommands';

const DAILY = '1 tablet · Every day at 8:00 AM';

let app: Awaited<ReturnType<typeof startWithSchedules>>;

const startWithLisinopril = async (scheduleFields = {}) => {
  app = await startWithSchedules([buildSchedule(scheduleFields)], {
    name: 'Lisinopril',
    strength: '10 mg',
  });
};

/** Returns each row as one string, without years. */
const listLines = async (range?) =>
  listCellTexts(await getSectionContent(app, 'adherence', range)).map(cells =>
    cells.join(' | ').replaceAll(', 2027', ''),
  );

const addPause = (firstDate, lastDate) =>
  app.runCommand(pauseMedication, { medicationId: app.medication.id, firstDate, lastDate });

describe('after two daily doses', () => {
  beforeEach(async () => {
    await startWithLisinopril();
    await app.takeDosesOnTime('2027-03-01 08:00', '2027-03-02 08:00');
  });

  describe('and a change of strength', () => {
    beforeEach(async () => {
      await app.editMedication(app.medication, { strength: '40 mg', effectiveDate: '2027-03-03' });
      await app.takeDosesOnTime('2027-03-04 08:00');
    });

    it('gives each regimen its own dates and counts', async () => {
      expect(await listLines()).toEqual([
        `Lisinopril 10 mg | ${DAILY} | Mar 1 – Mar 2 | 2 | 0 | 0 | 100%`,
        `Lisinopril 40 mg | ${DAILY} | Mar 3 – Mar 4 | 1 | 0 | 1 | 50%`,
      ]);
    });

    it('omits the new regimen from a range before the change', async () => {
      expect(await listLines({ lastDate: '2027-03-01' })).toEqual([
        `Lisinopril 10 mg | ${DAILY} | Mar 1 | 1 | 0 | 0 | 100%`,
      ]);
    });

    it('omits the old regimen from a range after the change', async () => {
      expect(await listLines({ firstDate: '2027-03-03' })).toEqual([
        expect.stringContaining('40 mg'),
      ]);
    });

    it('starts another line when the old strength returns', async () => {
      await app.editMedication(app.medication, { effectiveDate: '2027-03-05' });
      await app.takeDosesOnTime('2027-03-05 08:00');

      expect((await listLines())[2]).toBe(`Lisinopril 10 mg | ${DAILY} | Mar 5 | 1 | 0 | 0 | 100%`);
    });
  });

  it('keeps one line when only a limit changes', async () => {
    await app.editMedication(app.medication, { maxPerDay: 2 });
    await app.takeDosesOnTime('2027-03-03 08:00');

    expect(await listLines()).toEqual([
      `Lisinopril 10 mg | ${DAILY} | Mar 1 – Mar 3 | 3 | 0 | 0 | 100%`,
    ]);
  });

  it('lists a pause with its dates', async () => {
    await addPause('2027-03-03', '2027-03-05');
    await app.takeDosesOnTime('2027-03-06 08:00');

    expect(await listLines()).toEqual([
      `Lisinopril 10 mg | ${DAILY} | Mar 1 – Mar 6 | 3 | 0 | 0 | 100%`,
      'Lisinopril 10 mg | Paused | Mar 3 – Mar 5',
    ]);
  });

  it('ends the regimen at a pause that continues, and says that it continues', async () => {
    await addPause('2027-03-03', null);
    await app.advanceClock('2027-03-06 12:00');

    expect(await listLines()).toEqual([
      expect.stringContaining('| Mar 1 – Mar 2 |'),
      'Lisinopril 10 mg | Paused from Mar 3 until resumed | Mar 3 – Mar 6',
    ]);
  });

  it('lists only the pause for a range that it covers', async () => {
    await addPause('2027-03-03', null);
    await app.advanceClock('2027-03-06 12:00');

    expect(await listLines({ firstDate: '2027-03-05' })).toEqual([
      expect.stringContaining('Paused from Mar 3'),
    ]);
  });

  describe('and archiving', () => {
    beforeEach(async () => {
      await app.runCommand(archiveMedication, app.medication.id);
      await app.advanceClock('2027-03-06 06:00');
    });

    it('ends the regimen at its last dose', async () => {
      expect(await listLines()).toEqual([
        expect.stringContaining('| Mar 1 – Mar 2 |'),
        'Lisinopril 10 mg | No longer in use | Mar 2 – Mar 6',
      ]);
    });

    it('omits the medication from a later range', async () => {
      expect(await listLines({ firstDate: '2027-03-03' })).toEqual([]);
    });

    it('calls the gap a pause once the medication is restored', async () => {
      await app.runCommand(restoreMedication, app.medication.id);
      await app.takeDosesOnTime('2027-03-06 08:00');

      expect((await listLines())[1]).toBe('Lisinopril 10 mg | Paused | Mar 2 – Mar 6');
    });
  });

  describe('from database version 1', () => {
    const updateRegimen = fields => app.database.updateTable('regimen').set(fields).execute();

    it('claims no schedule before trackedFrom', async () => {
      await updateRegimen({ trackedFrom: parseLocalTime('2027-03-02 00:00') });

      expect(await listLines()).toEqual([
        'Lisinopril 10 mg | 1 tablet · Schedule not recorded | Mar 1 | 1 | 0 | 0 | 100%',
        `Lisinopril 10 mg | ${DAILY} | Mar 2 | 1 | 0 | 0 | 100%`,
      ]);
    });

    it('takes the amounts of a regimen without schedules from its doses', async () => {
      await insertDoses(app.database, app.medication, [{ amount: 2, scheduledAmount: 2 }]);
      await updateRegimen({ schedules: '[]', doseAmount: 9 });

      expect(await listLines()).toEqual([
        expect.stringContaining(
          '1 tablet to 2 tablets · Schedule not recorded | Mar 1 – Mar 2 | 3',
        ),
      ]);
    });
  });

  it('mentions unknown doses without counting them', async () => {
    await insertDoses(app.database, app.medication, [{ state: 'unknown', actedAt: null }]);

    const [{ description }] = (await getSectionContent(app, 'adherence')).sections;

    expect(description).toMatch(/^2 of 2 scheduled doses taken.*no record of 1 other dose/);
  });

  it('lists the lowest adherence first and medications without counted doses last', async () => {
    await app.addMedication({ name: 'Aspirin', schedules: [buildSchedule({ type: 'prn' })] });
    await app.addMedication({ name: 'Warfarin', schedules: [buildSchedule({ times: ['09:00'] })] });
    await app.advanceClock('2027-03-02 20:00');

    expect(await listLines()).toEqual([
      expect.stringMatching(/^Warfarin .* 0%$/),
      expect.stringMatching(/^Lisinopril .* 100%$/),
      'Aspirin | 1 tablet · As needed | Mar 2 | – | – | – | –',
    ]);
  });
});

describe.each([
  ['an end date', { endDate: '2027-03-02' }],
  ['a dose count', { totalDoseCount: 2 }],
])('a course that ended by %s', (_title, scheduleFields) => {
  beforeEach(async () => {
    await startWithLisinopril(scheduleFields);
    await app.advanceClock('2027-03-10 12:00');
  });

  it('is dated to its last dose', async () => {
    expect(await listLines()).toEqual([expect.stringContaining('| Mar 1 – Mar 2 | 0 | 0 | 2 |')]);
  });

  it('is omitted from a later range', async () => {
    expect(await listLines({ firstDate: '2027-03-03' })).toEqual([]);
  });
});

it('lists only the steps of a taper that are in the range', async () => {
  const steps = [4, 3, 2, 1].map(amount => ({ amount, times: ['08:00'], dayCount: 2 }));
  await startWithLisinopril({ type: 'taper', steps });
  await app.advanceClock('2027-03-05 12:00');

  const [line] = await listLines({ firstDate: '2027-03-03' });

  expect(line.match(/\d tablets?/g)).toEqual(['3 tablets', '2 tablets']);
});
