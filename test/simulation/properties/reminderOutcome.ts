import { hoursToMilliseconds } from 'date-fns';

import { isLogged, type Dose } from '../../../src/features/doses/dose';
import { findDose } from '../../../src/features/doses/doseRows';
import { QUEUE_EXHAUSTED_ID } from '../../../src/features/reminders/notificationIds';
import { listExpectedDoses, type ExpectedDose } from '../oracle';
import { listActiveMedications, type SimulationState } from '../simulationState';

/** `lost` violates the property. Every other value but `reminded` is an exemption from it. */
export type ReminderOutcome =
  | 'reminded'
  | 'lost'
  /** The dose was taken or skipped before its reminder. */
  | 'loggedFirst'
  /** The queue-exhausted notification came no later than the dose. */
  | 'queueExhausted'
  /** The system lost its alarms, and no sync has completed since. */
  | 'alarmLost'
  /** Notifications were denied at the time of the dose, or at the last sync before it. */
  | 'permissionDenied'
  /** The user removed the dose by an edit, archived or deleted it, or changed its snooze. */
  | 'changedByUser'
  /** Edits and zone changes move pending doses only, so a missed one does not fall due again. */
  | 'missedBeforeMove'
  /**
   * A sync found the dose missed before its late or old-zone alarm fired, and a reminder could be
   * mistaken for the next dose: that one can be taken, or the missed one is over 12 hours old.
   */
  | 'superseded';

/** Deliveries from `deliveryIndex` on came after the last completed sync before `at`. */
export type AwaitedReminder = ExpectedDose & { deliveryIndex: number };

const EARLY_TAKE_WINDOW_MS = hoursToMilliseconds(2);
const MISSED_REMINDER_LIFETIME_MS = hoursToMilliseconds(12);
const SEARCH_RADIUS_MS = hoursToMilliseconds(72);

export const isReminder = ({ id }: { id: string }) => id.startsWith('reminder:');

const listNearbyDoses = (state: SimulationState, medicationId: string, at: number) =>
  listExpectedDoses(
    listActiveMedications(state).filter(({ id }) => id === medicationId),
    { timeZone: state.timeZone, after: at - SEARCH_RADIUS_MS, until: at + SEARCH_RADIUS_MS },
  );

const isSuperseded = (dose: Dose, nearbyDoses: ExpectedDose[], now: number) =>
  dose.state === 'missed' &&
  (Number(dose.scheduledAt) <= now - MISSED_REMINDER_LIFETIME_MS ||
    nearbyDoses.some(
      ({ at }) => at > Number(dose.scheduledAt) && at <= now + EARLY_TAKE_WINDOW_MS,
    ));

/** Returns null while `reminder` can still arrive in time. */
export const findOutcome = async (
  state: SimulationState,
  reminder: AwaitedReminder,
  { toleranceMs, hasSynced }: { toleranceMs: number; hasSynced: boolean },
): Promise<ReminderOutcome | null> => {
  const now = state.clock.getNow();
  const dose = await findDose(state.database, reminder.id);
  const deadline =
    Math.max(reminder.at, dose?.scheduledAt ?? 0, dose?.snoozedUntil ?? 0) + toleranceMs;
  const deliveries = state.notifier.deliveries
    .slice(reminder.deliveryIndex)
    .filter(({ at }) => at <= deadline);
  // A dose that joins a reminder at the instant at which it sounds is part of that reminder.
  const justDelivered = state.notifier
    .getSnapshot()
    .displayed.filter(({ id }) =>
      deliveries.some(sounded => sounded.id === id && sounded.at === now),
    );
  const reminders = [...deliveries, ...justDelivered].filter(isReminder);

  if (reminders.some(({ payload }) => payload.doseIds.includes(reminder.id))) {
    return 'reminded';
  }
  if (dose && isLogged(dose)) {
    return 'loggedFirst';
  }
  if (deliveries.some(({ id }) => id === QUEUE_EXHAUSTED_ID)) {
    return 'queueExhausted';
  }
  const scheduledAt = dose?.scheduledAt ?? reminder.at;
  const nearbyDoses = listNearbyDoses(state, reminder.medicationId, scheduledAt);
  if (!nearbyDoses.some(({ id }) => id === reminder.id)) {
    return 'changedByUser';
  }
  if (now > deadline) {
    return 'lost';
  }
  return hasSynced && dose && isSuperseded(dose, nearbyDoses, now) ? 'superseded' : null;
};
