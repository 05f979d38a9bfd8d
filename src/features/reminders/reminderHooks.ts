import { useQuery } from '@tanstack/react-query';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';

import { DEFERRED_QUERY_META } from '../../shared/services/deferredQuery';
import type { SystemSettingsPage } from '../../shared/services/permissions';
import { useServices } from '../../shared/services/ServicesContext';
import { useCommand } from '../../shared/services/useCommand';
import { useIsForeground } from '../../shared/services/useIsForeground';
import { getReminderStatus, openReminderSettings } from './reminderStatus';
import type { NotificationResult, NotificationSubject, ReminderStore } from './reminderStore';

/** Long enough for a cold start. The screens ignore an older tap. */
const MAX_TAP_AGE_MS = secondsToMilliseconds(30);

export const ReminderStoreContext = createContext<ReminderStore | null>(null);

export const useReminderStore = (): ReminderStore => {
  const store = use(ReminderStoreContext);
  if (store === null) {
    throw new Error('useReminderStore requires a ReminderStoreContext provider');
  }
  return store;
};

export const useReminderStatus = () => {
  const services = useServices();
  return useQuery({
    queryKey: ['reminderStatus'],
    queryFn: () => getReminderStatus(services),
    meta: DEFERRED_QUERY_META,
  });
};

/** When the permission is granted, the sync after this command schedules the reminders. */
export const useReminderSettingsLink = (): ((page: SystemSettingsPage) => void) =>
  useCommand(openReminderSettings).mutate;

/** Calls `onTap` once for each new `tap`, when the component is mounted and in the foreground. */
const useRecentTap = <Tap extends { at: number }>(
  tap: Tap | null,
  onTap: (tap: Tap) => void,
): void => {
  const { clock } = useServices();
  const isForeground = useIsForeground();
  const handledTapRef = useRef<Tap>(null);
  const handleTap = useEffectEvent(onTap);

  useEffect(() => {
    if (tap && isForeground && tap !== handledTapRef.current) {
      handledTapRef.current = tap;
      if (Math.abs(clock.getNow() - tap.at) <= MAX_TAP_AGE_MS) {
        handleTap(tap);
      }
    }
  }, [clock, isForeground, tap]);
};

/** Calls `onPress` for each tap on a notification, including the one that launched the app. */
export const useNotificationPress = (onPress: (subject: NotificationSubject) => void): void => {
  const lastPress = useStore(useReminderStore(), state => state.lastPress);
  useRecentTap(lastPress, ({ subject }) => onPress(subject));
};

/** Calls `onResult` when a notification's button has changed doses and the app is open. */
export const useNotificationResult = (onResult: (result: NotificationResult) => void): void => {
  const lastResult = useStore(useReminderStore(), state => state.lastResult);
  useRecentTap(lastResult, onResult);
};
