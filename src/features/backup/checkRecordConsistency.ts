import { assertConsistent, isNearDate } from './assertions';
import type { Backup } from './recordSchemas';

/** The sync lists all medications, or all doses of one instant, in one SQL statement. */
const MAX_SCHEDULE_COUNT = 30_000;

const listIds = (records: { id: string }[]): string[] => records.map(({ id }) => id);

const checkUniqueKeys = (backup: Backup): void => {
  const keysByColumn = {
    'medication.id': listIds(backup.medication),
    'schedule.id': listIds(backup.schedule),
    'schedule.position': backup.schedule.map(row => `${row.medicationId}/${row.position}`),
    'unpairedEdit.doseId': backup.unpairedEdit.map(row => row.doseId),
    'note.id': listIds(backup.note),
    'reading.id': listIds(backup.reading),
  };
  for (const [column, keys] of Object.entries(keysByColumn)) {
    assertConsistent(new Set(keys).size === keys.length, `${column} must be unique`);
  }
};

const containsAll = (ids: string[], references: (string | null)[]): boolean => {
  const idSet = new Set(ids);
  return references.every(reference => reference === null || idSet.has(reference));
};

const checkReferences = (backup: Backup): void => {
  const { medication, schedule, unpairedEdit, note, reading, doseEvent } = backup;
  const medicationIds = listIds(medication);
  const scheduledMedicationIds = schedule.map(row => row.medicationId);
  const noteReferences = reading.map(row => row.noteId);
  const medicationReferences = [
    ...[...schedule, ...unpairedEdit, ...note].map(row => row.medicationId),
    ...doseEvent.map(group => group.shared.medicationId),
  ];
  assertConsistent(
    containsAll(medicationIds, medicationReferences),
    'medicationId must refer to a medication',
  );
  assertConsistent(containsAll(listIds(note), noteReferences), 'noteId must refer to a note');
  assertConsistent(
    containsAll(scheduledMedicationIds, medicationIds),
    'Every medication must have a schedule',
  );
};

/** Checks the keys, references and dates of records that are each valid by themselves. */
export const checkRecordConsistency = (backup: Backup): void => {
  checkUniqueKeys(backup);
  checkReferences(backup);
  assertConsistent(
    backup.schedule.length <= MAX_SCHEDULE_COUNT,
    `The schedule count must be at most ${MAX_SCHEDULE_COUNT}, received ${backup.schedule.length}`,
  );
  assertConsistent(
    backup.note.every(row => isNearDate(row.createdAt, row.date)),
    'note.date must match createdAt',
  );
  assertConsistent(
    backup.reading.every(row => isNearDate(row.takenAt, row.date)),
    'reading.date must match takenAt',
  );
};
