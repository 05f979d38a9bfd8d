import { millisecondsInDay } from 'date-fns/constants';
import { differenceBy } from 'es-toolkit';

import { truncateToMinute } from '../../../shared/time/wallTime';
import { compareByScheduledAt } from '../../schedules/generateOccurrences';
import { countsFromLastDose, getPeriodMs } from '../../schedules/schedule';
import { applyMinimumGap } from './applyMinimumGap';
import type { PreviousSegment } from './continuation/change';
import { continueDoses } from './continuation/continueDoses';
import { listPausesAt, type DoseFacts } from './doseFacts';
import { findPause, type DoseSlot } from './doseSlot';
import { generateSlots, type SlotRange } from './generateSlots';
import { limitCourses } from './limitCourses';
import { listSegments, type Segment } from './segments';

type RequestedRange = Omit<SlotRange, 'start'>;

/** Limits the doses that are generated before a change which is years away. */
const MAX_LOOKAHEAD_MS = 100 * millisecondsInDay;

/** Returns the time before and after a change within which it can affect a dose. */
const getChangeRadiusMs = ({ regimens }: DoseFacts): number => {
  const periodsMs = regimens.flatMap(({ schedules }) => schedules.map(getPeriodMs));
  // The last dose can be taken a period early, and the next must be half a period after it.
  return 1.5 * Math.max(0, ...periodsMs) + 2 * millisecondsInDay;
};

const getSlotRange = (
  facts: DoseFacts,
  segment: Segment,
  { end, extraCount }: RequestedRange,
): SlotRange => {
  const radiusMs = getChangeRadiusMs(facts);
  const start = Math.max(facts.replayStart, segment.startAt - radiusMs);
  const requestedEnd = Math.max(end, segment.startAt + radiusMs);
  return segment.endAt < requestedEnd + MAX_LOOKAHEAD_MS
    ? { start, end: segment.endAt + radiusMs, extraCount: 1 }
    : { start, end: requestedEnd, extraCount };
};

/** Makes each interval from the last dose count from a dose that the change has made due. */
const restartIntervals = (
  slots: DoseSlot[],
  segment: Segment,
  generateAfter: (previousSlots: DoseSlot[]) => DoseSlot[],
): DoseSlot[] => {
  const { startAt } = segment;
  const scheduleIds = slots
    .filter(slot => segment.regimen.schedules.includes(slot.schedule))
    .filter(
      slot => slot.scheduledAt === truncateToMinute(startAt) && countsFromLastDose(slot.schedule),
    )
    .map(slot => slot.schedule.id);
  if (scheduleIds.length === 0) {
    return slots;
  }
  const isMoved = (slot: DoseSlot) =>
    slot.scheduledAt > startAt && scheduleIds.includes(slot.schedule.id);
  return [...slots.filter(slot => !isMoved(slot)), ...generateAfter(slots).filter(isMoved)].sort(
    compareByScheduledAt,
  );
};

/** Makes the times that had passed when the medication was added optional. */
const startDoses = (generatedSlots: DoseSlot[], { regimen }: Segment): DoseSlot[] =>
  generatedSlots.map(slot =>
    slot.scheduledAt < truncateToMinute(regimen.effectiveFrom)
      ? { ...slot, isOptional: true }
      : slot,
  );

/**
 * Replays the segments of `facts`: each one continues the doses that the earlier ones left. The
 * result is in time order, and reaches at least to `end` and `extraCount` doses beyond.
 */
export const projectSlots = (
  facts: DoseFacts,
  now: number,
  requestedRange: RequestedRange,
): DoseSlot[] => {
  let previous: PreviousSegment | undefined;
  for (const segment of listSegments(facts)) {
    const range = getSlotRange(facts, segment, requestedRange);
    const generateAfter = (previousSlots: DoseSlot[]) =>
      generateSlots(facts, segment, { range, previousSlots, now });

    const generatedSlots = generateAfter(previous?.slots ?? []);
    const joinedSlots: DoseSlot[] = previous
      ? restartIntervals(
          continueDoses(generatedSlots, { facts, previous, segment }),
          segment,
          generateAfter,
        )
      : startDoses(generatedSlots, segment);
    const pauses = listPausesAt(facts, segment.endAt);
    const isActive = (slot: DoseSlot) => !findPause(pauses, slot);
    const courseSlots = limitCourses(joinedSlots.filter(isActive), facts, segment.endAt);
    // Waiting for the gap can keep a dose pending until its medication is archived.
    const slots = applyMinimumGap(courseSlots, facts).filter(isActive);

    const omittedSlots = differenceBy(generatedSlots, joinedSlots, slot => slot.scheduledAt);
    previous = { segment, generatedSlots, omittedSlots, slots, previous };
  }
  return previous?.slots ?? [];
};
