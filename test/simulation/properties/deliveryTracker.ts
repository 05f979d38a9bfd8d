import { getNotificationKind } from '../appAdapter';
import type { SyncOutcome } from '../createDevice';
import { matchDoses, type ExpectedDose } from '../oracle/expectedDoses';
import { getStartOfMinute } from '../oracle/localTime';
import { isInPeriod, type Period } from '../oracle/model';
import { formatInstant, type Observation, type SimulationState } from '../simulationState';
import {
  isReminderOrRepeat,
  listRemindedDoses,
  MAX_SCHEDULED_COUNT,
  needsReminder,
} from './currentNotifications';
import { STORED_DURATION_MS } from './scheduledDoses';

/** A reason why no app could have reminded. Each ends with the next completed sync. */
type Exemption =
  /** The dose lies beyond a full queue, whose last notifications ask the user to open the app. */
  | 'queueFull'
  /** A force stop or a clock change has removed the alarm, or the phone was off. */
  | 'alarmLost'
  /** Notifications were denied at the time of the dose, or at the last sync before it. */
  | 'permissionDenied'
  /** The sync that should have scheduled this reminder failed, crashed or is frozen. */
  | 'syncInterrupted';

export type ReminderOutcome = 'reminded' | 'lost' | Exemption;

/** Returns the doses that fall due in `period`, if nothing changes after `observation`. */
const listDueDoses = (observation: Observation, period: Period) => {
  const { at, medications } = observation;
  const doses =
    period.end <= at + STORED_DURATION_MS
      ? listRemindedDoses(observation)
      : medications
          .flatMap(
            each => matchDoses(each, { ...period, start: getStartOfMinute(at) }).expectedDoses,
          )
          .filter(needsReminder);
  return doses.filter(({ dueAt }) => isInPeriod(dueAt, period));
};

const expectsDose = (observation: Observation, { schedule, dueAt }: ExpectedDose) =>
  listDueDoses(observation, { start: dueAt, end: dueAt + 1 }).some(
    dose => dose.schedule.id === schedule.id,
  );

/** Follows each dose that falls due until its reminder has an outcome. */
export const createDeliveryTracker = (state: SimulationState) => {
  const { clock, notifier } = state;
  const outcomeByDose = new Map<string, ReminderOutcome>();
  /** The observations of the last completed sync and of the interrupted ones after it. */
  let observations = [state.observation];
  let awaitedDoses: ExpectedDose[] = [];
  let checkedUntil = clock.getNow();
  let exemption: Exemption | null = null;
  let queueEndAt = Infinity;

  /** Returns null while the reminder of `dose` can still arrive in time. */
  const findOutcome = (dose: ExpectedDose): ReminderOutcome | null => {
    const { schedule, listedDose, dueAt } = dose;
    const window = { start: dueAt, end: dueAt + state.alarmDelayMs + 1 };
    // After an interrupted sync, a reminder can still have the id that its dose had before.
    const idPrefix = (observations.length === 1 && listedDose?.id) || `${schedule.id}/`;
    const delivery = notifier.deliveries.findLast(
      each =>
        isInPeriod(each.at, window) &&
        isReminderOrRepeat(each) &&
        each.payload.doseIds.some(id => id.startsWith(idPrefix)),
    );
    if (delivery) {
      return 'reminded';
    }
    if (!notifier.getSnapshot().status.isPermissionGranted) {
      return 'permissionDenied';
    }
    if (exemption) {
      return exemption;
    }
    if (dueAt >= queueEndAt) {
      return 'queueFull';
    }
    if (!observations.every(observation => expectsDose(observation, dose))) {
      return 'syncInterrupted';
    }
    return clock.getNow() >= window.end ? 'lost' : null;
  };

  const recordOutcome = ({ schedule, at, dueAt }: ExpectedDose, outcome: ReminderOutcome) => {
    const key = `${schedule.id} ${at}`;
    outcomeByDose.set(key, outcomeByDose.get(key) ?? outcome);
    if (outcome === 'lost') {
      const message = `The dose of ${schedule.id} got no reminder at ${formatInstant(dueAt)}`;
      state.reportViolation('reminderDelivery', message);
    }
  };

  /** Call it after time has passed, before anything else changes. */
  const checkDeliveries = () => {
    const period = { start: checkedUntil + 1, end: clock.getNow() + 1 };
    const doses = [...awaitedDoses, ...listDueDoses(observations[observations.length - 1], period)];
    checkedUntil = clock.getNow();
    awaitedDoses = [];
    for (const dose of doses.filter(({ dueAt }) => dueAt <= checkedUntil)) {
      const outcome = findOutcome(dose);
      if (outcome) {
        recordOutcome(dose, outcome);
      } else {
        awaitedDoses.push(dose);
      }
    }
  };

  return {
    checkDeliveries,
    listOutcomes: () => [...outcomeByDose.values()],

    /** Returns the function to call when the system restores the alarms without a sync. */
    recordLostAlarms: () => {
      const previousExemption = exemption;
      exemption = 'alarmLost';
      return () => {
        exemption = previousExemption;
      };
    },

    recordSync: (syncOutcome: SyncOutcome) => {
      const { status, scheduled } = notifier.getSnapshot();
      checkDeliveries();
      observations.push(state.observation);
      // The user can answer a dose while its alarm is late.
      awaitedDoses = awaitedDoses.filter(dose => expectsDose(state.observation, dose));
      const queueEnd = scheduled.find(({ id }) => getNotificationKind(id) === 'queueExhausted');
      if (!status.isPermissionGranted) {
        exemption = 'permissionDenied';
      } else if (syncOutcome === 'completed') {
        queueEndAt = queueEnd && scheduled.length === MAX_SCHEDULED_COUNT ? queueEnd.at : Infinity;
        observations = [state.observation];
        exemption = null;
      } else if (queueEnd && queueEndAt !== Infinity) {
        // The queue was full, and the interrupted sync has found that it ends earlier.
        queueEndAt = Math.min(queueEndAt, queueEnd.at);
      }
    },
  };
};
