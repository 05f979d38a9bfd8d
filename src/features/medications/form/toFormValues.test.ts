import fc from 'fast-check';

import { DEFAULT_DATE } from '../../../../test/support/builders';
import { DOSE_UNITS, MEDICATION_COLORS, MEDICATION_FORMS } from '../../../shared/database/enums';
import { addCalendarDays } from '../../../shared/time/calendarDate';
import { scheduleSchema } from '../../schedules/schedule';
import type { Medication } from '../medication';
import { createMedicationSchema } from './createMedicationSchema';
import { ISO_WEEKDAYS } from './formValues';
import { toMedicationValues } from './toFormValues';

const createIntegerArbitrary = (max: number) => fc.integer({ min: 1, max });
const decimalArbitrary = createIntegerArbitrary(999_999).map(digits => digits / 1000);
const amountArbitrary = fc.oneof(decimalArbitrary, fc.constantFrom(1 / 3, 2 / 3, 7 / 6, 1 / 12));
const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 20 }).map(text => `a${text}z`);
const dateArbitrary = fc
  .integer({ min: -400, max: 400 })
  .map(days => addCalendarDays(DEFAULT_DATE, days));
const timesArbitrary = fc.subarray(['00:00', '02:30', '08:00', '23:59'], { minLength: 1 });
const stepArbitrary = fc.record({
  amount: amountArbitrary,
  times: timesArbitrary,
  dayCount: createIntegerArbitrary(366),
});

/** Has the fields of every type. `scheduleSchema` removes those that `type` lacks. */
const scheduleFieldsArbitrary = fc.record({
  id: fc.uuid(),
  amount: fc.option(amountArbitrary),
  startDate: dateArbitrary,
  times: timesArbitrary,
  time: fc.constantFrom('02:30', '23:59'),
  weekdays: fc.subarray(ISO_WEEKDAYS, { minLength: 1 }),
  monthDays: fc.subarray([1, 15, 31], { minLength: 1 }),
  intervalHours: createIntegerArbitrary(8784).filter(hours => hours % 24 !== 0),
  intervalDays: createIntegerArbitrary(366),
  intervalMonths: createIntegerArbitrary(12),
  firstDoseAt: dateArbitrary.map(date => Date.parse(date)),
  anchorDate: fc.option(dateArbitrary),
  countsFromLastDose: fc.boolean(),
  cycleOnDays: createIntegerArbitrary(366),
  cycleOffDays: createIntegerArbitrary(366),
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 3 }),
});

const scheduleArbitrary = fc
  .tuple(
    scheduleFieldsArbitrary,
    fc.constantFrom({}, { endDate: '2029-01-31' }, { totalDoseCount: 21, addedDoseCount: 2 }),
    fc.constantFrom<object>(
      ...['daily', 'weekdays', 'hourInterval', 'dayInterval', 'cycle', 'monthly'].map(type => ({
        type,
      })),
      { type: 'prn', endDate: null, totalDoseCount: null },
      { type: 'taper', endDate: null, totalDoseCount: null, amount: null },
    ),
  )
  .map(([fields, end, typeFields]) => scheduleSchema.parse({ ...fields, ...end, ...typeFields }));

const medicationArbitrary = fc.record({
  id: fc.uuid(),
  name: textArbitrary,
  labelSetId: fc.option(fc.uuid()),
  strength: fc.option(textArbitrary),
  purpose: fc.option(textArbitrary),
  instructions: fc.option(textArbitrary),
  form: fc.constantFrom(...MEDICATION_FORMS),
  color: fc.constantFrom(null, ...MEDICATION_COLORS),
  doseAmount: amountArbitrary,
  doseUnit: fc.constantFrom(...DOSE_UNITS),
  schedules: fc.array(scheduleArbitrary, { minLength: 1, maxLength: 4 }),
  minGapHours: fc.option(amountArbitrary),
  maxPerDay: fc.option(amountArbitrary),
  stockCount: fc.oneof(fc.constant(0), amountArbitrary),
  refillThreshold: fc.option(amountArbitrary),
  ringsAsAlarm: fc.constantFrom(0, 1),
  alwaysKeepsHomeTime: fc.constantFrom(0, 1),
});

it('saves an untouched form as the medication that it was opened with', () => {
  fc.assert(
    fc.property(medicationArbitrary, fields => {
      const medication = fields as Medication;
      const input = createMedicationSchema(DEFAULT_DATE, medication).parse(
        toMedicationValues(medication),
      );
      expect(input).toEqual({
        ...medication,
        initialStockCount: medication.stockCount,
        effectiveDate: null,
        isCorrection: false,
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});
