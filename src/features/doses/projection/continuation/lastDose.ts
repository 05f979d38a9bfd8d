import type { Intake } from '../../limits/intake';
import { MAX_ZONE_SHIFT_MS } from '../doseFacts';
import { getContinuationTime, wasAnsweredOrDue, wasLoggedAhead, type DoseSlot } from '../doseSlot';
import type { Segment } from '../segments';

/** The last dose that was answered or due at a change. The new times continue from it. */
export type LastDose = {
  scheduledAt: number;
  /** Its scheduled time or the last intake, whichever is later. */
  continuesFrom: number;
};

/** `slots` is in time order. After more than a day of missed doses, only the last intake counts. */
export const findLastDose = (slots: DoseSlot[], intakes: Intake[], segment: Segment): LastDose => {
  const { startAt } = segment;
  const lastPassedAt = slots.findLast(slot => slot.scheduledAt <= startAt)?.scheduledAt ?? 0;
  const recentSlots = slots.filter(
    slot =>
      getContinuationTime(slot, startAt) >= lastPassedAt - MAX_ZONE_SHIFT_MS &&
      !wasLoggedAhead(slot, startAt) &&
      wasAnsweredOrDue(slot, segment),
  );
  const earlierIntakes = intakes.filter(
    ({ id, scheduledAt, actedAt }) =>
      scheduledAt !== null && actedAt < startAt && !recentSlots.some(slot => slot.id === id),
  );
  // This can also be a dose that was taken early under a change for a later day.
  const { scheduledAt = null, actedAt = -Infinity } = earlierIntakes.at(-1) ?? {};
  const otherDoseAt = scheduledAt ?? -Infinity;
  const times = recentSlots.map(slot => getContinuationTime(slot, startAt));
  return {
    scheduledAt: Math.max(otherDoseAt, recentSlots.at(-1)?.scheduledAt ?? -Infinity),
    continuesFrom: Math.max(otherDoseAt, actedAt, ...times),
  };
};
