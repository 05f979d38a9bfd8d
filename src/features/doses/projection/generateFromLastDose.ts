import { millisecondsInDay } from 'date-fns/constants';
import { remove } from 'es-toolkit';

import { toWallTime, truncateToMinute } from '../../../shared/time/wallTime';
import { createDayPattern } from '../../schedules/dayPattern';
import {
  addIntervals,
  generateOccurrences,
  type Occurrence,
} from '../../schedules/generateOccurrences';
import { getPeriodMs, hasSameStart, type IntervalSchedule } from '../../schedules/schedule';
import type { DoseFacts, Outcome } from './doseFacts';
import type { DoseSlot } from './doseSlot';
import type { Segment } from './segments';

type SeriesInput = { schedule: IntervalSchedule; previousSlots: DoseSlot[]; now: number };

/** Returns the time of the dose at which the series resumes, or undefined for its first dose. */
const findResumeTime = (
  facts: DoseFacts,
  segment: Segment,
  { schedule, previousSlots }: SeriesInput,
  outcomes: Outcome[],
): number | undefined => {
  const lastSlot = previousSlots.findLast(
    slot =>
      slot.schedule.id === schedule.id && !slot.isOptional && slot.scheduledAt <= segment.startAt,
  );
  if (lastSlot) {
    return hasSameStart(lastSlot.schedule, schedule) ? lastSlot.scheduledAt : undefined;
  }
  return outcomes.findLast(outcome => outcome.scheduledAt <= facts.replayStart)?.scheduledAt;
};

/**
 * Yields the doses of an interval in which each one follows the last intake. A dose that was not
 * taken counts from its own time, so the series never stalls.
 */
export function* generateFromLastDose(
  facts: DoseFacts,
  segment: Segment,
  input: SeriesInput,
): Iterable<Occurrence & { id?: string }> {
  const { schedule, now } = input;
  const offsetMinutes = segment.scheduleOffsetMinutes;
  const halfIntervalMs = getPeriodMs(schedule) / 2;
  const endWallTime = (createDayPattern(schedule).lastDay + 1) * millisecondsInDay;
  // Recent misses are left out, because a corrected intake moves the doses after it.
  const outcomes = [...facts.outcomeById.values()].filter(
    ({ scheduleId, state, scheduledAt }) =>
      scheduleId === schedule.id && (state !== 'missed' || scheduledAt <= facts.settledBefore),
  );

  const [firstOccurrence] = generateOccurrences(schedule, 0, offsetMinutes);
  if (!firstOccurrence) {
    return;
  }
  const resumeAt = findResumeTime(facts, segment, input, outcomes) ?? -Infinity;
  let occurrence =
    resumeAt > firstOccurrence.scheduledAt
      ? addIntervals(schedule, resumeAt, 0, offsetMinutes)
      : firstOccurrence;
  remove(outcomes, outcome => outcome.scheduledAt < occurrence.scheduledAt - halfIntervalMs);

  let lastDoseAt = -Infinity;
  while (occurrence.wallTime < endWallTime) {
    // An outcome keeps its id and time when the intake before it is corrected.
    const matchEnd = occurrence.scheduledAt + halfIntervalMs;
    const matches = remove(outcomes, outcome => outcome.scheduledAt < matchEnd);
    for (const { id, scheduledAt, state, actedAt } of matches) {
      yield { ...occurrence, id, scheduledAt, wallTime: toWallTime(scheduledAt, offsetMinutes) };
      const isIntake = state === 'taken' && actedAt !== null && actedAt <= now;
      lastDoseAt = Math.max(lastDoseAt, isIntake ? truncateToMinute(actedAt) : scheduledAt);
    }
    if (matches.length === 0) {
      yield occurrence;
      lastDoseAt = occurrence.scheduledAt;
    }

    occurrence = addIntervals(schedule, lastDoseAt, 1, offsetMinutes);
    // After an intake a whole interval early, the next time is that of the dose just taken.
    if (matches.some(outcome => outcome.scheduledAt >= occurrence.scheduledAt)) {
      occurrence = addIntervals(schedule, lastDoseAt, 2, offsetMinutes);
    }
  }
}
