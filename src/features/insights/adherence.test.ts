import { insertDoses } from '../../../test/support/insertHistory';
import { startTestApp } from '../../../test/support/startTestApp';
import { countDoses, countDosesByDay, countDosesByMedication, formatAdherence } from './adherence';

const RANGE = { firstDate: '2027-02-01', lastDate: '2027-02-28' };

const countInsertedDoses = async doses => {
  const app = await startTestApp();
  await insertDoses(app.database, await app.addMedication(), doses);
  return countDoses(app.database, RANGE);
};

it.each([
  [{ taken: 8, skipped: 1, missed: 1 }, '80%'],
  [{ taken: 999, skipped: 0, missed: 1 }, '99%'],
  [{ taken: 29, skipped: 71, missed: 0 }, '29%'],
  [{ taken: 0, skipped: 0, missed: 3 }, '0%'],
  [{ taken: 0, skipped: 0, missed: 0 }, '–'],
])('formats %j as %s', (counts, expected) => {
  expect(formatAdherence(counts)).toBe(expected);
});

it('includes both bounds of the range and nothing outside them', async () => {
  const counts = await countInsertedDoses([
    { date: '2027-01-31' },
    { date: '2027-02-01', state: 'skipped' },
    { date: '2027-02-28', state: 'missed' },
    { date: '2027-03-01' },
  ]);

  expect(counts).toEqual({ taken: 0, skipped: 1, missed: 1 });
});

it('counts no pending, unknown or unscheduled dose', async () => {
  const counts = await countInsertedDoses([
    { date: '2027-02-10', state: 'pending' },
    { date: '2027-02-10', state: 'unknown' },
    { date: '2027-02-10', scheduledAt: null },
  ]);

  expect(counts).toEqual({ taken: 0, skipped: 0, missed: 0 });
});

it('counts by day, and omits a day without a counted dose', async () => {
  const app = await startTestApp();
  await insertDoses(app.database, await app.addMedication(), [
    { date: '2027-02-10' },
    { date: '2027-02-10', state: 'missed' },
    { date: '2027-02-11', state: 'unknown' },
  ]);

  expect(await countDosesByDay(app.database, RANGE)).toEqual([
    { date: '2027-02-10', taken: 1, skipped: 0, missed: 1 },
  ]);
});

it('counts a medication under the name that it had in the range', async () => {
  const app = await startTestApp();
  const medication = await app.addMedication({ name: 'Lisinopril' });
  await insertDoses(app.database, medication, [{ date: '2027-02-10' }]);
  await app.advanceClock('07:00');

  await app.editMedication(medication, { name: 'Losartan' });

  expect(await countDosesByMedication(app.database, RANGE)).toMatchObject([
    { medicationId: medication.id, name: 'Lisinopril', taken: 1 },
  ]);
});
