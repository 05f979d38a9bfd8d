import fc from 'fast-check';

import {
  clockTimeArbitrary,
  dailyMedicationArbitrary,
  medicationArbitrary,
  type ValueOf,
} from './medicationArbitraries';
import {
  repeatMinutesArbitrary,
  stepSequenceArbitrary,
  timeZoneArbitrary,
  type Step,
} from './stepArbitraries';

/** Each is shortly before a daylight saving change or the end of a year. */
const startDate = fc.constantFrom(
  '2027-03-12',
  '2027-03-26',
  '2027-04-01',
  '2027-09-03',
  '2027-10-29',
  '2027-11-05',
  '2027-12-29',
);

const start = { timeZone: timeZoneArbitrary, startDate, startTime: clockTimeArbitrary };

/** Many steps that compete for the doses of a few medications. */
export const denseScenarioArbitrary = fc.record({
  steps: fc
    .array(stepSequenceArbitrary, { maxLength: 30, size: 'max' })
    .map(sequences => sequences.flat()),
  medications: fc.array(medicationArbitrary, { minLength: 1, maxLength: 3 }),
  platform: fc.constantFrom('ios', 'android'),
  repeatMinutes: repeatMinutesArbitrary,
  ...start,
});

const stepsBeforeAbsence = fc
  .tuple(stepSequenceArbitrary, fc.integer({ min: 7, max: 20 }))
  .map(([steps, days]): Step[] => [
    ...steps,
    { type: 'advanceClockWhileTerminated', days },
    { type: 'launchApp' },
  ]);

/** A long medication list over months on iOS, where only a launch refills the queue. */
const longTermScenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  steps: fc
    .array(stepsBeforeAbsence, { maxLength: 14, size: 'max' })
    .map(sequences => sequences.flat()),
  medications: fc.array(dailyMedicationArbitrary, { minLength: 8, maxLength: 16 }),
  platform: fc.constant('ios'),
  repeatMinutes: fc.constant(30),
  ...start,
});

export const scenarioArbitrary = fc.oneof(
  { weight: 2, arbitrary: denseScenarioArbitrary },
  longTermScenarioArbitrary,
);

export type Scenario = ValueOf<typeof denseScenarioArbitrary>;
