import { setTimeZone } from '../setup/timeZone';
import { buildIntervalSchedule, buildSchedule, parseLocalTime } from '../support/builders';
import { startTestApp } from '../support/startTestApp';

describe('after the clock is set back', () => {
  it('reminds of a medication that was added under the wrong date', async () => {
    const app = await startTestApp({ now: '2027-03-20 06:00' });
    await app.addMedication();

    await app.advanceClock('06:00');
    await app.advanceClockWhileClosed('08:10');

    expect(app.listDeliveryTimes()).toEqual(['2027-03-01 08:00']);
  });

  it('has the same history once a clock that reset to 2000 is right again', async () => {
    const app = await startTestApp({ platform: 'ios' });
    const schedule = buildSchedule();
    const medication = await app.addMedication({ schedules: [schedule] });
    await app.takeDose('08:00');
    await app.advanceClock('2027-03-20 06:00');
    await app.editMedication(medication, { schedules: [{ ...schedule, times: ['09:00'] }] });
    const missedTimes = await app.listDoseTimes('missed');

    await app.advanceClock('2000-01-01 00:00');
    await app.advanceClock('2027-03-20 06:05');

    expect(await app.listDoseTimes('missed')).toEqual(missedTimes);
  });

  it('reminds of a snoozed dose at its scheduled time', async () => {
    const app = await startTestApp({ now: '08:00' });
    await app.addMedication();
    await app.tapNotification('snooze');

    await app.advanceClock('07:00');

    expect((await app.notifier.listScheduled())[0].at).toBe(parseLocalTime('08:00'));
  });

  it('reminds of a time that had seemed past when it was added', async () => {
    const app = await startTestApp({ now: '09:00' });
    await app.addMedication();

    await app.advanceClock('07:00');
    await app.advanceClockWhileClosed('08:10');

    expect(app.listDeliveryTimes()).toEqual(['2027-03-01 08:00']);
  });

  it('does not ask for a missed dose whose time has been removed', async () => {
    const app = await startTestApp();
    const schedule = buildSchedule({ times: ['08:00', '20:00'] });
    const medication = await app.addMedication({ schedules: [schedule] });
    await app.advanceClock('11:00');
    await app.editMedication(medication, { schedules: [{ ...schedule, times: ['20:00'] }] });

    await app.advanceClock('07:00');

    expect((await app.listDoseTimes('pending'))[0]).toBe('2027-03-01 20:00');
  });
});

it('ends an hourly interval on its end date in the new time zone', async () => {
  const app = await startTestApp();
  const schedule = buildIntervalSchedule(8, '2027-03-01 08:00', { endDate: '2027-03-02' });
  await app.addMedication({ schedules: [schedule] });

  setTimeZone('America/Chicago');
  await app.runtime.syncAppState();

  expect((await app.listDoseTimes('pending')).at(-1)).toBe('2027-03-02 23:00');
});
