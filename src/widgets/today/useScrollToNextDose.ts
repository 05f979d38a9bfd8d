import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';

import { useReminderStore } from '../../features/reminders/reminderHooks';
import type { DayItem } from './buildDayItems';
import { useNotificationPress } from '../../features/reminders/reminderHooks';

/** The item is placed this far down the list's viewport, from 0 at the top to 1 at the bottom. */
const VIEW_POSITION = 0.25;

const containsDose = (item: DayItem, doseId: string | undefined): boolean =>
  item.kind === 'takeAll' ? item.doses.some(dose => dose.id === doseId) : item.key === doseId;

/**
 * Scrolls to the dose `nextDoseId` when a notification is tapped, since by evening it is far
 * below the logged ones. `scrollToNextDose` is undefined when `items` do not contain that dose.
 */
export const useScrollToNextDose = (items: DayItem[], nextDoseId: string | undefined) => {
  const reminderStore = useReminderStore();
  const listRef = useRef<FlashListRef<DayItem>>(null);
  const index = items.findIndex(item => containsDose(item, nextDoseId));

  const scrollToNextDose = () => {
    if (index >= 0) {
      void listRef.current?.scrollToIndex({ index, viewPosition: VIEW_POSITION, animated: true });
    }
  };

  useNotificationPress(scrollToNextDose);

  /** Covers the tap that launched the app, which comes before the list exists. */
  const handleListLoad = () => {
    if (reminderStore.getState().notificationPressCount > 0) {
      scrollToNextDose();
    }
  };

  return { listRef, handleListLoad, scrollToNextDose: index >= 0 ? scrollToNextDose : undefined };
};
