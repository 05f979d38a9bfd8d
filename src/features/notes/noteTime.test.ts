import { parseLocalTime } from '../../../test/support/builders';
import { toPickerDateTime } from '../../shared/time/pickerValues';
import { applyPickerDate, createNoteTime, findNoteTimeError } from './noteTime';

// The device is in New York.
const BERLIN_NOON = createNoteTime(Date.parse('2027-03-01T12:00+01:00'), 60);

const createPickerDate = (time: string) => new Date(parseLocalTime(time));

it('opens the picker at the local time of a note from another zone', () => {
  expect(toPickerDateTime(BERLIN_NOON.createdAt, BERLIN_NOON.utcOffsetMinutes)).toEqual(
    createPickerDate('12:00'),
  );
});

it('reads the picked time in the zone of a note from another zone', () => {
  expect(applyPickerDate(BERLIN_NOON, createPickerDate('09:30'))).toEqual({
    createdAt: Date.parse('2027-03-01T09:30+01:00'),
    utcOffsetMinutes: 60,
  });
});

it('follows daylight saving time for a note from the zone of the device', () => {
  const winterTime = createNoteTime(parseLocalTime('12:00'));

  expect(applyPickerDate(winterTime, createPickerDate('2026-07-01 12:00'))).toEqual({
    createdAt: Date.parse('2026-07-01T12:00-04:00'),
    utcOffsetMinutes: -240,
  });
});

it.each([
  ['1999-12-31 23:59', 'Choose a date from Jan 1, 2000 on.'],
  ['2000-01-01 00:00', null],
  ['12:00', null],
  ['12:01', 'That time is still ahead. Choose an earlier one.'],
])('validates %s at noon', (time, expectedError) => {
  const noteTime = createNoteTime(parseLocalTime(time));

  expect(findNoteTimeError(noteTime, parseLocalTime('12:00'))).toBe(expectedError);
});
