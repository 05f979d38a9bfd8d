import fc from 'fast-check';

export type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** No scenario can use up this stock. */
export const AMPLE_STOCK_COUNT = 100_000;

const SHARED_TIMES = ['08:00', '12:00', '18:00', '22:00'];

const createNullableArbitrary = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.oneof({ withCrossShrink: true }, { weight: 3, arbitrary: fc.constant(null) }, arbitrary);

export const clockTimeArbitrary = fc.oneof(
  { withCrossShrink: true },
  { weight: 5, arbitrary: fc.constantFrom(...SHARED_TIMES) },
  // Around midnight, inside daylight saving changes, and a snooze or a repeat after 08:00.
  fc.constantFrom('00:00', '00:30', '01:30', '02:30', '03:00', '08:10', '08:30', '23:30'),
);

const timesArbitrary = fc
  .uniqueArray(clockTimeArbitrary, { minLength: 1, maxLength: 3 })
  .map(times => times.toSorted());

const createTaperStepArbitrary = (...dayCounts: (number | null)[]) =>
  fc.record({
    amount: fc.constantFrom(1, 2, 3),
    times: timesArbitrary,
    dayCount: fc.constantFrom(...dayCounts),
  });

export const intervalArbitrary = fc.record({
  type: fc.constant('interval'),
  intervalHours: fc.constantFrom(8, 5, 12, 36, 24, 48, 168, 240),
  countsFromLastDose: fc.boolean(),
});

const recurrenceArbitrary = fc.oneof(
  { withCrossShrink: true },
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
  { weight: 4, arbitrary: intervalArbitrary },
  fc.record({
    type: fc.constant('monthly'),
    monthDays: fc.subarray([1, 6, 15, 28, 30, 31], { minLength: 1 }),
    intervalMonths: fc.constantFrom(1, 1, 2),
  }),
  fc.record({
    type: fc.constant('taper'),
    steps: fc
      .tuple(
        fc.array(createTaperStepArbitrary(1, 3), { maxLength: 3 }),
        createTaperStepArbitrary(null, 2),
      )
      .map(([steps, lastStep]) => [...steps, lastStep]),
  }),
  fc.record({ type: fc.constant('prn') }),
);

export const scheduleArbitrary = fc.record({
  recurrence: recurrenceArbitrary,
  times: timesArbitrary,
  startDayOffset: fc.constantFrom<number>(0, 0, 0, -1, -20, 1, 9),
  durationDays: createNullableArbitrary(fc.nat(30)),
  totalDoseCount: createNullableArbitrary(fc.integer({ min: 1, max: 30 })),
  amount: fc.constantFrom(null, 0.5, 2),
});

export const minGapHoursArbitrary = createNullableArbitrary(fc.constantFrom(4, 6, 20));

export const medicationArbitrary = fc.record({
  schedules: fc.oneof(
    fc.array(scheduleArbitrary, { minLength: 1, maxLength: 1 }),
    fc.array(scheduleArbitrary, { minLength: 1, maxLength: 3 }),
  ),
  stockCount: fc.constantFrom(AMPLE_STOCK_COUNT, null, 0.5, 3),
  refillThreshold: fc.constantFrom(null, 2),
  minGapHours: minGapHoursArbitrary,
  maxPerDay: createNullableArbitrary(fc.constant(2)),
  alwaysKeepsHomeTime: fc.constantFrom(false, false, false, false, true),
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
