import type { NoteRow } from '../../shared/database/schema';
import { i18n } from '../../shared/i18n/i18n';
import { formatFullDate } from '../../shared/locale/formatDateTime';
import { getDateAtOffset, MIN_DATE } from '../../shared/time/calendarDate';
import { getUtcOffsetMinutes } from '../../shared/time/utcOffset';
import { fromWallTime, toWallTime, truncateToMinute } from '../../shared/time/wallTime';

export type NoteTime = Pick<NoteRow, 'createdAt' | 'utcOffsetMinutes'>;

/** Without `utcOffsetMinutes`, the note is in the device's time zone. */
export const createNoteTime = (createdAt: number, utcOffsetMinutes?: number | null): NoteTime => ({
  createdAt,
  utcOffsetMinutes: utcOffsetMinutes ?? getUtcOffsetMinutes(createdAt),
});

/** The inverse of `toPickerDateTime`. A `time` from another zone keeps its offset. */
export const applyPickerDate = (time: NoteTime, pickerDate: Date): NoteTime => {
  const isInDeviceZone = time.utcOffsetMinutes === getUtcOffsetMinutes(time.createdAt);
  const utcOffsetMinutes = isInDeviceZone ? null : time.utcOffsetMinutes;
  const wallTime = truncateToMinute(toWallTime(pickerDate.getTime(), null));
  return createNoteTime(fromWallTime(wallTime, utcOffsetMinutes), utcOffsetMinutes);
};

/** Returns the message for a `time` before `MIN_DATE` or after `now`, and null for any other. */
export const findNoteTimeError = (time: NoteTime, now: number): string | null => {
  if (time.createdAt > now) {
    return i18n.t('notes:errors.future');
  }
  return getDateAtOffset(time.createdAt, time.utcOffsetMinutes) < MIN_DATE
    ? i18n.t('notes:errors.tooEarly', { date: formatFullDate(MIN_DATE) })
    : null;
};
