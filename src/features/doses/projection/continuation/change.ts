import { getDateAtOffset, type CalendarDate } from '../../../../shared/time/calendarDate';
import type { DoseFacts } from '../doseFacts';
import { getDayOffset, type DoseSlot } from '../doseSlot';
import type { Segment } from '../segments';

/** What the projection made of the segment before a change. */
export type PreviousSegment = {
  segment: Segment;
  /** Its times, as if it had always applied. */
  generatedSlots: DoseSlot[];
  /** Those of `generatedSlots` that its own start left out. */
  omittedSlots: DoseSlot[];
  /** All doses as they were planned until the change. */
  slots: DoseSlot[];
  previous: PreviousSegment | undefined;
};

/** An edit or a journey, which starts `segment`. */
export type Change = { facts: DoseFacts; previous: PreviousSegment; segment: Segment };

export const getChangeDate = ({ startAt, displayOffsetMinutes }: Segment): CalendarDate =>
  getDateAtOffset(startAt, displayOffsetMinutes);

export const isOnChangeDay = (slot: DoseSlot, segment: Segment): boolean =>
  getDayOffset(slot, segment) === 0;
