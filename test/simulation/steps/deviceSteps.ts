import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

import { updateProfile } from '../../../src/features/profile/profile';
import { sendTestReminder } from '../../../src/features/reminders/reminderStatus';
import { toSqlBoolean } from '../../../src/shared/database/schema';
import { setTimeZone } from '../../setup/timeZone';
import type { StepOf } from '../arbitraries/stepArbitraries';
import { openApp, openAppAndRun, waitUntil, type Simulation } from './appControl';

/** Leaving the app or waiting also closes the toast with its undo button. */
export const leaveApp = (simulation: Simulation) => {
  simulation.appLifecycle.setForeground(false);
  simulation.undoableChanges = [];
};

export const waitFor = (simulation: Simulation, durationMs: number) => {
  simulation.undoableChanges = [];
  return waitUntil(simulation, simulation.clock.getNow() + durationMs);
};

/** Returns 0 when nothing is scheduled. */
export const getTimeToNextAlarm = ({ clock, notifier }: Simulation) => {
  const now = clock.getNow();
  return (notifier.getSnapshot().scheduled.find(({ at }) => at > now)?.at ?? now) - now;
};

export const deviceSteps = {
  wait: (simulation: Simulation, { minutes }: StepOf<'wait'>) =>
    waitFor(simulation, minutesToMilliseconds(minutes)),

  waitForAlarm: (simulation: Simulation, { minutes }: StepOf<'waitForAlarm'>) =>
    waitFor(simulation, getTimeToNextAlarm(simulation) + minutesToMilliseconds(minutes)),

  stayClosed: (simulation: Simulation, { days }: StepOf<'stayClosed'>) => {
    simulation.device.killProcess();
    return waitFor(simulation, days * millisecondsInDay);
  },

  launch: (simulation: Simulation) => {
    simulation.device.killProcess();
    return openApp(simulation);
  },

  leaveApp: (simulation: Simulation, { isProcessKilled }: StepOf<'leaveApp'>) => {
    leaveApp(simulation);
    if (isProcessKilled) {
      simulation.device.killProcess();
    }
  },

  // The system tells a closed app of neither change, and keeps its alarms at their instants.
  changeTimeZone: (simulation: Simulation, { timeZone }: StepOf<'changeTimeZone'>) => {
    leaveApp(simulation);
    setTimeZone(timeZone);
    simulation.timeZone = timeZone;
  },

  changeClock: (simulation: Simulation, { hours }: StepOf<'changeClock'>) => {
    leaveApp(simulation);
    simulation.clock.advanceBy(hoursToMilliseconds(hours));
    if (hours < 0) {
      // An alarm that has fired does not fire again.
      simulation.deliveryTracker.recordLostAlarms();
    }
  },

  changeSettings: (simulation: Simulation, step: StepOf<'changeSettings'>) =>
    openAppAndRun(simulation, async services => {
      await updateProfile(services, {
        repeatMinutes: step.repeatsReminders ? 30 : null,
        showsNamesInNotifications: toSqlBoolean(step.showsNames),
      });
      await sendTestReminder(simulation.device.getRuntime().services);
    }),
};
