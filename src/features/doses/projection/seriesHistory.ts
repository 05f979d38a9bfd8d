import { isEqual, unionBy } from 'es-toolkit';

import { truncateToMinute } from '../../../shared/time/wallTime';
import { compareByScheduledAt } from '../../schedules/generateOccurrences';
import { hasSameStart, type IntervalSchedule } from '../../schedules/schedule';
import { isRevisableMiss, type DoseFacts } from './doseFacts';
import { findPause, isAnswered, wasAnsweredOrDue, type DoseSlot } from './doseSlot';
import type { Segment } from './segments';

export type SeriesInput = { schedule: IntervalSchedule; previousSlots: DoseSlot[]; now: number };

export type FixedDose = { id: string; scheduledAt: number };

/** What has already happened to an interval that counts from its last dose. */
type SeriesHistory = {
  fixedDoses: FixedDose[];
  intakeAtByDoseId: Map<string, number>;
  /** A missed dose that the change asks for again, at its new time of day. */
  movedMiss: FixedDose | undefined;
};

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

export const getSeriesHistory = (
  facts: DoseFacts,
  segment: Segment,
  { schedule, previousSlots, now }: SeriesInput,
): SeriesHistory => {
  const endAt = getSeriesEndAt(facts, segment, schedule);
  const wasAskedFor = (slot: DoseSlot) => wasAnsweredOrDue(slot, segment);
  const pastSlots = previousSlots
    .filter(slot => !findPause(facts.pauses, slot))
    .filter(slot => slot.schedule.id === schedule.id && hasSameStart(slot.schedule, schedule))
    .filter(slot => wasAskedFor(slot) || (!slot.isOptional && slot.scheduledAt < segment.startAt));
  const lastAskedAt = previousSlots.findLast(wasAskedFor)?.scheduledAt ?? -Infinity;
  const lastMiss = pastSlots
    .slice(-1)
    .find(slot => !isAnswered(slot) && slot.scheduledAt > lastAskedAt);

  return {
    fixedDoses: listFixedDoses(facts, schedule.id, { pastSlots, endAt }),
    intakeAtByDoseId: listIntakeTimes(facts, schedule.id, Math.min(now, endAt - 1)),
    movedMiss: lastMiss && isMoved(lastMiss, facts, { segment, schedule }) ? lastMiss : undefined,
  };
};
