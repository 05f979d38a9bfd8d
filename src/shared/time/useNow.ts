import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';
import { toCalendarDate, type CalendarDate } from './calendarDate';

/** Returns `selectValue(now)`, evaluated on each render, each full minute and each resume. */
const useClockValue = <Value>(selectValue: (now: number) => Value): Value => {
  const { appLifecycle, clock } = useServices();

  const subscribe = useCallback(
    (notifyChange: () => void) => {
      let cancelTimer: (() => void) | undefined;
      const handleTick = () => {
        cancelTimer?.();
        if (appLifecycle.isForeground()) {
          const nextMinute = addMinutes(startOfMinute(clock.getNow()), 1);
          cancelTimer = clock.setTimer(nextMinute.getTime(), handleTick);
        }
        notifyChange();
      };
      handleTick();
      const unsubscribeFromLifecycle = appLifecycle.onChange(handleTick);
      return () => {
        cancelTimer?.();
        unsubscribeFromLifecycle();
      };
    },
    [appLifecycle, clock],
  );

  return useSyncExternalStore(subscribe, () => selectValue(clock.getNow()));
};

/** Returns the start of the current minute and re-renders the component when it changes. */
export const useNow = (): number => useClockValue(now => startOfMinute(now).getTime());

/** Returns the current date and re-renders the component when it changes. */
export const useToday = (): CalendarDate => useClockValue(toCalendarDate);
