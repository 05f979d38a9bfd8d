import { truncateToMinute } from '../../../shared/time/wallTime';
import { getMinGapMs } from '../../medications/regimen';
import { hasSlack } from '../../schedules/doseFrequency';
import { getMissedAt, type DoseTiming } from '../dose';
import type { Intake } from '../limits/intake';
import type { DoseFacts } from './doseFacts';
import { isAnswered, wasNeverAsked, type DoseSlot } from './doseSlot';

type GapTiming = Pick<DoseTiming, 'dueAt' | 'gapEndsAt' | 'isReminded'>;

const canWait = ({ limitSegment, wallTime, usualGapMs }: DoseSlot, minGapMs: number): boolean =>
  hasSlack(minGapMs, { dailyCount: limitSegment.frequency.getDailyCount(wallTime), usualGapMs });

/** A null `nextDoseAt` gives the longest wait. */
export const getGapTiming = (
  slot: DoseSlot,
  nextDoseAt: number | null,
  intakes: Intake[],
): GapTiming => {
  const { scheduledAt, snoozedUntil } = slot;
  const minGapMs = getMinGapMs(slot.limitSegment.regimen);
  const usualDueAt = Math.max(scheduledAt, snoozedUntil ?? scheduledAt);
  const halfwayAt = nextDoseAt === null ? Infinity : (scheduledAt + nextDoseAt) / 2;

  let timing: GapTiming = { dueAt: usualDueAt, gapEndsAt: null, isReminded: true };
  for (const intake of minGapMs === 0 ? [] : intakes) {
    const gapEndsAt = truncateToMinute(intake.actedAt) + minGapMs;
    const delaysDose =
      gapEndsAt > usualDueAt &&
      intake.actedAt < getMissedAt(timing) &&
      intake.id !== slot.id &&
      intake.scheduledAt !== scheduledAt &&
      canWait(slot, minGapMs);
    if (delaysDose) {
      timing =
        gapEndsAt <= halfwayAt
          ? { dueAt: gapEndsAt, gapEndsAt, isReminded: true }
          : { dueAt: usualDueAt, gapEndsAt, isReminded: snoozedUntil !== null };
    }
  }
  return timing;
};

/**
 * Sets `nextDoseAt` of each of `slots`, which are in time order, and makes those inside the minimum
 * gap after an intake wait for its end.
 */
export const applyMinimumGap = (slots: DoseSlot[], facts: DoseFacts): DoseSlot[] => {
  const doseTimes = slots
    .filter(slot => isAnswered(slot) || (!slot.isOptional && !wasNeverAsked(slot, facts)))
    .map(slot => slot.scheduledAt);
  let nextIndex = 0;
  return slots.map(slot => {
    while ((doseTimes[nextIndex] ?? Infinity) <= slot.scheduledAt) {
      nextIndex++;
    }
    const nextDoseAt = doseTimes[nextIndex] ?? null;
    return { ...slot, nextDoseAt, ...getGapTiming(slot, nextDoseAt, facts.intakes) };
  });
};
