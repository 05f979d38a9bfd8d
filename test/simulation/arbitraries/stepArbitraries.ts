import fc from 'fast-check';

import { medicationArbitrary, scheduleArbitrary, type ValueOf } from './medicationArbitraries';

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

/** Selects one of the candidates that exist when the step runs, modulo their count. */
const index = fc.oneof(fc.constant(0), fc.nat(11));
const notifierCallIndex = fc.oneof(fc.nat(8), fc.nat(130));

const buildStep = <Type extends string, Fields>(
  type: Type,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) => fc.record(fields).map(values => ({ type, ...values }));

const actOnDose = buildStep('actOnDose', {
  action: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom('take', 'takeAll', 'skip', 'snooze') },
    fc.constantFrom('cancelSnooze', 'editIntake', 'correctToSkipped', 'deleteEntry'),
  ),
  index,
});

const actOnNotification = buildStep('actOnNotification', {
  action: fc.constantFrom('take', 'snooze', 'skip', 'press', 'dismiss'),
  index,
  isDuplicated: fc.boolean(),
});

const doseAction = fc.oneof(actOnDose, actOnNotification);

const undo = buildStep('undo', {});

const doseStep = fc.oneof(
  { weight: 6, arbitrary: doseAction },
  undo,
  buildStep('takeExtraDose', { index }),
  buildStep('actConcurrently', { first: doseAction, second: doseAction, tickCount: fc.nat(1500) }),
);

const medicationStep = fc.oneof(
  buildStep('addMedication', { template: medicationArbitrary }),
  buildStep('editSchedules', {
    index,
    keptCount: fc.nat(2),
    templates: fc.array(scheduleArbitrary, { maxLength: 2 }),
  }),
  buildStep('moveTime', {
    index,
    minutes: fc.constantFrom(60, -60, 30, 240, -240, 720),
  }),
  buildStep('rename', { index }),
  buildStep('setStatus', { index, status: fc.constantFrom('archived', 'active', 'deleted') }),
  buildStep('refill', { index, amount: fc.constantFrom(1.5, 30) }),
);

const stayClosed = buildStep('stayClosed', {
  days: fc.constantFrom<number>(1, 1, 1, 2, 2, 3, 9, 23),
});

const waitStep = fc.oneof(
  {
    weight: 3,
    arbitrary: buildStep('waitForAlarm', { minutes: fc.integer({ min: -60, max: 40 }) }),
  },
  { weight: 2, arbitrary: buildStep('wait', { minutes: fc.integer({ min: 1, max: 1500 }) }) },
  stayClosed,
);

const timeChange = fc.oneof(
  buildStep('changeTimeZone', { timeZone: timeZoneArbitrary }),
  buildStep('changeClock', { hours: fc.constantFrom(-1, 1, -5, 5, -30, 30, -240, 240) }),
);

/** Takes effect in a later step. */
const interruption = fc.oneof(
  buildStep('failNotifier', { callIndex: notifierCallIndex }),
  buildStep('crashDuringSync', { callIndex: notifierCallIndex }),
  buildStep('crashAfterCommand', {}),
);

const launch = buildStep('launch', {});

const deviceStep = fc.oneof(
  launch,
  buildStep('leaveApp', { isProcessKilled: fc.boolean() }),
  buildStep('changeSettings', { repeatsReminders: fc.boolean(), showsNames: fc.boolean() }),
);

const faultStep = fc.oneof(
  buildStep('delayAlarms', { minutes: fc.constantFrom(0, 10, 60, 180) }),
  buildStep('loseAlarms', {}),
  buildStep('deletePendingRows', {}),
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
  { weight: 2, arbitrary: medicationStep },
  { weight: 2, arbitrary: deviceStep },
  { weight: 2, arbitrary: faultStep },
  timeChange,
  interruption,
);

const buildAlarmWait = (minutes: number) =>
  buildStep('waitForAlarm', { minutes: fc.constant(minutes) });

/** One step, or a few that depend on each other and would rarely meet by chance. */
export const stepSequenceArbitrary: fc.Arbitrary<Step[]> = fc.oneof(
  { weight: 10, arbitrary: fc.tuple(step) },
  {
    weight: 2,
    arbitrary: fc.tuple(buildAlarmWait(-5), actOnDose, fc.oneof(undo, medicationStep, step)),
  },
  { weight: 2, arbitrary: fc.tuple(buildAlarmWait(0), doseStep) },
  fc.tuple(interruption, fc.oneof(doseAction, medicationStep), stayClosed),
  fc.tuple(timeChange, interruption, launch, stayClosed),
);

export type Step = ValueOf<typeof step>;
export type StepOf<Type extends Step['type']> = Extract<Step, { type: Type }>;
