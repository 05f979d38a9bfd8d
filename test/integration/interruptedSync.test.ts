import { QUEUE_EXHAUSTED_ID } from '../../src/features/reminders/notificationIds';
import { setTimeZone } from '../setup/timeZone';
import { startTestApp } from '../support/startTestApp';

it('asks for a launch at the first dose that a failed sync left without a reminder', async () => {
  const app = await startTestApp({ platform: 'ios' });
  await app.addMedication();
  setTimeZone('America/Chicago');
  app.notifier.failCalls({ method: 'cancel', skipCount: 10 });
  await app.runtime.syncAppState();

  await app.advanceClockWhileClosed('08:00');

  expect(app.notifier.deliveries.map(({ id }) => id)).toEqual([QUEUE_EXHAUSTED_ID]);
});
