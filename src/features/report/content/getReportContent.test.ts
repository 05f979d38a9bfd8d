import {
  buildIntervalSchedule,
  buildSchedule,
  DEFAULT_DATE,
} from '../../../../test/support/builders';
import { insertDoses, insertNotes } from '../../../../test/support/insertHistory';
import { startTestApp } from '../../../../test/support/startTestApp';
import { recordPlanSteps } from '../../../../test/support/statementHooks';
import { getInsights } from '../../insights/getInsights';
import { getTrailingRange } from '../../insights/periods';
import { setMedicationStatus } from '../../medications/medicationCommands';
import { REPORT_SECTIONS } from '../reportOptions';
import { getReportContent } from './getReportContent';

const range = getTrailingRange(DEFAULT_DATE, 30);

let app: Awaited<ReturnType<typeof startTestApp>>;

beforeEach(async () => {
  app = await startTestApp();
});

const getSection = async section =>
  (await getReportContent(app, { range, sections: [section] })).sections[0];

const listRows = async section =>
  (await getSection(section)).table.rows.map(({ cells }) =>
    cells.map(cell => cell.replaceAll('\u00a0', ' ')),
  );

const addDoses = async (overrides, doses) => {
  const medication = await app.addMedication(overrides);
  await insertDoses(app.database, medication, doses);
  return medication;
};

const archiveMedication = ({ id }) =>
  app.runCommand(setMedicationStatus, { medicationId: id, status: 'archived' });

it('lists the lowest adherence first and medications without counted doses last', async () => {
  await addDoses({ name: 'Acetaminophen' }, []);
  await addDoses({ name: 'Aspirin' }, [{}]);
  await addDoses({ name: 'Warfarin' }, [{}, {}, { state: 'skipped' }, { state: 'missed' }]);

  expect((await listRows('adherence')).map(([name, , ...counts]) => [name, ...counts])).toEqual([
    ['Warfarin', '2', '1', '1', '50%'],
    ['Aspirin', '1', '0', '0', '100%'],
    ['Acetaminophen', '–', '–', '–', '–'],
  ]);
});

it('lists an archived medication only when it has doses in the range', async () => {
  await archiveMedication(await addDoses({ name: 'Aspirin' }, [{ date: '2027-01-01' }]));
  await archiveMedication(await addDoses({ name: 'Warfarin' }, [{}]));

  expect((await listRows('adherence')).map(cells => cells.slice(0, 2))).toEqual([
    ['Warfarin', expect.stringContaining('No longer active')],
  ]);
});

it.each([
  [
    'an ongoing schedule',
    [buildSchedule({ startDate: '2026-01-01' })],
    '1 tablet · Every day at 8:00 AM',
  ],
  [
    'a schedule that starts in the range',
    [buildSchedule()],
    '1 tablet · Every day at 8:00 AM (scheduled from Mar 1, 2027)',
  ],
  [
    'a course of 21 doses',
    [buildIntervalSchedule(8, '2027-03-01 12:00', { totalDoseCount: 21 })],
    '1 tablet · Every 8 hours (Mar 1, 2027 – Mar 8, 2027)',
  ],
  [
    'a taper',
    [
      buildSchedule({ amount: 2, endDate: '2027-03-03' }),
      buildSchedule({ amount: 0.5, startDate: '2027-03-04', endDate: '2027-03-04' }),
    ],
    '2 tablets · Every day at 8:00 AM (Mar 1, 2027 – Mar 3, 2027)\n0.5 tablet · Every day at 8:00 AM (Mar 4, 2027)',
  ],
])('describes the regimen of %s', async (_title, schedules, expected) => {
  await app.addMedication({ schedules });

  const [[, regimen]] = await listRows('adherence');

  expect(regimen).toBe(expected);
});

it('totals unscheduled doses separately for each unit and strength', async () => {
  const tablet = { scheduledAt: null, strength: '200 mg' };
  await addDoses({ name: 'Ibuprofen' }, [
    {},
    { ...tablet, amount: 2 },
    tablet,
    { ...tablet, date: '2027-02-20' },
    { ...tablet, strength: '400 mg' },
    { ...tablet, unit: 'mL', amount: 10 },
  ]);

  expect((await listRows('asNeeded')).sort()).toEqual([
    ['Ibuprofen 200 mg', '1', '1', '10 mL', '10 mL'],
    ['Ibuprofen 200 mg', '3', '2', '3 tablets', '4 tablets'],
    ['Ibuprofen 400 mg', '1', '1', '1 tablet', '1 tablet'],
  ]);
});

it('lists the doses taken despite a warning, latest first', async () => {
  await addDoses({}, [{}, { overdoseFlag: 1, date: '2027-02-20' }, { overdoseFlag: 1, amount: 2 }]);

  expect(await listRows('warnings')).toEqual([
    ['Metformin', 'Mar 1, 2027 at 5:00 AM · 2 tablets\nFeb 20, 2027 at 5:00 AM · 1 tablet', '2'],
  ]);
});

it('says so when it lists only the latest notes', async () => {
  await insertNotes(app.database, Array(501).fill({}));

  const { description, table } = await getSection('notes');

  expect(description).toContain('The latest 500 of 501 notes');
  expect(table.rows).toHaveLength(500);
});

it('reads history for the report and for Insights only through the date indexes', async () => {
  const planSteps = recordPlanSteps(app);

  await getReportContent(app, { range, sections: [...REPORT_SECTIONS] });
  await getInsights(app, 90);

  const stepsWithoutDateRange = planSteps.filter(
    detail => /\b(doseEvent|reading|note)\b/.test(detail) && !detail.includes('date>? AND date<?'),
  );
  // The resting average reads seven rows in index order.
  expect(stepsWithoutDateRange).toEqual([
    'SEARCH reading USING INDEX readingByContext (context=?)',
  ]);
});
