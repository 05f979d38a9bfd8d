import type { Database } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { getUtcOffsetMinutes } from '../../shared/time/utcOffset';
import type { NoteContent, NoteValues } from './noteSchemas';

/** Inserts `note` at `createdAt`. An existing note keeps its time and the columns that `note` omits. */
export const upsertNote = async (
  database: Database,
  { id, ...values }: (NoteContent | NoteValues) & { id: string },
  createdAt: number,
): Promise<void> => {
  await database
    .insertInto('note')
    .values({
      ...values,
      id,
      createdAt,
      date: toCalendarDate(createdAt),
      utcOffsetMinutes: getUtcOffsetMinutes(createdAt),
    })
    .onConflict(conflict => conflict.column('id').doUpdateSet(values))
    .execute();
};

/** Creates or updates the note `note.id`. */
export const saveNote = (
  { clock, database }: DataServices,
  note: NoteValues & { id: string },
): Promise<void> => upsertNote(database, note, clock.getNow());

/** A reading that had this note stays, without the link. */
export const deleteNote = async ({ database }: DataServices, noteId: string): Promise<void> => {
  await database.deleteFrom('note').where('id', '=', noteId).execute();
};
