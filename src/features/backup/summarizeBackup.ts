import { HISTORY_STATES } from '../doses/dose';
import { countDoses } from './doseGroups';
import type { Backup } from './readBackup';

/** Counts the records of a backup that the user knows. */
export const summarizeBackup = ({ recordsByTable, doseGroups }: Backup) => ({
  medications: recordsByTable.medication?.length ?? 0,
  doses: countDoses(
    doseGroups.filter(({ shared }) => HISTORY_STATES.some(state => state === shared.state)),
  ),
  readings: recordsByTable.reading?.length ?? 0,
  notes: recordsByTable.note?.length ?? 0,
});
