import { useCallback, useMemo, useState } from 'react';

import { useNotificationPress } from '../../features/reminders/reminderHooks';
import type { NotificationSubject } from '../../features/reminders/reminderStore';
import { addCalendarDays, isDateAllowed, type CalendarDate } from '../../shared/time/calendarDate';
import { useToday } from '../../shared/time/useNow';
import type { DayView } from './buildDayItems';
import type { Section } from './dayItems';
import { useVisibilityChange } from './useVisibilityChange';

export type DayShortcut = 'asNeeded' | 'missedYesterday';

/** What the list scrolls to. */
export type DaySubject = NotificationSubject | { kind: DayShortcut };

type NavigationState = Pick<DayView, 'isExpandedBySection'> & {
  /** Null follows today across midnight. */
  otherDate: CalendarDate | null;
  subject: DaySubject | null;
};

const INITIAL_STATE: NavigationState = { otherDate: null, subject: null, isExpandedBySection: {} };

export type DayNavigation = ReturnType<typeof useDayNavigation>;

/**
 * Holds the selected date and the expanded sections. Both reset when the user leaves the screen or
 * taps a notification, so that another day's doses are never mistaken for today's.
 */
export const useDayNavigation = () => {
  const today = useToday();
  const [state, setState] = useState(INITIAL_STATE);

  useVisibilityChange(isVisible => {
    if (!isVisible) {
      setState(INITIAL_STATE);
    }
  });

  useNotificationPress(subject =>
    setState({
      otherDate: null,
      subject,
      isExpandedBySection: { logged: subject.kind === 'intakeTime' },
    }),
  );

  const selectDate = useCallback(
    (date: CalendarDate) => {
      if (isDateAllowed(date)) {
        setState({ ...INITIAL_STATE, otherDate: date === today ? null : date });
      }
    },
    [today],
  );

  const openShortcut = useCallback(
    (kind: DayShortcut) => {
      const otherDate = kind === 'missedYesterday' ? addCalendarDays(today, -1) : null;
      setState({ ...INITIAL_STATE, otherDate, subject: { kind } });
    },
    [today],
  );

  const setSectionExpanded = useCallback(
    (section: Section, isExpanded: boolean) =>
      setState(current => ({
        ...current,
        isExpandedBySection: { ...current.isExpandedBySection, [section]: isExpanded },
      })),
    [],
  );

  return useMemo(
    () => ({
      ...state,
      date: state.otherDate ?? today,

      selectDate,
      openShortcut,
      setSectionExpanded,
    }),
    [state, today, selectDate, openShortcut, setSectionExpanded],
  );
};
