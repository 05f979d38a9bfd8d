import { buildSchedule } from '../../../../test/support/builders';
import { insertDoses } from '../../../../test/support/insertHistory';
import { listCellTexts } from '../../../../test/support/reportContent';
import { startWithSchedules } from '../../../../test/support/startWithSchedules';
import { archiveMedication, pauseMedication } from '../../prescriptions/pauseCommands';
import { getMedicationListContent } from './getMedicationListContent';

const DAILY = '1 tablet · Every day at 8:00 AM';

let app: Awaited<ReturnType<typeof startWithSchedules>>;

const startWithMedication = async (scheduleFields = {}, fields = {}) => {
  app = await startWithSchedules([buildSchedule(scheduleFields)], fields);
};

const listRows = async () => listCellTexts(await getMedicationListContent(app));
const listRegimenLines = async () => (await listRows())[0][1].split('\n');
const getLastIntake = async () => (await listRows())[0][3];

it('omits an archived medication', async () => {
  await startWithMedication();
  await app.runCommand(archiveMedication, app.medication.id);

  expect(await listRows()).toEqual([]);
});

it('puts a pause before the schedule', async () => {
  await startWithMedication();
  const pause = { medicationId: app.medication.id, firstDate: '2027-03-01', lastDate: null };
  await app.runCommand(pauseMedication, pause);

  expect(await listRegimenLines()).toEqual(['Paused from Mar 1, 2027 until resumed', DAILY]);
});

it('shows a coming change after the current schedule', async () => {
  await startWithMedication();
  await app.editMedication(app.medication, { doseAmount: 2, effectiveDate: '2027-03-08' });

  expect(await listRegimenLines()).toEqual([
    DAILY,
    'From Mar 8, 2027: 2 tablets · Every day at 8:00 AM',
  ]);
});

it('shows the limits of an as-needed medication', async () => {
  await startWithMedication({ type: 'prn' }, { minGapHours: 6, maxPerDay: 4 });

  expect(await listRegimenLines()).toEqual([
    '1 tablet · As needed',
    'At least 6 h between doses',
    'At most 4 tablets a day',
  ]);
});

it('shows the current step of a taper and those that follow', async () => {
  const steps = [3, 2, 1].map(amount => ({ amount, times: ['08:00'], dayCount: 3 }));
  await startWithMedication({ type: 'taper', steps });
  await app.advanceClock('2027-03-04 06:00');

  expect(await listRegimenLines()).toEqual([
    'Taper since Mar 1, 2027, today step 2 of 3:',
    '2 tablets · Every day at 8:00 AM, through Mar 6, 2027',
    `${DAILY}, from Mar 7, 2027 through Mar 9, 2027`,
  ]);
});

it('shows the start of a counted course', async () => {
  await startWithMedication({ totalDoseCount: 7 });

  expect(await listRegimenLines()).toEqual(['Course since Mar 1, 2027:', `${DAILY}, for 7 doses`]);
});

describe.each([
  ['an end date', { endDate: '2027-03-01' }],
  ['a dose count', { totalDoseCount: 1 }],
])('a course that ended by %s', (_title, scheduleFields) => {
  beforeEach(async () => {
    await startWithMedication(scheduleFields);
    await app.takeDosesOnTime('08:00');
  });

  it('is marked as finished', async () => {
    await app.advanceClock('2027-03-02 06:00');

    expect(await listRegimenLines()).toEqual(['Finished, no more doses scheduled']);
  });

  it('is omitted 14 days after its last intake', async () => {
    await app.advanceClock('2027-03-15 12:00');

    expect(await listRows()).toEqual([]);
  });
});

describe('the last intake', () => {
  beforeEach(() => startWithMedication({}, { strength: '500 mg' }));

  it('ignores skipped doses and intakes after now', async () => {
    await insertDoses(app.database, app.medication, [{ state: 'skipped' }, { date: '2027-03-02' }]);

    expect(await getLastIntake()).toBe('None logged');
  });

  it('adds up doses that were taken together', async () => {
    await insertDoses(app.database, app.medication, [{ date: '2027-02-28' }, {}, { amount: 2 }]);

    expect(await getLastIntake()).toBe('Mar 1, 2027\n5:00 AM · 3 tablets');
  });

  it('names its strength where that has changed since', async () => {
    await app.takeDosesOnTime('08:00');
    await app.editMedication(app.medication, { strength: '850 mg' });

    expect(await getLastIntake()).toBe('Mar 1, 2027\n8:00 AM · 1 tablet\nMetformin 500 mg');
  });

  it('gives its UTC offset where that differs from the offset of the device', async () => {
    const intake = { actedAt: Date.parse('2027-02-27T18:00Z'), utcOffsetMinutes: 570 };
    await insertDoses(app.database, app.medication, [intake]);

    expect(await getLastIntake()).toBe('Feb 28, 2027\n3:30 AM · 1 tablet\nUTC+09:30');
  });
});
