import { QUEUE_EXHAUSTED_ID } from '../../src/features/reminders/notificationIds';
import { setTimeZone } from '../setup/timeZone';
import { buildSchedule } from '../support/builders';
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

it('keeps asking for a launch when a sync fails to queue the rest of a course', async () => {
  const app = await startTestApp({ platform: 'ios' });
  await app.addMedication({ schedules: [buildSchedule({ totalDoseCount: 60 })] });
  app.notifier.failCalls({ method: 'schedule' });
  await app.advanceClock('2027-03-05 06:00');

  await app.advanceClockWhileClosed('2027-05-01 06:00');

  expect(app.notifier.deliveries.at(-1).id).toBe(QUEUE_EXHAUSTED_ID);
});
