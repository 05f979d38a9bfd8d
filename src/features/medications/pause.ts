import type { PauseRow } from '../../shared/database/schema';
import { toCalendarDate, type CalendarDate } from '../../shared/time/calendarDate';

export const PAUSE_COLUMNS = [
  'id',
  'medicationId',
  'kind',
  'savedAt',
  'firstDate',
  'lastDate',
  'resumedAt',
] as const;

export const isPauseOver = ({ lastDate, resumedAt }: PauseRow, now: number): boolean =>
  resumedAt !== null || (lastDate !== null && lastDate < toCalendarDate(now));

export const isPauseEndless = ({ lastDate, resumedAt }: PauseRow): boolean =>
  lastDate === null && resumedAt === null;

/**
 * Returns true when `pause` removes a dose. Archiving leaves the doses that were already missed,
 * and resuming brings back a dose that is still due.
 */
export const coversDose = (
  pause: PauseRow,
  { date, missedAt }: { date: CalendarDate; missedAt: number },
): boolean =>
  (pause.kind === 'archive' ? missedAt > pause.savedAt : date >= pause.firstDate) &&
  (pause.lastDate === null || date <= pause.lastDate) &&
  (pause.resumedAt === null || missedAt <= pause.resumedAt);

/** Returns the one of a medication's current and coming `pauses` that has begun. */
export const findCurrentPause = (pauses: PauseRow[], today: CalendarDate): PauseRow | undefined =>
  pauses.find(({ firstDate }) => firstDate <= today);
