import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

/** A notification is removed this long after it last sounded, before the next day's arrives. */
export const NOTIFICATION_LIFETIME_MS = hoursToMilliseconds(12);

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
  /** Selects a looping sound at alarm volume on Android, and a long sound on iOS. */
  isAlarm?: boolean;
};

export type LocalNotification = {
  id: string;
  /** The instant at which the notification is to be delivered, or was. */
  at: number;
  payload: NotificationPayload;
};

export type NotificationEvent = Omit<LocalNotification, 'at'> & {
  /**
   * `press` is a tap on the notification's body. `deliver` reports a scheduled notification, on iOS
   * only in the foreground. `display` reports the app's own `display` or `displaySilently` call.
   */
  type: NotificationAction | 'press' | 'deliver' | 'display';
};

/** A change that Android reports also to a closed app. iOS reports none. */
export type SystemEvent =
  'boot' | 'clockChange' | 'timeZoneChange' | 'appUpdate' | 'blockStateChange';

export type NotifierStatus = {
  isPermissionGranted: boolean;
  isChannelBlocked: boolean;
  /** True when reminders are delivered without a sound, or neither as a banner nor when locked. */
  isMuted: boolean;
  /** True when Android's alarm channel is blocked or has no sound. */
  isAlarmMuted: boolean;
  /** True on Android, where `listScheduled` also lists alarms that the system has deleted. */
  canLoseAlarms: boolean;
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
  /** Displays or replaces a notification without a sound or a banner. It is listed with `at`. */
  displaySilently: (
    id: string,
    at: number,
    payload: NotificationPayload,
  ) => Promise<NotifierResult>;
  /** Removes a scheduled or displayed notification. An unknown `id` is ignored. */
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  listScheduled: () => Promise<LocalNotification[]>;
  listDisplayed: () => Promise<LocalNotification[]>;
  getStatus: () => Promise<NotifierStatus>;
  /**
   * Registers the one handler of foreground and background events. A background task stays alive
   * until the promise that `handler` returns has settled.
   */
  onAction: (handler: (event: NotificationEvent) => Promise<void>) => void;
  /** Registers the one handler of system events. It runs as a background task, like `onAction`. */
  onSystemEvent: (handler: (event: SystemEvent) => Promise<void>) => void;
};
