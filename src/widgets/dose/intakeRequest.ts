import type { IntakeOptions } from '../../features/doses/commands/reviewIntake';
import {
  editIntake,
  takeDose,
  takeUnscheduledDose,
  type IntakeResult,
} from '../../features/doses/commands/takeCommands';
import type { NamedDose } from '../../features/doses/dose';
import type { Medication } from '../../features/medications/medication';
import type { DataServices } from '../../shared/services/services';

type IntakeTarget =
  { kind: 'scheduled' | 'edit'; doseId: string } | { kind: 'unscheduled'; medicationId: string };

/** An intake that the user wants to record, with the texts that its dialogs show. */
export type IntakeRequest = IntakeTarget &
  IntakeOptions &
  Pick<NamedDose, 'name' | 'amount' | 'unit'>;

/** Returns the request that takes `dose`, or that edits it when it is taken. */
export const createDoseRequest = ({
  id,
  name,
  amount,
  unit,
  state,
  actedAt,
}: NamedDose): IntakeRequest =>
  state === 'taken' && actedAt !== null
    ? { kind: 'edit', doseId: id, name, amount, unit, intakeAt: actedAt }
    : { kind: 'scheduled', doseId: id, name, amount, unit };

/** Returns the request that logs an as-needed or extra dose. */
export const createUnscheduledRequest = (
  medicationId: string,
  { name, doseAmount, doseUnit }: Pick<Medication, 'name' | 'doseAmount' | 'doseUnit'>,
): IntakeRequest => ({
  kind: 'unscheduled',
  medicationId,
  name,
  amount: doseAmount,
  unit: doseUnit,
});

export const submitIntakeRequest = (
  services: DataServices,
  request: IntakeRequest,
): Promise<IntakeResult> => {
  switch (request.kind) {
    case 'scheduled':
      return takeDose(services, request);
    case 'edit':
      return editIntake(services, request);
    case 'unscheduled':
      return takeUnscheduledDose(services, request);
  }
};
