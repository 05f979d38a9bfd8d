import type { Database, NoteRow } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import { getDateAtOffset } from '../../shared/time/calendarDate';
import { getUtcOffsetMinutes } from '../../shared/time/utcOffset';
import type { NoteContent } from './noteSchemas';

/** Creates or updates the note `id`. Its date is that of `createdAt` at `utcOffsetMinutes`. */
export const upsertNote = async (
  database: Database,
  { id, ...content }: NoteContent & { id: string },
  createdAt: number,
  utcOffsetMinutes = getUtcOffsetMinutes(createdAt),
): Promise<void> => {
  const date = getDateAtOffset(createdAt, utcOffsetMinutes);
  const values = { ...content, createdAt, utcOffsetMinutes, date };
  await database
    .insertInto('note')
    .values({ ...values, id })
    .onConflict(conflict => conflict.column('id').doUpdateSet(values))
    .execute();
};

export const saveNote = (
  { database }: DataServices,
  { createdAt, utcOffsetMinutes, ...note }: Omit<NoteRow, 'date'>,
): Promise<void> => upsertNote(database, note, createdAt, utcOffsetMinutes);

/** A reading that had this note stays, without the link. */
export const deleteNote = async ({ database }: DataServices, noteId: string): Promise<void> => {
  await database.deleteFrom('note').where('id', '=', noteId).execute();
};
