import { QUEUE_EXHAUSTED_ID } from '../../src/features/reminders/notificationIds';
import { buildSchedule, parseLocalTime } from '../support/builders';
import { startTestApp } from '../support/startTestApp';

it('marks the end of the queue when daylight saving time merges two dose times', async () => {
  const app = await startTestApp();

  await app.addMedication({ schedules: [buildSchedule({ times: ['02:30', '03:30'] })] });

  expect((await app.notifier.listScheduled()).at(-1).id).toBe(QUEUE_EXHAUSTED_ID);
});

it('leaves no day out of the queue when midnight passes during a sync', async () => {
  const app = await startTestApp({ now: '23:59', platform: 'ios' });
  await app.addMedication();
  app.appLifecycle.setForeground(false);
  await app.runtime.syncAppState(() => app.clock.setNow(parseLocalTime('2027-03-02 00:00')));

  await app.advanceClockWhileClosed('2027-03-10 00:00');

  expect(app.listDeliveryTimes()).toContain('2027-03-09 08:00');
});
