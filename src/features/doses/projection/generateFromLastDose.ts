import { millisecondsInDay } from 'date-fns/constants';
import { isEqual, remove, unionBy } from 'es-toolkit';

import { toWallTime, truncateToMinute } from '../../../shared/time/wallTime';
import { createDayPattern } from '../../schedules/dayPattern';
import {
  addIntervals,
  compareByScheduledAt,
  generateOccurrences,
  type Occurrence,
} from '../../schedules/generateOccurrences';
import { getPeriodMs, hasSameStart, type IntervalSchedule } from '../../schedules/schedule';
import { getMissedAt } from '../dose';
import { isRevisableMiss, type DoseFacts } from './doseFacts';
import { findPause, isAnswered, wasAnsweredOrDue, type DoseSlot } from './doseSlot';
import type { Segment } from './segments';

type SeriesInput = { schedule: IntervalSchedule; previousSlots: DoseSlot[]; now: number };

type FixedDose = { id: string; scheduledAt: number };

/** Returns the first change from the end of `segment` on that can move the doses of `schedule`. */
const getSeriesEndAt = (
  { regimens, zoneChanges }: DoseFacts,
  { endAt }: Segment,
  schedule: IntervalSchedule,
): number => {
  const edit = regimens.find(
    ({ effectiveFrom, schedules }) =>
      effectiveFrom >= endAt && !schedules.some(other => isEqual(other, schedule)),
  );
  const zoneChange = zoneChanges.find(
    ({ changedAt }) => changedAt >= endAt && schedule.type === 'dayInterval',
  );
  return Math.min(edit?.effectiveFrom ?? Infinity, zoneChange?.changedAt ?? Infinity);
};

/**
 * Returns, in time order, the doses that keep their id and time. The misses since the last change
 * are not among them while they are recent, because a corrected intake moves the doses after it.
 */
const listFixedDoses = (
  facts: DoseFacts,
  scheduleId: string,
  { pastSlots, endAt }: { pastSlots: DoseSlot[]; endAt: number },
): FixedDose[] => {
  const outcomes = [...facts.outcomeById.values()].filter(
    outcome =>
      outcome.scheduleId === scheduleId &&
      !isRevisableMiss(outcome, facts) &&
      (outcome.scheduledAt < truncateToMinute(endAt) || (outcome.actedAt ?? Infinity) < endAt),
  );
  return unionBy<FixedDose, string>(outcomes, pastSlots, dose => dose.id).sort(
    compareByScheduledAt,
  );
};

/** Returns the minutes of the intakes of a schedule by dose id, in time order. */
const listIntakeTimes = ({ outcomeById, intakes }: DoseFacts, scheduleId: string, now: number) => {
  const takenDoses = [...outcomeById.values()].filter(outcome => outcome.state === 'taken');
  const entries = [...takenDoses, ...intakes]
    .filter(dose => dose.scheduleId === scheduleId && Number(dose.actedAt) <= now)
    .map(dose => [dose.id, truncateToMinute(Number(dose.actedAt))] as const);
  return new Map(entries.sort(([, firstAt], [, secondAt]) => firstAt - secondAt));
};

/** Returns true when the change is the first to give the schedule of `slot` another time of day. */
const isMoved = (
  slot: DoseSlot,
  { zoneChanges }: DoseFacts,
  { segment, schedule }: { segment: Segment; schedule: IntervalSchedule },
): boolean => {
  if (schedule.type !== 'dayInterval' || slot.schedule.type !== 'dayInterval') {
    return false;
  }
  const firstZoneChange = zoneChanges.find(({ changedAt }) => changedAt >= slot.segment.endAt);
  return segment.cause === 'zoneChange'
    ? firstZoneChange?.id === segment.zoneChangeId
    : slot.schedule.time !== schedule.time;
};

/**
 * Yields the doses of an interval in which each one follows the last intake. A dose that was not
 * taken counts from its own time, so the series never stalls.
 */
export function* generateFromLastDose(
  facts: DoseFacts,
  segment: Segment,
  { schedule, previousSlots, now }: SeriesInput,
): Iterable<Occurrence & { id?: string }> {
  const { startAt, scheduleOffsetMinutes: offsetMinutes } = segment;
  const endAt = getSeriesEndAt(facts, segment, schedule);
  const halfIntervalMs = getPeriodMs(schedule) / 2;
  const endWallTime = (createDayPattern(schedule).lastDay + 1) * millisecondsInDay;
  const [firstOccurrence] = generateOccurrences(schedule, 0, offsetMinutes);
  if (!firstOccurrence) {
    return;
  }

  const pastSlots = previousSlots
    .filter(slot => !findPause(facts.pauses, slot))
    .filter(slot => slot.schedule.id === schedule.id && hasSameStart(slot.schedule, schedule))
    .filter(
      slot => wasAnsweredOrDue(slot, segment) || (!slot.isOptional && slot.scheduledAt < startAt),
    );
  const lastAskedAt =
    previousSlots.findLast(slot => wasAnsweredOrDue(slot, segment))?.scheduledAt ?? -Infinity;
  const movedMiss = pastSlots
    .slice(-1)
    .find(
      slot =>
        !isAnswered(slot) &&
        slot.scheduledAt > lastAskedAt &&
        isMoved(slot, facts, { segment, schedule }),
    );
  // A dose shortly before the first one stands for it when it is logged, or has only been moved.
  const fixedDoses = listFixedDoses(facts, schedule.id, { pastSlots, endAt }).filter(dose => {
    const canPrecede = schedule.type === 'dayInterval' || facts.outcomeById.get(dose.id)?.actedAt;
    return dose.scheduledAt >= firstOccurrence.scheduledAt - (canPrecede ? halfIntervalMs : 0);
  });
  const intakeAtByDoseId = listIntakeTimes(facts, schedule.id, Math.min(now, endAt - 1));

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
