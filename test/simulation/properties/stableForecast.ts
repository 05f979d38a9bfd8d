import { xor } from 'es-toolkit';

import { countsFromLastDose, type ObservedMedication, type ScheduledDose } from '../oracle/model';
import type { Observation, PropertyName, SimulationState } from '../simulationState';
import { STORED_DURATION_MS } from './scheduledDoses';

/** An intake that is dated after now takes effect when the clock reaches it. */
const hasReachedIntake = ({ intakes }: ObservedMedication, previous: Observation) =>
  intakes.some(({ isMisdated, actedAt }) => isMisdated && actedAt > previous.at);

/** Returns true when something since `previous` may have moved the doses of `medication`. */
export const canForecastChange = (
  { userActions }: SimulationState,
  medication: ObservedMedication,
  previous: Observation,
) => {
  const { id, segments, pauses, doses } = medication;
  const before = previous.medications.find(each => each.id === id);
  const [lastSegment] = segments.slice(-1);
  // Otherwise, no other dose depends on the answer.
  const canAnswerMoveDoses = ({ scheduledAt, actedAt }: ScheduledDose) =>
    lastSegment.regimen.schedules.some(countsFromLastDose) ||
    Math.min(scheduledAt, actedAt ?? Infinity) < lastSegment.start;
  return (
    before?.segments !== segments ||
    before.pauses !== pauses ||
    hasReachedIntake(medication, previous) ||
    [...previous.doses, ...doses].some(
      dose => dose.medicationId === id && userActions.correctedDoseIds.has(dose.id),
    ) ||
    [...before.doses, ...doses].some(
      dose =>
        (userActions.loggedDoseIds.has(dose.id) || userActions.snoozeEndByDoseId.has(dose.id)) &&
        canAnswerMoveDoses(dose),
    )
  );
};

const compareDoses = (
  state: SimulationState,
  property: PropertyName,
  { medication, previous }: { medication: ObservedMedication; previous: Observation },
) => {
  const listKeys = (doses: ScheduledDose[] = []) =>
    doses
      .filter(({ scheduledAt }) => Math.abs(scheduledAt - previous.at) < STORED_DURATION_MS)
      .map(
        ({ id, scheduledAt, amount, snoozedUntil }) =>
          `${id} at ${scheduledAt}, amount ${amount}${property === 'undo' ? `, snoozedUntil ${snoozedUntil}` : ''}`,
      );
  const oldDoses = previous.medications.find(({ id }) => id === medication.id)?.doses;
  for (const key of xor(listKeys(medication.doses), listKeys(oldDoses))) {
    state.reportViolation(property, `Only one of two observations lists dose ${key}`);
  }
};

/** Time and syncs alone do not change which doses the app has announced. */
export const checkForecast = (state: SimulationState, previous: Observation) =>
  state.observation.medications
    .filter(medication => !canForecastChange(state, medication, previous))
    .forEach(medication => compareDoses(state, 'syncIndependence', { medication, previous }));

/** Undo brings back the very doses and snoozes of `previous`, unless the clock has moved an entry. */
export const checkUndo = (state: SimulationState, previous: Observation) =>
  state.observation.medications
    .filter(medication => !hasReachedIntake(medication, previous))
    .filter(({ segments }) => previous.medications.some(before => before.segments === segments))
    .forEach(medication => compareDoses(state, 'undo', { medication, previous }));
