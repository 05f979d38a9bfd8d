import { listDoses } from './appAdapter';
import type { ScheduledDose } from './oracle/model';
import { checkHistory } from './properties/history';
import { checkScheduledDoses } from './properties/scheduledDoses';
import { checkIntakeSpacing, checkLongestGap } from './properties/spacing';
import { checkStockBalance } from './properties/stockBalance';
import { createUserActions, type SimulationState } from './simulationState';

/** A journey counts from the first sync in the new time zone. */
const recordJourney = ({ medications, timeZone: zone, clock }: SimulationState) => {
  for (const medication of medications) {
    const [segment] = medication.segments.slice(-1);
    if (segment.zone !== zone) {
      const start = clock.getNow();
      medication.segments = [...medication.segments, { ...segment, start, cause: 'journey', zone }];
    }
  }
};

/** Reads the app's doses after a sync, and checks them against the previous observation. */
export const observeDoses = async (state: SimulationState) => {
  recordJourney(state);
  const previous = state.observation;
  const doses = await listDoses(state);
  const scheduledDoses = doses.filter(
    (dose): dose is ScheduledDose => dose.scheduledAt !== null && !dose.isOptional,
  );
  state.observation = {
    at: state.clock.getNow(),
    doses,
    medications: state.medications
      .filter(({ status }) => status !== 'deleted')
      .map(medication => ({
        ...medication,
        doses: scheduledDoses.filter(dose => dose.medicationId === medication.id),
      })),
  };
  checkScheduledDoses(state, previous);
  checkHistory(state, previous);
  checkIntakeSpacing(state, previous);
  checkLongestGap(state);
  await checkStockBalance(state);
  state.userActions = createUserActions();
};
