import { pick } from 'es-toolkit';
import { sql } from 'kysely';

import { getUtcOffsetMinutes } from '../../../time/utcOffset';
import type { DoseUnit } from '../../enums';
import type { Database } from '../../schema';
import type { TrackedMedication } from './listMedications';

/** Consecutive doses of one medication that have the same strength and unit. */
type DoseRun = {
  medicationId: string;
  startAt: number;
  strength: string | null;
  doseAmount: number;
  doseUnit: DoseUnit;
};

/** Lists the runs of the medications whose strength or unit has changed, in time order. */
export const listDoseRuns = async (transaction: Database): Promise<DoseRun[]> => {
  const { rows } = await sql<DoseRun>`
    select * from (
      select medicationId, coalesce(scheduledAt, actedAt) as startAt, strength, unit as doseUnit,
        coalesce(scheduledAmount, amount) as doseAmount,
        lag(strength) over timeline is strength and lag(unit) over timeline is unit as continuesRun
      from version1Dose
      where medicationId in (
        select medicationId from version1Dose join medication on medication.id = medicationId
        where version1Dose.strength is not medication.strength or unit != doseUnit)
      window timeline as (partition by medicationId order by coalesce(scheduledAt, actedAt))
    )
    where not continuesRun order by startAt
  `.execute(transaction);
  return rows;
};

/**
 * Returns the regimens of `medication` in order. Version 1 overwrote a medication, so an earlier
 * regimen has only what its doses recorded, and no schedules.
 */
export const convertRegimens = (
  medication: TrackedMedication,
  runs: DoseRun[],
  schedules: object[],
) => {
  const { id, name, strength, doseUnit, createdAt, trackedFrom, firstPendingAt } = medication;
  const lastRun = runs.at(-1);
  const currentRun =
    lastRun?.strength === strength && lastRun.doseUnit === doseUnit ? lastRun : undefined;
  const versions = [
    ...runs
      .filter(run => run !== currentRun)
      .map(run => ({ ...run, minGapHours: null, maxPerDay: null, schedules: [] })),
    { ...medication, schedules, startAt: currentRun?.startAt ?? Infinity },
  ];
  return versions.map((version, index) => {
    const effectiveFrom = Math.min(
      version.startAt,
      index === 0 ? createdAt : Infinity,
      trackedFrom,
      firstPendingAt ?? Infinity,
    );
    return {
      ...pick(version, ['strength', 'doseAmount', 'doseUnit', 'minGapHours', 'maxPerDay']),
      medicationId: id,
      name,
      savedAt: effectiveFrom,
      effectiveFrom,
      utcOffsetMinutes: getUtcOffsetMinutes(effectiveFrom),
      trackedFrom,
      schedules: JSON.stringify(version.schedules),
    };
  });
};
