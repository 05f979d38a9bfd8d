import { millisecondsInDay } from 'date-fns/constants';

import type { Database } from '../../../shared/database/schema';
import type { Medication } from '../../medications/medication';
import { getMinGapMs } from '../../medications/regimen';
import { isTooClose, type DoseTiming, type NamedDose } from '../dose';
import { selectNamedDoses } from '../doseRows';

export const INTAKE_COLUMNS = [
  'id',
  'scheduleId',
  'date',
  'utcOffsetMinutes',
  'scheduledAt',
  'actedAt',
  'amount',
  'unit',
  'overdoseFlag',
] as const;

/** What the limits need to know of a taken dose. */
export type Intake = Pick<NamedDose, (typeof INTAKE_COLUMNS)[number]> & { actedAt: number };

export type TakenDose = NamedDose & Intake;

/** Returns the intake of another scheduled dose that `instant` follows too closely for `dose`. */
export const findCloseIntake = (
  { scheduledAt, usualGapMs }: Pick<DoseTiming, 'scheduledAt' | 'usualGapMs'>,
  instant: number,
  intakes: Intake[],
): Intake | undefined =>
  intakes.findLast(
    intake =>
      intake.scheduledAt !== null &&
      intake.scheduledAt !== scheduledAt &&
      intake.actedAt <= instant &&
      isTooClose(intake.actedAt, instant, usualGapMs),
  );

/**
 * Returns, in time order, the taken doses of `medications` that can affect an intake at one of
 * `instants`. One that is dated after `now` affects nothing.
 */
export const listNearbyIntakes = (
  database: Database,
  medications: Medication[],
  { instants, now, usualGapMs = 0 }: { instants: number[]; now: number; usualGapMs?: number },
): Promise<TakenDose[]> => {
  // Twice the reach of a limit, so that the flag of a neighbour can be checked again too.
  const radiusMs =
    2 * Math.max(2 * millisecondsInDay, usualGapMs / 2, ...medications.map(getMinGapMs));
  const medicationIds = medications.map(({ id }) => id);
  return selectNamedDoses(database)
    .where('doseEvent.medicationId', 'in', medicationIds)
    .where('state', '=', 'taken')
    .where('actedAt', '>=', Math.min(...instants) - radiusMs)
    .where('actedAt', '<=', Math.min(now, Math.max(...instants) + radiusMs))
    .orderBy('actedAt')
    .$narrowType<{ actedAt: number }>()
    .execute();
};
