import { getDateAtOffset } from '../../../shared/time/calendarDate';
import { coversDose, isPauseEndless } from '../../medications/pause';
import {
  compareByScheduledAt,
  generateOccurrences,
  getOccurrenceKey,
  type Occurrence,
} from '../../schedules/generateOccurrences';
import { isInterval, type Schedule } from '../../schedules/schedule';
import { getMissedAt } from '../dose';
import type { DoseFacts } from './doseFacts';
import { isAnswered, type DoseSlot } from './doseSlot';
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
  const snoozedUntil = facts.snoozedUntilByDoseId.get(id) ?? null;
  const outcome = facts.outcomeById.get(id);
  const date = getDateAtOffset(scheduledAt, displayOffsetMinutes);
  const isUntracked = zoneChangeId === null && scheduledAt < (regimen.trackedFrom ?? -Infinity);
  return {
    id,
    segment,
    schedule,
    // A course counts the doses from its start date on, in whichever zone the first one falls.
    date: date < schedule.startDate ? schedule.startDate : date,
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
 * Returns the dose times of `segment` that no pause covers, in time order. `previousSlots` are the
 * doses before the change that started `segment`.
 */
export const generateSlots = (
  facts: DoseFacts,
  segment: Segment,
  { range, previousSlots, now }: { range: SlotRange; previousSlots: DoseSlot[]; now: number },
): DoseSlot[] => {
  const slots: DoseSlot[] = [];
  for (const schedule of segment.regimen.schedules) {
    const occurrences =
      isInterval(schedule) && schedule.countsFromLastDose
        ? generateFromLastDose(facts, segment, { schedule, previousSlots, now })
        : generateOccurrences(schedule, range.start, segment.scheduleOffsetMinutes);

    let extraCount = 0;
    for (const occurrence of occurrences) {
      const slot = createSlot(facts, segment, schedule, occurrence);
      const pause = facts.pauses.find(
        candidate =>
          !isAnswered(slot) &&
          coversDose(candidate, { date: slot.date, missedAt: getMissedAt(slot) }),
      );
      if (!pause && slot.scheduledAt >= range.start) {
        slots.push(slot);
        extraCount += slot.scheduledAt >= range.end && !isAnswered(slot) ? 1 : 0;
      }
      if (extraCount >= range.extraCount || (pause && isPauseEndless(pause))) {
        break;
      }
    }
  }
  return slots.sort(compareByScheduledAt);
};
