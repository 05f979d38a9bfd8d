import { pick } from 'es-toolkit';

import type { MedicationStatus } from '../../shared/database/enums';
import type { MedicationRow, PauseRow } from '../../shared/database/schema';
import type { Schedule } from '../schedules/schedule';
import { isPauseOver } from './pause';
import { REGIMEN_FIELDS, type Regimen, type RegimenFields } from './regimen';

/** A medication with the fields of the regimen that applies now. */
export type Medication = MedicationRow &
  RegimenFields & {
    regimenId: number;
    status: MedicationStatus;
    /** A change that the user has saved for a later day. */
    comingRegimen: Regimen | null;
    /** The current and coming pauses, in date order. Archiving shows in `status` instead. */
    pauses: PauseRow[];
  };

/** `regimens` is in the order in which they apply. */
export const toMedication = (
  row: MedicationRow,
  { regimens, pauses }: { regimens: Regimen[]; pauses: PauseRow[] },
  now: number,
): Medication => {
  const regimen = regimens.findLast(({ effectiveFrom }) => effectiveFrom <= now) ?? regimens[0];
  if (!regimen) {
    throw new TypeError(`Medication ${row.id} has no regimen`);
  }
  const openPauses = pauses.filter(pause => !isPauseOver(pause, now));
  return {
    ...row,
    ...pick(regimen, REGIMEN_FIELDS),
    regimenId: regimen.id,
    status: openPauses.some(pause => pause.kind === 'archive') ? 'archived' : 'active',
    comingRegimen: regimens[regimens.indexOf(regimen) + 1] ?? null,
    pauses: openPauses.filter(pause => pause.kind === 'pause'),
  };
};

/** Returns the amount of one dose of `schedule`. A taper has its amounts in its steps. */
export const getDoseAmount = (
  regimen: Pick<RegimenFields, 'doseAmount'>,
  schedule: Schedule,
): number => schedule.amount ?? regimen.doseAmount;

/** Formats a name with its strength, such as "Metformin 500 mg". */
export const formatMedicationLabel = (name: string, strength: string | null): string =>
  strength === null ? name : `${name} ${strength}`;
