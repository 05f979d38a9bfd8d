import { millisecondsInWeek } from 'date-fns/constants';

import { getDateAtOffset } from '../../../shared/time/calendarDate';
import { isPauseEndless } from '../../medications/pause';
import {
  compareByScheduledAt,
  generateOccurrences,
  getOccurrenceKey,
  type Occurrence,
} from '../../schedules/generateOccurrences';
import { isInterval, type Schedule } from '../../schedules/schedule';
import { listPausesAt, type DoseFacts } from './doseFacts';
import { clampToStartDate, findPause, isAnswered, type DoseSlot } from './doseSlot';
import { generateFromLastDose } from './generateFromLastDose';
import type { Segment } from './segments';

/** Every dose from `start` until `end`, and the next `extraCount` doses of each schedule. */
export type SlotRange = { start: number; end: number; extraCount: number };

/** Clock times get new ids after a zone change, because travel can repeat a date. */
const getDoseId = (segment: Segment, schedule: Schedule, occurrence: Occurrence): string => {
  const id = `${schedule.id}/${getOccurrenceKey(schedule, occurrence)}`;
  return segment.zoneChangeId === null || schedule.type === 'hourInterval'
    ? id
    : `${id}@${segment.zoneChangeId}`;
};

const createSlot = (
  facts: DoseFacts,
  segment: Segment,
  schedule: Schedule,
  occurrence: Occurrence & { id?: string },
): DoseSlot => {
  const { regimen, frequency, displayOffsetMinutes, zoneChangeId } = segment;
  const { scheduledAt, wallTime, id = getDoseId(segment, schedule, occurrence) } = occurrence;
  const snooze = facts.snoozeByDoseId.get(id);
  const snoozedUntil = snooze?.snoozedUntil ?? null;
  const outcome = facts.outcomeById.get(id);
  const date = getDateAtOffset(scheduledAt, displayOffsetMinutes);
  const isUntracked = zoneChangeId === null && scheduledAt < (regimen.trackedFrom ?? -Infinity);
  return {
    id,
    segment,
    limitSegment: segment,
    schedule,
    date: outcome?.date ?? snooze?.date ?? clampToStartDate(date, schedule),
    wallTime,
    amount: occurrence.amount ?? regimen.doseAmount,
    isOptional: isUntracked && !outcome && snoozedUntil === null,
    wasAddedOnDate: false,
    outcome,
    scheduledAt,
    snoozedUntil,
    gapEndsAt: null,
    isReminded: true,
    dueAt: Math.max(scheduledAt, snoozedUntil ?? scheduledAt),
    nextDoseAt: null,
    usualGapMs: frequency.getUsualGapMs(schedule, wallTime),
  };
};

/**
 * Returns the dose times of `segment` in time order. `previousSlots` are the
 * doses before the change that started `segment`.
 */
export const generateSlots = (
  facts: DoseFacts,
  segment: Segment,
  { range, previousSlots, now }: { range: SlotRange; previousSlots: DoseSlot[]; now: number },
): DoseSlot[] => {
  const slots: DoseSlot[] = [];
  const earlierPauses = listPausesAt(facts, segment.startAt);
  for (const schedule of segment.regimen.schedules) {
    const occurrences =
      isInterval(schedule) && schedule.countsFromLastDose
        ? generateFromLastDose(facts, segment, { schedule, previousSlots, now })
        : generateOccurrences(schedule, range.start, segment.scheduleOffsetMinutes);

    let extraCount = 0;
    for (const occurrence of occurrences) {
      const slot = createSlot(facts, segment, schedule, occurrence);
      const pause = findPause(facts.pauses, slot);
      const isExtra = slot.scheduledAt >= range.end;
      // A pause that was saved later does not alter how the doses continue after the change.
      const isIncluded =
        !pause ||
        (slot.scheduledAt < segment.startAt + millisecondsInWeek &&
          !isExtra &&
          !findPause(earlierPauses, slot));
      if (isIncluded && slot.scheduledAt >= range.start) {
        slots.push(slot);
        extraCount += isExtra && !isAnswered(slot) ? 1 : 0;
      }
      const hasEnded = pause && isPauseEndless(pause) && !isIncluded;
      if (extraCount >= range.extraCount || hasEnded) {
        break;
      }
    }
  }
  return slots.sort(compareByScheduledAt);
};
