import { useEffect, useEffectEvent } from 'react';

import { subscribeToPresses } from '../../features/reminders/reminderStore';
import { useReminderStore } from '../../features/reminders/useReminderStore';

/** Calls `onPress` each time that the user taps a notification. */
export const useNotificationPress = (onPress: () => void): void => {
  const reminderStore = useReminderStore();
  const handlePress = useEffectEvent(onPress);
  useEffect(() => subscribeToPresses(reminderStore, () => handlePress()), [reminderStore]);
};
