import type { SystemSettingsPage } from '../../shared/services/permissions';
import type { Services } from '../../shared/services/services';
import { useCommand } from '../../shared/services/useCommand';

const openReminderSettings = async (
  { notifier, permissions }: Services,
  page: SystemSettingsPage,
): Promise<void> => {
  // iOS has no notification page for an app until that app has requested the permission.
  const needsPermission =
    page === 'notifications' && !(await notifier.getStatus()).isPermissionGranted;
  if (needsPermission && (await permissions.requestNotifications())) {
    return;
  }
  await permissions.openSystemSettings(page);
};

/**
 * Returns a function that opens a system page. A missing notification permission is requested
 * first; when it is granted, no page opens and the sync after the command schedules the reminders.
 */
export const useReminderSettingsLink = (): ((page: SystemSettingsPage) => void) =>
  useCommand(openReminderSettings).mutate;
