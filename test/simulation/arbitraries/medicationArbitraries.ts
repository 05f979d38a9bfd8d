import fc from 'fast-check';

export type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** No scenario can use up this stock. */
export const AMPLE_STOCK_COUNT = 100_000;

const SHARED_TIMES = ['08:00', '12:00', '18:00', '22:00'];

export const clockTimeArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(...SHARED_TIMES) },
  // Around midnight, inside daylight saving changes, and a snooze or a repeat after 08:00.
  fc.constantFrom('00:00', '00:30', '01:30', '02:30', '03:00', '08:10', '08:30', '23:30'),
);

const recurrenceArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.record({ type: fc.constant('daily') }) },
  fc.record({
    type: fc.constant('weekdays'),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  }),
  fc.record({
    type: fc.constant('cycle'),
    cycleOnDays: fc.constantFrom(1, 3, 21),
    cycleOffDays: fc.constantFrom(1, 7, 10),
  }),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('interval'),
      intervalHours: fc.constantFrom(8, 5, 12, 36, 24, 48, 336),
    }),
  },
  fc.record({ type: fc.constant('prn') }),
);

const toOccasional = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.oneof({ weight: 5, arbitrary: fc.constant(null) }, arbitrary);

export const scheduleArbitrary = fc.record({
  recurrence: recurrenceArbitrary,
  times: fc.uniqueArray(clockTimeArbitrary, { minLength: 1, maxLength: 4 }),
  startDayOffset: fc.constantFrom(0, 0, -1, -20, 1, 9),
  durationDays: toOccasional(fc.nat(30)),
  totalDoseCount: toOccasional(fc.integer({ min: 1, max: 60 })),
  amount: fc.constantFrom(null, 0.5, 2),
});

export const medicationArbitrary = fc.record({
  schedules: fc.array(scheduleArbitrary, { minLength: 1, maxLength: 3 }),
  stockCount: fc.constantFrom(AMPLE_STOCK_COUNT, null, 0.5, 3),
  refillThreshold: fc.constantFrom(null, 2),
  minGapHours: toOccasional(fc.constant(4)),
  maxPerDay: toOccasional(fc.constant(2)),
});

/** A medication that is taken daily and without an end, at times that others share. */
export const dailyMedicationArbitrary = fc
  .tuple(medicationArbitrary, fc.subarray(SHARED_TIMES, { minLength: 2 }))
  .map(([medication, times]): MedicationTemplate => ({
    ...medication,
    schedules: [
      {
        recurrence: { type: 'daily' },
        times,
        startDayOffset: 0,
        durationDays: null,
        totalDoseCount: null,
        amount: null,
      },
    ],
  }));

export type ScheduleTemplate = ValueOf<typeof scheduleArbitrary>;
export type MedicationTemplate = ValueOf<typeof medicationArbitrary>;
