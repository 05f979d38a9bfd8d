import { millisecondsInDay } from 'date-fns/constants';

import { QUEUE_EXHAUSTED_ID } from '../appAdapter';
import type { SyncOutcome } from '../device/createDevice';
import { matchDoses } from '../oracle/expectedDoses';
import { isInPeriod, type Period } from '../oracle/model';
import { formatInstant, type Observation, type SimulationState } from '../simulationState';
import { MAX_SCHEDULED_COUNT } from './currentNotifications';

/** `lost` violates the property. Every other value but `reminded` is an exemption from it. */
export type ReminderOutcome =
  'reminded' | 'lost' | 'queueFull' | 'alarmLost' | 'permissionDenied' | 'syncInterrupted';

type AwaitedReminder = { scheduleId: string; doseId?: string; dueAt: number };

export type DeliveryTracker = ReturnType<typeof createDeliveryTracker>;

/** Slots that a full queue leaves free, for repeats and the test reminder. */
const MAX_FREE_SLOT_COUNT = 5;

const listReminders = (state: SimulationState, { medications }: Observation, period: Period) =>
  medications
    .flatMap(
      medication =>
        matchDoses(medication, { ...period, start: period.start - 30 * millisecondsInDay })
          .expectedDoses,
    )
    .filter(({ status, listedDose }) =>
      listedDose ? listedDose.state === 'pending' : status === 'required',
    )
    .map(({ scheduleId, listedDose, at }): AwaitedReminder => ({
      scheduleId,
      doseId: listedDose?.id,
      dueAt: Math.max(at, state.snoozeEndByDoseId.get(listedDose?.id ?? '') ?? at),
    }))
    .filter(({ dueAt }) => isInPeriod(dueAt, period));

/** Follows each dose that falls due until its reminder has an outcome. */
export const createDeliveryTracker = (state: SimulationState) => {
  const { clock, notifier } = state;
  const outcomes: ReminderOutcome[] = [];
  let awaitedReminders: AwaitedReminder[] = [];
  let observation = state.observation;
  let checkedUntil = clock.getNow();
  let exemption: ReminderOutcome | null = null;
  let queueEndAt = Infinity;

  const findOutcome = ({ scheduleId, doseId, dueAt }: AwaitedReminder): ReminderOutcome | null => {
    const window = { start: dueAt, end: dueAt + state.alarmDelayMs + 1 };
    const isDelivered = notifier.deliveries.some(
      ({ at, payload }) =>
        isInPeriod(at, window) && payload.doseIds.some(id => id.startsWith(doseId ?? scheduleId)),
    );
    if (isDelivered) {
      return 'reminded';
    }
    if (!notifier.getSnapshot().status.isPermissionGranted) {
      return 'permissionDenied';
    }
    if (dueAt >= queueEndAt) {
      return 'queueFull';
    }
    return exemption ?? (clock.getNow() >= window.end ? 'lost' : null);
  };

  const recordSync = (syncOutcome: SyncOutcome) => {
    const { status, scheduled } = notifier.getSnapshot();
    observation = state.observation;
    if (!status.isPermissionGranted) {
      exemption = 'permissionDenied';
    } else if (syncOutcome === 'interrupted') {
      exemption = 'syncInterrupted';
    } else {
      const isFull = scheduled.length >= MAX_SCHEDULED_COUNT - MAX_FREE_SLOT_COUNT;
      exemption = null;
      queueEndAt = scheduled.find(({ id }) => isFull && id === QUEUE_EXHAUSTED_ID)?.at ?? Infinity;
    }
  };

  return {
    outcomes,
    recordLostAlarms: () => {
      exemption = 'alarmLost';
    },
    /** Call it whenever the app becomes idle. */
    update: (syncOutcome: SyncOutcome) => {
      const period = { start: checkedUntil + 1, end: clock.getNow() + 1 };
      checkedUntil = clock.getNow();
      awaitedReminders = [...awaitedReminders, ...listReminders(state, observation, period)].filter(
        reminder => {
          const outcome = findOutcome(reminder);
          if (outcome === 'lost') {
            const time = formatInstant(reminder.dueAt);
            state.reportViolation(
              'reminderDelivery',
              `${reminder.scheduleId} got no reminder at ${time}`,
            );
          }
          outcomes.push(...(outcome ? [outcome] : []));
          return !outcome;
        },
      );
      if (syncOutcome !== 'none') {
        recordSync(syncOutcome);
      }
    },
  };
};
