import { range } from 'es-toolkit';

import { buildSchedule, DEFAULT_DATE } from '../../../test/support/builders';
import { insertDoses, insertNotes } from '../../../test/support/insertHistory';
import {
  buildNoteInput,
  buildReadingInput,
  listJournalEntries,
} from '../../../test/support/journalData';
import { startTestApp } from '../../../test/support/startTestApp';
import { recordPlanSteps } from '../../../test/support/statementHooks';
import { addCalendarDays } from '../../shared/time/calendarDate';
import { saveReading } from '../heartRate/readingCommands';
import { saveNote } from '../notes/noteCommands';
import { getJournalPage } from './getJournalPage';

let app: Awaited<ReturnType<typeof startTestApp>>;

/** Returns the name of each matching dose, and the text of each matching note. */
const listTitles = async criteria =>
  (await listJournalEntries(app.database, criteria)).map(
    ({ dose, note, reading }) => dose?.name ?? note?.text ?? `Reading: ${reading.note.text}`,
  );

beforeEach(async () => {
  app = await startTestApp();
});

describe('after Lisinopril 10 mg became Losartan 50 mg', () => {
  let medicationId: string;

  beforeEach(async () => {
    const medication = await app.addMedication({ name: 'Lisinopril', strength: '10 mg' });
    medicationId = medication.id;
    await saveNote(app, buildNoteInput({ text: 'Dry cough', medicationId }));
    await app.takeDosesOnTime('08:00');
    await app.editMedication(medication, { name: 'Losartan', strength: '50 mg' });
    await app.takeDosesOnTime('2027-03-02 08:00');
    await insertDoses(app.database, await app.addMedication(), [{}]);
    await insertNotes(app.database, [{ text: 'Болит голова' }]);
  });

  it.each([
    ['lisinopril', ['Lisinopril', 'Dry cough']],
    ['LOSARTÁN 50mg', ['Losartan']],
    ['losartan 10', []],
    ['COUGH', ['Dry cough']],
    ['ГОЛОВА', ['Болит голова']],
    ['%', []],
    ['_', []],
    ["'", []],
  ])('finds for "%s" %j', async (searchText, expected) => {
    expect(await listTitles({ searchText })).toEqual(expected);
  });

  it('lists both names and the linked note under the medication', async () => {
    expect(await listTitles({ medicationId })).toEqual(['Losartan', 'Lisinopril', 'Dry cough']);
  });

  it('combines the filter, the medication and the text', async () => {
    const titles = await listTitles({ filter: 'doses', medicationId, searchText: 'in' });

    expect(titles).toEqual(['Lisinopril']);
  });
});

it.each([
  ['all', 'Reading: Coffee'],
  ['readings', 'Reading: Coffee'],
  ['notes', 'Coffee'],
])('finds the note of a reading once under the %s filter', async (filter, expectedTitle) => {
  await saveReading(app, buildReadingInput({ noteText: 'Coffee' }));
  await saveReading(app, buildReadingInput());

  expect(await listTitles({ filter, searchText: 'coffee' })).toEqual([expectedTitle]);
});

it('pages through matches in the order of the unfiltered Journal', async () => {
  const medication = await app.addMedication({ schedules: [buildSchedule({ type: 'prn' })] });
  const entries = range(120).map(index => ({ date: addCalendarDays(DEFAULT_DATE, -(index % 17)) }));
  await insertDoses(app.database, medication, entries);
  await app.advanceClock('07:00');
  await app.editMedication(medication, { strength: '850 mg' });
  await insertDoses(app.database, medication, entries);
  await insertNotes(
    app.database,
    entries.map(entry => ({ ...entry, medicationId: medication.id })),
  );

  const matches = await listJournalEntries(app.database, { searchText: 'metformin' });

  expect(matches).toHaveLength(3 * entries.length);
  expect(matches).toEqual(await listJournalEntries(app.database));
});

it('reads only the doses of the matching regimens', async () => {
  const planSteps = recordPlanSteps(app);

  await getJournalPage(app.database, 'doses', null, { regimenIds: [1], notes: [], readings: [] });

  expect(planSteps.filter(step => step.includes(' doseEvent '))).toEqual([
    expect.stringContaining('(id=?)'),
    expect.stringContaining('doseEventByRegimen (regimenId=? AND date>? AND date<?)'),
    expect.stringContaining('doseEventByRegimen (regimenId=? AND date<?)'),
  ]);
});
