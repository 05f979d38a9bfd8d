export type NotificationAction = 'take' | 'skip' | 'snooze';

/** Selects the action buttons: those for one dose, those for several doses, or none. */
export type NotificationCategory = 'singleDose' | 'doseGroup' | 'message';

export type NotificationPayload = {
  category: NotificationCategory;
  /** Plain text. */
  title: string;
  /** Plain text. */
  body: string;
  /** The doses that the notification lists. An action applies to exactly these. */
  doseIds: string[];
};

export type DisplayedNotification = {
  id: string;
  payload: NotificationPayload;
};

export type ScheduledNotification = DisplayedNotification & {
  /** The delivery instant in epoch milliseconds. */
  at: number;
};

export type NotificationEvent = DisplayedNotification & {
  /** `press` is a tap on the notification's body. iOS reports `deliver` only in the foreground. */
  type: NotificationAction | 'press' | 'deliver';
};

export type NotifierStatus = {
  isPermissionGranted: boolean;
  isChannelBlocked: boolean;
  /** Null on iOS, which has no such setting. */
  areExactAlarmsAllowed: boolean | null;
  /** Null on iOS, which has no such setting. */
  isBatteryOptimized: boolean | null;
};

export type NotifierResult = 'accepted' | 'denied';

export type Notifier = {
  /**
   * Schedules a notification for the instant `at`, replacing a scheduled one with the same `id`.
   * Displays it immediately when `at` has passed.
   */
  schedule: (id: string, at: number, payload: NotificationPayload) => Promise<NotifierResult>;
  /** Displays a notification with sound, replacing a scheduled or displayed one with the same `id`. */
  display: (id: string, payload: NotificationPayload) => Promise<NotifierResult>;
  /** Replaces the content of the displayed notification `id` without sound. */
  updateDisplayed: (id: string, payload: NotificationPayload) => Promise<void>;
  /** Removes a scheduled or displayed notification. An unknown `id` is ignored. */
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  listScheduled: () => Promise<ScheduledNotification[]>;
  listDisplayed: () => Promise<DisplayedNotification[]>;
  getStatus: () => Promise<NotifierStatus>;
  /**
   * Registers the one handler of foreground and background events. A background task stays alive
   * until the promise that `handler` returns has settled.
   */
  onAction: (handler: (event: NotificationEvent) => Promise<void>) => void;
};
