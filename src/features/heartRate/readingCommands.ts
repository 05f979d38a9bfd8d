import { v4 as generateUuid } from 'uuid';

import type { ReadingContext } from '../../shared/database/enums';
import type { Database } from '../../shared/database/schema';
import type { Measurement } from '../../shared/navigation/routes';
import type { DataServices } from '../../shared/services/services';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { getUtcOffsetMinutes } from '../../shared/time/utcOffset';
import { upsertNote } from '../notes/noteCommands';
import { isEmptyNote, type NoteContent } from '../notes/noteSchemas';

type SaveReadingInput = { readingId: string; measurement: Measurement; note: NoteContent };

type EditReadingInput = { readingId: string; context: ReadingContext; note: NoteContent };

const selectReading = (database: Database, readingId: string) =>
  database.selectFrom('reading').where('id', '=', readingId);

const deleteReadingNote = async (transaction: Database, readingId: string): Promise<void> => {
  await transaction
    .deleteFrom('note')
    .where('id', '=', selectReading(transaction, readingId).select('noteId'))
    .execute();
};

/** The note has the time of its reading. An empty `note` deletes the stored one. */
const setReadingNote = async (
  transaction: Database,
  readingId: string,
  note: NoteContent,
): Promise<void> => {
  if (isEmptyNote(note)) {
    return deleteReadingNote(transaction, readingId);
  }
  const reading = await selectReading(transaction, readingId)
    .select(['noteId', 'takenAt', 'utcOffsetMinutes'])
    .executeTakeFirstOrThrow();
  const noteId = reading.noteId ?? generateUuid();
  await upsertNote(transaction, { ...note, id: noteId }, reading.takenAt, reading.utcOffsetMinutes);
  await transaction.updateTable('reading').set({ noteId }).where('id', '=', readingId).execute();
};

/** Stores `measurement` with its note. A repeated call with the same `readingId` adds nothing. */
export const saveReading = (
  { database }: DataServices,
  { readingId, measurement, note }: SaveReadingInput,
): Promise<void> =>
  database.transaction().execute(async transaction => {
    await transaction
      .insertInto('reading')
      .values({
        ...measurement,
        id: readingId,
        date: toCalendarDate(measurement.takenAt),
        utcOffsetMinutes: getUtcOffsetMinutes(measurement.takenAt),
        bpm: Math.round(measurement.bpm),
        beatIntervalsMs: JSON.stringify(measurement.beatIntervalsMs.map(Math.round)),
      })
      .onConflict(conflict => conflict.column('id').doNothing())
      .execute();
    await setReadingNote(transaction, readingId, note);
  });

/** Changes the context and the note. The measured values are immutable. */
export const editReading = (
  { database }: DataServices,
  { readingId, context, note }: EditReadingInput,
): Promise<void> =>
  database.transaction().execute(async transaction => {
    await transaction.updateTable('reading').set({ context }).where('id', '=', readingId).execute();
    await setReadingNote(transaction, readingId, note);
  });

/** Deletes a reading together with its note. */
export const deleteReading = ({ database }: DataServices, readingId: string): Promise<void> =>
  database.transaction().execute(async transaction => {
    await deleteReadingNote(transaction, readingId);
    await transaction.deleteFrom('reading').where('id', '=', readingId).execute();
  });
