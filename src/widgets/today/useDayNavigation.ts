import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useNotificationPress } from '../../features/reminders/reminderHooks';
import type { NotificationSubject } from '../../features/reminders/reminderStore';
import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { useServices } from '../../shared/services/ServicesContext';
import { useIsForeground } from '../../shared/services/useIsForeground';
import { MAX_DATE, MIN_DATE, type CalendarDate } from '../../shared/time/calendarDate';
import { useToday } from '../../shared/time/useNow';
import type { DayView } from './buildDayItems';
import type { Section } from './dayItems';

/** What the list scrolls to. */
export type DaySubject = NotificationSubject | { kind: 'asNeeded' };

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
  const { appLifecycle } = useServices();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const [state, setState] = useState(INITIAL_STATE);
  const [visitCount, setVisitCount] = useState(0);
  /** Differs for each visit to the screen, and is null between two. */
  const visitId = isVisible ? visitCount : null;

  useEffect(() => {
    const handleLeave = () => {
      setState(INITIAL_STATE);
      setVisitCount(count => count + 1);
    };
    const unsubscribeFromBlur = navigation.addListener('blur', handleLeave);
    const unsubscribeFromLifecycle = appLifecycle.onChange(() => {
      if (!appLifecycle.isForeground()) {
        handleLeave();
      }
    });
    return () => {
      unsubscribeFromBlur();
      unsubscribeFromLifecycle();
    };
  }, [appLifecycle, navigation]);

  useNotificationPress(subject =>
    setState({
      otherDate: null,
      subject,
      isExpandedBySection: { logged: subject.kind === 'intakeTime' },
    }),
  );

  const selectDate = useCallback(
    (date: CalendarDate) => {
      if (date >= MIN_DATE && date <= MAX_DATE) {
        setState({ ...INITIAL_STATE, otherDate: date === today ? null : date });
      }
    },
    [today],
  );

  const showAsNeeded = useCallback(
    () => setState({ ...INITIAL_STATE, subject: { kind: 'asNeeded' } }),
    [],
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
      visitId,
      selectDate,
      showAsNeeded,
      setSectionExpanded,
    }),
    [state, today, visitId, selectDate, showAsNeeded, setSectionExpanded],
  );
};
