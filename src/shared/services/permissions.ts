export type SystemSettingsPage =
  | 'app'
  | 'notifications'
  | 'reminderChannel'
  | 'reminderSound'
  | 'alarmChannel'
  | 'exactAlarms'
  | 'batteryOptimization';

export type Permissions = {
  /** Shows the system prompt when the system allows it. Resolves to true when granted. */
  requestCamera: () => Promise<boolean>;
  /** Shows the system prompt when the system allows it. Resolves to true when granted. */
  requestNotifications: () => Promise<boolean>;
  isCameraGranted: () => Promise<boolean>;
  openSystemSettings: (page: SystemSettingsPage) => Promise<void>;
};
