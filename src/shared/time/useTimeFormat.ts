import { useSyncExternalStore } from 'react';

import { useServices } from '../services/ServicesContext';
import { formatRelativeDateTime, formatTime } from './formatDateTime';
import { useToday } from './useNow';

/** Returns formatters that follow the device's 12/24-hour setting and the current date. */
export const useTimeFormat = () => {
  const { appLifecycle, deviceLocale } = useServices();
  const uses24HourClock = useSyncExternalStore(appLifecycle.onChange, deviceLocale.uses24HourClock);
  const today = useToday();
  return {
    uses24HourClock,
    formatTime: (instant: number) => formatTime(instant, uses24HourClock),
    formatDateTime: (instant: number) => formatRelativeDateTime(instant, today, uses24HourClock),
  };
};
