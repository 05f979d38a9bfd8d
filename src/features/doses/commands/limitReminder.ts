import type { Database } from '../../../shared/database/schema';
import type { DataServices } from '../../../shared/services/services';
import { updateMedicationRow } from '../../medications/medicationCommands';
import { isRequired } from '../dose';
import { findDoseDetails } from '../doseQueries';
import { findNextAllowedTime } from '../limits/findNextAllowedTime';
import { getDoseFacts } from '../projection/loadDoseFacts';
import type { DoseChange } from './changeDoses';
import { snoozeDoses, undoDoseChanges } from './stateCommands';
import { createUnscheduledDose } from './takeCommands';

type LimitReminder =
  { kind: 'snooze'; changes: DoseChange[] } | { kind: 'notification'; medicationId: string };

/** Asks for a notification at `remindAt` that the limits allow a dose again. Null cancels it. */
export const setLimitReminder = (
  { database }: DataServices,
  { medicationId, remindAt }: { medicationId: string; remindAt: number | null },
): Promise<void> => updateMedicationRow(database, medicationId, { limitReminderAt: remindAt });

const isRemindedAt = async ({ clock, database }: DataServices, doseId: string, instant: number) => {
  const dose = (await findDoseDetails(database, doseId, clock.getNow()))?.dose;
  return dose?.scheduledAt && isRequired(dose) && dose.isReminded && dose.dueAt === instant;
};

/**
 * Arranges one reminder at `remindAt`, when the limits allow a dose again. It snoozes the scheduled
 * dose `doseId` where that is possible. Returns null when that dose is reminded then anyway.
 */
export const requestLimitReminder = async (
  services: DataServices,
  { medicationId, doseId, remindAt }: { medicationId: string; doseId?: string; remindAt: number },
): Promise<LimitReminder | null> => {
  if (doseId !== undefined) {
    if (await isRemindedAt(services, doseId, remindAt)) {
      return null;
    }
    const changes = await snoozeDoses(services, { doseIds: [doseId], snoozedUntil: remindAt });
    if (changes.length > 0) {
      return { kind: 'snooze', changes };
    }
  }
  await setLimitReminder(services, { medicationId, remindAt });
  return { kind: 'notification', medicationId };
};

export const undoLimitReminder = (
  services: DataServices,
  reminder: LimitReminder,
): Promise<void> =>
  reminder.kind === 'snooze'
    ? undoDoseChanges(services, reminder.changes)
    : setLimitReminder(services, { medicationId: reminder.medicationId, remindAt: null });

/** Moves a reminder from `remindAt` to the first instant that the stored limits allow. */
export const postponeLimitReminder = async (
  transaction: Database,
  medicationId: string,
  remindAt: number,
): Promise<void> => {
  const { medication, intakes } = await getDoseFacts(transaction, remindAt, medicationId);
  const intake = { ...createUnscheduledDose(medication, remindAt), actedAt: remindAt };
  const limitReminderAt = findNextAllowedTime(medication, intake, intakes);
  await updateMedicationRow(transaction, medicationId, { limitReminderAt });
};
