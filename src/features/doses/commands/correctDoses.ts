import type { Database } from '../../../shared/database/schema';
import type { Medication } from '../../medications/medication';
import { checkOverdose } from '../limits/checkOverdose';
import { listNearbyIntakes } from '../limits/intake';
import { changeDoses, type DoseChange } from './changeDoses';

/**
 * Writes `changes`, then removes the overdose flags whose cause they have removed. Returns every
 * change that it wrote, so that Undo restores the flags too.
 */
export const correctDoses = async (
  transaction: Database,
  changes: DoseChange[],
  context: { medications: Medication[]; now: number },
): Promise<DoseChange[]> => {
  const { medications, now } = context;
  const instants = changes.flatMap(({ before }) =>
    before?.state === 'taken' ? (before.actedAt ?? []) : [],
  );
  const listIntakes = async () =>
    instants.length > 0 ? listNearbyIntakes(transaction, medications, { instants, now }) : [];

  const oldIntakes = await listIntakes();
  await changeDoses(transaction, changes, context);
  const intakes = oldIntakes.some(intake => intake.overdoseFlag) ? await listIntakes() : [];

  /** A later flagged dose is no cause: it has a flag of its own. */
  const breaksLimit = (doseId: string, allIntakes: typeof intakes): boolean => {
    const intake = allIntakes.find(({ id }) => id === doseId);
    const medication = medications.find(({ id }) => id === intake?.medicationId);
    const causes = allIntakes.filter(
      other =>
        other !== intake &&
        other.medicationId === intake?.medicationId &&
        (!other.overdoseFlag || other.actedAt <= intake.actedAt),
    );
    return Boolean(intake && medication && checkOverdose(medication, intake, causes));
  };

  const flagRemovals = intakes
    .filter(
      ({ id, overdoseFlag }) =>
        overdoseFlag && breaksLimit(id, oldIntakes) && !breaksLimit(id, intakes),
    )
    .map((dose): DoseChange => ({ before: dose, after: { ...dose, overdoseFlag: 0 } }));
  await changeDoses(transaction, flagRemovals, context);
  return [...changes, ...flagRemovals];
};
