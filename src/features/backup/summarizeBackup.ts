import { countDoses } from './doseGroups';
import type { Backup } from './recordSchemas';

/** Counts the records of `backup` that the user knows. Pending doses are not history yet. */
export const summarizeBackup = (backup: Backup) => ({
  medications: backup.medication.length,
  doses: countDoses(backup.doseEvent.filter(group => group.shared.state !== 'pending')),
  readings: backup.reading.length,
  notes: backup.note.length,
});
