import { createContext, use } from 'react';

import type { ReminderStore } from './reminderStore';

export const ReminderStoreContext = createContext<ReminderStore | null>(null);

export const useReminderStore = (): ReminderStore => {
  const store = use(ReminderStoreContext);
  if (store === null) {
    throw new Error('useReminderStore requires a ReminderStoreContext provider');
  }
  return store;
};
