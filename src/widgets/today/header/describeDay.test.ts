import { buildSchedule } from '../../../../test/support/builders';
import { startWithSchedules } from '../../../../test/support/startWithSchedules';
import { takeUnscheduledDose } from '../../../features/doses/commands/takeCommands';
import { getDayOverview } from '../../../features/doses/day/dayOverview';
import { toCalendarDate } from '../../../shared/time/calendarDate';
import { describeDay } from './describeDay';

const getDescription = async ({ services, clock }, date = toCalendarDate(clock.getNow())) =>
  describeDay(await getDayOverview(services, date), clock.getNow());

it.each([
  ['06:40', 'In 1 h 20 min', 'Next: Metformin 500 mg'],
  ['08:00', 'Due now', 'Metformin 500 mg'],
  ['10:00', '1 dose missed', 'Metformin 500 mg'],
  ['20:00', 'Due now', '2 medications'],
  ['23:00', '3 doses missed', '2 medications'],
  ['2027-03-02 07:00', '1 dose missed', 'Aspirin'],
])('at %s says "%s"', async (time, headline, detail) => {
  const app = await startWithSchedules([buildSchedule({ times: ['08:00', '20:00'] })], {
    strength: '500 mg',
  });
  await app.addMedication({ name: 'Aspirin', schedules: [buildSchedule({ times: ['20:00'] })] });
  await app.advanceClock(time);

  expect(await getDescription(app)).toEqual({ headline, detail });
});

it('names a next dose that is past the stored days', async () => {
  const app = await startWithSchedules([buildSchedule({ startDate: '2027-04-01' })]);
  expect((await getDescription(app)).headline).toBe('Thu, Apr 1 at 8:00 AM');
});

it('does not call a dose due that the minimum gap leaves without a reminder', async () => {
  const app = await startWithSchedules([buildSchedule({ times: ['08:00', '12:00'] })], {
    now: '07:30',
    minGapHours: 4,
  });
  await app.runCommand(takeUnscheduledDose, { medicationId: app.medication.id });
  await app.advanceClock('08:00');

  expect((await getDescription(app)).headline).toBe('In 4 h');
});

it('counts the taken doses of a past day', async () => {
  const app = await startWithSchedules([buildSchedule({ times: ['08:00', '20:00'] })]);
  await app.takeDosesOnTime('08:00');
  await app.advanceClock('2027-03-02 07:00');

  expect(await getDescription(app, '2027-03-01')).toEqual({
    headline: 'Yesterday, Mar 1',
    detail: '1 of 2 taken',
  });
});
