import { pick } from 'es-toolkit';

import { toSqlBoolean, type Database, type UnpairedEditRow } from '../../../shared/database/schema';
import { addCalendarDays, toCalendarDate, toInstantRange } from '../../../shared/time/calendarDate';
import { getLastStoredDate, getMissedAt, isScheduled, type ScheduledDose } from '../dose';
import { generateDoses, type Regimen } from '../generateDoses';
import { matchEditedDoses, type EditedDoses } from './matchEditedDoses';
import { moveDoses, type DoseMove } from './moveDoses';

/** Covers a dose that is pending from yesterday, and one dated in another time zone. */
const LOOKBACK_DAY_COUNT = 2;

type RegenerationPlan = {
  oldDoses: ScheduledDose[];
  /** The rows that replace `oldDoses`. */
  newDoses: ScheduledDose[];
  unpairedEdits: UnpairedEditRow[];
};

const loadEditedDoses = async (
  database: Database,
  regimen: Regimen,
  editedAt: number,
): Promise<EditedDoses> => {
  const editDate = toCalendarDate(editedAt);
  const firstDate = addCalendarDays(editDate, -LOOKBACK_DAY_COUNT);
  const lastDate = getLastStoredDate(editedAt);
  const rows = await database
    .selectFrom('doseEvent')
    .selectAll()
    .where('medicationId', '=', regimen.id)
    .where('date', '>=', firstDate)
    .where('date', '<=', lastDate)
    .execute();
  const earlierEdits = await database
    .selectFrom('unpairedEdit')
    .selectAll()
    .where('medicationId', '=', regimen.id)
    .where('date', '=', editDate)
    .execute();
  return {
    storedDoses: rows.filter(isScheduled),
    expectedDoses: generateDoses(regimen, toInstantRange({ firstDate, lastDate })),
    earlierEdits,
  };
};

/**
 * Returns the stored doses as they must be once `regimen` applies from `editedAt`. It writes
 * nothing. Only pending doses change; any other dose at most takes the id of its moved time.
 */
export const planRegeneration = async (
  database: Database,
  regimen: Regimen,
  editedAt: number,
): Promise<RegenerationPlan> => {
  const editDate = toCalendarDate(editedAt);
  const editedDoses = await loadEditedDoses(database, regimen, editedAt);
  const { storedDoseByExpectedId, obsoleteDoses, unpairedEdits } = matchEditedDoses(
    editedDoses,
    editDate,
  );

  const isHistory = (dose: ScheduledDose) =>
    dose.state !== 'pending' || (!dose.isOptional && getMissedAt(dose) <= editedAt);
  const isDueFromEarlierDate = (dose: ScheduledDose) =>
    dose.date < editDate && regimen.schedules.length > 0;

  const doses = obsoleteDoses.filter(dose => isHistory(dose) || isDueFromEarlierDate(dose));
  const moves: DoseMove[] = [];
  for (const expected of editedDoses.expectedDoses) {
    const stored = storedDoseByExpectedId.get(expected.id);
    if (stored?.state === 'pending' && (expected.date >= editDate || !isHistory(stored))) {
      const details = pick(expected, ['id', 'amount', 'scheduledAmount', 'unit', 'strength']);
      moves.push({ dose: { ...stored, ...details }, target: expected });
    } else if (stored) {
      doses.push({ ...stored, id: expected.id });
    } else if (expected.date >= editDate) {
      doses.push({ ...expected, isOptional: toSqlBoolean(expected.scheduledAt < editedAt) });
    }
  }
  return {
    oldDoses: editedDoses.storedDoses,
    newDoses: [...doses, ...moveDoses(moves, editedAt)],
    unpairedEdits,
  };
};
