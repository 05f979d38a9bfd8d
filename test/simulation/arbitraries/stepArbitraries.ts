import fc from 'fast-check';

import {
  medicationArbitrary,
  minGapHoursArbitrary,
  scheduleArbitrary,
  type ValueOf,
} from './medicationArbitraries';

export const timeZoneArbitrary = fc.constantFrom(
  'America/New_York',
  'Europe/Berlin',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  // Daylight saving time starts at midnight in the first, and shifts by 30 minutes in the second.
  'America/Santiago',
  'Australia/Lord_Howe',
  // The two sides of the date line, 25 hours apart.
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

/** Mostly off, because on Android each repeat costs a sync. */
export const repeatMinutesArbitrary = fc.constantFrom(
  null,
  null,
  null,
  30,
  null,
  null,
  null,
  30,
  15,
);

/** Selects one of the candidates that exist when the step runs, modulo their count. */
const index = fc.oneof({ withCrossShrink: true }, fc.constant(0), fc.nat(11));
const callIndex = fc.oneof(fc.nat(8), fc.nat(130));
/** The number of days until an edit applies. */
const dayOffset = fc.constantFrom(0, 0, 0, 1, 3);

const buildStep = <Type extends string, Fields>(
  type: Type,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) => fc.record(fields).map(values => ({ type, ...values }));

const answerDose = buildStep('actOnDose', {
  action: fc.constantFrom('take', 'take', 'skip', 'snooze', 'takeEarly', 'takeOnTime'),
  index,
});

const actOnDose = fc.oneof(
  { weight: 2, arbitrary: answerDose },
  buildStep('actOnDose', {
    action: fc.constantFrom(
      'snoozeForHours',
      'cancelSnooze',
      'editIntake',
      'correctToSkipped',
      'deleteEntry',
    ),
    index,
  }),
);

const actOnNotification = buildStep('actOnNotification', {
  action: fc.constantFrom('take', 'snooze', 'skip', 'press', 'dismiss'),
  index,
  isDuplicated: fc.boolean(),
});

const answer = fc.oneof(answerDose, actOnNotification);

const undo = buildStep('undo', {});

const followReminders = buildStep('followReminders', {
  count: fc.integer({ min: 1, max: 6 }),
  delayMinutes: fc.constantFrom(1, 0, 20, 105, 200),
});

const doseStep = fc.oneof(
  { weight: 4, arbitrary: actOnDose },
  { weight: 2, arbitrary: actOnNotification },
  { weight: 3, arbitrary: followReminders },
  undo,
  buildStep('takeExtraDose', { index }),
  buildStep('actConcurrently', { first: answer, second: answer, tickCount: fc.nat(1500) }),
);

const editStep = fc.oneof(
  buildStep('editDosage', { index, dayOffset, minGapHours: minGapHoursArbitrary }),
  buildStep('reviseSchedule', { index, dayOffset, template: scheduleArbitrary }),
  buildStep('replaceSchedules', {
    index,
    dayOffset,
    keptCount: fc.nat(2),
    templates: fc.array(scheduleArbitrary, { maxLength: 2 }),
  }),
  buildStep('moveTime', {
    index,
    dayOffset,
    minutes: fc.constantFrom(60, -60, 30, 240, -240, 780),
    saveOrder: fc.constantFrom('together', 'addFirst', 'removeFirst'),
  }),
);

const pauseStep = fc.oneof(
  buildStep('pauseMedication', {
    index,
    dayOffset: fc.constantFrom(0, 1, 3, -2),
    dayCount: fc.constantFrom(1, 5, null),
  }),
  buildStep('archiveMedication', { index }),
);

const resumeStep = fc.oneof(
  buildStep('resumeMedication', { index }),
  buildStep('restoreMedication', { index }),
);

const toggleHomeTime = buildStep('toggleHomeTime', { index });

const medicationStep = fc.oneof(
  { weight: 10, arbitrary: editStep },
  { weight: 2, arbitrary: buildStep('addMedication', { template: medicationArbitrary }) },
  { weight: 2, arbitrary: resumeStep },
  pauseStep,
  toggleHomeTime,
  buildStep('cancelComingChange', { index }),
  fc.oneof(
    buildStep('deleteMedication', { index }),
    buildStep('refillStock', { index, amount: fc.constantFrom(1.5, 30) }),
  ),
);

const advanceClockWhileTerminated = buildStep('advanceClockWhileTerminated', {
  days: fc.oneof(
    { weight: 7, arbitrary: fc.constantFrom<number>(1, 1, 2, 3) },
    fc.integer({ min: 1, max: 23 }),
  ),
});

const waitStep = fc.oneof(
  {
    weight: 3,
    arbitrary: buildStep('waitForReminder', { minutes: fc.integer({ min: -60, max: 40 }) }),
  },
  { weight: 3, arbitrary: buildStep('wait', { minutes: fc.integer({ min: 1, max: 1500 }) }) },
  advanceClockWhileTerminated,
);

const changeTimeZone = buildStep('changeTimeZone', { timeZone: timeZoneArbitrary });
const changeClock = buildStep('changeClock', {
  hours: fc.constantFrom<number>(-1, 1, -5, 5, -30, 30, -240, 240),
});
const timeChange = fc.oneof({ weight: 2, arbitrary: changeTimeZone }, changeClock);

/** Takes effect in a later step. */
const interruption = fc.oneof(
  buildStep('failNotifier', { callIndex }),
  buildStep('crashDuringSync', { callIndex }),
  buildStep('freezeTask', { callIndex }),
  buildStep('crashAfterCommand', {}),
);

const launchApp = buildStep('launchApp', {});

const deviceStep = fc.oneof(
  buildStep('syncTwice', { deletesPendingRows: fc.boolean() }),
  launchApp,
  buildStep('leaveApp', { isProcessKilled: fc.boolean() }),
  buildStep('changeSettings', { repeatMinutes: repeatMinutesArbitrary, showsNames: fc.boolean() }),
);

const faultStep = fc.oneof(
  // A dose whose alarm is 2 hours late is missed before its reminder.
  buildStep('delayAlarms', { minutes: fc.constantFrom(0, 10, 60, 110) }),
  buildStep('forceStop', {}),
  buildStep('reboot', { minutes: fc.constantFrom(1, 35, 600, 2000) }),

  buildStep('revokePermission', { minutes: fc.nat(600), action: fc.option(actOnDose) }),
  buildStep('syncAcrossBoundary', {
    boundary: fc.constantFrom('alarm', 'midnight'),
    callIndex: fc.nat(5),
    action: fc.option(actOnDose, { freq: 2 }),
  }),
);

const step = fc.oneof(
  { weight: 4, arbitrary: waitStep },
  { weight: 5, arbitrary: doseStep },
  { weight: 3, arbitrary: medicationStep },
  { weight: 2, arbitrary: deviceStep },
  { weight: 2, arbitrary: faultStep },
  timeChange,
  interruption,
);

const buildReminderWait = (minutes: number) =>
  buildStep('waitForReminder', { minutes: fc.constant(minutes) });

/** The user sets a wrong time, uses the app, and corrects the time. */
const wrongClockSteps = fc
  .tuple(changeClock, launchApp, fc.oneof(medicationStep, doseStep))
  .map(([change, launch, use]) => [
    change,
    launch,
    use,
    { ...change, hours: -change.hours },
    launch,
  ]);

/** One step, or a few that depend on each other and would rarely meet by chance. */
export const stepSequenceArbitrary: fc.Arbitrary<Step[]> = fc.oneof(
  { weight: 20, arbitrary: fc.tuple(step) },
  {
    weight: 3,
    arbitrary: fc.tuple(buildReminderWait(-5), actOnDose, fc.oneof(undo, medicationStep, step)),
  },
  { weight: 3, arbitrary: fc.tuple(buildReminderWait(0), fc.oneof(doseStep, faultStep)) },
  {
    weight: 3,
    arbitrary: fc.tuple(
      followReminders,
      waitStep,
      fc.oneof(editStep, changeTimeZone),
      launchApp,
      followReminders,
    ),
  },
  fc.tuple(doseStep, pauseStep, fc.oneof(undo, waitStep), resumeStep),
  fc.tuple(changeTimeZone, toggleHomeTime),
  fc.tuple(interruption, fc.oneof(answer, medicationStep), advanceClockWhileTerminated),
  fc.tuple(interruption, timeChange, advanceClockWhileTerminated),
  wrongClockSteps,
);

export type Step = ValueOf<typeof step>;
export type StepOf<Type extends Step['type']> = Extract<Step, { type: Type }>;
