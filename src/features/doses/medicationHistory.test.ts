import { buildSchedule, parseLocalTime } from '../../../test/support/builders';
import { insertDoses } from '../../../test/support/insertHistory';
import { startWithSchedules } from '../../../test/support/startWithSchedules';
import { recordPlanSteps } from '../../../test/support/statementHooks';
import { getHistorySummary, getMedicationDoses } from './medicationHistory';

const RANGE = { firstDate: '2027-03-02', lastDate: '2027-03-04' };

it('lists the scheduled, extra and pending doses of one medication within the range', async () => {
  const app = await startWithSchedules([buildSchedule()]);
  await app.takeDosesOnTime('08:00', '2027-03-02 08:00');
  await app.addMedication({ name: 'Aspirin' });
  await app.advanceClock('2027-03-03 12:00');
  await insertDoses(app.database, app.medication, [{ date: '2027-03-03', scheduledAt: null }]);

  expect(await getMedicationDoses(app.services, app.medication.id, RANGE)).toMatchObject({
    storedDoses: [
      { date: '2027-03-02', state: 'taken' },
      { date: '2027-03-03', scheduledAt: null },
      { date: '2027-03-03', state: 'missed' },
    ],
    pendingDoses: [{ date: '2027-03-04' }],
  });
});

it('finds a last intake that is older than the recent doses', async () => {
  const app = await startWithSchedules([buildSchedule()]);
  await app.takeDosesOnTime('08:00');
  await app.advanceClock('2027-05-01 12:00');

  const summary = await getHistorySummary(app.services, app.medication.id);

  expect(summary?.lastIntake?.actedAt).toBe(parseLocalTime('08:00'));
  expect(summary?.recentDoses).toHaveLength(30);
});

it('reads doses only through a time range or a regimen', async () => {
  const app = await startWithSchedules([buildSchedule()]);
  const planSteps = recordPlanSteps(app);

  await getHistorySummary(app.services, app.medication.id);

  expect(planSteps.filter(step => step.includes('doseEvent'))).toEqual([
    expect.stringContaining('(regimenId=?)'),
    expect.stringContaining('(state=? AND medicationId=? AND actedAt<?)'),
    expect.stringContaining('(medicationId=? AND scheduledAt>? AND scheduledAt<?)'),
    expect.stringContaining('(state=? AND medicationId=? AND actedAt>? AND actedAt<?)'),
  ]);
});
