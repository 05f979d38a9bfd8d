import { eachDayOfInterval, lightFormat } from 'date-fns';
import { range } from 'es-toolkit';

import { buildSchedule, parseLocalTime } from '../support/builders';
import { startTestApp, type TestAppOptions } from '../support/startTestApp';

const MEDICATION_COUNT = 14;

const TIMES = ['08:00', '12:00', '18:00', '22:00'];

/** Adds the medications on the morning of 2027-03-01 and closes the app. */
const startRegimen = async (platform: TestAppOptions['platform'], endTime: string) => {
  const app = await startTestApp({ platform });
  for (const index of range(MEDICATION_COUNT)) {
    const schedules = [buildSchedule({ times: TIMES })];
    await app.addMedication({ name: `Medication ${index}`, schedules });
  }
  app.appLifecycle.setForeground(false);
  const end = parseLocalTime(endTime);
  return {
    app,
    expectedReminders: eachDayOfInterval({ start: app.clock.getNow(), end })
      .flatMap(day =>
        TIMES.map(time => parseLocalTime(`${lightFormat(day, 'yyyy-MM-dd')} ${time}`)),
      )
      .filter(at => at <= end)
      .map(at => ({ at, doseCount: MEDICATION_COUNT })),
    listReminders: () =>
      app.notifier.deliveries.map(({ at, payload }) => ({ at, doseCount: payload.doseIds.length })),
  };
};

describe('14 medications at four shared times', () => {
  it.each(['android', 'ios'] as const)(
    'get all 1,176 doses reminded on %s when logged only from notifications for 21 days',
    async platform => {
      const endTime = '2027-03-22 00:00';
      const { app, expectedReminders, listReminders } = await startRegimen(platform, endTime);

      await app.clock.stepTo(parseLocalTime(endTime), async () => {
        await app.notifier.waitForHandlers();
        for (const { id } of await app.notifier.listDisplayed()) {
          await app.notifier.performAction(id, 'take');
        }
      });

      expect(listReminders()).toEqual(expectedReminders);
      expect(await app.listDoses('taken')).toHaveLength(1176);
    },
  );

  it('are covered for 13 days on iOS when left untouched', async () => {
    const endTime = '2027-03-14 07:00';
    const { app, expectedReminders, listReminders } = await startRegimen('ios', endTime);

    await app.advanceClockWhileClosed(endTime);

    expect(listReminders()).toEqual(expect.arrayContaining(expectedReminders));
    expect(expectedReminders).toHaveLength(13 * TIMES.length);
  });
});
