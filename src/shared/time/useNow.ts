import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';
import { toCalendarDate, type CalendarDate } from './calendarDate';
import { truncateToMinute } from './wallTime';

/** Returns `selectValue(now)`, evaluated on each render, each full minute and each resume. */
const useClockValue = <Value>(selectValue: (now: number) => Value): Value => {
  const { appLifecycle, clock } = useServices();

  const subscribe = useCallback(
    (notifyChange: () => void) => {
      let cancelTimer: (() => void) | undefined;
      const handleTick = () => {
        cancelTimer?.();
        if (appLifecycle.isForeground()) {
          const nextMinute = truncateToMinute(clock.getNow()) + millisecondsInMinute;
          cancelTimer = clock.setTimer(nextMinute, handleTick);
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
export const useNow = (): number => useClockValue(truncateToMinute);

/** Returns the current date and re-renders the component when it changes. */
export const useToday = (): CalendarDate => useClockValue(toCalendarDate);
