// Runs a release bundle over fake native modules, from a cold start and without a screen.
// Usage: tsx test/release/checkColdStart.ts android|ios BUNDLE_PATH
import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';

import type { FakePlatform } from '../fakes/fakeNotifier';
import { DEFAULT_TIME_ZONE, setTimeZone } from '../setup/timeZone';
import { startTestApp } from '../support/startTestApp';
import { createNativeModules } from './createNativeModules';
import { loadBundle } from './loadBundle';

type Bundle = ReturnType<typeof loadBundle>;

const NOTIFICATION_EVENT = 'app.notifee.notification-event';
const ACTION_PRESS = 2;
const TASK_ID = 1;
const FULL_QUEUE_LENGTH = 64;

const [platform, bundlePath] = process.argv.slice(2) as [FakePlatform, string];

/** Returns a phone with a due dose, a stock of 30, and the Take on that dose's reminder. */
const createPhone = async () => {
  const app = await startTestApp({ platform });
  const medication = await app.addMedication({ stockCount: 30 });
  await app.advanceClockWhileClosed('08:00');
  const [reminder] = await app.notifier.listDisplayed();
  const notification = { data: { record: JSON.stringify(reminder) } };
  const takeEvent = { type: ACTION_PRESS, detail: { notification, pressAction: { id: 'take' } } };
  return { app, takeEvent, getStockCount: () => app.getStockCount(medication) };
};

/** Starts the bundle, sends one event, and checks that the sync after it fills the empty queue. */
const runColdStart = async (
  { app }: Awaited<ReturnType<typeof createPhone>>,
  sendEvent: (bundle: Bundle) => void,
) => {
  const { triggers, finishedTaskIds, ...modules } = createNativeModules(platform, app.sqlJsHandle);
  const bundle = loadBundle(bundlePath, { ...modules, now: app.clock.getNow() });

  sendEvent(bundle);
  // The fakes use no timer, so one turn of the event loop completes all pending work.
  await setImmediate();

  assert.deepEqual(bundle.errors, []);
  assert.equal(triggers.size, FULL_QUEUE_LENGTH);
  assert.deepEqual(finishedTaskIds, platform === 'android' ? [TASK_ID] : []);
};

const startHeadlessTask = (bundle: Bundle, name: string, data: unknown) =>
  bundle.callModule('AppRegistry', 'startHeadlessTask', TASK_ID, name, data);

const checkTake = async () => {
  const phone = await createPhone();
  await runColdStart(phone, bundle =>
    platform === 'android'
      ? startHeadlessTask(bundle, NOTIFICATION_EVENT, phone.takeEvent)
      : bundle.callModule('RCTDeviceEventEmitter', 'emit', NOTIFICATION_EVENT, phone.takeEvent),
  );
  assert.equal(await phone.getStockCount(), 29);
  console.log(`${platform}: Take on a notification logs the dose and refills the queue`);
};

const checkBroadcast = async () => {
  await runColdStart(await createPhone(), bundle =>
    startHeadlessTask(bundle, 'SystemEvent', { event: 'clockChange' }),
  );
  console.log(`${platform}: a clock change refills the queue`);
};

const runChecks = async () => {
  setTimeZone(DEFAULT_TIME_ZONE);
  await checkTake();
  if (platform === 'android') {
    await checkBroadcast();
  }
};

void runChecks();
