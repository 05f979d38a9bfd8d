import { takeDose } from '../../../src/features/doses/commands/takeCommands';
import { addUntakenDoses, countUntakenDoses } from '../../../src/features/prescriptions/courseEnd';
import {
  archiveMedication,
  pauseMedication,
  restoreMedication,
} from '../../../src/features/prescriptions/pauseCommands';
import { buildSchedule, parseLocalTime } from '../../support/builders';
import { startWithSchedules } from '../../support/startWithSchedules';

const THREE_TIMES = ['08:00', '14:00', '20:00'];

describe('21 doses added at 15:00', () => {
  const startCourse = () =>
    startWithSchedules([buildSchedule({ times: THREE_TIMES, totalDoseCount: 21 })], {
      now: '15:00',
    });

  it('are all asked for', async () => {
    const times = await (await startCourse()).listNextTimes(99);
    expect([times.length, times.at(-1)]).toEqual([21, '2027-03-08 14:00']);
  });

  it('include an earlier dose of that day once it is logged', async () => {
    const app = await startCourse();
    await app.runCommand(takeDose, {
      doseId: (await app.getDose('14:00')).id,
      intakeAt: parseLocalTime('14:00'),
    });
    expect((await app.listNextTimes(99)).at(-1)).toBe('2027-03-08 08:00');
  });
});

describe('with 10 of 14 doses taken, 4 remain', () => {
  const startCourse = async () => {
    const app = await startWithSchedules([
      buildSchedule({ times: ['08:00', '20:00'], totalDoseCount: 14 }),
    ]);
    await app.takeDosesOnTime(...(await app.listNextTimes(10)));
    return app;
  };

  it('after a change to three times a day', async () => {
    const app = await startCourse();
    await app.editSchedule(app.medication, { times: THREE_TIMES });
    expect(await app.listNextTimes(99)).toHaveLength(4);
  });

  it('after three archived days', async () => {
    const app = await startCourse();
    await app.runCommand(archiveMedication, app.medication.id);
    await app.advanceClock('2027-03-09 06:00');
    await app.runCommand(restoreMedication, app.medication.id);
    expect(await app.listNextTimes(99)).toHaveLength(4);
  });

  it('after a journey', async () => {
    const app = await startCourse();
    await app.changeTimeZone('Asia/Tokyo');
    expect(await app.listNextTimes(99)).toHaveLength(4);
  });
});

describe('a course of 3 that ends with 2 doses missed', () => {
  const startAfterCourse = async () => {
    const app = await startWithSchedules([buildSchedule({ totalDoseCount: 3 })]);
    await app.takeDosesOnTime('08:00');
    await app.advanceClock('2027-03-06 12:00');
    return app;
  };

  it('reports them', async () => {
    const app = await startAfterCourse();
    expect(await countUntakenDoses(app.database, (await app.getFacts()).medication)).toBe(2);
  });

  it('asks for them when they are added at the end', async () => {
    const app = await startAfterCourse();
    await app.runCommand(addUntakenDoses, app.medication.id);
    expect(await app.listNextTimes(99)).toEqual(['2027-03-07 08:00', '2027-03-08 08:00']);
  });

  it('keeps the added doses through a coming change of the amount', async () => {
    const app = await startAfterCourse();
    await app.editMedication(app.medication, { doseAmount: 2, effectiveDate: '2027-03-08' });
    await app.runCommand(addUntakenDoses, app.medication.id);
    expect(await app.listNextDoses(99)).toMatchObject([{ amount: 1 }, { amount: 2 }]);
  });

  it('starts again with a later first day', async () => {
    const app = await startAfterCourse();
    await app.editSchedule(app.medication, { startDate: '2027-03-07' });
    expect(await app.listNextTimes(99)).toHaveLength(3);
  });
});

describe('after the last dose of a course', () => {
  it('lets a taken dose stand for its moved time, not for a time of the course', async () => {
    const app = await startWithSchedules([
      buildSchedule({ times: ['08:00'] }),
      buildSchedule({ times: ['12:00', '18:00'], totalDoseCount: 1 }),
    ]);
    await app.takeDosesOnTime('08:00');

    await app.editSchedule(app.medication, { times: ['21:00'] });

    expect(await app.listNextTimes(2)).toEqual(['2027-03-01 12:00', '2027-03-02 21:00']);
  });

  it('goes on when a pause removes a miss, also after an edit', async () => {
    const app = await startWithSchedules([buildSchedule({ totalDoseCount: 2 })]);
    await app.advanceClock('2027-03-06 12:00');
    await app.editMedication(app.medication, { doseAmount: 2 });
    await app.advanceClock('2027-03-06 12:05');

    await app.runCommand(pauseMedication, {
      medicationId: app.medication.id,
      firstDate: '2027-03-01',
      lastDate: '2027-03-01',
    });

    expect(await app.listNextTimes(2)).toEqual(['2027-03-07 08:00']);
  });
});
