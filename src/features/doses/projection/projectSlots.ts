import { millisecondsInDay } from 'date-fns/constants';

import { truncateToMinute } from '../../../shared/time/wallTime';
import { getPeriodMs } from '../../schedules/schedule';
import { applyMinimumGap } from './applyMinimumGap';
import { continueDoses } from './continueDoses';
import type { DoseFacts } from './doseFacts';
import type { DoseSlot } from './doseSlot';
import { generateSlots, type SlotRange } from './generateSlots';
import { limitCourses } from './limitCourses';
import { listSegments } from './segments';

/** Returns the time before and after a change within which it can affect a dose. */
const getChangeRadiusMs = ({ regimens }: DoseFacts): number => {
  const periodsMs = regimens.flatMap(({ schedules }) => schedules.map(getPeriodMs));
  // The last dose can be taken a period early, and the next must be half a period after it.
  return 1.5 * Math.max(0, ...periodsMs) + 2 * millisecondsInDay;
};

/**
 * Replays the segments of `facts`: each one continues the doses that the earlier ones left. The
 * result is in time order, and reaches at least to `end` and `extraCount` doses beyond.
 */
export const projectSlots = (
  facts: DoseFacts,
  now: number,
  { end, extraCount }: Omit<SlotRange, 'start'>,
): DoseSlot[] => {
  const segments = listSegments(facts);
  const radiusMs = getChangeRadiusMs(facts);

  let slots: DoseSlot[] = [];
  for (const [index, segment] of segments.entries()) {
    const previousSegment = segments[index - 1];
    const nextSegment = segments[index + 1];
    const start = Math.max(facts.replayStart, segment.startAt - radiusMs);
    const range = nextSegment
      ? { start, end: nextSegment.startAt + radiusMs, extraCount: 1 }
      : { start, end: Math.max(end, segment.startAt + radiusMs), extraCount };
    const generatedSlots = generateSlots(facts, segment, { range, previousSlots: slots, now });

    const createdAt = truncateToMinute(segment.regimen.effectiveFrom);
    const joinedSlots: DoseSlot[] = previousSegment
      ? continueDoses(slots, generatedSlots, { previousSegment, segment, now })
      : generatedSlots.map(slot =>
          slot.scheduledAt < createdAt ? { ...slot, isOptional: true } : slot,
        );
    slots = applyMinimumGap(limitCourses(joinedSlots, facts), facts.intakes);
  }
  return slots;
};
