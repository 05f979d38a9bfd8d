import { groupBy, sortBy } from 'es-toolkit';

import { listDoses } from './appAdapter';
import { matchDoses } from './oracle/expectedDoses';
import { recordJourney } from './oracle/journeys';
import { getStartOfMinute } from './oracle/localTime';
import type { DoseRow, ObservedMedication } from './oracle/model';
import { recordClockChange } from './oracle/wrongClocks';
import { checkLoggedDoses, checkMissedDoses, checkSnoozes } from './properties/history';
import { checkScheduledDoses, STORED_DURATION_MS } from './properties/scheduledDoses';
import { checkIntakeSpacing, checkLongestGap } from './properties/spacing';
import { checkForecast } from './properties/stableForecast';
import { checkStockBalance } from './properties/stockBalance';
import { createUserActions, type Observation, type SimulationState } from './simulationState';

/** Matches the app's doses with the oracle's from `start` on. */
const createObservation = (state: SimulationState, rows: DoseRow[], start: number): Observation => {
  const { clock, knownDoseByKey, timeZone } = state;
  const now = clock.getNow();
  const period = { start: getStartOfMinute(Math.min(start, now)), end: now + STORED_DURATION_MS };
  const doses = rows.map(row => {
    const key = `${row.id} ${row.scheduledAt}`;
    const {
      listedSince = now,
      isMisdated = false,
      wasOptional = false,
    } = knownDoseByKey.get(key) ?? {};
    const dose = Object.assign(row, {
      listedSince,
      wasOptional: row.actedAt === null ? row.isOptional === 1 : wasOptional,
      isMisdated: isMisdated || Number(row.actedAt) > now,
    });
    knownDoseByKey.set(key, dose);
    return dose;
  });
  const dosesByMedicationId = groupBy(doses, dose => dose.medicationId);
  const medications = state.medications
    .filter(({ isDeleted }) => !isDeleted)
    .map(model => {
      const ownDoses = dosesByMedicationId[model.id] ?? [];
      const takenDoses = ownDoses.filter(
        dose => dose.state === 'taken' && Number(dose.actedAt) <= now,
      );
      const medication = {
        ...model,
        deviceZone: timeZone,
        doses: ownDoses.filter(dose => dose.scheduledAt !== null && !dose.isOptional),
        intakes: sortBy(takenDoses, ['actedAt']),
      } as ObservedMedication;
      return { ...medication, ...matchDoses(medication, period) };
    });
  return { at: now, timeZone, doses, medications };
};

/** Observes the app's doses after a sync, and checks them against the previous observation. */
export const observeDoses = async (state: SimulationState) => {
  const previous = state.observation;
  const rows = await listDoses(state);
  const lastTrusted = recordClockChange(state, rows)?.before ?? previous;
  if (previous.timeZone !== state.timeZone) {
    recordJourney(state);
  }
  state.observation = createObservation(state, rows, lastTrusted.at);
  checkScheduledDoses(state, previous);
  checkLoggedDoses(state, previous);
  checkMissedDoses(state, previous, lastTrusted);
  checkSnoozes(state, previous);
  checkForecast(state, previous);
  // A corrected clock moves the edits, so the usual gaps are no longer those of the tap.
  if (lastTrusted === previous) {
    checkIntakeSpacing(state, previous);
  }
  checkLongestGap(state);
  await checkStockBalance(state);
  state.userActions = createUserActions();
};
