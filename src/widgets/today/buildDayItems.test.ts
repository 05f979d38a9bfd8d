import { keyBy } from 'es-toolkit';

import { buildSchedule, parseLocalTime } from '../../../test/support/builders';
import { formatLocalTime } from '../../../test/support/startTestApp';
import { startWithSchedules } from '../../../test/support/startWithSchedules';
import { snoozeDoses, undoDoseChanges } from '../../features/doses/commands/stateCommands';
import { getDayOverview } from '../../features/doses/day/dayOverview';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { buildDayItems } from './buildDayItems';
import { pinAnsweredDoses, unpinFinishedGroups } from './pinnedDoses';

const startDay = async (times: string[], fields = {}) => {
  const app = await startWithSchedules([buildSchedule({ times })], fields);
  const getOverview = () => getDayOverview(app.services, toCalendarDate(app.clock.getNow()));
  const listItems = async (view = {}) =>
    buildDayItems(await getOverview(), {
      now: app.clock.getNow(),
      pinnedDoses: {},
      isExpandedBySection: {},
      subjectDoseIds: [],
      ...view,
    });
  /** Returns the collapsed sections and the dose rows, as "logged" or "actionDose 08:00". */
  const listRows = async (view = {}) =>
    (await listItems(view)).flatMap(item => {
      if (item.kind === 'actionDose' || item.kind === 'compactDose') {
        return `${item.kind} ${formatLocalTime(item.dose.scheduledAt).slice(11)}`;
      }
      return item.kind === 'sectionToggle' ? item.section : [];
    });
  /** Runs `action` and returns the doses that it pins. */
  const pinAfter = async (action, pinnedDoses = {}) => {
    const before = keyBy((await getOverview()).doses, dose => dose.id);
    await action();
    const { doses } = await getOverview();
    return pinAnsweredDoses({ ...before, ...pinnedDoses }, doses, app.clock.getNow());
  };
  return { ...app, getOverview, listItems, listRows, pinAfter };
};

describe('with one dose taken and two missed', () => {
  const startAt = async (time: string) => {
    const app = await startDay(['07:00', '10:00', '13:00', '18:00', '22:00']);
    await app.takeDosesOnTime('07:00');
    await app.advanceClock(time);
    return app;
  };

  it('collapses the earlier doses while one is due', async () => {
    const app = await startAt('18:00');
    expect(await app.listRows()).toEqual([
      'logged',
      'overdue',
      'actionDose 18:00',
      'compactDose 22:00',
    ]);
  });

  it('asks about the missed doses while none is due', async () => {
    const app = await startAt('15:00');
    expect(await app.listRows()).toEqual([
      'logged',
      'actionDose 10:00',
      'actionDose 13:00',
      'compactDose 18:00',
      'compactDose 22:00',
    ]);
  });

  it('expands the missed doses for the notification of one', async () => {
    const app = await startAt('18:00');
    const subjectDoseIds = [(await app.getDose('13:00')).id];
    expect(await app.listRows({ subjectDoseIds })).toContain('actionDose 13:00');
  });
});

it('lists a snoozed dose below one that is due', async () => {
  const app = await startDay(['08:00']);
  await app.addMedication({ name: 'Aspirin', schedules: [buildSchedule({ times: ['09:00'] })] });
  await app.advanceClock('09:00');
  const doseIds = [(await app.getDose('08:00')).id];
  await app.runCommand(snoozeDoses, { doseIds, snoozedUntil: parseLocalTime('11:00') });

  expect(await app.listRows()).toEqual(['actionDose 09:00', 'actionDose 08:00']);
});

it('has one main button when two groups are due', async () => {
  const app = await startDay(['08:00', '09:00']);
  await app.addMedication({ name: 'Aspirin' });
  await app.advanceClock('09:00');

  expect((await app.listItems()).filter(item => item.isPrimary)).toMatchObject([
    { kind: 'groupHeader' },
  ]);
});

describe('an answered dose', () => {
  it('leaves every item in its position while it is pinned', async () => {
    const app = await startDay(['08:00', '14:00']);
    await app.advanceClock('14:00');
    const listKeys = async view => (await app.listItems(view)).map(item => [item.kind, item.key]);
    const expectedKeys = await listKeys();

    const pinnedDoses = await app.pinAfter(() => app.takeDose('14:00'));

    expect(await listKeys({ pinnedDoses })).toEqual(expectedKeys);
  });

  it.each([
    ['stays pinned while its group has an unanswered dose', '08:00', 1],
    ['is unpinned once its group is finished', '09:00', 0],
  ])('%s', async (_, otherTime, expectedCount) => {
    const app = await startDay(['08:00']);
    await app.addMedication({
      name: 'Aspirin',
      schedules: [buildSchedule({ times: [otherTime] })],
    });
    const pinnedDoses = await app.pinAfter(() => app.takeDose('08:00', app.medication));

    const remainingDoses = unpinFinishedGroups(
      pinnedDoses,
      (await app.getOverview()).doses,
      app.clock.getNow(),
    );

    expect(Object.keys(remainingDoses)).toHaveLength(expectedCount);
  });

  it('is unpinned when the other dose of its time is snoozed', async () => {
    const app = await startDay(['08:00']);
    const aspirin = await app.addMedication({ name: 'Aspirin' });
    await app.advanceClock('08:00');
    await app.runCommand(snoozeDoses, { doseIds: [(await app.getDose('08:00', aspirin)).id] });
    const pinnedDoses = await app.pinAfter(() => app.takeDose('08:00', app.medication));
    const { doses } = await app.getOverview();

    expect(unpinFinishedGroups(pinnedDoses, doses, app.clock.getNow())).toEqual({});
  });

  it('is listed as logged once the other dose of its time is missed', async () => {
    const app = await startDay(['08:00']);
    await app.addMedication({ name: 'Aspirin' });
    const takenDoses = await app.pinAfter(() => app.takeDose('08:00', app.medication));

    const pinnedDoses = await app.pinAfter(() => app.advanceClock('10:01'), takenDoses);

    expect(await app.listRows({ pinnedDoses })).toEqual(['logged', 'actionDose 08:00']);
  });

  it('is unpinned by Undo', async () => {
    const app = await startDay(['08:00']);
    const { changes } = await app.takeDose('08:00');
    const [{ before }] = changes;

    const pinnedDoses = await app.pinAfter(() => app.runCommand(undoDoseChanges, changes), {
      [before.id]: before,
    });

    expect(pinnedDoses).toEqual({});
  });
});
