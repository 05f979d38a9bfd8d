import { buildSchedule, parseLocalTime } from '../../../../test/support/builders';
import { startWithSchedules } from '../../../../test/support/startWithSchedules';
import { requestLimitReminder, undoLimitReminder } from './limitReminder';
import { undoDoseChanges } from './stateCommands';
import { takeUnscheduledDose } from './takeCommands';

/** Takes a dose at 07:00 with a gap of 4 hours, and at `time` asks for a reminder at its end. */
const requestReminderAt = async (time: string, type: 'prn' | 'daily') => {
  const app = await startWithSchedules([buildSchedule({ type })], { now: '07:00', minGapHours: 4 });
  const medicationId = app.medication.id;
  await app.runCommand(takeUnscheduledDose, { medicationId });
  await app.advanceClock(time);
  const doseId = type === 'daily' ? (await app.getDose('08:00')).id : undefined;
  const remindAt = parseLocalTime('11:00');
  return {
    app,
    reminder: await app.runCommand(requestLimitReminder, { medicationId, doseId, remindAt }),
  };
};

const takeAnyway = app =>
  app.runCommand(takeUnscheduledDose, { medicationId: app.medication.id, isWarningAccepted: true });

it.each([
  ['an as-needed dose', '08:30', 'prn'],
  ['a waiting dose before its time', '07:30', 'daily'],
  ['a waiting dose after its time', '08:30', 'daily'],
])('sounds once for %s', async (_, time, type) => {
  const { app } = await requestReminderAt(time, type);

  await app.advanceClock('11:10');

  expect(app.listDeliveryTimes()).toEqual(['2027-03-01 11:00']);
});

it('does not sound after Undo', async () => {
  const { app, reminder } = await requestReminderAt('08:30', 'prn');

  await app.runCommand(undoLimitReminder, reminder);
  await app.advanceClock('11:10');

  expect(app.listDeliveryTimes()).toEqual([]);
});

it('does not sound after another intake', async () => {
  const { app } = await requestReminderAt('08:30', 'prn');

  await takeAnyway(app);
  await app.advanceClock('13:00');

  expect(app.listDeliveryTimes()).toEqual([]);
});

it('sounds when the intake that cancelled it is undone', async () => {
  const { app } = await requestReminderAt('08:30', 'prn');
  const { changes } = await takeAnyway(app);

  await app.runCommand(undoDoseChanges, changes);
  await app.advanceClock('11:10');

  expect(app.listDeliveryTimes()).toEqual(['2027-03-01 11:00']);
});

it.each([
  ['a longer minimum gap', { minGapHours: 6 }, '2027-03-01 13:00'],
  ['a new daily maximum', { maxPerDay: 1 }, '2027-03-02 07:00'],
])('waits for %s', async (_, limits, expectedTime) => {
  const { app } = await requestReminderAt('08:30', 'prn');

  await app.editMedication(app.medication, limits);
  await app.advanceClock('2027-03-02 08:00');

  expect(app.listDeliveryTimes()).toEqual([expectedTime]);
});

it('makes a dose without a reminder due at that time', async () => {
  const app = await startWithSchedules([buildSchedule({ times: ['08:00', '13:00'] })], {
    now: '07:00',
    minGapHours: 4,
  });
  const medicationId = app.medication.id;
  await app.runCommand(takeUnscheduledDose, { medicationId });
  await app.advanceClock('08:00');
  const doseId = (await app.getDose('08:00')).id;

  await app.runCommand(requestLimitReminder, {
    medicationId,
    doseId,
    remindAt: parseLocalTime('11:00'),
  });

  expect(await app.listNextTimes(1)).toEqual(['2027-03-01 11:00']);
});
