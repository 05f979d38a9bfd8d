import type { SimulationState } from '../simulationState';
import { getStartOfDay, getUtcOffsetMs } from './localTime';
import type { MedicationModel, ZoneVersion } from './model';
import { updateTimeline } from './timeline';

type NamedZone = Pick<ZoneVersion, 'zone' | 'timeZone'>;

/** Moves the clock times of `medication` from now on. Earlier ones keep the last synced offset. */
export const moveToZone = (
  state: SimulationState,
  medication: MedicationModel,
  target: NamedZone,
) => {
  const now = state.clock.getNow();
  const [current] = medication.zones.slice(-1);
  const offsetMs = getUtcOffsetMs(state.observation.at, current.zone);
  const lastZones =
    offsetMs === getUtcOffsetMs(now, target.zone)
      ? [{ ...current, ...target }]
      : [
          { ...current, zone: offsetMs },
          { ...target, id: state.createId(), start: now },
        ];
  updateTimeline(medication, { zones: [...medication.zones.slice(0, -1), ...lastZones] });
};

/** A journey counts from the first sync in the new time zone. */
export const recordJourney = (state: SimulationState) => {
  const { timeZone, observation, clock } = state;
  const now = clock.getNow();
  const homeOffsetMs = getUtcOffsetMs(observation.at, observation.timeZone);
  const hasNewOffset = homeOffsetMs !== getUtcOffsetMs(now, timeZone);
  for (const medication of state.medications) {
    if (medication.keepsHomeTime) {
      medication.keepsHomeTime = medication.zones.at(-1)?.timeZone !== timeZone;
    } else if (medication.alwaysKeepsHomeTime && hasNewOffset) {
      medication.keepsHomeTime = true;
      moveToZone(state, medication, { zone: homeOffsetMs, timeZone: observation.timeZone });
    }
    if (!medication.keepsHomeTime) {
      moveToZone(state, medication, { zone: timeZone, timeZone });
    }
    updateTimeline(medication, {
      regimens: medication.regimens.map(version =>
        version.start > now && version.plannedDay
          ? { ...version, start: Math.max(now, getStartOfDay(version.plannedDay, timeZone)) }
          : version,
      ),
    });
  }
};
