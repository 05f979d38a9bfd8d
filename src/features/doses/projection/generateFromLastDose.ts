import { millisecondsInDay } from 'date-fns/constants';
import { remove } from 'es-toolkit';

import { toWallTime } from '../../../shared/time/wallTime';
import { createDayPattern } from '../../schedules/dayPattern';
import {
  addIntervals,
  generateOccurrences,
  type Occurrence,
} from '../../schedules/generateOccurrences';
import { getPeriodMs } from '../../schedules/schedule';
import { getMissedAt } from '../dose';
import type { DoseFacts } from './doseFacts';
import type { Segment } from './segments';
import { getSeriesHistory, type FixedDose, type SeriesInput } from './seriesHistory';

/**
 * Yields the doses of an interval in which each one follows the last intake. A dose that was not
 * taken counts from its own time, so the series never stalls.
 */
export function* generateFromLastDose(
  facts: DoseFacts,
  segment: Segment,
  input: SeriesInput,
): Iterable<Occurrence & { id?: string }> {
  const { startAt, scheduleOffsetMinutes: offsetMinutes } = segment;
  const { schedule } = input;
  const halfIntervalMs = getPeriodMs(schedule) / 2;
  const endWallTime = (createDayPattern(schedule).lastDay + 1) * millisecondsInDay;
  const [firstOccurrence] = generateOccurrences(schedule, 0, offsetMinutes);
  if (!firstOccurrence) {
    return;
  }

  const { intakeAtByDoseId, movedMiss, ...history } = getSeriesHistory(facts, segment, input);
  // A dose shortly before the first one stands for it when it is logged, or has only been moved.
  const fixedDoses = history.fixedDoses.filter(dose => {
    const canPrecede = schedule.type === 'dayInterval' || facts.outcomeById.get(dose.id)?.actedAt;
    return dose.scheduledAt >= firstOccurrence.scheduledAt - (canPrecede ? halfIntervalMs : 0);
  });
  const toOccurrence = ({ id, scheduledAt }: FixedDose) => ({
    id,
    scheduledAt,
    wallTime: toWallTime(scheduledAt, offsetMinutes),
    amount: schedule.amount,
  });

  let occurrence = firstOccurrence;
  let lastDoseAt = -Infinity;
  const getOccurrenceAfter = (intervalCount: number) =>
    addIntervals(schedule, lastDoseAt, intervalCount, offsetMinutes);
  while (occurrence.wallTime < endWallTime) {
    const matchEnd = Math.max(occurrence.scheduledAt + halfIntervalMs, startAt + 1);
    const matches = remove(fixedDoses, dose => dose.scheduledAt < matchEnd);
    yield* matches.filter(({ id }) => id !== movedMiss?.id).map(toOccurrence);
    for (const { id, scheduledAt } of matches) {
      lastDoseAt = Math.max(
        lastDoseAt,
        Math.min(scheduledAt, intakeAtByDoseId.get(id) ?? Infinity),
      );
    }
    if (matches.length === 0) {
      yield occurrence;
      lastDoseAt = occurrence.scheduledAt;
    }
    const lastScheduledAt = matches.at(-1)?.scheduledAt ?? lastDoseAt;

    occurrence = getOccurrenceAfter(1);
    // A late intake moves the next dose, unless that one was missed before it.
    for (const intakeAt of intakeAtByDoseId.values()) {
      if (intakeAt > lastDoseAt && intakeAt < getMissedAt({ dueAt: occurrence.scheduledAt })) {
        lastDoseAt = intakeAt;
        occurrence = getOccurrenceAfter(1);
      }
    }
    if (occurrence.scheduledAt <= lastScheduledAt) {
      // After an intake a whole interval early, this is the time of the dose just taken.
      occurrence = getOccurrenceAfter(2);
    } else if (matches.length > 0 && lastDoseAt === movedMiss?.scheduledAt) {
      occurrence = getOccurrenceAfter(0);
    }
  }
  // The intake of the last dose can end the series before it reaches that dose.
  yield* fixedDoses.filter(({ id }) => intakeAtByDoseId.has(id)).map(toOccurrence);
}
