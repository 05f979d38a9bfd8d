import type { MedicationRow } from '../../shared/database/schema';
import type { Schedule } from '../schedules/schedule';

export type Medication = MedicationRow & { schedules: Schedule[] };

export const isStockLow = ({ stockCount, refillThreshold }: MedicationRow): boolean =>
  stockCount !== null && refillThreshold !== null && stockCount <= refillThreshold;

/** Returns the amount of one dose of `schedule`. */
export const getDoseAmount = (
  medication: Pick<Medication, 'doseAmount'>,
  schedule: Schedule,
): number => schedule.amount ?? medication.doseAmount;

/** Formats a name with its strength, such as "Metformin 500 mg". */
export const formatMedicationLabel = (name: string, strength: string | null): string =>
  strength === null ? name : `${name} ${strength}`;
