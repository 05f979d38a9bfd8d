import type { DataServices } from '../../../shared/services/services';
import { isRequired } from '../dose';
import { findDoseDetails } from '../doseQueries';
import type { DoseChange } from './changeDoses';
import { setLimitReminder, snoozeDoses, undoDoseChanges } from './stateCommands';

type LimitReminder =
  { kind: 'snooze'; changes: DoseChange[] } | { kind: 'notification'; medicationId: string };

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
