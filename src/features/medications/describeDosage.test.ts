import { buildMedication, buildSchedule, DEFAULT_DATE } from '../../../test/support/builders';
import { startWithSchedules } from '../../../test/support/startWithSchedules';
import {
  describeComingChange,
  describeDosage,
  describeRegimenChange,
  summarizeDosage,
} from './describeDosage';

it('describes each schedule with its own amount', () => {
  const schedules = [buildSchedule(), buildSchedule({ times: ['20:00'], amount: 2 })];

  expect(describeDosage(buildMedication({ schedules }), DEFAULT_DATE)).toEqual([
    '1 tablet · Every day at 8:00 AM',
    '2 tablets · Every day at 8:00 PM',
  ]);
});

it('describes the current and the coming steps of a taper with their dates', () => {
  const steps = [4, 3, 2, 1].map(amount => ({
    amount,
    times: ['08:00'],
    dayCount: amount === 1 ? null : 3,
  }));
  const medication = buildMedication({ schedules: [buildSchedule({ type: 'taper', steps })] });

  expect(describeDosage(medication, '2027-03-04')).toEqual([
    '3 tablets · Every day at 8:00 AM, through Sat, Mar 6',
    '2 tablets · Every day at 8:00 AM, from Sun, Mar 7 through Tue, Mar 9',
    '1 tablet · Every day at 8:00 AM, from Wed, Mar 10',
  ]);
});

it.each([
  [
    '2027-03-03',
    ['2 tablets · Every day at 8:00 AM, through Wed, Mar 3', 'Taper step 1 of 2, then 1 tablet'],
  ],
  ['2027-03-04', ['1 tablet · Every day at 8:00 AM, through Sat, Mar 6', 'Last step of the taper']],
  ['2027-03-07', []],
])('summarizes a taper on %s', (today, expected) => {
  const steps = [2, 1].map(amount => ({ amount, times: ['08:00'], dayCount: 3 }));
  const medication = buildMedication({ schedules: [buildSchedule({ type: 'taper', steps })] });

  expect(summarizeDosage(medication, today)).toEqual(expected);
});

it.each([
  [{ strength: '850 mg' }, ['Metformin 850 mg']],
  [{ doseAmount: 2 }, ['2 tablets · Every day at 8:00 AM']],
  [{ minGapHours: 1.5 }, ['At least 1 h 30 min between doses', 'At most 4 tablets a day']],
  [{ maxPerDay: null }, ['No limits']],
  [{ schedules: [buildSchedule({ endDate: '2027-03-02' })] }, ['No more doses']],
])('describes only what the change %j affects', (changes, expected) => {
  const previous = buildMedication({ maxPerDay: 4 });
  const next = { ...previous, ...changes };

  expect(describeRegimenChange({ previous, next }, '2027-03-08')).toEqual(expected);
});

it('describes a coming change with its date', async () => {
  const app = await startWithSchedules([buildSchedule()]);
  await app.editMedication(app.medication, { doseAmount: 2, effectiveDate: '2027-03-08' });
  const { medication } = await app.getFacts();

  expect(describeComingChange(medication, DEFAULT_DATE)).toBe(
    'From Mon, Mar 8: 2 tablets · Every day at 8:00 AM',
  );
});
