import { startAppRuntime } from '../../../src/app/appRuntime';
import { createFakeServices } from '../../fakes/fakeServices';
import { readFixture } from '../../support/backupHelpers';
import { parseLocalTime } from '../../support/builders';

const DUE_AT = parseLocalTime('2027-03-04 08:00');
const DOSE_ID = 'daily/2027-03-04T08:00';

// Version 1 had no `isAlarm`, one repeat for each reminder, and one end of the queue.
const PAYLOAD = {
  category: 'singleDose',
  title: '1 medication due at 8:00 AM',
  body: 'Open Dosebeat to see what to take.',
  doseIds: [DOSE_ID],
};
const SCHEDULED = [
  { id: `reminder:${DUE_AT}`, at: DUE_AT, payload: PAYLOAD },
  { id: `repeat:${DUE_AT}`, at: parseLocalTime('2027-03-04 08:30'), payload: PAYLOAD },
  {
    id: 'queueExhausted',
    at: parseLocalTime('2027-03-05 08:00'),
    payload: { ...PAYLOAD, doseIds: [] },
  },
];

/** Installs this version over the database and the notifications of version 1, without a launch. */
const installUpdate = async platform => {
  const now = parseLocalTime('2027-03-04 07:00');
  const services = await createFakeServices({ now, platform, isMigrated: false });
  const { appLifecycle, notifier, sqlJsHandle } = services;
  sqlJsHandle.exec(readFixture('database-v1.sql'));
  notifier.restoreSnapshot({ ...notifier.getSnapshot(), scheduled: SCHEDULED });
  appLifecycle.setForeground(false);
  return { ...services, runtime: startAppRuntime(services) };
};

describe.each(['android', 'ios'])('on %s', platform => {
  it('logs the dose of a notification that version 1 scheduled', async () => {
    const { clock, database, notifier } = await installUpdate(platform);
    await clock.stepTo(DUE_AT, notifier.waitForHandlers);

    await notifier.emitEvent({ ...SCHEDULED[0], type: 'take' });

    const doses = await database
      .selectFrom('doseEvent')
      .selectAll()
      .where('id', '=', DOSE_ID)
      .execute();
    expect(doses).toMatchObject([{ state: 'taken', actedAt: DUE_AT }]);
    expect(notifier.deliveries).toHaveLength(1);
  });

  it('replaces every notification of version 1 in the first sync', async () => {
    const { notifier, runtime } = await installUpdate(platform);

    await runtime.syncAppState();

    const scheduled = await notifier.listScheduled();
    expect(scheduled).toHaveLength(64);
    expect(scheduled.filter(notification => SCHEDULED.includes(notification))).toEqual([]);
  });
});
