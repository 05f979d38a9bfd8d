import { difference, differenceBy, intersectionBy } from 'es-toolkit';

import type { CalendarDate } from '../../../../shared/time/calendarDate';
import { compareByScheduledAt } from '../../../schedules/generateOccurrences';
import type { DoseSlot } from '../doseSlot';
import { getChangeDate, isOnChangeDay, type Change, type PreviousSegment } from './change';

/** Returns the segment that applied before the edits of the day `date`. */
const skipEditsOn = (date: CalendarDate, last: PreviousSegment): PreviousSegment =>
  last.previous && last.segment.cause === 'edit' && getChangeDate(last.segment) === date
    ? skipEditsOn(date, last.previous)
    : last;

/** Returns the earliest of `newSlots` on the day of an edit, one for each of `substitutes`. */
export const listSubstitutedSlots = (
  newSlots: DoseSlot[],
  substitutes: DoseSlot[],
  { previous, segment }: Change,
): DoseSlot[] => {
  if (segment.cause === 'zoneChange') {
    return [];
  }
  const daySlots = newSlots
    .filter(slot => isOnChangeDay(slot, segment) && slot.schedule.type !== 'hourInterval')
    .sort(compareByScheduledAt);

  // Only a dose from before an earlier change can stand for a time which that change left out.
  const { generatedSlots, omittedSlots } = skipEditsOn(getChangeDate(segment), previous);
  const earlierDoseCount = differenceBy(substitutes, generatedSlots, slot => slot.id).length;
  const excludedSlots = intersectionBy(daySlots, omittedSlots, slot => slot.id).slice(
    earlierDoseCount,
  );
  return difference(daySlots, excludedSlots).slice(0, substitutes.length);
};
