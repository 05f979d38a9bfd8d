import { difference, partition, unionBy } from 'es-toolkit';

import { getDateAtOffset, type CalendarDate } from '../../../shared/time/calendarDate';
import { truncateToMinute } from '../../../shared/time/wallTime';
import { compareByScheduledAt } from '../../schedules/generateOccurrences';
import { getMissedAt, isTooClose } from '../dose';
import { isAnswered, wasAnsweredBy, wasAnsweredOrDue, type DoseSlot } from './doseSlot';
import { findCounterparts } from './findCounterparts';
import { findLastDose, omitCloseSlots, omitExcessSlots } from './lastDose';
import type { Segment } from './segments';

type Change = { previousSegment: Segment; segment: Segment; now: number };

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
  return successor.id === slot.id && successor.scheduledAt > segment.startAt
    ? { ...successor, wasAddedOnDate: slot.wasAddedOnDate }
    : { ...slot, segment, amount, ...(schedule.id === slot.schedule.id && { schedule }) };
};

/** Returns the latest of `passedSlots`, due at the change, unless `nextSlot` would be too close. */
const listCatchUpSlots = (
  passedSlots: DoseSlot[],
  nextSlot: DoseSlot | undefined,
  due: Pick<DoseSlot, 'scheduledAt' | 'date'>,
): DoseSlot[] =>
  nextSlot && isTooClose(due.scheduledAt, nextSlot.scheduledAt, nextSlot.usualGapMs)
    ? []
    : passedSlots
        .filter(slot => slot.scheduledAt === passedSlots.at(-1)?.scheduledAt)
        .map(slot => ({ ...slot, ...due }));

/**
 * Joins the doses before a change, `previousSlots`, with `generatedSlots`, the times of the new
 * segment as if it had always applied. No dose is asked for twice, and none is lost.
 */
export const continueDoses = (
  previousSlots: DoseSlot[],
  generatedSlots: DoseSlot[],
  { previousSegment, segment, now }: Change,
): DoseSlot[] => {
  const { cause, startAt } = segment;
  const changeMinute = truncateToMinute(startAt);
  const changeDate = getDateAtOffset(startAt, segment.displayOffsetMinutes);
  const wasAskedFor = (slot: DoseSlot) => wasAnsweredOrDue(slot, startAt, now);

  // 1. Sort the times into kept, gone and new. One that an earlier edit of this day added is new
  // again, so that several saves have the result of one.
  const generatedById = new Map(generatedSlots.map(slot => [slot.id, slot]));
  const oldSlots = previousSlots.filter(slot => !isOutsidePeriod(slot, segment, changeDate));
  const [sharedSlots, goneSlots] = partition(oldSlots, slot => generatedById.has(slot.id));
  const isNewAgain = (slot: DoseSlot) =>
    cause === 'edit' &&
    slot.wasAddedOnDate &&
    (slot.isOptional || slot.scheduledAt > startAt) &&
    !wasAskedFor(slot);
  const keptSlots = sharedSlots
    .filter(slot => !isNewAgain(slot))
    .map(slot => applyRegimen(slot, generatedById.get(slot.id)));
  const keptIds = new Set(keptSlots.map(slot => slot.id));
  const newSlots = generatedSlots.filter(slot => !keptIds.has(slot.id));

  // 2. On the day of an edit, answered and due doses whose time is gone stand for the earliest
  // new times.
  const substitutes = goneSlots.filter(slot => slot.date === changeDate && wasAskedFor(slot));
  const substitutedSlots = newSlots
    .filter(slot => slot.date === changeDate && slot.schedule.type !== 'hourInterval')
    .slice(0, cause === 'zoneChange' ? 0 : substitutes.length);

  // 3. Gone times stay up to the last dose. The later ones are open: a new time can continue them.
  const lastDose = findLastDose(oldSlots, startAt, now);
  const [settledSlots, openSlots] = partition(
    goneSlots.filter(slot => !slot.isOptional || wasAskedFor(slot)),
    slot => wasAskedFor(slot) || slot.scheduledAt <= (lastDose?.slot.scheduledAt ?? -Infinity),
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
  const counterpartById = findCounterparts(candidates, { oldSlots, openSlots, changeDate });
  const isMoved = (slot: DoseSlot) => counterpartById.has(slot.id);
  const [passedSlots, comingSlots] = partition(
    lastDose ? omitCloseSlots(candidates, lastDose, isMoved) : candidates,
    slot => slot.scheduledAt < changeMinute,
  );

  // 5. Of the times that have passed, the latest moved one is due, and added ones are optional.
  const [movedSlots, addedSlots] = partition(cause === 'plannedEdit' ? [] : passedSlots, isMoved);
  const nextSlot = [...existingSlots, ...comingSlots]
    .sort(compareByScheduledAt)
    .find(slot => slot.scheduledAt >= changeMinute);
  const catchUpSlots = listCatchUpSlots(movedSlots, nextSlot, {
    scheduledAt: changeMinute,
    date: changeDate,
  });
  const optionalSlots = addedSlots
    .filter(slot => cause === 'edit' && slot.date === changeDate)
    .map(slot => ({ ...slot, isOptional: true }));
  const requiredSlots = omitExcessSlots(
    [...catchUpSlots, ...comingSlots],
    existingSlots.filter(slot => wasAskedFor(slot) || slot.scheduledAt > startAt),
    previousSegment,
  );

  // 6. A missed dose stays unless a new time continues it. An answered dose always stays.
  const missedSlots = difference(
    openSlots.filter(slot => slot.scheduledAt <= startAt),
    requiredSlots.flatMap(slot => counterpartById.get(slot.id) ?? []),
  );
  const acceptedSlots = [...requiredSlots, ...optionalSlots].map(slot => ({
    ...slot,
    wasAddedOnDate: cause === 'edit' && slot.date === changeDate,
  }));
  return unionBy(
    [...existingSlots, ...missedSlots, ...acceptedSlots],
    [...goneSlots, ...newSlots].filter(isAnswered),
    slot => slot.id,
  ).sort(compareByScheduledAt);
};
