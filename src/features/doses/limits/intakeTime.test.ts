import { parseLocalTime } from '../../../../test/support/builders';
import { setIntakeDate, setIntakeTime } from './intakeTime';

it('keeps the date of an intake that was days late', () => {
  const dose = { scheduledAt: parseLocalTime('08:00'), utcOffsetMinutes: null };
  expect(setIntakeTime(parseLocalTime('2027-03-03 10:00'), '09:00', dose)).toBe(
    parseLocalTime('2027-03-03 09:00'),
  );
});

it('reads a time of day at the offset of the dose', () => {
  const scheduledAt = Date.parse('2027-03-01T23:00+09:00');
  expect(setIntakeTime(scheduledAt, '00:30', { scheduledAt, utcOffsetMinutes: 540 })).toBe(
    Date.parse('2027-03-02T00:30+09:00'),
  );
});

it('keeps the time of day on a date after a daylight saving change', () => {
  expect(setIntakeDate(parseLocalTime('2027-03-13 08:00'), '2027-03-14', null)).toBe(
    parseLocalTime('2027-03-14 08:00'),
  );
});
