import { snoozeDoses } from '../../../src/features/doses/commands/stateCommands';
import {
  archiveMedication,
  pauseMedication,
  resumeMedication,
  undoPauseChange,
} from '../../../src/features/prescriptions/pauseCommands';
import { buildSchedule } from '../../support/builders';
import { startWithSchedules } from '../../support/startWithSchedules';

const startApp = async (schedule = buildSchedule()) => {
  const app = await startWithSchedules([schedule]);
  const addPause = (firstDate: string, lastDate: string | null) =>
    app.runCommand(pauseMedication, { medicationId: app.medication.id, firstDate, lastDate });
  return { ...app, addPause };
};

it('resumes by itself after the last paused day', async () => {
  const app = await startApp();
  await app.addPause('2027-03-02', '2027-03-06');
  expect(await app.listNextTimes(2)).toEqual(['2027-03-01 08:00', '2027-03-07 08:00']);
});

it('asks for nothing during a pause without an end', async () => {
  const app = await startApp();
  await app.addPause('2027-03-01', null);
  expect(await app.listNextTimes(1)).toEqual([]);
});

it('counts no miss up to the moment of resuming', async () => {
  const app = await startApp();
  const { pauseId } = await app.addPause('2027-03-01', null);
  await app.advanceClock('2027-03-05 15:00');
  await app.runCommand(resumeMedication, pauseId);
  expect(await app.listDoseTimes('missed')).toEqual([]);
  expect(await app.listNextTimes(1)).toEqual(['2027-03-06 08:00']);
});

it('keeps the dates of a cycle', async () => {
  const app = await startApp(buildSchedule({ type: 'cycle', cycleOnDays: 3, cycleOffDays: 4 }));
  await app.addPause('2027-03-01', '2027-03-02');
  expect(await app.listNextTimes(2)).toEqual(['2027-03-03 08:00', '2027-03-08 08:00']);
});

it('removes the misses that a pause in the past covers', async () => {
  const app = await startApp();
  await app.advanceClock('2027-03-09 15:00');
  await app.addPause('2027-03-02', '2027-03-08');
  expect(await app.listDoseTimes('missed')).toEqual(['2027-03-01 08:00', '2027-03-09 08:00']);
});

it('brings those misses back when the pause is undone', async () => {
  const app = await startApp();
  await app.advanceClock('2027-03-09 15:00');
  const expectedDoses = await app.listDoses('missed');
  await app.runCommand(undoPauseChange, await app.addPause('2027-03-02', '2027-03-08'));
  expect(await app.listDoses('missed')).toEqual(expectedDoses);
});

it('keeps the earlier misses of the day on which a medication is archived', async () => {
  const app = await startApp();
  await app.advanceClock('15:00');
  await app.runCommand(archiveMedication, app.medication.id);
  expect(await app.listDoseTimes('missed')).toEqual(['2027-03-01 08:00']);
});

it('brings a snoozed dose back when archiving is undone', async () => {
  const app = await startApp();
  await app.advanceClock('08:00');
  await app.runCommand(snoozeDoses, { doseIds: [(await app.getDose('08:00')).id] });
  await app.runCommand(undoPauseChange, await app.runCommand(archiveMedication, app.medication.id));
  expect(await app.listNextTimes(1)).toEqual(['2027-03-01 08:10']);
});
