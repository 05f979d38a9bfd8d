import { hoursToMilliseconds } from 'date-fns';

import { isLogged } from '../../../src/features/doses/dose';
import type { SyncOutcome } from '../createDevice';
import { listExpectedDoses, type ExpectedDose } from '../oracle';
import { listActiveMedications, selectDoses, type SimulationState } from '../simulationState';
import { findOutcome, type AwaitedReminder, type ReminderOutcome } from './reminderOutcome';

/** The largest difference between the UTC offsets of two time zones. */
const MAX_ZONE_SHIFT_MS = hoursToMilliseconds(26);

export type ReminderLedger = ReturnType<typeof createReminderLedger>;

/** Follows each dose that was ahead at the last completed sync until it has an outcome. */
export const createReminderLedger = (state: SimulationState) => {
  const { clock, notifier } = state;
  const awaitedReminders = new Map<string, AwaitedReminder>();
  const outcomeByDoseId = new Map<string, ReminderOutcome>();

  const createBaseline = () => ({
    medications: listActiveMedications(state),
    timeZone: state.timeZone,
    deliveryIndex: notifier.deliveries.length,
    checkedUntil: clock.getNow(),
    hasZoneChanged: false,
    exemption: null as ReminderOutcome | null,
    exemptionByDoseId: new Map<string, ReminderOutcome>(),
  });
  let baseline = createBaseline();

  const recordOutcome = (doseId: string, outcome: ReminderOutcome) => {
    awaitedReminders.delete(doseId);
    outcomeByDoseId.set(doseId, outcomeByDoseId.get(doseId) ?? outcome);
    if (outcome === 'lost') {
      state.reportViolation('reminderDelivery', `Dose ${doseId} got no reminder`);
    }
  };

  const awaitReminder = (dose: ExpectedDose) => {
    const exemption = baseline.exemptionByDoseId.get(dose.id) ?? baseline.exemption;
    if (exemption) {
      recordOutcome(dose.id, exemption);
    } else {
      awaitedReminders.set(dose.id, { ...dose, deliveryIndex: baseline.deliveryIndex });
    }
  };

  /** Returns the doses that are ahead in the baseline's time zone and past in the current one. */
  const listDosesMovedIntoPast = (now: number) => {
    const { medications, timeZone, checkedUntil } = baseline;
    const period = { timeZone, after: checkedUntil, until: now + MAX_ZONE_SHIFT_MS };
    const aheadIds = listExpectedDoses(medications, period).map(({ id }) => id);
    const pastPeriod = { timeZone: state.timeZone, after: now - MAX_ZONE_SHIFT_MS, until: now };
    return listExpectedDoses(medications, pastPeriod)
      .filter(({ id }) => aheadIds.includes(id))
      .map(dose => ({ ...dose, at: now }));
  };

  const collectDueDoses = (hasSynced: boolean) => {
    const { medications, timeZone, checkedUntil: after } = baseline;
    const now = clock.getNow();
    listExpectedDoses(medications, { timeZone, after, until: now }).forEach(awaitReminder);
    baseline.checkedUntil = Math.max(after, now);
    baseline.hasZoneChanged ||= timeZone !== state.timeZone;
    if (hasSynced && baseline.hasZoneChanged) {
      listDosesMovedIntoPast(now).forEach(awaitReminder);
    }
  };

  const resolveAwaitedReminders = async (hasSynced: boolean) => {
    // Until a sync completes in the new time zone, an alarm can have the time of either zone.
    const toleranceMs = state.alarmDelayMs + (baseline.hasZoneChanged ? MAX_ZONE_SHIFT_MS : 0);
    for (const reminder of [...awaitedReminders.values()]) {
      const outcome = await findOutcome(state, reminder, { toleranceMs, hasSynced });
      if (outcome) {
        recordOutcome(reminder.id, outcome);
        baseline.exemptionByDoseId.set(reminder.id, outcome);
      }
    }
  };

  const readSyncedDoses = async (isCompleted: boolean) => {
    const now = clock.getNow();
    const closedDoses = await selectDoses(state)
      .where('state', 'in', ['taken', 'skipped', 'missed'])
      .where('scheduledAt', '>', now - 2 * MAX_ZONE_SHIFT_MS)
      .execute();
    for (const dose of closedDoses) {
      if (isLogged(dose)) {
        baseline.exemptionByDoseId.set(dose.id, 'loggedFirst');
      } else if (isCompleted && Number(dose.scheduledAt) <= now) {
        baseline.exemptionByDoseId.set(dose.id, 'missedBeforeMove');
      }
    }
  };

  const awaitSnoozes = async () => {
    const snoozedDoses = await selectDoses(state)
      .where('state', '=', 'pending')
      .where('snoozedUntil', '>', clock.getNow())
      .execute();
    for (const { id, medicationId, snoozedUntil } of snoozedDoses) {
      const { deliveryIndex } = baseline;
      awaitedReminders.set(id, { id, medicationId, at: Number(snoozedUntil), deliveryIndex });
    }
  };

  const exemptAwaitedReminders = (exemption: ReminderOutcome) =>
    [...awaitedReminders.keys()].forEach(doseId => recordOutcome(doseId, exemption));

  return {
    outcomeByDoseId,
    recordLostAlarms: () => {
      baseline.exemption = 'alarmLost';
      exemptAwaitedReminders('alarmLost');
    },
    /** Ends the wait for a dose whose snooze the user sets, replaces or cancels. */
    recordSnoozeChange: (doseId: string) => {
      if (awaitedReminders.has(doseId)) {
        recordOutcome(doseId, 'changedByUser');
      }
    },
    /** Call it whenever the app becomes idle. */
    update: async (syncOutcome: SyncOutcome) => {
      const hasSynced = syncOutcome !== 'none';
      collectDueDoses(hasSynced);
      if (!(await notifier.getStatus()).isPermissionGranted) {
        exemptAwaitedReminders('permissionDenied');
        baseline.exemption ??= hasSynced ? 'permissionDenied' : null;
        return;
      }
      await resolveAwaitedReminders(hasSynced);
      if (syncOutcome === 'completed') {
        baseline = createBaseline();
        await awaitSnoozes();
      }
      if (hasSynced) {
        await readSyncedDoses(syncOutcome === 'completed');
      }
    },
  };
};
