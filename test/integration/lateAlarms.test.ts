import { hoursToMilliseconds } from 'date-fns';
import { range } from 'es-toolkit';

import { setTimeZone } from '../setup/timeZone';
import { buildSchedule } from '../support/builders';
import { startTestApp } from '../support/startTestApp';

const startWithLateAlarms = async (times: string[]) => {
  const app = await startTestApp();
  await app.addMedication({ schedules: [buildSchedule({ times })] });
  app.notifier.setDeliveryDelay(hoursToMilliseconds(3));
  return app;
};

it('displays the reminder of a dose that was missed because its alarm is late', async () => {
  const app = await startWithLateAlarms(['08:00']);

  await app.advanceClock('10:30');

  expect(app.listDeliveryTimes()).toEqual(['2027-03-01 10:30']);
});

it('drops the late reminder of a missed dose once the next dose can be taken', async () => {
  const app = await startWithLateAlarms(['08:00', '12:00']);

  await app.advanceClock('10:30');

  expect(app.listDeliveryTimes()).toEqual([]);
});

it('displays the reminder of a dose that travel moved into the past before it was stored', async () => {
  const app = await startTestApp({ platform: 'ios' });
  await app.addMedication({ schedules: [buildSchedule({ startDate: '2027-03-10' })] });
  setTimeZone('Europe/Berlin');

  await app.advanceClock('2027-03-10 11:00');

  expect(app.listDeliveryTimes()).toEqual(['2027-03-10 11:00']);
});

it('displays a due reminder that a shorter queue had dropped', async () => {
  const app = await startTestApp({ platform: 'ios' });
  await app.addMedication();
  const times = range(10, 22).map(hour => `${hour}:00`);
  await app.addMedication({ schedules: [buildSchedule({ times })] });

  await app.advanceClock('2027-03-07 08:05');

  expect(app.listDeliveryTimes().at(-1)).toBe('2027-03-07 08:05');
});
