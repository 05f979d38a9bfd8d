import { windowed } from 'es-toolkit';

import { getLatestTime, getSegmentAt, type Period, type Segment } from '../oracle/model';
import { isRunningAt } from '../oracle/occurrences';
import { findUsualGap, getGapBounds, listGaps } from '../oracle/usualGaps';
import type { Observation, SimulationState } from '../simulationState';

/** Take asks first when less than half the usual gap has passed since the last intake. */
export const checkIntakeSpacing = (state: SimulationState, previous: Observation) => {
  const { loggedDoseIds, questionedDoseIds } = state.userActions;
  for (const medication of state.observation.medications) {
    const takenDoses = medication.doses.filter(dose => dose.state === 'taken');
    const unquestionedDoses = takenDoses.filter(
      ({ id, actedAt }) =>
        loggedDoseIds.has(id) && !questionedDoseIds.has(id) && Number(actedAt) >= previous.at,
    );
    for (const dose of unquestionedDoses) {
      const segment = getSegmentAt(medication, dose.scheduledAt);
      const usualGapMs =
        findUsualGap(segment, dose.scheduledAt) ?? getGapBounds(segment).shortestMs;
      const closeDose = takenDoses.find(({ scheduledAt, actedAt }) => {
        const gapMs = Number(dose.actedAt) - Number(actedAt);
        return scheduledAt !== dose.scheduledAt && gapMs >= 0 && gapMs < usualGapMs / 2;
      });
      if (closeDose) {
        state.reportViolation('intakeSpacing', `${dose.id} is too close to ${closeDose.id}`);
      }
    }
  }
};

/** Returns `Infinity` unless a schedule of `segment` runs throughout `period`. */
const getLongestGap = (segment: Segment, { start, end }: Period) =>
  Math.min(
    ...segment.regimen.schedules
      .filter(({ type, totalDoseCount }) => type !== 'prn' && totalDoseCount === null)
      .filter(schedule => [start, end].every(at => isRunningAt(schedule, at, segment.zone)))
      .map(schedule => Math.max(...listGaps([schedule], segment, end).map(({ gapMs }) => gapMs))),
  );

/** No edit or journey leaves a gap over twice the longest usual one, old or new. */
export const checkLongestGap = (state: SimulationState) => {
  for (const medication of state.observation.medications) {
    for (const [dose, nextDose] of windowed(medication.doses, 2)) {
      const gap = { start: getLatestTime(dose), end: nextDose.scheduledAt };
      const changes = medication.segments.filter(
        ({ start }) => start > gap.start && start <= gap.end,
      );
      const isPaused = medication.pauses.some(
        ({ start, end }) => start < gap.end && end > gap.start,
      );
      if (nextDose.state !== 'pending' || changes.length === 0 || isPaused) {
        continue;
      }
      const segments = [getSegmentAt(medication, gap.start), ...changes];
      if (gap.end - gap.start > 2 * Math.max(...segments.map(each => getLongestGap(each, gap)))) {
        state.reportViolation('longestGap', `No dose lies between ${dose.id} and ${nextDose.id}`);
      }
    }
  }
};
