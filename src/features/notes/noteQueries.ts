import { sql } from 'kysely';

import type { Database, NoteRow } from '../../shared/database/schema';

export type NamedNote = NoteRow & {
  medicationName: string | null;
  medicationStrength: string | null;
};

/**
 * The id of the regimen that the linked medication had at the time of `note`. For a note that is
 * older than its medication, this is the first regimen.
 */
const NOTE_REGIMEN_ID = sql<number>`coalesce(
  (select version.id from regimen as version
    where version.medicationId = note.medicationId and version.effectiveFrom <= note.createdAt
    order by version.effectiveFrom desc, version.id desc limit 1),
  (select min(version.id) from regimen as version where version.medicationId = note.medicationId)
)`;

/** Selects notes with the name and strength that their medication had at the time of the note. */
export const selectNamedNotes = (database: Database) =>
  database
    .selectFrom('note')
    .leftJoin('regimen', join => join.on('regimen.id', '=', NOTE_REGIMEN_ID))
    .selectAll('note')
    .select(['regimen.name as medicationName', 'regimen.strength as medicationStrength']);
