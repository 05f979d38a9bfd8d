import { minutesToMilliseconds } from 'date-fns';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { isEqual } from 'es-toolkit';

import { MISSED_TIMEOUT_MS } from '../oracle/dueTimes';
import { getStatus, isLogged, type ListedDose, type ScheduledDose } from '../oracle/model';
import { getPauseStatus } from '../oracle/pauses';
import { getGapBounds } from '../oracle/usualGaps';
import type { Observation, SimulationState } from '../simulationState';
import { canForecastChange } from './stableForecast';

const indexDoses = ({ doses }: Observation) => new Map(doses.map(dose => [dose.id, dose]));

const isSameEntry = (first: ListedDose, second?: ListedDose) =>
  isEqual(first, { ...second, snoozedUntil: first.snoozedUntil, isMisdated: first.isMisdated });

/** Taken and skipped doses come from the user's answers, and change only by a correction. */
export const checkLoggedDoses = (state: SimulationState, previous: Observation) => {
  const { doses, medications } = state.observation;
  const { loggedDoseIds, correctedDoseIds } = state.userActions;
  const isUncorrectedEntry = (dose: ListedDose) => isLogged(dose) && !correctedDoseIds.has(dose.id);
  const doseById = indexDoses(state.observation);
  const previousDoseById = indexDoses(previous);
  for (const dose of previous.doses.filter(isUncorrectedEntry)) {
    const isDeleted = !medications.some(({ id }) => id === dose.medicationId);
    if (!isDeleted && !isSameEntry(dose, doseById.get(dose.id))) {
      state.reportViolation('history', `Logged dose ${dose.id} changed without a correction`);
    }
  }
  for (const dose of doses.filter(isUncorrectedEntry)) {
    if (previousDoseById.get(dose.id)?.state !== dose.state && !loggedDoseIds.has(dose.id)) {
      state.reportViolation('history', `Dose ${dose.id} is ${dose.state} without an answer`);
    }
  }
};

/**
 * No missed dose is invented or lost. `lastTrusted` is `previous`, or the last observation before
 * a clock that turned out to be behind.
 */
export const checkMissedDoses = (
  state: SimulationState,
  previous: Observation,
  lastTrusted: Observation,
) => {
  const { at: now, medications } = state.observation;
  const doseById = indexDoses(state.observation);
  const knownIds = new Set(
    [...lastTrusted.doses, ...previous.doses.filter(isLogged)].map(({ id }) => id),
  );
  const isMissed = (dose: ScheduledDose) => dose.state === 'missed';
  for (const medication of medications) {
    const canChange = canForecastChange(state, medication, lastTrusted);
    const longestGapMs = Math.max(...medication.segments.map(each => getGapBounds(each).longestMs));
    /** A new time can continue a recent missed dose, and a correction can take that back. */
    const isReplaceable = ({ scheduledAt }: ScheduledDose) =>
      canChange && scheduledAt > Math.min(now, lastTrusted.at) - longestGapMs - millisecondsInDay;
    for (const dose of medication.doses.filter(isMissed)) {
      const isRestoredByUndo = lastTrusted === previous && dose.listedSince < now;
      const isNew =
        !knownIds.has(dose.id) && !isRestoredByUndo && dose.scheduledAt < lastTrusted.at;
      if (dose.scheduledAt > now || (isNew && !isReplaceable(dose))) {
        state.reportViolation('history', `Missed dose ${dose.id} was never due`);
      }
    }
    const oldDoses = lastTrusted.medications.find(({ id }) => id === medication.id)?.doses ?? [];
    for (const dose of oldDoses.filter(each => isMissed(each) && !doseById.has(each.id))) {
      const at = dose.scheduledAt;
      const deviceZone = minutesToMilliseconds(dose.utcOffsetMinutes);
      const isPaused =
        getPauseStatus({ ...medication, deviceZone }, { at, dueAt: at }) !== 'required';
      if (at + MISSED_TIMEOUT_MS <= now && !isPaused && !isReplaceable(dose)) {
        state.reportViolation('history', `Missed dose ${dose.id} has disappeared`);
      }
    }
  }
};

const getSnoozeLimit = (doses: ScheduledDose[], { scheduledAt }: ScheduledDose) => {
  const nextDose = doses.find(dose => dose.scheduledAt > scheduledAt);
  const defaultLimit = scheduledAt + millisecondsInDay;
  return nextDose
    ? Math.min(nextDose.scheduledAt, nextDose.isMisdated ? defaultLimit : Infinity)
    : defaultLimit;
};

/** A dose is snoozed until the time that the user chose, and only then. */
export const checkSnoozes = (state: SimulationState, previous: Observation) => {
  const { at: now, medications } = state.observation;
  const { snoozeEndByDoseId, correctedDoseIds } = state.userActions;
  const previousDoseById = indexDoses(previous);
  const isClockSteady = now >= previous.at && state.rollbacks.length === 0;
  for (const { doses } of medications.filter(each => getStatus(each) === 'active')) {
    for (const dose of doses.filter(each => !isLogged(each) && !correctedDoseIds.has(each.id))) {
      const requestedEnd = snoozeEndByDoseId.get(dose.id);
      const expectedEnd = requestedEnd ?? previousDoseById.get(dose.id)?.snoozedUntil;
      // Only the short snooze of a due dose can pass the next dose or, without one, a day.
      const isRefused =
        requestedEnd !== undefined &&
        (dose.state === 'missed' || requestedEnd > previous.at + millisecondsInHour) &&
        requestedEnd >= getSnoozeLimit(doses, dose);
      if (expectedEnd && dose.snoozedUntil !== expectedEnd && !isRefused && isClockSteady) {
        state.reportViolation('history', `Dose ${dose.id} must be snoozed until ${expectedEnd}`);
      }
    }
  }
};
