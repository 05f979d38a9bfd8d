import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../shared/services/ServicesContext';
import type { CalendarDate } from '../../shared/time/calendarDate';
import { useToday } from '../../shared/time/useNow';
import { useNotificationPress } from '../../features/reminders/reminderHooks';

/**
 * Returns the date that the list shows. It goes back to today when the user leaves the app or
 * taps a notification, so that another day's doses are never mistaken for today's.
 */
export const useSelectedDate = () => {
  const { appLifecycle } = useServices();
  const today = useToday();
  const [otherDate, setOtherDate] = useState<CalendarDate | null>(null);

  useEffect(() => appLifecycle.onChange(() => setOtherDate(null)), [appLifecycle]);
  useNotificationPress(() => setOtherDate(null));

  const selectDate = useCallback(
    (date: CalendarDate) => setOtherDate(date === today ? null : date),
    [today],
  );
  return [otherDate ?? today, selectDate] as const;
};
