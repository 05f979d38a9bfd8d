import { millisecondsInDay } from 'date-fns/constants';

import { matchDoses } from '../oracle/expectedDoses';
import { isLogged, type ScheduledDose } from '../oracle/model';
import { formatInstant, type Observation, type SimulationState } from '../simulationState';

/** The app stores its pending doses at least this far ahead. */
export const STORED_DURATION_MS = 6.5 * millisecondsInDay;

/** Since `previous` and for the stored days, the app lists the doses that the oracle expects. */
export const checkScheduledDoses = (state: SimulationState, previous: Observation) => {
  const { at: now, medications } = state.observation;
  const period = { start: Math.min(previous.at, now), end: now + STORED_DURATION_MS };
  const isAskedFor = (dose?: ScheduledDose) => dose !== undefined && !isLogged(dose);
  for (const medication of medications) {
    const { expectedDoses, unexpectedDoses } = matchDoses(medication, period);
    for (const dose of unexpectedDoses.filter(isAskedFor)) {
      state.reportViolation('scheduledDoses', `No schedule asks for dose ${dose.id}`);
    }
    for (const { status, reason, listedDose, scheduleId, at } of expectedDoses) {
      if (status === 'required' ? !listedDose : status === 'forbidden' && isAskedFor(listedDose)) {
        state.reportViolation(
          reason === 'course' ? 'courseCount' : 'scheduledDoses',
          `The dose of ${scheduleId} at ${formatInstant(at)} is ${status} (${reason})`,
        );
      }
    }
  }
};
