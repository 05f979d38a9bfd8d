import type { IntakeOptions } from '../../features/doses/commands/reviewIntake';
import {
  editIntake,
  takeDose,
  takeUnscheduledDose,
  type IntakeResult,
} from '../../features/doses/commands/takeCommands';
import type { NamedDose, ProjectedDose } from '../../features/doses/dose';
import type { DoseDetails } from '../../features/doses/doseQueries';
import { formatMedicationLabel, type Medication } from '../../features/medications/medication';
import type { DoseUnit } from '../../shared/database/enums';
import type { DataServices } from '../../shared/services/services';

type IntakeTarget =
  | { kind: 'scheduled'; dose: ProjectedDose }
  | { kind: 'edit'; dose: DoseDetails['dose'] }
  | { kind: 'unscheduled'; dose?: undefined };

/** An intake that the user wants to record. `label` is the medication's name and strength. */
export type IntakeRequest = IntakeTarget &
  IntakeOptions & { medicationId: string; label: string; amount: number; unit: DoseUnit };

const getRequestFields = ({ medicationId, name, strength, amount, unit }: NamedDose) => ({
  medicationId,
  label: formatMedicationLabel(name, strength),
  amount,
  unit,
});

export const createTakeRequest = (dose: ProjectedDose, intakeAt?: number): IntakeRequest => ({
  ...getRequestFields(dose),
  kind: 'scheduled',
  dose,
  intakeAt,
});

/** Returns the request that edits a taken dose. An intake that is dated after `now` moves to it. */
export const createEditRequest = (dose: DoseDetails['dose'], now: number): IntakeRequest => ({
  ...getRequestFields(dose),
  kind: 'edit',
  dose,
  intakeAt: Math.min(dose.actedAt ?? now, now),
});

/** Returns the request that logs an as-needed or extra dose. */
export const createUnscheduledRequest = (
  medication: Medication,
  amount: number,
): IntakeRequest => ({
  kind: 'unscheduled',
  medicationId: medication.id,
  label: formatMedicationLabel(medication.name, medication.strength),
  amount,
  unit: medication.doseUnit,
});

export const submitIntakeRequest = (
  services: DataServices,
  request: IntakeRequest,
): Promise<IntakeResult> => {
  switch (request.kind) {
    case 'scheduled':
      return takeDose(services, { ...request, doseId: request.dose.id });
    case 'edit':
      return editIntake(services, { ...request, doseId: request.dose.id });
    case 'unscheduled':
      return takeUnscheduledDose(services, request);
  }
};
