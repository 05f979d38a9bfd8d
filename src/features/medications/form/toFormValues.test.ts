import fc from 'fast-check';

import { DEFAULT_DATE, parseLocalTime } from '../../../../test/support/builders';
import { DOSE_UNITS, MEDICATION_FORMS } from '../../../shared/database/enums';
import { addCalendarDays } from '../../../shared/time/calendarDate';
import type { Medication } from '../medication';
import { ISO_WEEKDAYS } from './formValues';
import { medicationSchema } from './medicationSchema';
import { toMedicationValues } from './toFormValues';

const generateInteger = (max: number) => fc.integer({ min: 1, max });
const decimalArbitrary = generateInteger(999_999).map(digits => digits / 1000);
const amountArbitrary = fc.oneof(decimalArbitrary, fc.constantFrom(1 / 3, 2 / 3, 1 + 1 / 6));
const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 20 }).map(text => `a${text}z`);

const recurrenceArbitrary = fc.oneof(
  fc.constant({ type: 'daily' }),
  fc.constant({ type: 'prn', times: [], endDate: null, totalDoseCount: null }),
  fc.record({
    type: fc.constant('weekdays'),
    weekdays: fc.subarray(ISO_WEEKDAYS, { minLength: 1 }),
  }),
  fc.record({
    type: fc.constant('cycle'),
    cycleOnDays: generateInteger(366),
    cycleOffDays: generateInteger(366),
  }),
  fc.record({
    type: fc.constant('interval'),
    intervalHours: fc.oneof(
      generateInteger(8784),
      generateInteger(366).map(days => days * 24),
    ),
  }),
);

const endArbitrary = fc.oneof(
  fc.record({ endDate: fc.constant(null), totalDoseCount: fc.option(generateInteger(5000)) }),
  fc.constant({ endDate: '2029-01-31', totalDoseCount: null }),
);

const commonFieldsArbitrary = fc.record({
  id: fc.uuid(),
  times: fc.subarray(['00:00', '02:30', '08:00', '23:59'], { minLength: 1 }),
  startDate: fc.integer({ min: -400, max: 400 }).map(days => addCalendarDays(DEFAULT_DATE, days)),
  amount: fc.option(amountArbitrary),
});

const scheduleArbitrary = fc
  .tuple(commonFieldsArbitrary, endArbitrary, recurrenceArbitrary)
  .map(([fields, end, recurrence]) => {
    const schedule = { ...fields, ...end, ...recurrence };
    const [time] = fields.times;
    return recurrence.type === 'interval'
      ? {
          ...schedule,
          times: [time],
          intervalStartAt: parseLocalTime(`${fields.startDate} ${time}`),
        }
      : schedule;
  });

const medicationArbitrary = fc.record({
  id: fc.uuid(),
  name: textArbitrary,
  labelSetId: fc.option(fc.uuid()),
  strength: fc.option(textArbitrary),
  form: fc.constantFrom(...MEDICATION_FORMS),
  doseAmount: amountArbitrary,
  doseUnit: fc.constantFrom(...DOSE_UNITS),
  schedules: fc.array(scheduleArbitrary, { minLength: 1, maxLength: 4 }),
  minGapHours: fc.option(amountArbitrary),
  maxPerDay: fc.option(amountArbitrary),
  stockCount: fc.oneof(fc.constant(0), decimalArbitrary),
  refillThreshold: fc.option(amountArbitrary),
  notes: fc.option(textArbitrary),
});

it('saves an untouched form as the medication that it was opened with', () => {
  fc.assert(
    fc.property(medicationArbitrary, medication => {
      const input = medicationSchema.parse(toMedicationValues(medication as Medication));
      expect(input).toEqual({ ...medication, initialStockCount: medication.stockCount });
    }),
    { seed: 1, numRuns: 300 },
  );
});
