import { setTimeZone } from '../../../../test/setup/timeZone';
import { buildIntervalSchedule, buildSchedule } from '../../../../test/support/builders';
import { startTestApp } from '../../../../test/support/startTestApp';
import { getDoseAlerts } from '../doseAlerts';

const changeTimeZone = async (app, timeZone) => {
  setTimeZone(timeZone);
  await app.runtime.syncAppState();
  await app.notifier.waitForHandlers();
};

const listGapsInHours = doses =>
  doses.slice(1).map((dose, index) => (dose.scheduledAt - doses[index].scheduledAt) / 3_600_000);

it('keeps the local time and the date of every pending dose', async () => {
  const app = await startTestApp();
  await app.addMedication();
  const newYorkTimes = await app.listDoseTimes('pending');

  await changeTimeZone(app, 'America/Los_Angeles');

  expect(await app.listDoseTimes('pending')).toEqual(newYorkTimes);
});

it('does not ask again for a taken dose whose local time comes round again', async () => {
  const app = await startTestApp({ now: '08:00' });
  await app.addMedication();
  await app.takeDose('08:00');

  await changeTimeZone(app, 'America/Los_Angeles');

  expect((await app.listDoseTimes('pending'))[0]).toBe('2027-03-02 08:00');
});

describe('doses that land in the past', () => {
  const startInTokyo = async () => {
    const app = await startTestApp({ now: '06:00' });
    await app.addMedication({ schedules: [buildSchedule({ times: ['08:00', '12:00', '16:00'] })] });
    await changeTimeZone(app, 'Asia/Tokyo');
    return app;
  };

  it('are missed, except for the latest', async () => {
    const app = await startInTokyo();

    expect(await app.listDoseTimes('missed')).toEqual(['2027-03-01 08:00', '2027-03-01 12:00']);
  });

  it('get one reminder at once, for the latest', async () => {
    const app = await startInTokyo();

    const { id } = await app.getDose('16:00');
    expect(app.notifier.deliveries.map(({ payload }) => payload.doseIds)).toEqual([[id]]);
  });
});

it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
  'keeps an hourly interval even, with no gap, in %s',
  async timeZone => {
    const app = await startTestApp();
    await app.addMedication({ schedules: [buildIntervalSchedule(5, '2027-03-01 08:00')] });

    await changeTimeZone(app, timeZone);
    await app.advanceClock('2027-03-12 12:00');

    expect(new Set(listGapsInHours(await app.listDoses('missed')))).toEqual(new Set([5]));
  },
);

it('sets no notice on the first sync', async () => {
  const app = await startTestApp();

  expect((await getDoseAlerts(app.services)).hasTimeZoneNotice).toBe(false);
});
