import { minutesToMilliseconds } from 'date-fns';
import fc from 'fast-check';

import {
  deleteDoseEntry,
  skipDoses,
  snoozeDoses,
} from '../../src/features/doses/commands/stateCommands';
import {
  editIntake,
  takeDose,
  takeUnscheduledDose,
} from '../../src/features/doses/commands/takeCommands';
import { EARLY_TAKE_WINDOW_MS } from '../../src/features/doses/dose';
import { keepHomeTime } from '../../src/features/doses/homeTime';
import { refillStock } from '../../src/features/medications/medicationCommands';
import { upsertNote } from '../../src/features/notes/noteCommands';
import {
  archiveMedication,
  pauseMedication,
  restoreMedication,
} from '../../src/features/prescriptions/pauseCommands';
import { saveMedication } from '../../src/features/prescriptions/saveMedication';
import { updateProfile } from '../../src/features/profile/profile';
import { MAX_PERIOD_DAYS, MAX_TOTAL_DOSE_COUNT } from '../../src/features/schedules/schedule';
import { LANGUAGES, MEDICATION_COLORS } from '../../src/shared/database/enums';
import { MAX_AMOUNT } from '../../src/shared/database/schema';
import { getStartOfDate, MAX_DATE, MIN_DATE } from '../../src/shared/time/calendarDate';
import { setTimeZone } from '../setup/timeZone';
import type { TestApp } from './backupHelpers';
import { buildIntervalSchedule, buildMedication, buildSchedule } from './builders';

/** One step of a history that starts from `startPopulatedApp`. */
export type Action = (app: TestApp) => Promise<unknown>;

const createActions = <Input>(
  inputs: fc.Arbitrary<Input>,
  command: (app: TestApp, input: Input) => Promise<unknown>,
) =>
  inputs.map(
    (input): Action =>
      app =>
        command(app, input),
  );

const medicationIds = fc.constantFrom('metformin', 'warfarin', 'ibuprofen');
const texts = fc.string({ unit: 'grapheme', minLength: 1 });
const amounts = fc.double({ min: 0.000001, max: MAX_AMOUNT, noNaN: true });
const dates = fc.constantFrom(MIN_DATE, '2027-03-01', '2027-03-05', MAX_DATE);
const clockTimes = fc.subarray(['00:00', '02:30', '08:00', '14:00', '23:59'], { minLength: 1 });
const ACCEPTED_WARNINGS = { isWarningAccepted: true, isCloseIntakeAccepted: true };

const clockTimeSchedules = fc
  .tuple(
    fc.record({ times: clockTimes, startDate: dates, amount: fc.option(amounts) }),
    fc.constantFrom(
      {},
      { endDate: MAX_DATE },
      { totalDoseCount: 3 },
      { totalDoseCount: MAX_TOTAL_DOSE_COUNT },
    ),
    fc.constantFrom<object>(
      { type: 'daily' },
      { type: 'weekdays', weekdays: [1, 7] },
      { type: 'cycle', cycleOnDays: 2, cycleOffDays: MAX_PERIOD_DAYS },
      { type: 'monthly', monthDays: [3, 31], intervalMonths: 12 },
      { type: 'taper', steps: [{ amount: 1 / 3, times: ['08:00'], dayCount: null }] },
    ),
  )
  .map(([fields, end, recurrence]) => buildSchedule({ ...fields, ...end, ...recurrence }));

const schedules = fc.oneof(
  { arbitrary: clockTimeSchedules, weight: 4 },
  fc.constantFrom(5, 36, 48).map(hours => buildIntervalSchedule(hours, '2027-03-01 23:30')),
  fc.constant(buildIntervalSchedule(8, '2027-03-01 23:30', { countsFromLastDose: true })),
  fc.constant(buildSchedule({ type: 'prn' })),
);

const saveActions = createActions(
  fc.record({
    id: medicationIds,
    name: texts,
    strength: fc.option(texts),
    purpose: fc.option(texts),
    color: fc.constantFrom(null, ...MEDICATION_COLORS),
    doseAmount: amounts,
    maxPerDay: fc.option(amounts),
    stockCount: fc.option(amounts),
    effectiveDate: fc.constantFrom(null, null, '2027-03-05'),
    isCorrection: fc.boolean(),
    schedules: fc.array(schedules, { minLength: 1, maxLength: 2 }),
  }),
  (app, input) =>
    saveMedication(
      app,
      buildMedication({
        ...input,
        schedules: input.schedules.map((schedule, index) => ({
          ...schedule,
          id: `${input.id}-${index}`,
        })),
      }),
    ),
);

const doseActions = createActions(
  fc.tuple(fc.constantFrom('take', 'edit', 'skip', 'snooze', 'delete'), fc.nat(3), amounts),
  async (app, [commandName, offset, amount]) => {
    const dose = await app.database
      .selectFrom('doseEvent')
      .select('id')
      .where('scheduledAt', '<', app.clock.getNow() + EARLY_TAKE_WINDOW_MS)
      .orderBy('scheduledAt', 'desc')
      .limit(1)
      .offset(offset)
      .executeTakeFirst();
    const doseId = dose?.id ?? '';
    const commands = {
      take: () => takeDose(app, { doseId, amount, ...ACCEPTED_WARNINGS }),
      edit: () =>
        editIntake(app, { doseId, amount, intakeAt: app.clock.getNow(), ...ACCEPTED_WARNINGS }),
      skip: () => skipDoses(app, [doseId]),
      snooze: () => snoozeDoses(app, { doseIds: [doseId] }),
      delete: () => deleteDoseEntry(app, doseId),
    };
    return commands[commandName]();
  },
);

const medicationAmounts = fc.record({ medicationId: medicationIds, amount: amounts });

const otherUserActions = fc.oneof(
  createActions(medicationAmounts, refillStock),
  createActions(medicationAmounts, (app, input) =>
    takeUnscheduledDose(app, {
      ...input,
      intakeAt: getStartOfDate(MIN_DATE),
      ...ACCEPTED_WARNINGS,
    }),
  ),
  ...[archiveMedication, restoreMedication, keepHomeTime].map(command =>
    createActions(medicationIds, command),
  ),
  createActions(
    fc.tuple(medicationIds, dates, fc.boolean()),
    (app, [medicationId, firstDate, isEndless]) =>
      pauseMedication(app, { medicationId, firstDate, lastDate: isEndless ? null : firstDate }),
  ),
  createActions(
    fc.record({
      patientName: texts,
      allergies: texts,
      language: fc.constantFrom(null, ...LANGUAGES),
    }),
    updateProfile,
  ),
  createActions(
    fc.record({ id: fc.uuid(), text: texts, medicationId: fc.option(medicationIds) }),
    (app, note) =>
      upsertNote(app.database, { ...note, type: 'mood', mood: 3 }, getStartOfDate(MIN_DATE)),
  ),
);

const deviceActions = fc.oneof(
  createActions(fc.integer({ min: -3000, max: 6000 }), async (app, minutes) =>
    app.clock.advanceBy(minutesToMilliseconds(minutes)),
  ),
  createActions(
    fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu'),
    async (_, timeZone) => setTimeZone(timeZone),
  ),
);

/** Histories with values at the limits of the screens, travel and a clock that goes back. */
export const histories = fc.array(
  fc.oneof(saveActions, doseActions, otherUserActions, deviceActions),
  {
    minLength: 10,
    maxLength: 30,
    size: 'max',
  },
);
