import { isEqual, keyBy } from 'es-toolkit';

import { isLogged } from '../oracle/model';
import type { Observation, SimulationState } from '../simulationState';

/** Taken and skipped doses change only by a correction, and no sync invents a missed dose. */
export const checkHistory = (state: SimulationState, previous: Observation) => {
  const { at: now, doses, medications } = state.observation;
  const { loggedDoseIds, correctedDoseIds } = state.userActions;
  const doseById = keyBy(doses, ({ id }) => id);
  const previousDoseById = keyBy(previous.doses, ({ id }) => id);
  for (const dose of previous.doses.filter(isLogged)) {
    const isKept = medications.some(({ id }) => id === dose.medicationId);
    if (isKept && !correctedDoseIds.has(dose.id) && !isEqual(dose, doseById[dose.id])) {
      state.reportViolation('history', `Logged dose ${dose.id} changed without a correction`);
    }
  }
  for (const dose of doses.filter(({ id }) => !correctedDoseIds.has(id))) {
    const previousDose = previousDoseById[dose.id];
    if (isLogged(dose) && previousDose?.state !== dose.state && !loggedDoseIds.has(dose.id)) {
      state.reportViolation('history', `Dose ${dose.id} is ${dose.state} without the user`);
    }
    const scheduledAt = Number(dose.scheduledAt);
    if (
      dose.state === 'missed' &&
      (scheduledAt > now || (!previousDose && scheduledAt < previous.at))
    ) {
      state.reportViolation('history', `Missed dose ${dose.id} was never due`);
    }
  }
};
