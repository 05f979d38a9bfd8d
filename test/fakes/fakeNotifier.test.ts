import { range } from 'es-toolkit';

import { createFakeClock } from './fakeClock';
import { createFakeNotifier } from './fakeNotifier';

const PAYLOAD = { category: 'singleDose', title: 'Aspirin', body: '1 tablet', doseIds: ['dose'] };

const createFixture = (platform = 'android') => {
  const clock = createFakeClock(0);
  const notifier = createFakeNotifier({ clock, platform });
  const eventTypes = [];
  notifier.onAction(async ({ type }) => eventTypes.push(type));
  const listDeliveryTimes = () => notifier.deliveries.map(({ at }) => at);
  return { clock, notifier, eventTypes, listDeliveryTimes };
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
  const { notifier, eventTypes } = createFixture(platform);
  await notifier.display('id', PAYLOAD);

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
