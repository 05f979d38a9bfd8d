import { setTimeZone } from './timeZone';

const WINTER_NOON_UTC = Date.UTC(2026, 0, 15, 12);

it('changes the time zone during a test', () => {
  setTimeZone('Asia/Tokyo');

  expect(new Date(WINTER_NOON_UTC).getHours()).toBe(21);
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('Asia/Tokyo');
});

it('starts each test in New York', () => {
  expect(new Date(WINTER_NOON_UTC).getHours()).toBe(7);
});
