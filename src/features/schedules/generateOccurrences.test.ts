import { setTimeZone } from '../../../test/setup/timeZone';
import {
  buildIntervalSchedule,
  buildSchedule,
  parseLocalTime,
} from '../../../test/support/builders';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { toClockTime } from '../../shared/time/clockTime';
import { generateOccurrences, type Occurrence } from './generateOccurrences';
import type { Schedule } from './schedule';

const listOccurrences = (schedule: Schedule, start: string, maxCount: number) => {
  const occurrences: Occurrence[] = [];
  for (const occurrence of generateOccurrences(schedule, parseLocalTime(start))) {
    if (occurrences.push(occurrence) === maxCount) {
      break;
    }
  }
  return occurrences;
};

const listDates = (schedule: Schedule, start: string, maxCount: number) =>
  listOccurrences(schedule, start, maxCount).map(({ scheduledAt }) => toCalendarDate(scheduledAt));

const listTimes = (schedule: Schedule, start: string, maxCount: number) =>
  listOccurrences(schedule, start, maxCount).map(({ scheduledAt }) => toClockTime(scheduledAt));

it('includes the start date and the end date', () => {
  const schedule = buildSchedule({ startDate: '2027-03-02', endDate: '2027-03-03' });
  expect(listDates(schedule, '00:00', 9)).toEqual(['2027-03-02', '2027-03-03']);
});

it('numbers the weekdays from Monday', () => {
  const schedule = buildSchedule({ type: 'weekdays', weekdays: [1, 7] });
  expect(listDates(schedule, '00:00', 3)).toEqual(['2027-03-01', '2027-03-07', '2027-03-08']);
});

it('counts a cycle in calendar days across daylight saving', () => {
  const schedule = buildSchedule({ type: 'cycle', cycleOnDays: 21, cycleOffDays: 7 });
  expect(listDates(schedule, '2027-03-21 00:00', 2)).toEqual(['2027-03-21', '2027-03-29']);
});

it('gives an as-needed schedule no dose', () => {
  expect(listDates(buildSchedule({ type: 'prn' }), '00:00', 1)).toEqual([]);
});

describe('02:30 in Berlin', () => {
  const schedule = buildSchedule({ times: ['02:30'] });
  beforeEach(() => setTimeZone('Europe/Berlin'));

  it('moves forward when daylight saving skips it', () => {
    expect(listTimes(schedule, '2027-03-28 00:00', 2)).toEqual(['03:30', '02:30']);
  });

  it('occurs once when daylight saving repeats it', () => {
    expect(listDates(schedule, '2027-10-31 00:00', 2)).toEqual(['2027-10-31', '2027-11-01']);
  });
});

describe('an interval', () => {
  it('in hours counts elapsed time', () => {
    const schedule = buildIntervalSchedule(8, '2027-03-13 22:00');
    expect(listTimes(schedule, '2027-03-14 00:00', 3)).toEqual(['07:00', '15:00', '23:00']);
  });

  it('in hours ends with its end date', () => {
    const schedule = buildIntervalSchedule(8, '2027-03-01 08:00', { endDate: '2027-03-01' });
    expect(listTimes(schedule, '00:00', 9)).toEqual(['08:00', '16:00']);
  });

  it('in days keeps its time of day', () => {
    const schedule = buildIntervalSchedule(48, '2027-03-13 22:00');
    expect(listTimes(schedule, '00:00', 2)).toEqual(['22:00', '22:00']);
  });
});

describe('a monthly schedule', () => {
  const buildMonthly = (monthDays: number[], intervalMonths: number, startDate: string) =>
    buildSchedule({ type: 'monthly', monthDays, intervalMonths, startDate });

  it('falls on the last day of a month that lacks its day', () => {
    expect(listDates(buildMonthly([31], 1, '2027-01-01'), '2027-01-01 00:00', 3)).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
    ]);
  });

  it('repeats after its number of months', () => {
    expect(listDates(buildMonthly([15], 3, '2027-03-01'), '00:00', 2)).toEqual([
      '2027-03-15',
      '2027-06-15',
    ]);
  });

  it('begins in the next month when its day has passed at the start', () => {
    expect(listDates(buildMonthly([15], 3, '2027-03-20'), '00:00', 2)).toEqual([
      '2027-04-15',
      '2027-07-15',
    ]);
  });
});

describe('a taper', () => {
  const steps = [4, 3, 2, 1].map(amount => ({ amount, times: ['08:00'], dayCount: 3 }));

  it('starts each step when the one before ends, and ends with the last', () => {
    const occurrences = listOccurrences(buildSchedule({ type: 'taper', steps }), '00:00', 99);
    expect(occurrences.map(({ amount }) => amount)).toEqual([4, 4, 4, 3, 3, 3, 2, 2, 2, 1, 1, 1]);
  });

  it('goes on with a last step that has no length', () => {
    const lastStep = { amount: 0.5, times: ['09:00'], dayCount: null };
    const schedule = buildSchedule({ type: 'taper', steps: [...steps, lastStep] });
    expect(listOccurrences(schedule, '2030-01-01 00:00', 1)).toMatchObject([{ amount: 0.5 }]);
  });
});
