import { hoursToMilliseconds } from 'date-fns';

import { setTimeZone } from '../../../../test/setup/timeZone';
import {
  buildIntervalSchedule,
  buildMedication,
  buildSchedule,
  DEFAULT_DATE,
  parseLocalTime,
} from '../../../../test/support/builders';
import type { Schedule } from '../../schedules/schedule';
import { analyzeDosage } from './analyzeDosage';

const analyzeSchedules = (...schedules: Schedule[]) =>
  analyzeDosage(buildMedication({ schedules }), DEFAULT_DATE);

it('finds the first instant that two schedules share', () => {
  const analysis = analyzeSchedules(
    buildSchedule({ endDate: '2027-03-04' }),
    buildSchedule({ startDate: '2027-03-04' }),
  );
  expect(analysis.firstOverlapAt).toBe(parseLocalTime('2027-03-04 08:00'));
});

it('finds no overlap between consecutive steps of a taper', () => {
  const analysis = analyzeSchedules(
    buildSchedule({ totalDoseCount: 3 }),
    buildSchedule({ startDate: '2027-03-04' }),
  );
  expect(analysis.firstOverlapAt).toBeNull();
});

it('measures the gap across midnight', () => {
  expect(analyzeSchedules(buildSchedule({ times: ['01:00', '23:00'] })).shortestGapMs).toBe(
    hoursToMilliseconds(2),
  );
});

it('adds the amounts of all schedules on a day', () => {
  expect(
    analyzeSchedules(buildSchedule(), buildSchedule({ times: ['20:00'], amount: 0.5 }))
      .highestDailyTotal,
  ).toBe(1.5);
});

it('counts one dose for an as-needed schedule', () => {
  expect(analyzeSchedules(buildSchedule({ type: 'prn', amount: 2 })).highestDailyTotal).toBe(2);
});

it('ignores the night that a clock change shortens', () => {
  setTimeZone('America/New_York');
  expect(analyzeSchedules(buildSchedule({ times: ['08:00', '20:00'] })).shortestGapMs).toBe(
    hoursToMilliseconds(12),
  );
});

it('totals the doses of an interval by calendar day', () => {
  expect(analyzeSchedules(buildIntervalSchedule(8, '2027-03-01 22:00')).highestDailyTotal).toBe(3);
});
