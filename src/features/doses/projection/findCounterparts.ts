import { minBy, partition, zip } from 'es-toolkit';

import type { CalendarDate } from '../../../shared/time/calendarDate';
import type { DoseSlot } from './doseSlot';

type CounterpartInput = {
  /** All doses before the change. */
  oldSlots: DoseSlot[];
  /** Those of `oldSlots` whose time is gone, and that were missed or still ahead. */
  openSlots: DoseSlot[];
  changeDate: CalendarDate;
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
    const isDistantMiss =
      nearest.scheduledAt <= slot.segment.startAt && getDistanceMs(nearest) > slot.usualGapMs / 2;
    return isDistantMiss ? [] : [[slot, nearest]];
  });

/**
 * An edit moves the times of its day in order. Where it leaves more times than it found, the
 * earliest are added ones. A dose of another day moves when no new time comes before it.
 */
const pairInOrder = (
  newSlots: DoseSlot[],
  { oldSlots, openSlots, changeDate }: CounterpartInput,
): [DoseSlot, DoseSlot][] => {
  const nextDate = newSlots.find(slot => slot.date > changeDate)?.date;
  const sources = openSlots.filter(
    ({ date }) => date === changeDate || (date > changeDate && nextDate && date < nextDate),
  );
  const lastOldDate = oldSlots.findLast(({ date }) => date < changeDate)?.date ?? changeDate;
  const targets = newSlots.filter(
    ({ date }) => date === changeDate || (date < changeDate && date > lastOldDate),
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
    ({ segment, schedule }) => segment.cause === 'zoneChange' || schedule.type === 'hourInterval',
  );
  const pairs = [...pairByDistance(shiftedSlots, input), ...pairInOrder(editedSlots, input)];
  return new Map(pairs.map(([slot, counterpart]) => [slot.id, counterpart]));
};
