import { minutesToMilliseconds } from 'date-fns';
import { millisecondsInWeek } from 'date-fns/constants';
import { range, sortBy, uniq } from 'es-toolkit';

import { createNotificationId, getNotificationKind } from '../appAdapter';
import { MISSED_TIMEOUT_MS } from '../oracle/dueTimes';
import type { ExpectedDose } from '../oracle/expectedDoses';
import { getStatus, isInPeriod, isLogged } from '../oracle/model';
import { formatInstant, type Observation, type SimulationState } from '../simulationState';
import { STORED_DURATION_MS } from './scheduledDoses';

export const MAX_SCHEDULED_COUNT = 64;

export const isReminderOrRepeat = ({ id }: { id: string }) =>
  ['reminder', 'repeat'].includes(getNotificationKind(id));

export const needsReminder = ({ listedDose, status, isReminded }: ExpectedDose) =>
  isReminded && (listedDose ? listedDose.state === 'pending' : status === 'required');

export const listRemindedDoses = ({ medications }: Observation) =>
  medications.flatMap(({ expectedDoses }) => expectedDoses.filter(needsReminder));

/** Checks the limit after every change of the queue, so also in the middle of a sync. */
export const watchQueueLength = (state: SimulationState) =>
  state.notifier.subscribe(() => {
    const { length } = state.notifier.getSnapshot().scheduled;
    if (length > MAX_SCHEDULED_COUNT) {
      state.reportViolation('currentNotifications', `${length} notifications are scheduled`);
    }
  });

/** No scheduled or displayed notification lists a logged dose or an inactive medication. */
const checkListedDoses = (state: SimulationState) => {
  const { scheduled, displayed } = state.notifier.getSnapshot();
  // The offer to correct an intake time is about a dose that is taken.
  const notifications = [...scheduled, ...displayed].filter(
    ({ id }) => !['intakeTime', 'saveFailure'].includes(getNotificationKind(id)),
  );
  const doseIds = new Set(notifications.flatMap(({ payload }) => payload.doseIds));
  for (const dose of state.observation.doses.filter(
    each => isLogged(each) && doseIds.has(each.id),
  )) {
    state.reportViolation('currentNotifications', `The ${dose.state} dose ${dose.id} is listed`);
  }
  for (const medication of state.medications.filter(each => getStatus(each) !== 'active')) {
    // The id of a schedule, and so of a dose, starts with the id of its medication.
    const isListed =
      [...doseIds].some(doseId => doseId.startsWith(`${medication.id}-`)) ||
      notifications.some(({ id }) => id === createNotificationId('refill', medication.id));
    if (isListed) {
      state.reportViolation('currentNotifications', `The inactive ${medication.id} is listed`);
    }
  }
};

/** A scheduled reminder lists only doses that are due when it sounds. */
const checkReminderTimes = (state: SimulationState) => {
  const { observation, notifier } = state;
  const dueAtByDoseId = new Map(
    listRemindedDoses(observation).map(dose => [dose.listedDose?.id, dose.dueAt]),
  );
  const reminders = notifier
    .getSnapshot()
    .scheduled.filter(
      each => isReminderOrRepeat(each) && each.at < observation.at + STORED_DURATION_MS,
    );
  for (const { at, payload } of reminders) {
    for (const doseId of payload.doseIds) {
      const dueAt = dueAtByDoseId.get(doseId) ?? Infinity;
      if (!isInPeriod(at, { start: dueAt, end: dueAt + MISSED_TIMEOUT_MS })) {
        state.reportViolation(
          'currentNotifications',
          `Dose ${doseId} is not due at ${formatInstant(at)}`,
        );
      }
    }
  }
};

/** The next two unanswered reminders repeat until they are missed, as far as the queue allows. */
const checkRepeats = (state: SimulationState) => {
  const { observation, notifier, repeatMinutes } = state;
  const { scheduled, status } = notifier.getSnapshot();
  if (repeatMinutes === null || !status.isPermissionGranted) {
    return;
  }
  const intervalMs = minutesToMilliseconds(repeatMinutes);
  const doses = sortBy(listRemindedDoses(observation), ['dueAt']);
  const dueTimes = uniq(doses.map(({ dueAt }) => dueAt));
  const lastDueAt = dueTimes.slice(1).find(dueAt => dueAt > observation.at) ?? Infinity;
  const repeats = doses
    .filter(({ dueAt }) => dueAt <= lastDueAt)
    .flatMap(({ dueAt, listedDose }) =>
      range(dueAt + intervalMs, dueAt + MISSED_TIMEOUT_MS, intervalMs).map(at => ({
        at,
        doseId: String(listedDose?.id),
      })),
    )
    .filter(({ at }) => at > observation.at);
  const hasRoom =
    scheduled.length < MAX_SCHEDULED_COUNT ||
    scheduled.some(
      each => isReminderOrRepeat(each) && each.at > observation.at + millisecondsInWeek,
    );
  for (const { at, doseId } of sortBy(repeats, ['at']).slice(0, hasRoom ? Infinity : 1)) {
    if (!scheduled.some(each => each.at === at && each.payload.doseIds.includes(doseId))) {
      state.reportViolation(
        'reminderDelivery',
        `Dose ${doseId} has no repeat at ${formatInstant(at)}`,
      );
    }
  }
};

/** Call it after a completed sync. */
export const checkCurrentNotifications = (state: SimulationState) => {
  checkListedDoses(state);
  checkReminderTimes(state);
  checkRepeats(state);
};
