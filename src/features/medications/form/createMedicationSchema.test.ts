import { DEFAULT_DATE, parseLocalTime } from '../../../../test/support/builders';
import { createMedicationSchema } from './createMedicationSchema';
import {
  createMedicationValues,
  createScheduleValues,
  type MedicationValues,
  type ScheduleValues,
} from './formValues';

const parseMedication = (overrides: Partial<MedicationValues>) =>
  createMedicationSchema(DEFAULT_DATE).safeParse({
    ...createMedicationValues(),
    name: 'Aspirin',
    ...overrides,
  });

const parseSchedule = (overrides: Partial<ScheduleValues>, fields?: Partial<MedicationValues>) =>
  parseMedication({
    ...fields,
    schedules: [{ ...createScheduleValues(), amount: '1', ...overrides }],
  });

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
  ['name', '\u200b', 'Enter the name of the medication.'],
  ['effectiveDate', '2028-03-02', 'A change can be at most a year ahead.'],
  ['maxPerDay', '0', 'Enter more than 0.'],
  ['minGap', '9000', 'The gap can be at most 366 days.'],
  ['stockCount', '1000001', 'The most you can enter is 1,000,000.'],
  ['refillThreshold', '5', 'Also enter the amount you have, or leave this empty.'],
])('rejects the %s "%s"', (name, text, message) => {
  expect(parseMedication({ [name]: text }).error?.issues).toMatchObject([
    { path: [name], message },
  ]);
});

it.each<[string, Partial<ScheduleValues>]>([
  ['weekdays', { kind: 'weekdays' }],
  ['intervalLength', { kind: 'interval', intervalLength: '0' }],
  ['intervalLength', { kind: 'interval', intervalLength: '1.5' }],
  ['intervalLength', { kind: 'interval', intervalLength: '367', intervalUnit: 'days' }],
  ['intervalLength', { kind: 'interval', intervalLength: '53', intervalUnit: 'weeks' }],
  ['monthDays', { kind: 'monthly' }],
  ['startDate', { startDate: '1999-12-31' }],
  ['amount', { amount: '' }],
  ['cycleOnDays', { kind: 'cycle', cycleOnDays: '' }],
  ['cycleOffDays', { kind: 'cycle', cycleOffDays: '367' }],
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

it('drops the end of an as-needed schedule', () => {
  expect(parseSchedule({ kind: 'prn', endKind: 'count' }).data?.schedules).toMatchObject([
    { type: 'prn', totalDoseCount: null },
  ]);
});

it('names the range of dates for an end in the year 9999', () => {
  expect(parseSchedule({ endKind: 'date', endDate: '9999-12-31' }).error?.issues).toMatchObject([
    { message: 'Choose a date from Jan 1, 2000 to Dec 31, 2099.' },
  ]);
});

it.each([
  ['8', 'hours', { type: 'hourInterval', intervalHours: 8 }],
  ['48', 'hours', { type: 'dayInterval', intervalDays: 2 }],
  ['2', 'weeks', { type: 'dayInterval', intervalDays: 14 }],
] as const)('parses an interval of %s %s', (intervalLength, intervalUnit, expected) => {
  expect(
    parseSchedule({ kind: 'interval', intervalLength, intervalUnit }).data?.schedules,
  ).toMatchObject([expected]);
});

it('starts an interval in hours at the first time on its start date', () => {
  const result = parseSchedule({
    kind: 'interval',
    intervalLength: '8',
    times: ['09:30', '20:00'],
  });
  expect(result.data?.schedules).toMatchObject([{ firstDoseAt: parseLocalTime('09:30') }]);
});

it.each([
  ['4', null, true],
  ['3', null, false],
  ['4', false, false],
])(
  'resolves countsFromLastDose of every 4 hours for a gap of %s and the choice %s',
  (minGap, choice, expected) => {
    const result = parseSchedule(
      { kind: 'interval', intervalLength: '4', countsFromLastDose: choice },
      { minGap },
    );
    expect(result.data?.schedules).toMatchObject([{ countsFromLastDose: expected }]);
  },
);

it('converts a gap in minutes to hours', () => {
  expect(parseMedication({ minGap: '5', minGapUnit: 'minutes' }).data?.minGapHours).toBe(5 / 60);
});

describe('a last step without days', () => {
  const steps = [
    { amount: '2', times: ['08:00'], dayCount: '3' },
    { amount: '1', times: ['08:00'], dayCount: '' },
  ];

  it('is an error', () => {
    expect(parseSchedule({ kind: 'taper', steps }).error?.issues).toMatchObject([
      { path: ['schedules', 0, 'steps', 1, 'dayCount'] },
    ]);
  });

  it('has no end when continuesLastStep is set', () => {
    expect(
      parseSchedule({ kind: 'taper', steps, continuesLastStep: true }).data?.schedules,
    ).toMatchObject([{ steps: [{ dayCount: 3 }, { dayCount: null }] }]);
  });
});
