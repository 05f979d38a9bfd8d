import {
  buildIntervalSchedule,
  buildSchedule,
  parseLocalTime,
} from '../../../test/support/builders';
import { startWithSchedules } from '../../../test/support/startWithSchedules';
import { pauseMedication } from './pauseCommands';
import { previewPause, proposePause } from './previewPause';

const startApp = async (schedule = buildSchedule({ times: ['08:00', '20:00'] })) => {
  const app = await startWithSchedules([schedule]);
  const getPreview = (firstDate: string, lastDate: string | null, id?: string) =>
    previewPause(app.services, { id, medicationId: app.medication.id, firstDate, lastDate });
  const savePause = (firstDate: string, lastDate: string | null) =>
    app.runCommand(pauseMedication, { medicationId: app.medication.id, firstDate, lastDate });
  return { ...app, getPreview, savePause };
};

it('names the last intake when the pause starts today', async () => {
  const app = await startApp();
  await app.takeDosesOnTime('08:00');

  expect((await app.getPreview('2027-03-01', '2027-03-05')).adjacentDoses).toEqual({
    lastDose: { instant: parseLocalTime('08:00'), isTaken: true },
    nextDoseAt: parseLocalTime('2027-03-06 08:00'),
  });
});

it('names the last pending dose before a coming pause without an end', async () => {
  const app = await startApp();

  expect((await app.getPreview('2027-03-20', null)).adjacentDoses).toEqual({
    lastDose: { instant: parseLocalTime('2027-03-19 20:00'), isTaken: false },
    nextDoseAt: null,
  });
});

it.each([
  ['weekdays', buildSchedule({ type: 'weekdays', weekdays: [1, 3] })],
  ['a counted course', buildSchedule({ totalDoseCount: 3 })],
  ['an interval', buildIntervalSchedule(7, '2027-03-01 08:00', { countsFromLastDose: true })],
])('announces the next dose that saving produces for %s', async (_, schedule) => {
  const app = await startApp(schedule);
  await app.takeDosesOnTime('08:00');
  const { adjacentDoses } = await app.getPreview('2027-03-01', '2027-03-05');

  await app.savePause('2027-03-01', '2027-03-05');

  expect(await app.listNextDoses(1)).toMatchObject([{ dueAt: adjacentDoses?.nextDoseAt }]);
});

it('replaces the dates of the pause that is being changed', async () => {
  const app = await startApp();
  const { pauseId } = await app.savePause('2027-03-01', null);

  const { adjacentDoses } = await app.getPreview('2027-03-01', '2027-03-02', pauseId);

  expect(adjacentDoses?.nextDoseAt).toBe(parseLocalTime('2027-03-03 08:00'));
});

it('counts the missed doses that a past pause removes', async () => {
  const app = await startApp();
  await app.advanceClock('2027-03-05 06:00');

  expect(await app.getPreview('2027-03-02', '2027-03-03')).toEqual({
    adjacentDoses: null,
    removedMissCount: 4,
  });
});

it('projects no doses for a pause that starts over a year ahead', async () => {
  const app = await startApp();

  expect((await app.getPreview('2099-01-01', null)).adjacentDoses).toBeNull();
});

it.each([
  [['08:00'], '2027-03-01'],
  [['08:00', '20:00'], '2027-03-02'],
])('after the doses at %j, proposes to start on %s', async (takenTimes, firstDate) => {
  const app = await startApp();
  await app.takeDosesOnTime(...takenTimes);

  expect(await proposePause(app.services, app.medication.id)).toMatchObject({ firstDate });
});
