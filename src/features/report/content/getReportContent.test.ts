import { buildSchedule, DEFAULT_DATE, parseLocalTime } from '../../../../test/support/builders';
import { insertDoses, insertNotes, insertReadings } from '../../../../test/support/insertHistory';
import { getSectionContent, listCellTexts } from '../../../../test/support/reportContent';
import { startTestApp } from '../../../../test/support/startTestApp';
import { recordPlanSteps } from '../../../../test/support/statementHooks';
import { getTrailingRange } from '../../../shared/time/calendarDate';
import { REPORT_SECTIONS } from '../reportOptions';
import { getReportContent } from './getReportContent';

/** 9:00 PM in Tokyo. */
const TOKYO_INSTANT = Date.parse('2027-03-01T12:00Z');
const TOKYO_OFFSET_MINUTES = 540;

let app: Awaited<ReturnType<typeof startTestApp>>;

beforeEach(async () => {
  app = await startTestApp();
});

const listRows = async (section, sectionIndex?) =>
  listCellTexts(await getSectionContent(app, section), sectionIndex);

const addDoses = async (overrides, doses) => {
  const medication = await app.addMedication(overrides);
  await insertDoses(app.database, medication, doses);
  return medication;
};

it('totals unscheduled doses separately for each unit and strength', async () => {
  const dose = { scheduledAt: null, scheduledAmount: null };
  const medication = await addDoses({ name: 'Ibuprofen', strength: '200 mg' }, [
    {},
    { ...dose, amount: 2 },
    dose,
    { ...dose, date: '2027-02-20' },
  ]);
  await app.editMedication(medication, { strength: '400 mg' });
  await insertDoses(app.database, medication, [dose]);
  await app.editMedication(medication, { doseUnit: 'mL' });
  await insertDoses(app.database, medication, [{ ...dose, amount: 10 }]);

  expect((await listRows('asNeeded')).sort()).toEqual([
    ['Ibuprofen 200 mg', '1', '1', '10 mL', '10 mL'],
    ['Ibuprofen 200 mg', '3', '2', '3 tablets', '4 tablets'],
    ['Ibuprofen 400 mg', '1', '1', '1 tablet', '1 tablet'],
  ]);
});

it('lists each corrected amount in its own row', async () => {
  await addDoses({}, [{}, { amount: 4, date: '2027-02-10' }, ...Array(6).fill({ amount: 2 })]);

  expect(await listRows('adherence', 1)).toEqual([
    ['Metformin', '2 tablets', '1 tablet', Array(5).fill('Mar 1, 2027 at 5:00 AM').join('\n'), '6'],
    ['Metformin', '4 tablets', '1 tablet', 'Feb 10, 2027 at 5:00 AM', '1'],
  ]);
});

it('lists the doses taken despite a warning, latest first', async () => {
  await addDoses({}, [{}, { overdoseFlag: 1, date: '2027-02-20' }, { overdoseFlag: 1, amount: 2 }]);

  expect(await listRows('warnings')).toEqual([
    ['Metformin', 'Mar 1, 2027 at 5:00 AM · 2 tablets\nFeb 20, 2027 at 5:00 AM · 1 tablet', '2'],
  ]);
});

it('prints an intake at its stored UTC offset', async () => {
  await addDoses({}, [
    { overdoseFlag: 1, actedAt: TOKYO_INSTANT, utcOffsetMinutes: TOKYO_OFFSET_MINUTES },
  ]);

  expect((await listRows('warnings'))[0][1]).toContain('Mar 1, 2027 at 9:00 PM');
});

describe('a note', () => {
  const getNoteCells = async (note, reading?) => {
    await insertNotes(app.database, [{ id: 'note', ...note }]);
    await insertReadings(app.database, reading ? [{ noteId: 'note', ...reading }] : []);
    const [[time, subject, text]] = await listRows('notes');
    return { time, subject, text };
  };

  it('has its time at its stored UTC offset', async () => {
    const note = { createdAt: TOKYO_INSTANT, utcOffsetMinutes: TOKYO_OFFSET_MINUTES };

    expect((await getNoteCells(note)).time).toBe('Mar 1, 2027\n9:00 PM');
  });

  it('names its reading', async () => {
    expect((await getNoteCells({}, {})).subject).toBe('Symptom\nPulse 70 BPM · Resting');
  });

  it('says that the pulse of its reading was uneven', async () => {
    const reading = { variabilityIssue: 'unevenPulse', rmssdMs: null, sdnnMs: null };

    expect((await getNoteCells({}, reading)).subject).toContain('Uneven pulse');
  });

  it('gives the time of its reading where that differs', async () => {
    const { subject } = await getNoteCells({}, { takenAt: parseLocalTime('04:10') });

    expect(subject).toContain('Measured: Mar 1, 2027 at 4:10 AM');
  });

  it('shows a mood without text', async () => {
    const { text } = await getNoteCells({ type: 'mood', text: '', mood: 4 });

    expect(text).toBe('Feeling 4 of 5 (5 is best)');
  });

  it('names its medication as it was at the time', async () => {
    const medication = await app.addMedication({ strength: '500 mg' });
    await app.takeDosesOnTime('08:00');
    await app.editMedication(medication, { strength: '850 mg' });
    const note = { medicationId: medication.id, createdAt: parseLocalTime('07:00') };

    expect((await getNoteCells(note)).subject).toBe('Symptom\nMetformin 500 mg');
  });
});

it('says so when it lists only the latest notes', async () => {
  await insertNotes(app.database, Array(501).fill({}));

  const [{ description, table }] = (await getSectionContent(app, 'notes')).sections;

  expect(description).toContain('The latest 500 of 501 notes');
  expect(table.rows).toHaveLength(500);
});

it('reads history only through an index with a time bound', async () => {
  await app.addMedication({ schedules: [buildSchedule({ totalDoseCount: 2 })] });
  const planSteps = recordPlanSteps(app);

  const range = getTrailingRange(DEFAULT_DATE, 30);
  await getReportContent(app, { range, sections: [...REPORT_SECTIONS] });

  const unboundedSteps = planSteps.filter(
    detail =>
      /\b(doseEvent|courseDose|reading|note)\b/.test(detail) &&
      !/(date|scheduledAt)>\?|noteId=\?/.test(detail),
  );
  // This step stops at the first outcome of each regimen.
  expect(unboundedSteps).toEqual([expect.stringContaining('doseEventByRegimen (regimenId=?)')]);
});
