import { DEFAULT_DATE, parseLocalTime } from '../../../../test/support/builders';
import {
  createMedicationValues,
  createScheduleValues,
  type MedicationValues,
  type ScheduleValues,
} from './formValues';
import { medicationSchema } from './medicationSchema';

const parseMedication = (overrides: Partial<MedicationValues>) =>
  medicationSchema.safeParse({
    ...createMedicationValues(DEFAULT_DATE),
    name: 'Aspirin',
    ...overrides,
  });

const parseSchedule = (overrides: Partial<ScheduleValues>) =>
  parseMedication({ schedules: [{ ...createScheduleValues(DEFAULT_DATE), ...overrides }] });

it('needs only a name for one tablet daily at 08:00 from today', () => {
  expect(parseMedication({ name: ' Aspirin ' }).data).toMatchObject({
    name: 'Aspirin',
    doseAmount: 1,
    doseUnit: 'tablet',
    strength: null,
    stockCount: null,
    schedules: [{ type: 'daily', times: ['08:00'], startDate: DEFAULT_DATE, endDate: null }],
  });
});

it.each([
  ['name', '  ', 'Enter the name of the medication.'],
  ['name', 'x'.repeat(81), 'Use at most 80 characters. This has 81.'],
  ['doseAmount', '0', 'Enter more than 0.'],
  ['minGapHours', '9000', 'The gap can be at most 366 days.'],
  ['stockCount', '1000001', 'The most you can enter is 1,000,000.'],
  ['refillThreshold', '5', 'Also enter the amount you have, or leave this empty.'],
])('rejects the %s "%s"', (name, text, message) => {
  expect(parseMedication({ [name]: text }).error?.issues).toMatchObject([
    { path: [name], message },
  ]);
});

it.each<[string, Partial<ScheduleValues>]>([
  ['weekdays', { type: 'weekdays' }],
  ['intervalLength', { type: 'interval', intervalLength: '0' }],
  ['intervalLength', { type: 'interval', intervalLength: '1.5' }],
  ['intervalLength', { type: 'interval', intervalLength: '367', intervalUnit: 'days' }],
  ['cycleOnDays', { type: 'cycle', cycleOnDays: '' }],
  ['cycleOffDays', { type: 'cycle', cycleOffDays: '367' }],
  ['endDate', { endKind: 'date' }],
  ['endDate', { endKind: 'date', endDate: '2027-02-28' }],
  ['totalDoseCount', { endKind: 'count', totalDoseCount: '5001' }],
  ['amount', { amount: '1,000' }],
])('reports an error on %s for %j', (name, overrides) => {
  expect(parseSchedule(overrides).error?.issues).toMatchObject([{ path: ['schedules', 0, name] }]);
});

it.each([' 21 ', '021', '21.0', '２１'])('parses the whole number "%s"', totalDoseCount => {
  expect(parseSchedule({ endKind: 'count', totalDoseCount }).data?.schedules).toMatchObject([
    { totalDoseCount: 21 },
  ]);
});

it('ignores invalid text in fields that the schedule type hides', () => {
  expect(parseSchedule({ cycleOnDays: 'x', intervalLength: '', totalDoseCount: '0' }).success).toBe(
    true,
  );
});

it('drops the times and the end of an as-needed schedule', () => {
  expect(parseSchedule({ type: 'prn', endKind: 'count' }).data?.schedules).toMatchObject([
    { times: [], totalDoseCount: null },
  ]);
});

it('starts an interval at the first time on its start date', () => {
  const result = parseSchedule({
    type: 'interval',
    intervalLength: '2',
    intervalUnit: 'days',
    times: ['09:30', '20:00'],
  });
  expect(result.data?.schedules).toMatchObject([
    { intervalHours: 48, intervalStartAt: parseLocalTime('09:30'), times: ['09:30'] },
  ]);
});
