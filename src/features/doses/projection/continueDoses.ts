import { millisecondsInDay } from 'date-fns/constants';
import { difference, differenceBy, partition, unionBy, xorBy } from 'es-toolkit';

import { getDateAtOffset, type CalendarDate } from '../../../shared/time/calendarDate';
import { truncateToMinute } from '../../../shared/time/wallTime';
import { compareByScheduledAt } from '../../schedules/generateOccurrences';
import { getMissedAt, isTooClose } from '../dose';
import { isRevisableMiss, listPausesAt, type DoseFacts } from './doseFacts';
import {
  clampToStartDate,
  findPause,
  getDayOffset,
  isAnswered,
  wasAnsweredBy,
  wasAnsweredOrDue,
  type DoseSlot,
} from './doseSlot';
import { findCounterparts, findUnchangedSlots } from './findCounterparts';
import { findLastDose, omitCloseSlots, omitExcessSlots } from './lastDose';
import type { Segment } from './segments';

/** The times of the segment before a change, and those of them that its own start left out. */
export type PreviousTimes = {
  segment: Segment;
  generatedSlots: DoseSlot[];
  omittedSlots: DoseSlot[];
};

type Change = { facts: DoseFacts; previous: PreviousTimes; segment: Segment };

/** Returns false when the change, such as a new name or amount, leaves all nearby times alone. */
const changesTimes = (generatedSlots: DoseSlot[], { previous, segment }: Change): boolean =>
  xorBy(previous.generatedSlots, generatedSlots, slot => slot.id).some(
    slot => Math.abs(slot.scheduledAt - segment.startAt) < 2 * millisecondsInDay,
  );

/** Returns true when the new first or last day of its schedule excludes `slot`. */
const isOutsidePeriod = (slot: DoseSlot, segment: Segment, changeDate: CalendarDate): boolean => {
  const schedule = segment.regimen.schedules.find(({ id }) => id === slot.schedule.id);
  if (!schedule || isAnswered(slot)) {
    return false;
  }
  const { startDate, endDate } = schedule;
  return (
    (slot.date >= changeDate && slot.date < startDate) ||
    (endDate !== null && endDate !== slot.schedule.endDate && slot.date > endDate)
  );
};

/** Gives a dose that was pending at the change the name and amount of `successor`. */
const applyRegimen = (slot: DoseSlot, successor: DoseSlot | undefined): DoseSlot => {
  if (!successor) {
    return slot;
  }
  const { segment, schedule, amount } = successor;
  const wasPending =
    segment.cause === 'edit'
      ? slot.isOptional || getMissedAt(slot) > segment.startAt
      : slot.scheduledAt >= segment.startAt;
  if (!wasPending || wasAnsweredBy(slot, segment.startAt)) {
    return slot;
  }
  return successor.scheduledAt === slot.scheduledAt && slot.scheduledAt > segment.savedAt
    ? { ...successor, wasAddedOnDate: slot.wasAddedOnDate }
    : { ...slot, segment, amount, ...(schedule.id === slot.schedule.id && { schedule }) };
};

/** Returns `passedSlots`, due at the change, unless `nextSlot` would be too close. */
const listCatchUpSlots = (
  passedSlots: DoseSlot[],
  nextSlot: DoseSlot | undefined,
  due: Pick<DoseSlot, 'scheduledAt' | 'date'>,
): DoseSlot[] =>
  nextSlot && isTooClose(due.scheduledAt, nextSlot.scheduledAt, nextSlot.usualGapMs)
    ? []
    : passedSlots.map(slot => ({
        ...slot,
        scheduledAt: due.scheduledAt,
        dueAt: Math.max(slot.dueAt, due.scheduledAt),
        date: clampToStartDate(due.date, slot.schedule),
      }));

/**
 * Joins the doses before a change, `previousSlots`, with `generatedSlots`, the times of the new
 * segment as if it had always applied. No dose is asked for twice, and none is lost.
 */
export const continueDoses = (
  previousSlots: DoseSlot[],
  generatedSlots: DoseSlot[],
  change: Change,
): DoseSlot[] => {
  const { facts, previous, segment } = change;
  const { cause, startAt } = segment;
  const changeMinute = truncateToMinute(startAt);
  const changeDate = getDateAtOffset(startAt, segment.displayOffsetMinutes);
  const hasOtherTimes = changesTimes(generatedSlots, change);
  const isOnChangeDay = (slot: DoseSlot) => getDayOffset(slot, segment) === 0;
  const wasAskedFor = (slot: DoseSlot) => wasAnsweredOrDue(slot, segment);

  // 1. Sort the times into kept, gone and new. One that an earlier edit of this day added is new
  // again, so that several saves have the result of one.
  const oldSlots = previousSlots.filter(slot => !isOutsidePeriod(slot, segment, changeDate));
  const unchangedSlotById = findUnchangedSlots(oldSlots, generatedSlots, segment);
  const [sharedSlots, goneSlots] = partition(oldSlots, slot => unchangedSlotById.has(slot.id));
  const isNewAgain = (slot: DoseSlot) =>
    hasOtherTimes &&
    cause === 'edit' &&
    slot.wasAddedOnDate &&
    (slot.isOptional || slot.scheduledAt > startAt) &&
    !wasAskedFor(slot);
  const untouchedSlots = sharedSlots.filter(slot => !isNewAgain(slot));
  const keptSlots = untouchedSlots.map(slot => applyRegimen(slot, unchangedSlotById.get(slot.id)));
  const newSlots = difference(
    differenceBy(generatedSlots, hasOtherTimes ? [] : previous.omittedSlots, slot => slot.id),
    untouchedSlots.flatMap(slot => unchangedSlotById.get(slot.id) ?? []),
  );

  // 2. On the day of an edit, answered and due doses whose time is gone stand for the earliest
  // new times.
  const substitutes = goneSlots.filter(slot => isOnChangeDay(slot) && wasAskedFor(slot));
  const substitutedSlots = newSlots
    .filter(slot => isOnChangeDay(slot) && slot.schedule.type !== 'hourInterval')
    .slice(0, cause === 'zoneChange' ? 0 : substitutes.length);

  // 3. Gone times stay up to the last dose. The later ones are open: a new time can continue them.
  const lastDose = findLastDose(oldSlots, facts.intakes, segment);
  const [settledSlots, openSlots] = partition(
    goneSlots.filter(slot => !slot.isOptional || wasAskedFor(slot)),
    slot => wasAskedFor(slot) || slot.scheduledAt <= lastDose.scheduledAt,
  );
  const findSuccessor = (slot: DoseSlot) =>
    substitutedSlots[substitutes.indexOf(slot)] ??
    generatedSlots.find(
      ({ schedule, date }) => schedule.id === slot.schedule.id && date >= slot.date,
    );
  const existingSlots = [
    ...keptSlots,
    ...settledSlots.map(slot =>
      cause === 'edit' ? applyRegimen(slot, findSuccessor(slot)) : slot,
    ),
  ];

  // 4. New times keep their distance from the last dose.
  const candidates = difference(newSlots, substitutedSlots);
  const counterpartById = findCounterparts(candidates, { oldSlots, openSlots, segment });
  const isMoved = (slot: DoseSlot) => counterpartById.has(slot.id);
  const isRepeatedByTravel = (slot: DoseSlot) =>
    !isMoved(slot) &&
    settledSlots.some(
      ({ schedule, wallTime }) => schedule.id === slot.schedule.id && wallTime === slot.wallTime,
    );
  const continuesFinalMiss = (slot: DoseSlot) => {
    const outcome = counterpartById.get(slot.id)?.outcome;
    return outcome?.state === 'missed' && !isRevisableMiss(outcome, facts);
  };
  const distantSlots = omitCloseSlots(candidates, lastDose, isMoved);
  const [passedSlots, comingSlots] = partition(
    distantSlots.filter(slot => !isRepeatedByTravel(slot) && !continuesFinalMiss(slot)),
    slot => slot.scheduledAt < changeMinute,
  );

  // 5. Of the times that have passed, the latest is due if it has moved, and added ones are optional.
  const [movedSlots, addedSlots] = partition(cause === 'plannedEdit' ? [] : passedSlots, isMoved);
  const nextSlot = [...existingSlots, ...comingSlots]
    .sort(compareByScheduledAt)
    .find(slot => slot.scheduledAt >= changeMinute);
  const lastPassedAt = newSlots.findLast(slot => slot.scheduledAt < changeMinute)?.scheduledAt;
  const catchUpSlots = listCatchUpSlots(
    movedSlots.filter(slot => slot.scheduledAt === lastPassedAt),
    nextSlot,
    {
      scheduledAt: changeMinute,
      date: changeDate,
    },
  ).filter(slot => !findPause(listPausesAt(facts, startAt), slot));
  const optionalSlots = addedSlots
    .filter(slot => cause === 'edit' && slot.date === changeDate)
    .map(slot => ({ ...slot, isOptional: true }));
  const requiredSlots = omitExcessSlots(
    [...catchUpSlots, ...comingSlots],
    existingSlots.filter(slot => wasAskedFor(slot) || slot.scheduledAt > startAt),
    { previousSegment: previous.segment, lastDose },
  );

  // 6. A missed dose stays unless a new time continues it. An answered dose always stays.
  const missedSlots = difference(
    openSlots.filter(slot => slot.scheduledAt < startAt),
    requiredSlots.flatMap(slot => counterpartById.get(slot.id) ?? []),
  );
  const acceptedSlots = [...requiredSlots, ...optionalSlots].map(slot => ({
    ...slot,
    wasAddedOnDate: cause === 'edit' && isOnChangeDay(slot),
  }));
  return unionBy(
    [...existingSlots, ...missedSlots, ...acceptedSlots],
    [...goneSlots, ...newSlots].filter(isAnswered),
    slot => slot.id,
  ).sort(compareByScheduledAt);
};
