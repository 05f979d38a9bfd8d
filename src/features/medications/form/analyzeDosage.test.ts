import { hoursToMilliseconds } from 'date-fns';

import { setTimeZone } from '../../../../test/setup/timeZone';
import {
  buildIntervalSchedule,
  buildMedication,
  buildSchedule,
  parseLocalTime,
} from '../../../../test/support/builders';
import type { Schedule } from '../../schedules/schedule';
import type { RegimenFields } from '../regimen';
import { analyzeDosage } from './analyzeDosage';

const analyzeSchedules = (schedules: Schedule[], limits?: Partial<RegimenFields>) =>
  analyzeDosage(buildMedication({ schedules, ...limits }), {
    start: parseLocalTime('00:00'),
    getEndAt: () => Infinity,
  });

it('finds the first instant that two schedules share', () => {
  expect(
    analyzeSchedules([
      buildSchedule({ endDate: '2027-03-04' }),
      buildSchedule({ startDate: '2027-03-04' }),
    ]),
  ).toEqual([{ kind: 'overlap', scheduledAt: parseLocalTime('2027-03-04 08:00') }]);
});

it('measures the gap across midnight', () => {
  expect(
    analyzeSchedules([buildSchedule({ times: ['01:00', '23:00'] })], { minGapHours: 4 }),
  ).toEqual([{ kind: 'shortGap', gapMs: hoursToMilliseconds(2) }]);
});

it('ignores the night that a clock change shortens', () => {
  setTimeZone('America/New_York');
  expect(
    analyzeSchedules([buildSchedule({ times: ['08:00', '20:00'] })], { minGapHours: 11.5 }),
  ).toEqual([]);
});

it('reports a gap that leaves no slack', () => {
  expect(
    analyzeSchedules([buildSchedule({ times: ['08:00', '20:00'] })], { minGapHours: 12 }),
  ).toEqual([{ kind: 'noSlack' }]);
});

it('needs no slack for an interval that counts from the last dose', () => {
  const schedule = buildIntervalSchedule(4, '2027-03-01 08:00', { countsFromLastDose: true });
  expect(analyzeSchedules([schedule], { minGapHours: 4 })).toEqual([]);
});

it('adds the amounts of all schedules on a day', () => {
  expect(
    analyzeSchedules([buildSchedule(), buildSchedule({ times: ['20:00'], amount: 0.5 })], {
      maxPerDay: 1,
    }),
  ).toEqual([{ kind: 'highTotal', total: 1.5 }]);
});

it('counts one dose for an as-needed schedule', () => {
  expect(analyzeSchedules([buildSchedule({ type: 'prn', amount: 2 })], { maxPerDay: 1 })).toEqual([
    { kind: 'highTotal', total: 2 },
  ]);
});

it('totals the doses of an interval by calendar day', () => {
  expect(
    analyzeSchedules([buildIntervalSchedule(8, '2027-03-01 22:00')], { maxPerDay: 2 }),
  ).toEqual([{ kind: 'highTotal', total: 3 }]);
});
