import { toSqlBoolean } from '../../../shared/database/schema';
import { toCalendarDate } from '../../../shared/time/calendarDate';
import { getUtcOffsetMinutes } from '../../../shared/time/utcOffset';
import { createUnloggedFields, getMissedAt, isRequired, type ProjectedDose } from '../dose';
import { findCloseIntake } from '../limits/intake';
import type { DoseFacts } from './doseFacts';
import { isAnswered, wasNeverAsked, type DoseSlot } from './doseSlot';
import { projectSlots } from './projectSlots';

/** Every dose before the instant `end`, and the pending doses of the next `extraCount` times. */
export type ProjectionRange = { end: number; extraCount?: number };

const toProjectedDose = (facts: DoseFacts, slot: DoseSlot, now: number): ProjectedDose => {
  const { medication } = facts;
  const { segment, scheduledAt, isOptional } = slot;
  // A missed dose is pending again when the clock goes back into its snooze, or it can wait longer.
  const outcome = isAnswered(slot) || getMissedAt(slot) <= now ? slot.outcome : undefined;
  const regimen = facts.regimens.find(({ id }) => id === outcome?.regimenId) ?? segment.regimen;
  return {
    id: slot.id,
    scheduleId: slot.schedule.id,
    date: slot.date,
    utcOffsetMinutes: segment.displayOffsetMinutes ?? getUtcOffsetMinutes(scheduledAt),
    scheduledAt,
    amount: slot.amount,
    scheduledAmount: slot.amount,
    state: isOptional || getMissedAt(slot) > now ? 'pending' : 'missed',
    isOptional: toSqlBoolean(isOptional),
    instructions: medication.instructions,
    ringsAsAlarm: medication.ringsAsAlarm,
    snoozedUntil: slot.snoozedUntil,
    gapEndsAt: slot.gapEndsAt,
    isReminded: slot.isReminded && !isOptional,
    dueAt: slot.dueAt,
    // Archiving closes a missed dose, as the next dose would. A snooze would erase it.
    nextDoseAt: medication.status === 'archived' ? scheduledAt : slot.nextDoseAt,
    usualGapMs: slot.usualGapMs,
    isNext: false,
    recentIntakeAt: findCloseIntake(slot, slot.dueAt, facts.intakes)?.actedAt ?? null,
    ...createUnloggedFields(medication, regimen),
    ...outcome,
  };
};

/**
 * Returns the recent and coming scheduled doses of one medication in time order, each in its state
 * at `now`. It reaches back more than two days, and at least to the last outcome.
 */
export const projectTimeline = (
  facts: DoseFacts,
  now: number,
  { end, extraCount = 0 }: ProjectionRange,
): ProjectedDose[] => {
  const today = toCalendarDate(now);
  const isActive = facts.medication.status === 'active';
  const isListed = (slot: DoseSlot) =>
    slot.outcome !== undefined ||
    (!wasNeverAsked(slot, facts) && (!slot.isOptional || (isActive && slot.date >= today)));

  // One more dose gives the last one its `nextDoseAt`.
  const slots = projectSlots(facts, now, { end, extraCount: extraCount + 1 }).filter(isListed);
  const extraTimes = new Set(
    slots.filter(slot => slot.scheduledAt >= end && !slot.outcome).map(slot => slot.scheduledAt),
  );
  const firstOmittedAt = [...extraTimes][extraCount] ?? Infinity;
  const doses = slots
    .filter(slot => slot.scheduledAt < firstOmittedAt || slot.outcome)
    .map(slot => toProjectedDose(facts, slot, now));

  const nextDose = doses.find(isRequired);
  return doses.map(dose =>
    dose.scheduledAt === nextDose?.scheduledAt ? { ...dose, isNext: isRequired(dose) } : dose,
  );
};

/** Returns the pending doses of one medication in time order. It is pure. */
export const projectDoses = (
  facts: DoseFacts,
  now: number,
  range: ProjectionRange,
): ProjectedDose[] => projectTimeline(facts, now, range).filter(dose => dose.state === 'pending');
