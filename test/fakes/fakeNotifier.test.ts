import { delay, range } from 'es-toolkit';

import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeClock } from './fakeClock';
import { createFakeNotifier } from './fakeNotifier';

const HOUR_MS = 3_600_000;
const PAYLOAD = { category: 'singleDose', title: 'Aspirin', body: '1 tablet', doseIds: ['dose'] };

const createFixture = (platform = 'android') => {
  const clock = createFakeClock(0);
  const appLifecycle = createFakeAppLifecycle();
  appLifecycle.setForeground(false);
  const notifier = createFakeNotifier({ appLifecycle, clock, platform });
  const eventTypes = [];
  notifier.onAction(async ({ type }) => eventTypes.push(type));
  notifier.onSystemEvent(async event => eventTypes.push(event));
  const listDeliveryTimes = () => notifier.deliveries.map(({ at }) => at);
  return { appLifecycle, clock, notifier, eventTypes, listDeliveryTimes };
};

it('delivers notifications in time order, each at its own instant', async () => {
  const { clock, notifier, listDeliveryTimes } = createFixture();
  await notifier.schedule('second', 200, PAYLOAD);
  await notifier.schedule('first', 100, PAYLOAD);

  clock.advanceBy(500);

  expect(listDeliveryTimes()).toEqual([100, 200]);
});

it.each([
  ['android', ['deliver', 'take']],
  ['ios', ['take']],
])('on %s passes the events %j to the handler', async (platform, expectedTypes) => {
  const { clock, notifier, eventTypes } = createFixture(platform);
  await notifier.schedule('id', 100, PAYLOAD);
  clock.advanceBy(100);

  await notifier.performAction('id', 'take');

  expect(eventTypes).toEqual(expectedTypes);
});

it('keeps only the nearest 64 notifications on iOS', async () => {
  const { notifier } = createFixture('ios');

  for (const at of range(70, 0, -1)) {
    await notifier.schedule(`id-${at}`, at, PAYLOAD);
  }

  expect((await notifier.listScheduled()).map(({ at }) => at)).toEqual(range(1, 65));
});

it('delivers a late alarm after the delivery delay', async () => {
  const { clock, notifier, listDeliveryTimes } = createFixture();
  await notifier.schedule('id', 100, PAYLOAD);
  notifier.setDeliveryDelay(50);

  clock.advanceBy(500);

  expect(listDeliveryTimes()).toEqual([150]);
});

it('lists a lost alarm without delivering it', async () => {
  const { clock, notifier } = createFixture();
  await notifier.schedule('id', 100, PAYLOAD);
  notifier.loseAlarms();

  clock.advanceBy(500);

  expect(notifier.getSnapshot()).toMatchObject({ scheduled: [{ id: 'id' }], displayed: [] });
});

it('denies scheduling without the permission', async () => {
  const { notifier } = createFixture();
  notifier.setStatus({ isPermissionGranted: false });

  expect(await notifier.schedule('id', 100, PAYLOAD)).toBe('denied');
});

it('fails only the call that follows skipCount successful calls', async () => {
  const { notifier } = createFixture();
  notifier.failCalls({ skipCount: 1 });

  const results = await Promise.allSettled(range(3).map(() => notifier.cancelAll()));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

it.each(['android', 'ios'])(
  'reports a silent notification on %s without a sound',
  async platform => {
    const { notifier, eventTypes } = createFixture(platform);

    await notifier.displaySilently('id', 0, PAYLOAD);
    await notifier.waitForHandlers();

    expect({ eventTypes, deliveries: notifier.deliveries }).toEqual({
      eventTypes: ['display'],
      deliveries: [],
    });
  },
);

it('reports a post to a blocked channel without displaying it', async () => {
  const { clock, notifier, eventTypes } = createFixture();
  notifier.setStatus({ isChannelBlocked: true });
  await notifier.schedule('id', 100, PAYLOAD);

  await clock.stepTo(100, notifier.waitForHandlers);

  expect(eventTypes).toEqual(['blockStateChange', 'deliver']);
  expect(await notifier.listDisplayed()).toEqual([]);
});

it.each([
  ['android', 1],
  ['ios', 0],
])('on %s keeps %i trigger that fired without the permission', async (platform, expectedCount) => {
  const { clock, notifier } = createFixture(platform);
  await notifier.schedule('id', 100, PAYLOAD);
  notifier.setStatus({ isPermissionGranted: false });

  clock.advanceBy(100);

  expect(await notifier.listScheduled()).toHaveLength(expectedCount);
});

it('after a reboot fires the triggers that are under 24 hours overdue, and deletes older ones', async () => {
  const { clock, notifier, eventTypes } = createFixture();
  await notifier.schedule('stale', HOUR_MS, PAYLOAD);
  await notifier.schedule('overdue', 10 * HOUR_MS, PAYLOAD);
  await notifier.schedule('future', 40 * HOUR_MS, PAYLOAD);

  await notifier.reboot(() => clock.advanceBy(30 * HOUR_MS));

  expect(notifier.getSnapshot()).toMatchObject({
    scheduled: [{ id: 'future' }],
    displayed: [{ id: 'overdue' }],
  });
  expect(eventTypes).toEqual(['deliver', 'boot']);
});

it('gives a force-stopped app no alarm and no broadcast, also after a reboot', async () => {
  const { clock, notifier, eventTypes } = createFixture();
  await notifier.schedule('id', 100, PAYLOAD);
  notifier.forceStop();

  await notifier.reboot();
  await clock.stepTo(100, notifier.waitForHandlers);

  expect(eventTypes).toEqual([]);
});

describe('a frozen task', () => {
  const createFrozenFixture = async () => {
    const fixture = createFixture();
    const { notifier } = fixture;
    notifier.onSystemEvent(async () => {
      await notifier.schedule('first', 100, PAYLOAD);
      await notifier.schedule('second', 200, PAYLOAD);
    });
    notifier.freezeTask(1);
    await notifier.emitSystemEvent('clockChange');
    return fixture;
  };

  it('stops after the given number of calls', async () => {
    const { notifier } = await createFrozenFixture();

    expect(notifier.getSnapshot().scheduled).toHaveLength(1);
  });

  it('continues when the app is opened', async () => {
    const { appLifecycle, notifier } = await createFrozenFixture();

    appLifecycle.setForeground(true);
    await delay(0);

    expect(notifier.getSnapshot().scheduled).toHaveLength(2);
  });

  it('does not continue once it is killed', async () => {
    const { appLifecycle, notifier } = await createFrozenFixture();

    notifier.killTask();
    appLifecycle.setForeground(true);
    await delay(0);

    expect(notifier.getSnapshot().scheduled).toHaveLength(1);
  });
});
