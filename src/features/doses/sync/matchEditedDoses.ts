import { difference } from 'es-toolkit';

import type { UnpairedEditRow } from '../../../shared/database/schema';
import type { CalendarDate } from '../../../shared/time/calendarDate';
import type { ScheduledDose } from '../dose';
import { pairMovedTimes } from './pairMovedTimes';

export type EditedDoses = {
  storedDoses: ScheduledDose[];
  /** The doses that the edited schedules ask for. */
  expectedDoses: ScheduledDose[];
  /** What earlier edits on the same date left unpaired. */
  earlierEdits: UnpairedEditRow[];
};

type DoseMatches = {
  /** Maps the id of an expected dose to the stored dose that it continues. */
  storedDoseByExpectedId: Map<string, ScheduledDose>;
  /** The stored doses that no expected dose continues. */
  obsoleteDoses: ScheduledDose[];
  unpairedEdits: UnpairedEditRow[];
};

const toEdit = (
  kind: UnpairedEditRow['kind'],
  { id, medicationId, date, scheduledAt }: ScheduledDose,
): UnpairedEditRow => ({
  doseId: id,
  medicationId,
  kind,
  date,
  scheduledAt,
});

/** Pairs the times that one save changed with each other first, and then with `earlierEdits`. */
const pairEdits = (
  removals: UnpairedEditRow[],
  additions: UnpairedEditRow[],
  earlierEdits: UnpairedEditRow[],
): [UnpairedEditRow, UnpairedEditRow][] => {
  const isFromThisSave = ({ doseId, kind }: UnpairedEditRow) =>
    !earlierEdits.some(edit => edit.doseId === doseId && edit.kind === kind);
  const pairs = pairMovedTimes(removals.filter(isFromThisSave), additions.filter(isFromThisSave));
  const pairedEdits = pairs.flat();
  return [
    ...pairs,
    ...pairMovedTimes(difference(removals, pairedEdits), difference(additions, pairedEdits)),
  ];
};

/**
 * Matches stored doses with expected ones. A time that is added on the date on which another is
 * removed continues that dose, in one save or in two, so an edit never asks for a dose twice.
 */
export const matchEditedDoses = (
  { storedDoses, expectedDoses, earlierEdits }: EditedDoses,
  editDate: CalendarDate,
): DoseMatches => {
  const storedDoseById = new Map(storedDoses.map(dose => [dose.id, dose]));
  const expectedIds = new Set(expectedDoses.map(dose => dose.id));
  const removedDoses = storedDoses.filter(dose => !expectedIds.has(dose.id));
  const addedDoses = expectedDoses.filter(
    dose => dose.date >= editDate && !storedDoseById.has(dose.id),
  );

  const isStillPending = ({ doseId }: UnpairedEditRow) =>
    expectedIds.has(doseId) && storedDoseById.get(doseId)?.state === 'pending';
  const removals = [
    ...removedDoses.map(dose => toEdit('removed', dose)),
    ...earlierEdits.filter(edit => edit.kind === 'removed' && !storedDoseById.has(edit.doseId)),
  ];
  const additions = [
    ...addedDoses.map(dose => toEdit('added', dose)),
    ...earlierEdits.filter(edit => edit.kind === 'added' && isStillPending(edit)),
  ];
  const pairs = pairEdits(removals, additions, earlierEdits);

  const storedDoseByExpectedId = new Map(storedDoseById);
  const movedDoses: ScheduledDose[] = [];
  for (const [removal, addition] of pairs) {
    const movedDose = storedDoseById.get(removal.doseId);
    if (movedDose) {
      storedDoseByExpectedId.set(addition.doseId, movedDose);
      movedDoses.push(movedDose);
    }
  }

  // The first doses of a date are its baseline, not additions to it.
  const hadDosesOnEditDate = storedDoses.some(dose => dose.date === editDate);
  const edits = hadDosesOnEditDate ? [...removals, ...additions] : removals;
  return {
    storedDoseByExpectedId,
    obsoleteDoses: difference(removedDoses, movedDoses),
    unpairedEdits: difference(edits, pairs.flat()).filter(edit => edit.date === editDate),
  };
};
