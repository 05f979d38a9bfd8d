import { setTimeZone } from '../../../test/setup/timeZone';
import {
  buildIntervalSchedule,
  buildSchedule,
  parseLocalTime,
} from '../../../test/support/builders';
import { formatLocalTime } from '../../../test/support/startTestApp';
import { toInstantRange } from '../../shared/time/calendarDate';
import { findNextOccurrence, generateOccurrences } from './generateOccurrences';

const listTimes = (schedule, firstDate, lastDate = firstDate) =>
  generateOccurrences(schedule, toInstantRange({ firstDate, lastDate })).map(({ scheduledAt }) =>
    formatLocalTime(scheduledAt),
  );

describe('clock times', () => {
  it('includes the start date and the end date', () => {
    const schedule = buildSchedule({ startDate: '2027-03-02', endDate: '2027-03-03' });

    expect(listTimes(schedule, '2027-03-01', '2027-03-04')).toEqual([
      '2027-03-02 08:00',
      '2027-03-03 08:00',
    ]);
  });

  it('numbers the weekdays from Monday', () => {
    const schedule = buildSchedule({ type: 'weekdays', weekdays: [1, 7], startDate: '2027-03-03' });

    expect(listTimes(schedule, '2027-03-01', '2027-03-09')).toEqual([
      '2027-03-07 08:00',
      '2027-03-08 08:00',
    ]);
  });

  it('pauses a 21/7 cycle from day 22 to day 28, across a clock change', () => {
    const schedule = buildSchedule({ type: 'cycle', cycleOnDays: 21, cycleOffDays: 7 });

    expect(listTimes(schedule, '2027-03-21', '2027-03-29')).toEqual([
      '2027-03-21 08:00',
      '2027-03-29 08:00',
    ]);
  });

  it('moves a time that the clock change skips forward by an hour', () => {
    setTimeZone('Europe/Berlin');

    expect(listTimes(buildSchedule({ times: ['02:30'] }), '2027-03-28')).toEqual([
      '2027-03-28 03:30',
    ]);
  });

  it('gives one dose for a time that the clock change repeats', () => {
    setTimeZone('Europe/Berlin');

    expect(listTimes(buildSchedule({ times: ['02:30'] }), '2027-10-31')).toEqual([
      '2027-10-31 02:30',
    ]);
  });

  it('ends a counted course in the middle of a day', () => {
    const schedule = buildSchedule({ times: ['08:00', '20:00'], totalDoseCount: 5 });

    expect(listTimes(schedule, '2027-03-03', '2027-03-10')).toEqual(['2027-03-03 08:00']);
  });

  it('rejects a schedule without times', () => {
    expect(() => listTimes(buildSchedule({ times: [] }), '2027-03-01')).toThrow(RangeError);
  });
});

describe('intervals', () => {
  it('counts elapsed hours across a clock change', () => {
    const schedule = buildIntervalSchedule(8, '2027-03-13 22:00');

    expect(listTimes(schedule, '2027-03-14')).toEqual([
      '2027-03-14 07:00',
      '2027-03-14 15:00',
      '2027-03-14 23:00',
    ]);
  });

  it('counts calendar days for a multiple of 24 hours', () => {
    const schedule = buildIntervalSchedule(48, '2027-03-13 08:00');

    expect(listTimes(schedule, '2027-03-14', '2027-03-16')).toEqual(['2027-03-15 08:00']);
  });

  it('ends after the total dose count', () => {
    const schedule = buildIntervalSchedule(8, '2027-03-13 22:00', { totalDoseCount: 21 });

    expect(listTimes(schedule, '2027-03-13', '2027-04-01').at(-1)).toBe('2027-03-20 15:00');
  });
});

it('gives an as-needed schedule no doses', () => {
  expect(listTimes(buildSchedule({ type: 'prn' }), '2027-03-01', '2027-04-01')).toEqual([]);
});

it('finds the earliest next dose of several schedules', () => {
  const schedules = [buildSchedule({ times: ['08:00'] }), buildSchedule({ times: ['20:00'] })];

  expect(findNextOccurrence(schedules, parseLocalTime('09:00')).scheduledAt).toBe(
    parseLocalTime('20:00'),
  );
});
