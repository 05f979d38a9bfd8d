import { useEffect, useState } from 'react';

import { subscribeToPresses } from '../../features/reminders/reminderStore';
import { useReminderStore } from '../../features/reminders/useReminderStore';
import { useServices } from '../../shared/services/ServicesContext';
import type { CalendarDate } from '../../shared/time/calendarDate';
import { useToday } from '../../shared/time/useNow';

/**
 * Returns the date that the list shows. It goes back to today when the user leaves the app or
 * taps a notification, so that another day's doses are never mistaken for today's.
 */
export const useSelectedDate = () => {
  const { appLifecycle } = useServices();
  const reminderStore = useReminderStore();
  const today = useToday();
  const [otherDate, setOtherDate] = useState<CalendarDate | null>(null);

  useEffect(() => appLifecycle.onChange(() => setOtherDate(null)), [appLifecycle]);
  useEffect(() => subscribeToPresses(reminderStore, () => setOtherDate(null)), [reminderStore]);

  const selectDate = (date: CalendarDate) => setOtherDate(date === today ? null : date);
  return [otherDate ?? today, selectDate] as const;
};
