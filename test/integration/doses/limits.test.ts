import {
  deleteDoseEntry,
  snoozeDoses,
  undoDoseChanges,
} from '../../../src/features/doses/commands/stateCommands';
import {
  editIntake,
  takeDose,
  takeDoses,
  takeUnscheduledDose,
} from '../../../src/features/doses/commands/takeCommands';
import { listAsNeededSummaries } from '../../../src/features/doses/day/asNeededSummary';
import { archiveMedication } from '../../../src/features/prescriptions/pauseCommands';
import type { MedicationInput } from '../../../src/features/prescriptions/saveMedication';
import { buildIntervalSchedule, buildSchedule, parseLocalTime } from '../../support/builders';
import { startWithSchedules } from '../../support/startWithSchedules';

const startApp = async (
  fields: Partial<MedicationInput>,
  schedule = buildSchedule({ type: 'prn' }),
) => {
  const app = await startWithSchedules([schedule], fields);
  const takeExtraDose = async (time: string, options = {}) => {
    await app.advanceClock(time);
    return app.runCommand(takeUnscheduledDose, { medicationId: app.medication.id, ...options });
  };
  const takeDoseAt = async (doseTime: string, intakeTime: string) => {
    await app.advanceClock(intakeTime);
    return app.takeDose(doseTime);
  };
  return { ...app, takeExtraDose, takeDoseAt };
};

describe('the minimum gap', () => {
  it('is measured in whole minutes', async () => {
    const app = await startApp({ minGapHours: 4 }, buildIntervalSchedule(4, '2027-03-01 08:00'));
    await app.takeDoseAt('08:00', '08:00:40');
    expect(await app.takeDoseAt('12:00', '12:00:10')).toMatchObject({ status: 'recorded' });
  });

  it('warns with the time at which it ends', async () => {
    const app = await startApp({ minGapHours: 4 });
    await app.takeExtraDose('08:00');
    expect(await app.takeExtraDose('09:00')).toMatchObject({
      status: 'warning',
      nextAllowedAt: parseLocalTime('12:00'),
    });
  });

  it('checks a back-dated dose against the later one', async () => {
    const app = await startApp({ minGapHours: 4 });
    await app.takeExtraDose('12:00');
    expect(await app.takeExtraDose('20:00', { intakeAt: parseLocalTime('10:00') })).toMatchObject({
      warning: { gap: { nearestIntakeAt: parseLocalTime('12:00') } },
    });
  });

  it('does not separate two schedules that share a time', async () => {
    const app = await startWithSchedules([buildSchedule(), buildSchedule()], { minGapHours: 4 });
    const doseIds = (await app.listNextDoses(2)).map(dose => dose.id);
    expect((await app.runCommand(takeDoses, { doseIds })).changes).toHaveLength(2);
  });

  it('delays the next dose', async () => {
    const app = await startApp({ minGapHours: 4 }, buildSchedule({ times: ['08:00', '12:00'] }));
    await app.takeDoseAt('08:00', '09:50');
    await app.advanceClock('15:00');
    expect(await app.listNextTimes(1)).toEqual(['2027-03-01 13:50']);
  });

  it('leaves a dose without a reminder when waiting would pass halfway to the next', async () => {
    const app = await startApp(
      { minGapHours: 4 },
      buildSchedule({ times: ['08:00', '12:00', '16:00'] }),
    );
    await app.takeDoseAt('08:00', '11:00');
    expect(await app.listNextDoses(1)).toMatchObject([
      { dueAt: parseLocalTime('12:00'), isReminded: false },
    ]);
  });

  it('delays nothing when it leaves no slack', async () => {
    const app = await startApp({ minGapHours: 12 }, buildSchedule({ times: ['08:00', '20:00'] }));
    await app.takeDoseAt('08:00', '09:00');
    expect(await app.listNextTimes(1)).toEqual(['2027-03-01 20:00']);
  });
});

describe('the daily maximum', () => {
  it('allows a total of decimals that equals it', async () => {
    const app = await startApp({ doseAmount: 0.4, maxPerDay: 1.2 });
    await app.takeExtraDose('08:00');
    await app.takeExtraDose('09:00');
    expect(await app.takeExtraDose('10:00')).toMatchObject({ status: 'recorded' });
  });

  it('counts unscheduled doses over any 24 hours', async () => {
    const app = await startApp({ maxPerDay: 4 });
    for (const time of ['10:00', '14:00', '18:00', '22:00']) {
      await app.takeExtraDose(time);
    }
    expect(await app.takeExtraDose('2027-03-02 02:00')).toMatchObject({
      warning: { limit: { period: 'rolling24Hours', total: 5 } },
      nextAllowedAt: parseLocalTime('2027-03-02 10:00'),
    });
  });

  it('counts a dose that is taken just after midnight on its own date', async () => {
    const app = await startApp({ maxPerDay: 1 }, buildSchedule({ times: ['23:00'] }));
    await app.takeDoseAt('23:00', '2027-03-02 00:05');
    expect(await app.takeDoseAt('2027-03-02 23:00', '2027-03-02 23:00')).toMatchObject({
      status: 'recorded',
    });
  });

  it('adds such a dose to an extra one of that date', async () => {
    const app = await startApp({ maxPerDay: 1 }, buildSchedule({ times: ['23:00'] }));
    await app.takeExtraDose('20:30');
    expect(await app.takeDoseAt('23:00', '2027-03-02 00:05')).toMatchObject({ status: 'warning' });
  });

  it('shows a recent dose in another unit instead of adding it', async () => {
    const app = await startApp({ maxPerDay: 2 });
    await app.takeExtraDose('08:00', { amount: 2 });
    await app.editMedication(app.medication, { doseUnit: 'mg', doseAmount: 500, maxPerDay: 1000 });
    expect(await app.takeExtraDose('09:00')).toMatchObject({
      warning: { limit: null, otherUnitIntake: { amount: 2, unit: 'tablet' } },
    });
  });
});

it('gives an as-needed medication its last intake, total and next allowed time', async () => {
  const app = await startApp({ minGapHours: 6, doseAmount: 2 });
  await app.takeExtraDose('08:00');
  expect(listAsNeededSummaries(await app.getFacts(), app.clock.getNow())).toMatchObject([
    {
      lastIntakeAt: parseLocalTime('08:00'),
      totalIn24Hours: 2,
      nextAllowedAt: parseLocalTime('14:00'),
    },
  ]);
});

describe('the flag of a dose taken an hour after another', () => {
  const startWithFlag = async () => {
    const app = await startApp({ minGapHours: 4 });
    await app.takeExtraDose('12:00');
    await app.takeExtraDose('13:00', { isWarningAccepted: true });
    const [cause, flagged] = await app.listDoses('taken');
    const getFlag = async () => (await app.listDoses('taken')).at(-1)?.overdoseFlag;
    return { ...app, cause, flagged, getFlag };
  };

  it('clears when the other is deleted', async () => {
    const app = await startWithFlag();
    await app.runCommand(deleteDoseEntry, app.cause.id);
    expect(await app.getFlag()).toBe(0);
  });

  it('returns when that deletion is undone', async () => {
    const app = await startWithFlag();
    await app.runCommand(undoDoseChanges, await app.runCommand(deleteDoseEntry, app.cause.id));
    expect(await app.getFlag()).toBe(1);
  });

  it('clears when the other is corrected to an earlier time', async () => {
    const app = await startWithFlag();
    await app.runCommand(editIntake, { doseId: app.cause.id, intakeAt: parseLocalTime('08:00') });
    expect(await app.getFlag()).toBe(0);
  });

  it('stays, without a new warning, when a correction only lowers the risk', async () => {
    const app = await startWithFlag();
    const result = await app.runCommand(editIntake, { doseId: app.flagged.id, amount: 0.5 });
    expect([result.status, await app.getFlag()]).toEqual(['recorded', 1]);
  });
});

describe('the evening dose, ten minutes after the morning one', () => {
  const startAtEveningDose = async () => {
    const app = await startApp({}, buildSchedule({ times: ['08:00', '20:00'] }));
    await app.takeDoseAt('08:00', '19:50');
    await app.advanceClock('20:00');
    return { ...app, doseId: (await app.getDose('20:00')).id };
  };

  it('raises a question', async () => {
    const app = await startAtEveningDose();
    expect(await app.takeDose('20:00')).toEqual({
      status: 'tooClose',
      lastIntakeAt: parseLocalTime('19:50'),
    });
  });

  it('is left unlogged by Take all', async () => {
    const app = await startAtEveningDose();
    expect(await app.runCommand(takeDoses, { doseIds: [app.doseId] })).toEqual({
      changes: [],
      unloggedDoseIds: [app.doseId],
    });
  });

  it('is not flagged once confirmed', async () => {
    const app = await startAtEveningDose();
    await app.runCommand(takeDose, { doseId: app.doseId, isCloseIntakeAccepted: true });
    expect(await app.getDose('20:00')).toMatchObject({ state: 'taken', overdoseFlag: 0 });
  });
});

describe('a dose that waits for the minimum gap', () => {
  const startWithWaitingDose = async () => {
    const app = await startWithSchedules([buildSchedule({ times: ['08:00', '12:00'] })], {
      minGapHours: 4,
    });
    await app.advanceClock('09:50');
    await app.takeDose('08:00');
    await app.advanceClock('14:30');
    return app;
  };

  it('is removed by archiving over two hours after its own time', async () => {
    const app = await startWithWaitingDose();

    await app.runCommand(archiveMedication, app.medication.id);

    expect(await app.listDoseTimes('pending')).toEqual([]);
  });

  it('takes a new gap although its schedule is gone', async () => {
    const app = await startWithWaitingDose();

    await app.editMedication(app.medication, {
      minGapHours: 6,
      schedules: [buildSchedule({ startDate: '2027-03-02' })],
    });

    expect(await app.listNextTimes(1)).toEqual(['2027-03-01 15:50']);
  });
});

it('undoes a correction that has removed the flag of its own dose', async () => {
  const app = await startWithSchedules([buildSchedule()], {
    doseAmount: 3,
    maxPerDay: 2,
    stockCount: 30,
  });
  await app.advanceClock('08:00');
  const { id: doseId } = await app.getDose('08:00');
  await app.runCommand(takeDose, { doseId, isWarningAccepted: true });
  await app.advanceClock('09:00');
  await app.runCommand(takeUnscheduledDose, {
    medicationId: app.medication.id,
    isWarningAccepted: true,
  });
  const { changes } = await app.runCommand(editIntake, { doseId, amount: 1 });

  await app.runCommand(undoDoseChanges, changes);

  expect(await app.getDose('08:00')).toMatchObject({ amount: 3, overdoseFlag: 1 });
  expect(await app.getStockCount(app.medication)).toBe(24);
});

it('keeps the snooze of a dose whose flag is restored by Undo', async () => {
  const app = await startApp({ maxPerDay: 1 }, buildSchedule({ times: ['08:00', '20:00'] }));
  await app.takeDosesOnTime('08:00');
  await app.advanceClock('20:00');
  const { id: doseId } = await app.getDose('20:00');
  await app.runCommand(snoozeDoses, { doseIds: [doseId] });
  await app.runCommand(takeDose, { doseId, isWarningAccepted: true });
  const changes = await app.runCommand(deleteDoseEntry, (await app.getDose('08:00')).id);

  await app.runCommand(undoDoseChanges, changes);
  await app.runCommand(deleteDoseEntry, doseId);

  expect(await app.listNextTimes(1)).toEqual(['2027-03-01 20:10']);
});
