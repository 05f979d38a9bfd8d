import type { DataServices } from '../../shared/services/services';
import type { OverdoseWarning } from './checkOverdose';
import { isLogged, type NamedScheduledDose } from './dose';
import { isSuperseded, selectScheduledDoses } from './doseQueries';
import { findOverdoseWarning } from './findOverdoseWarning';

export type DoseReview =
  | { kind: 'timeQuestion'; dose: NamedScheduledDose }
  | { kind: 'warning'; dose: NamedScheduledDose; warning: OverdoseWarning }
  /** The warning has lapsed. The dose still stays unlogged until the user confirms it. */
  | { kind: 'confirmation'; dose: NamedScheduledDose }
  | { kind: 'resolved' };

/** Returns the question that the user must answer before the dose `doseId` is logged. */
export const getDoseReview = async (
  { clock, database }: DataServices,
  doseId: string,
): Promise<DoseReview> => {
  const dose = await selectScheduledDoses(database)
    .where('doseEvent.id', '=', doseId)
    .executeTakeFirst();
  if (!dose || isLogged(dose)) {
    return { kind: 'resolved' };
  }
  if (await isSuperseded(database, dose, clock.getNow())) {
    return { kind: 'timeQuestion', dose };
  }
  const warning = await findOverdoseWarning(database, dose, clock.getNow());
  return warning ? { kind: 'warning', dose, warning } : { kind: 'confirmation', dose };
};
