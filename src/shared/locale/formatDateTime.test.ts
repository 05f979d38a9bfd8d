import { setTimeZone } from '../../../test/setup/timeZone';
import { applyTestLocale } from '../../../test/support/applyTestLocale';
import {
  formatClockTime,
  formatDate,
  formatDateLabel,
  formatDayHeading,
  formatDuration,
  formatFullDateTime,
  formatRelativeDate,
  formatRelativeDateTime,
  formatTime,
} from './formatDateTime';

const TODAY = '2027-03-01';
const INSTANT = Date.parse('2027-03-01T23:30Z');

it.each([
  ['en-US', ['May 2', 'May 2027', 'May 2, 2027', 'Sun, May 2', 'Sunday, May 2']],
  ['en-GB', ['2 May', 'May 2027', '2 May 2027', 'Sun, 2 May', 'Sunday, 2 May']],
  ['es-US', ['2 may', 'may 2027', '2 may 2027', 'dom 2 may', 'domingo, 2 de mayo']],
  ['de-DE', ['2. Mai', 'Mai 2027', '2. Mai 2027', 'So., 2. Mai', 'Sonntag, 2. Mai']],
  ['fr-FR', ['2 mai', 'mai 2027', '2 mai 2027', 'dim. 2 mai', 'dimanche 2 mai']],
  ['pt-BR', ['2 mai.', 'mai. 2027', '2 de mai. de 2027', '2 de mai. (dom.)', 'domingo, 2 de maio']],
  ['ru-RU', ['2 мая', 'май 2027', '2 мая 2027', '2 мая (вс)', 'воскресенье, 2 мая']],
])('formats each date style in %s', async (languageTag, expected) => {
  await applyTestLocale(languageTag);
  const styles = ['monthDay', 'monthYear', 'full', 'weekday', 'long'] as const;

  expect(styles.map(style => formatDate('2027-05-02', style))).toEqual(expected);
});

it.each([
  ['es-ES', '01:00', '2 may 2027 a la 01:00'],
  ['es-ES', '13:30', '2 may 2027 a las 13:30'],
  ['es-US', '13:30', '2 may 2027 a la 1:30 PM'],
  ['es-US', '11:00', '2 may 2027 a las 11:00 AM'],
  ['pt-BR', '01:00', '2 de mai. de 2027 à 01:00'],
  ['pt-BR', '21:00', '2 de mai. de 2027 às 21:00'],
])('selects the article of the hour in %s at %s', async (languageTag, time, expected) => {
  await applyTestLocale(languageTag);

  expect(formatFullDateTime(Date.parse(`2027-05-02T${time}Z`), 0)).toBe(expected);
});

it('gives English the date order and clock of a German device', async () => {
  await applyTestLocale('de-DE', 'en');

  expect(formatFullDateTime(INSTANT, 0)).toBe('1 Mar 2027 at 23:30');
});

it.each([
  ['00:05', '12:05 AM'],
  ['11:59', '11:59 AM'],
  ['12:00', '12:00 PM'],
  ['20:30', '8:30 PM'],
])('formats %s on a 12-hour clock as %s', (time, expected) => {
  expect(formatClockTime(time)).toBe(expected);
});

it.each([
  [0, 'today at 11:30 PM'],
  [-480, 'today at 3:30 PM'],
  [345, 'tomorrow at 5:15 AM'],
])('shows the date and time at the stored UTC offset %i', (utcOffsetMinutes, expected) => {
  setTimeZone('Asia/Tokyo');

  expect(formatRelativeDateTime(INSTANT, TODAY, utcOffsetMinutes)).toBe(expected);
});

it.each([
  ['Asia/Tokyo', '8:30 AM'],
  ['America/New_York', '6:30 PM'],
])('uses the current time zone, %s, without a stored offset', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(formatTime(INSTANT, null)).toBe(expected);
});

it.each([
  ['2027-02-28', 'gestern'],
  ['2027-03-01', 'heute'],
  ['2027-03-02', 'morgen'],
  ['2027-03-03', 'am Mi., 3. März'],
  ['2026-03-03', 'am 3. März 2026'],
])('formats %s as the German adverbial "%s"', async (date, expected) => {
  await applyTestLocale('de-DE');

  expect(formatRelativeDate(date, TODAY)).toBe(expected);
});

it.each([
  ['2027-03-01', 'Heute'],
  ['2027-03-03', 'Mi., 3. März'],
])('formats %s as the German label "%s"', async (date, expected) => {
  await applyTestLocale('de-DE');

  expect(formatDateLabel(date, TODAY)).toBe(expected);
});

it.each([
  ['2027-02-28', 'Hier, 28 févr.'],
  ['2027-02-26', 'Vendredi, 26 févr.'],
  ['2026-12-31', 'Jeudi, 31 déc. 2026'],
])('formats %s as the French heading "%s"', async (date, expected) => {
  await applyTestLocale('fr-FR');

  expect(formatDayHeading(date, TODAY)).toBe(expected);
});

it.each([
  [0.9, 'less than a minute'],
  [59.9, '59 min'],
  [120, '2 h'],
  [80, '1 h 20 min'],
])('formats %d minutes as "%s"', (minuteCount, expected) => {
  expect(formatDuration(minuteCount * 60_000)).toBe(expected);
});
