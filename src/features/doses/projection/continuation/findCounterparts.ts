import { millisecondsInDay } from 'date-fns/constants';
import { inRange, isEqual, minBy, partition, zip } from 'es-toolkit';

import { countsFromLastDose, getPeriodMs, isInterval } from '../../../schedules/schedule';
import { MAX_ZONE_SHIFT_MS } from '../doseFacts';
import { getDayOffset, type DoseSlot } from '../doseSlot';
import type { Segment } from '../segments';

type CounterpartInput = {
  /** All doses before the change. */
  oldSlots: DoseSlot[];
  /** Those of `oldSlots` whose time is gone, and that were missed or still ahead. */
  openSlots: DoseSlot[];
  segment: Segment;
};

/** A zone change, or another interval, shifts every dose. Each continues the nearest old one. */
const pairByDistance = (
  newSlots: DoseSlot[],
  { oldSlots, openSlots }: CounterpartInput,
): [DoseSlot, DoseSlot][] =>
  newSlots.flatMap((slot): [DoseSlot, DoseSlot][] => {
    const getDistanceMs = (oldSlot: DoseSlot) => Math.abs(oldSlot.scheduledAt - slot.scheduledAt);
    const ownSlots = oldSlots.filter(oldSlot => oldSlot.schedule.id === slot.schedule.id);
    const nearest = minBy(ownSlots, getDistanceMs);
    if (!nearest || !openSlots.includes(nearest)) {
      return [];
    }
    const { startAt } = slot.segment;
    const isLongPast =
      Math.min(slot.scheduledAt, nearest.scheduledAt) < startAt - MAX_ZONE_SHIFT_MS;
    const gapMs = isInterval(slot.schedule) ? getPeriodMs(slot.schedule) : slot.usualGapMs;
    const maxDistanceMs =
      nearest.scheduledAt <= startAt ? gapMs / 2 : Math.max(gapMs, MAX_ZONE_SHIFT_MS);
    return isLongPast || getDistanceMs(nearest) > maxDistanceMs ? [] : [[slot, nearest]];
  });

/**
 * An edit moves the times of its day in order. Where it leaves more times than it found, the
 * earliest are added ones. A dose of another day moves when no new time comes before it, but not
 * to a day that is a whole period ago, as after a schedule's end or in a cycle's days off.
 */
const pairInOrder = (
  newSlots: DoseSlot[],
  { oldSlots, openSlots, segment }: CounterpartInput,
): [DoseSlot, DoseSlot][] => {
  const getDay = (slot: DoseSlot) => getDayOffset(slot, segment);
  const nextNewSlot = newSlots.find(slot => getDay(slot) > 0);
  const sourcesEnd = nextNewSlot ? getDay(nextNewSlot) : 1;
  const isEdited = (slot: DoseSlot) =>
    !segment.regimen.schedules.some(schedule => isEqual(schedule, slot.schedule));
  const sources = openSlots.filter(slot => inRange(getDay(slot), 0, sourcesEnd) && isEdited(slot));
  const lastOldSlot = oldSlots.findLast(slot => getDay(slot) < 0);
  const targetsStart = lastOldSlot ? getDay(lastOldSlot) + 1 : 0;
  const isWithinPeriod = (slot: DoseSlot) =>
    -getDay(slot) * millisecondsInDay < getPeriodMs(slot.schedule);
  const targets = newSlots.filter(
    slot => inRange(getDay(slot), targetsStart, 1) && isWithinPeriod(slot),
  );
  const pairCount = Math.min(sources.length, targets.length);
  return zip(targets.slice(targets.length - pairCount), sources.slice(0, pairCount));
};

/** Maps each of `newSlots` that is a moved time to the open dose that it continues. */
export const findCounterparts = (
  newSlots: DoseSlot[],
  input: CounterpartInput,
): Map<string, DoseSlot> => {
  const [shiftedSlots, editedSlots] = partition(
    newSlots,
    ({ segment, schedule }) =>
      segment.cause === 'zoneChange' ||
      schedule.type === 'hourInterval' ||
      countsFromLastDose(schedule),
  );
  const pairs = [...pairByDistance(shiftedSlots, input), ...pairInOrder(editedSlots, input)];
  return new Map(pairs.map(([slot, counterpart]) => [slot.id, counterpart]));
};
