import { range } from 'es-toolkit';

import { buildMedication, buildSchedule, parseLocalTime } from '../../../test/support/builders';
import { insertDoses } from '../../../test/support/insertHistory';
import {
  buildNoteInput,
  buildReadingInput,
  listJournalEntries,
} from '../../../test/support/journalData';
import { startTestApp } from '../../../test/support/startTestApp';
import { recordPlanSteps } from '../../../test/support/statementHooks';
import { saveReading } from '../heartRate/readingCommands';
import { saveNote } from '../notes/noteCommands';
import { saveMedication } from '../prescriptions/saveMedication';
import { updateProfile } from '../profile/profile';
import { getJournalPage } from './getJournalPage';
import type { JournalFilter } from './journalEntry';

let app: Awaited<ReturnType<typeof startTestApp>>;

const listAllEntries = (filter: JournalFilter) => listJournalEntries(app.database, { filter });

beforeEach(async () => {
  app = await startTestApp();
});

it.each([
  ['all', ['note', 'dose', 'reading']],
  ['doses', ['dose']],
  ['readings', ['reading']],
  ['notes', ['note']],
] as const)(
  'lists the %s filter newest first, without pending doses',
  async (filter, expectedKinds) => {
    await saveReading(app, buildReadingInput());
    await app.addMedication();
    await app.advanceClock('12:00');
    await saveNote(app, buildNoteInput({ createdAt: app.clock.getNow() }));

    const entries = await listAllEntries(filter);

    expect(entries.map(entry => entry.kind)).toEqual(expectedKinds);
  },
);

it.each(['', 'metformin'])('lists no unknown dose for the search "%s"', async searchText => {
  await insertDoses(app.database, await app.addMedication(), [{ state: 'unknown' }]);

  expect(await listJournalEntries(app.database, { searchText })).toEqual([]);
});

it('lists a dose taken after midnight under its scheduled date', async () => {
  await app.addMedication({ schedules: [buildSchedule({ times: ['23:00'] })] });
  await app.advanceClock('2027-03-02 00:20');
  await app.takeDose('23:00');

  expect(await listAllEntries('doses')).toMatchObject([{ date: '2027-03-01' }]);
});

it('lists the note of a reading as its own entry only under the notes filter', async () => {
  await saveReading(app, buildReadingInput({ noteText: 'Coffee' }));

  expect(await listAllEntries('all')).toMatchObject([{ reading: { note: { text: 'Coffee' } } }]);
  expect(await listAllEntries('notes')).toMatchObject([
    { note: { text: 'Coffee', readingBpm: 72 } },
  ]);
});

it.each([
  [1950, 5],
  [null, null],
])('derives the zone from a birth year corrected to %s', async (birthYear, expectedZone) => {
  await updateProfile(app, { birthYear: 1980 });
  await saveReading(app, buildReadingInput({ bpm: 130 }));

  await updateProfile(app, { birthYear });

  expect(await listAllEntries('readings')).toMatchObject([{ reading: { zone: expectedZone } }]);
});

it('returns each entry once when equal timestamps span several pages', async () => {
  const entryCountPerKind = 60;
  for (const index of range(entryCountPerKind)) {
    await saveMedication(app, buildMedication({ name: `Medication ${index}` }));
    await saveNote(app, buildNoteInput());
    await saveReading(
      app,
      buildReadingInput({ takenAt: parseLocalTime('08:00'), noteText: 'Coffee' }),
    );
  }
  await app.advanceClock('12:00');

  const entryIds = (await listAllEntries('all')).map(entry => entry.id);

  expect(entryIds).toHaveLength(3 * entryCountPerKind);
  expect(new Set(entryIds).size).toBe(entryIds.length);
});

it.each([
  ['first', null],
  ['next', { date: '2027-01-01', timelineAt: 0, id: '' }],
])(
  'reads the %s page through the date indexes, without sorting a whole table',
  async (_, cursor) => {
    const planSteps = recordPlanSteps(app);

    await getJournalPage(app.database, 'all', cursor);

    expect(planSteps).toEqual(
      expect.arrayContaining(
        ['doseEvent', 'reading', 'note'].map(table =>
          expect.stringContaining(`SEARCH ${table} USING INDEX ${table}ByDate`),
        ),
      ),
    );
    expect(planSteps).not.toContain('USE TEMP B-TREE FOR ORDER BY');
  },
);
