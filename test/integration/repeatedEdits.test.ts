import { buildSchedule } from '../support/builders';
import { startTestApp } from '../support/startTestApp';

it('does not ask for a taken dose again when it moves near a time removed earlier that day', async () => {
  const app = await startTestApp({ now: '11:00' });
  const schedule = buildSchedule({ times: ['12:00', '18:00'] });
  const medication = await app.addMedication({ schedules: [schedule] });
  await app.takeDose('12:00');
  await app.editMedication(medication, { schedules: [{ ...schedule, times: ['12:00'] }] });

  await app.editMedication(medication, { schedules: [{ ...schedule, times: ['16:00'] }] });

  expect((await app.listDoseTimes('pending'))[0]).toBe('2027-03-02 16:00');
});
