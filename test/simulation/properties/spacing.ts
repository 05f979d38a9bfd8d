import { listAskedDoses } from '../oracle/classifyNewTimes';
import { getDayPeriod } from '../oracle/localTime';
import {
  getLatestTime,
  hasPauseAfter,
  isInPeriod,
  type ObservedMedication,
  type Period,
  type ScheduledDose,
  type Segment,
} from '../oracle/model';
import { listOccurrences } from '../oracle/occurrences';
import { isRunningAt } from '../oracle/recurrence';
import { getVersionAt } from '../oracle/timeline';
import { findUsualGap, getGapBounds, listGaps } from '../oracle/usualGaps';
import type { Observation, SimulationState } from '../simulationState';

/** A dose near a change has a usual gap in each of the regimens. This returns the shortest. */
const getUsualGap = (
  { segments }: ObservedMedication,
  { scheduleId, scheduledAt, listedSince }: ScheduledDose,
  now: number,
) => {
  const ownIndex = segments.findLastIndex(
    each =>
      each.start < scheduledAt &&
      each.savedAt <= listedSince &&
      each.regimen.schedules.some(({ id }) => id === scheduleId) &&
      findUsualGap(each, scheduledAt),
  );
  const firstIndex =
    ownIndex === -1 ? segments.indexOf(getVersionAt(segments, scheduledAt)) : ownIndex;
  return Math.min(
    ...segments
      .slice(firstIndex)
      .filter(({ start }, index) => index === 0 || start <= Math.max(scheduledAt, now))
      .map(segment => findUsualGap(segment, scheduledAt) ?? getGapBounds(segment).shortestMs)
      // An as-needed regimen has none.
      .map(gapMs => (Number.isFinite(gapMs) ? gapMs : 0)),
  );
};

/** Take asks first when less than half the usual gap has passed since the last intake. */
export const checkIntakeSpacing = (state: SimulationState, previous: Observation) => {
  const { loggedDoseIds, questionedDoseIds } = state.userActions;
  const isNewIntake = ({ id }: { id: string }) =>
    loggedDoseIds.has(id) && !previous.doses.some(dose => dose.id === id && dose.state === 'taken');
  for (const medication of state.observation.medications) {
    const unquestionedDoses = medication.doses.filter(
      dose => dose.state === 'taken' && isNewIntake(dose) && !questionedDoseIds.has(dose.id),
    );
    for (const dose of unquestionedDoses) {
      const halfGapMs = getUsualGap(medication, dose, state.observation.at) / 2;
      const closeDose = medication.intakes.find(({ id, scheduledAt, actedAt }) => {
        const gapMs = Number(dose.actedAt) - actedAt;
        const isOtherDose = scheduledAt !== null && scheduledAt !== dose.scheduledAt;
        // A time that the user entered in the same moment may not have been known at the tap.
        const isBackdated = actedAt < previous.at && isNewIntake({ id });
        return (
          isOtherDose &&
          !isBackdated &&
          gapMs >= 0 &&
          gapMs < halfGapMs &&
          !questionedDoseIds.has(id)
        );
      });
      if (closeDose) {
        state.reportViolation('intakeSpacing', `${dose.id} is too close to ${closeDose.id}`);
      }
    }
  }
};

/** Returns `Infinity` unless a schedule of `segment` runs throughout `period`. */
const getLongestGap = ({ regimen, zone }: Segment, { start, end }: Period) =>
  Math.min(
    ...regimen.schedules
      .filter(({ type, totalDoseCount }) => type !== 'prn' && totalDoseCount === null)
      .filter(schedule => [start, end].every(at => isRunningAt(schedule, at, zone)))
      .map(schedule => Math.max(...listGaps([schedule], zone, start).map(({ gapMs }) => gapMs))),
  );

/** Returns the times of the day of an edit for which that day's earlier doses can stand. */
const listCoveredTimes = (medication: ObservedMedication, change: Segment) => {
  const day = getDayPeriod(change.start, change.zone);
  const dayDoses = listAskedDoses(medication, change).filter(dose =>
    isInPeriod(dose.scheduledAt, day),
  );
  return listOccurrences(medication, change, day).slice(
    0,
    change.cause === 'journey' ? 0 : dayDoses.length,
  );
};

/** No edit or journey leaves a gap over twice the longest usual one, old or new. Each further change within one gap can add another. */
export const checkLongestGap = (state: SimulationState) => {
  for (const medication of state.observation.medications) {
    const { doses, segments, pauses } = medication;
    for (const change of segments.slice(1)) {
      const index = doses.findIndex(
        dose => dose.scheduledAt > change.start && dose.actedAt === null,
      );
      const [dose, nextDose] = [doses[index - 1], doses[index]];
      // A dose that a later change makes due at once has replaced the misses in the gap.
      if (!dose || nextDose.state !== 'pending' || nextDose.scheduledAt <= nextDose.listedSince) {
        continue;
      }
      const gap = {
        start: Math.max(
          segments[0].start,
          ...doses.slice(0, index).map(each => getLatestTime(each, Infinity)),
        ),
        end: nextDose.scheduledAt,
      };
      const gapSegments = [
        getVersionAt(segments, Math.min(dose.scheduledAt, change.start - 1)),
        ...segments.filter(
          ({ start }) => start >= Math.min(dose.scheduledAt, change.start) && start < gap.end,
        ),
      ];
      const longestMs = Math.max(...gapSegments.map(segment => getLongestGap(segment, gap)));
      const isTooLong = (start: number) => gap.end - start > gapSegments.length * longestMs;
      if (
        isTooLong(gap.start) &&
        !hasPauseAfter(pauses, gap.start) &&
        gapSegments
          .slice(1)
          .flatMap(each => listCoveredTimes(medication, each))
          .every(({ at }) => isTooLong(at))
      ) {
        state.reportViolation('longestGap', `No dose lies between ${dose.id} and ${nextDose.id}`);
      }
    }
  }
};
