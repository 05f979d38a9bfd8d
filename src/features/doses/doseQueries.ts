import { millisecondsInDay } from 'date-fns/constants';
import { keyBy, uniq } from 'es-toolkit';

import type { Database } from '../../shared/database/schema';
import type { Medication } from '../medications/medication';
import { getPeriodMs } from '../schedules/schedule';
import type { NamedDose, ProjectedDose } from './dose';
import { selectNamedDoses } from './doseRows';
import { loadDoseFacts } from './projection/loadDoseFacts';
import { projectTimeline } from './projection/projectDoses';

/** An as-needed or extra dose. */
export type UnscheduledDose = NamedDose & { scheduledAt: null };

export type DoseDetails = { dose: ProjectedDose | UnscheduledDose; medication: Medication };

/** Adds the timing to a stored dose that is older than the projection. */
export const toSettledDose = (
  dose: NamedDose & { scheduledAt: number },
  { instructions, ringsAsAlarm, schedules }: Medication,
): ProjectedDose => ({
  ...dose,
  instructions,
  ringsAsAlarm,
  snoozedUntil: null,
  gapEndsAt: null,
  isReminded: false,
  dueAt: dose.scheduledAt,
  nextDoseAt: dose.scheduledAt,
  usualGapMs: Math.max(millisecondsInDay, ...schedules.map(getPeriodMs)),
  isNext: false,
  recentIntakeAt: null,
});

/** Returns those of `doseIds` that exist, each in its state at `now`, in time order. */
export const listDoseDetails = async (
  database: Database,
  doseIds: string[],
  now: number,
): Promise<DoseDetails[]> => {
  const rows = await selectNamedDoses(database)
    .where('doseEvent.id', 'in', doseIds)
    .orderBy('scheduledAt')
    .execute();
  if (rows.length === 0) {
    return [];
  }
  const allFacts = await loadDoseFacts(database, now, uniq(rows.map(row => row.medicationId)));
  const factsByMedicationId = keyBy(allFacts, facts => facts.medication.id);
  const end = Math.max(now, rows.at(-1)?.scheduledAt ?? now) + 1;
  const projectedById = keyBy(
    allFacts.flatMap(facts => projectTimeline(facts, now, { end })),
    dose => dose.id,
  );

  return rows.flatMap((row): DoseDetails[] => {
    const { scheduledAt } = row;
    const medication = factsByMedicationId[row.medicationId]?.medication;
    const projectedDose = projectedById[row.id];
    if (!medication) {
      return [];
    }
    if (scheduledAt === null) {
      return [{ medication, dose: { ...row, scheduledAt } }];
    }
    if (row.state === 'pending') {
      return projectedDose ? [{ medication, dose: projectedDose }] : [];
    }
    const storedDose = { ...row, scheduledAt };
    const dose = { ...(projectedDose ?? toSettledDose(storedDose, medication)), ...storedDose };
    return [{ medication, dose }];
  });
};

export const findDoseDetails = async (
  database: Database,
  doseId: string,
  now: number,
): Promise<DoseDetails | undefined> => (await listDoseDetails(database, [doseId], now))[0];
