import { createStore, type StoreApi } from 'zustand/vanilla';

export type ReminderState = {
  /** Doses from notification actions that wait for an answer in the app, oldest first. */
  doseIdsToReview: string[];
  hasSyncFailed: boolean;
  /** Increases each time that a notification is used to open the app. */
  notificationPressCount: number;
};

/** Passes state from the notification handler and the sync, which run outside React, to screens. */
export type ReminderStore = StoreApi<ReminderState>;

export const createReminderStore = (): ReminderStore =>
  createStore<ReminderState>(() => ({
    doseIdsToReview: [],
    hasSyncFailed: false,
    notificationPressCount: 0,
  }));
