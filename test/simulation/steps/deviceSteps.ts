import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

import { setTimeZone } from '../../setup/timeZone';
import { getNotificationKind, sendTestReminder, updateProfile } from '../appAdapter';
import type { StepOf } from '../arbitraries/stepArbitraries';
import { discardRequestedSnoozes } from '../simulationState';
import { advanceClock, openApp, runCommand, waitUntilIdle, type Simulation } from './appControl';

const MAX_FOREGROUND_WAIT_MS = hoursToMilliseconds(3);

/** Leaving the app or waiting also closes the toast with its undo button. */
export const leaveApp = (simulation: Simulation) => {
  simulation.appLifecycle.setForeground(false);
  simulation.undo = null;
};

export const waitFor = (simulation: Simulation, durationMs: number) => {
  if (durationMs > MAX_FOREGROUND_WAIT_MS) {
    leaveApp(simulation);
  }
  simulation.undo = null;
  return advanceClock(simulation, durationMs);
};

/** Returns 0 when no reminder is scheduled. */
export const getTimeToNextReminder = ({ clock, notifier }: Simulation) => {
  const now = clock.getNow();
  const reminder = notifier
    .getSnapshot()
    .scheduled.find(({ id, at }) => at > now && getNotificationKind(id) === 'reminder');
  return (reminder?.at ?? now) - now;
};

export const deviceSteps = {
  wait: (simulation: Simulation, { minutes }: StepOf<'wait'>) =>
    waitFor(simulation, minutesToMilliseconds(minutes)),

  waitForReminder: (simulation: Simulation, { minutes }: StepOf<'waitForReminder'>) =>
    waitFor(simulation, getTimeToNextReminder(simulation) + minutesToMilliseconds(minutes)),

  advanceClockWhileTerminated: (
    simulation: Simulation,
    { days }: StepOf<'advanceClockWhileTerminated'>,
  ) => {
    simulation.device.killProcess();
    return waitFor(simulation, days * millisecondsInDay);
  },

  launchApp: (simulation: Simulation) => {
    simulation.device.killProcess();
    return openApp(simulation);
  },

  leaveApp: (simulation: Simulation, { isProcessKilled }: StepOf<'leaveApp'>) => {
    leaveApp(simulation);
    if (isProcessKilled) {
      simulation.device.killProcess();
    }
  },

  changeTimeZone: (simulation: Simulation, { timeZone }: StepOf<'changeTimeZone'>) => {
    leaveApp(simulation);
    setTimeZone(timeZone);
    simulation.timeZone = timeZone;
    return simulation.notifier.emitSystemEvent('timeZoneChange');
  },

  changeClock: async (simulation: Simulation, { hours }: StepOf<'changeClock'>) => {
    leaveApp(simulation);
    simulation.clock.advanceBy(hoursToMilliseconds(hours));
    simulation.checkDeliveries();
    if (hours < 0) {
      // An alarm that has fired does not fire again.
      simulation.recordLostAlarms();
      discardRequestedSnoozes(simulation);
    }
    await simulation.notifier.emitSystemEvent('clockChange');
    await waitUntilIdle(simulation);
  },

  changeSettings: (
    simulation: Simulation,
    { repeatMinutes, showsNames }: StepOf<'changeSettings'>,
  ) =>
    runCommand(simulation, async services => {
      simulation.repeatMinutes = repeatMinutes;
      await updateProfile(services, {
        repeatMinutes,
        showsNamesInNotifications: showsNames ? 1 : 0,
      });
      await sendTestReminder(simulation.device.getRuntime().services, { isAlarm: false });
    }),
};
