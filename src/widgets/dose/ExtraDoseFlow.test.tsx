import { buildSchedule, parseLocalTime } from '../../../test/support/builders';
import { pressControl, renderWithMedication, runAndRender } from '../../../test/support/renderApp';

const openExtraDose = async (schedule, time: string) => {
  const { app } = await renderWithMedication({ schedules: [buildSchedule(schedule)] });
  await runAndRender(() => app.advanceClock(time));
  await pressControl(/^Metformin, 8:00 PM/);
  await pressControl('Log an extra dose');
  return app;
};

it('takes the next dose when the user says that it is that one', async () => {
  const app = await openExtraDose({ times: ['20:00'] }, '17:00');

  await pressControl('Yes, take it now');

  expect(await app.listDoses('taken')).toMatchObject([{ scheduledAt: parseLocalTime('20:00') }]);
});

it("proposes the day's amount for an extra dose on day 11 of a taper", async () => {
  const steps = [4, 3, 2, 0.5].map(amount => ({ amount, times: ['20:00'], dayCount: 3 }));
  const app = await openExtraDose({ type: 'taper', steps }, '2027-03-11 17:00');
  await pressControl('No, it is an extra dose');

  await pressControl('Save');

  expect(await app.listDoses('taken')).toMatchObject([{ scheduledAt: null, amount: 0.5 }]);
});
