import {
  cancelSnooze,
  correctDoseToSkipped,
  deleteDoseEntry,
  skipDoses,
  snoozeDoses,
  undoDoseChanges,
} from '../../../src/features/doses/commands/stateCommands';
import {
  takeDose,
  takeDoses,
  takeUnscheduledDose,
} from '../../../src/features/doses/commands/takeCommands';
import { getDayOverview } from '../../../src/features/doses/day/dayOverview';
import { canTakeEarly } from '../../../src/features/doses/dose';
import { proposeExtraDose } from '../../../src/features/doses/doseReview';
import { setIntakeTime } from '../../../src/features/doses/limits/intakeTime';
import { setTimeZone } from '../../setup/timeZone';
import { createBackupText, restoreOnNewDevice } from '../../support/backupHelpers';
import { buildSchedule, parseLocalTime } from '../../support/builders';
import { startWithSchedules } from '../../support/startWithSchedules';

/** Starts with a daily 08:00 dose, and moves the clock to `time`. */
const startAt = async (time: string) => {
  const app = await startWithSchedules([buildSchedule()]);
  await app.advanceClock(time);
  const { id: doseId } = await app.getDose('08:00');
  const getState = async () => (await app.getDose('08:00')).state;
  return { ...app, doseId, doseIds: [doseId], getState };
};

it('leaves a taken dose taken when it is skipped', async () => {
  const app = await startAt('08:00');
  await app.takeDose('08:00');
  await app.runCommand(skipDoses, app.doseIds);
  expect(await app.getState()).toBe('taken');
});

it('corrects a taken dose to skipped', async () => {
  const app = await startAt('08:00');
  await app.takeDose('08:00');
  await app.runCommand(correctDoseToSkipped, app.doseId);
  expect(await app.getState()).toBe('skipped');
});

it.each([
  ['09:00', 'pending'],
  ['11:00', 'missed'],
  ['2027-03-20 11:00', 'missed'],
])('makes a dose whose entry is deleted at %s %s', async (time, expectedState) => {
  const app = await startAt('08:00');
  await app.takeDose('08:00');
  await app.advanceClock(time);
  await app.runCommand(deleteDoseEntry, app.doseId);
  expect(await app.getState()).toBe(expectedState);
});

it('does not undo a skip once the dose is taken', async () => {
  const app = await startAt('08:00');
  const changes = await app.runCommand(skipDoses, app.doseIds);
  await app.advanceClock('08:01');
  await app.takeDose('08:00');
  await app.runCommand(undoDoseChanges, changes);
  expect(await app.getState()).toBe('taken');
});

describe('a snooze', () => {
  it('makes a missed dose pending until two hours after its end', async () => {
    const app = await startAt('11:00');
    await app.runCommand(snoozeDoses, {
      doseIds: app.doseIds,
      snoozedUntil: parseLocalTime('13:00'),
    });
    await app.advanceClock('14:59');
    expect(await app.getState()).toBe('pending');
  });

  it('cannot reach the next dose', async () => {
    const app = await startAt('11:00');
    const snoozedUntil = parseLocalTime('2027-03-02 08:00');
    expect(await app.runCommand(snoozeDoses, { doseIds: app.doseIds, snoozedUntil })).toEqual([]);
  });

  it('leaves a missed dose when it is cancelled late', async () => {
    const app = await startAt('11:00');
    await app.runCommand(snoozeDoses, { doseIds: app.doseIds });
    await app.runCommand(cancelSnooze, app.doseId);
    expect(await app.getState()).toBe('missed');
  });

  it('returns to the earlier one when it is undone', async () => {
    const app = await startAt('08:00');
    await app.runCommand(snoozeDoses, { doseIds: app.doseIds });
    const changes = await app.runCommand(snoozeDoses, {
      doseIds: app.doseIds,
      snoozedUntil: parseLocalTime('13:00'),
    });
    await app.runCommand(undoDoseChanges, changes);
    expect(await app.listNextTimes(1)).toEqual(['2027-03-01 08:10']);
  });
});

describe('Take all', () => {
  it('records missed doses at their time when they were taken on time', async () => {
    const app = await startAt('15:00');
    await app.runCommand(takeDoses, { doseIds: app.doseIds, isOnTime: true });
    expect((await app.getDose('08:00')).actedAt).toBe(parseLocalTime('08:00'));
  });

  it('leaves a missed dose unlogged once the next one can be taken', async () => {
    const app = await startAt('2027-03-02 06:00');
    expect(await app.runCommand(takeDoses, { doseIds: app.doseIds })).toMatchObject({
      unloggedDoseIds: app.doseIds,
    });
  });

  it('leaves a dose unlogged that cannot be taken yet', async () => {
    const app = await startAt('15:00');
    const doseIds = [(await app.getDose('2027-03-02 08:00')).id];
    expect(await app.runCommand(takeDoses, { doseIds })).toMatchObject({
      unloggedDoseIds: doseIds,
    });
  });
});

it('offers Take early for the next dose only', async () => {
  const app = await startWithSchedules([buildSchedule({ times: ['14:00', '20:00'] })]);
  const doses = await app.listNextDoses(2);
  expect(doses.map(dose => canTakeEarly(dose, app.clock.getNow()))).toEqual([true, false]);
});

describe('an intake time', () => {
  it.each([
    ['00:30', '2027-03-02 00:30'],
    ['17:00', '2027-03-01 17:00'],
    ['16:59', '2027-03-02 16:59'],
  ])('of %s for the 23:00 dose is %s', (time, expectedTime) => {
    const scheduledAt = parseLocalTime('23:00');
    expect(setIntakeTime(scheduledAt, time, { scheduledAt, utcOffsetMinutes: null })).toBe(
      parseLocalTime(expectedTime),
    );
  });

  it.each([
    ['16:00', 'future'],
    ['2027-02-28 07:59', 'tooLongBeforeDose'],
  ])('of %s is refused as %s', async (time, expectedError) => {
    const app = await startAt('15:00');
    await expect(
      takeDose(app.services, { doseId: app.doseId, intakeAt: parseLocalTime(time) }),
    ).rejects.toThrow(expectedError);
  });
});

describe('an unscheduled dose', () => {
  it.each([
    ['tapped twice', {}, 1],
    ['typed twice', { intakeAt: Date.parse('2027-03-01T15:00Z') }, 2],
  ])('that is %s leaves the right number of entries', async (_, options, expectedCount) => {
    const app = await startAt('15:00');
    const input = { medicationId: app.medication.id, ...options };
    await app.runCommand(takeUnscheduledDose, input);
    await app.runCommand(takeUnscheduledDose, input);
    expect(await app.listDoses('taken')).toHaveLength(expectedCount);
  });

  it('is proposed with the amount of today’s step of a taper', async () => {
    const steps = [4, 3, 2, 1].map(amount => ({ amount, times: ['08:00'], dayCount: 3 }));
    const app = await startWithSchedules([buildSchedule({ type: 'taper', steps })], {
      doseAmount: 4,
    });
    await app.advanceClock('2027-03-09 23:00');
    expect((await proposeExtraDose(app.services, app.medication.id)).amount).toBe(2);
  });

  it('is proposed as the next scheduled dose first', async () => {
    const app = await startAt('15:00');
    expect((await proposeExtraDose(app.services, app.medication.id)).nextDose?.date).toBe(
      '2027-03-02',
    );
  });
});

it('snoozes for the full length in the hour that daylight saving repeats', async () => {
  setTimeZone('America/New_York');
  const app = await startWithSchedules([buildSchedule({ times: ['01:30'] })], {
    now: '2027-11-07 00:00',
  });
  await app.advanceClock('2027-11-07T01:15-05:00');

  await app.tapNotification('snooze');

  const [dose] = await app.listNextDoses(1);
  expect(dose.dueAt).toBe(parseLocalTime('2027-11-07T01:25-05:00'));
});

it('reports the unknown doses of a day between a backup and its restore', async () => {
  const backupText = await createBackupText(await startWithSchedules([buildSchedule()]));

  const app = await restoreOnNewDevice(backupText, '2027-03-04 06:00');

  expect(await getDayOverview(app.services, '2027-03-02')).toMatchObject({
    doses: [],
    hasUnknownDoses: true,
  });
});
