import type { Permissions, SystemSettingsPage } from '../../src/shared/services/permissions';
import type { FakeNotifier } from './fakeNotifier';

type FakePermissions = Permissions & {
  openedPages: SystemSettingsPage[];
  setCameraGranted: (isGranted: boolean) => void;
};

/** A request resolves to the current state. `notifier` holds the notification permission. */
export const createFakePermissions = (notifier: FakeNotifier): FakePermissions => {
  const openedPages: SystemSettingsPage[] = [];
  let isCameraGranted = true;
  return {
    requestCamera: async () => isCameraGranted,
    requestNotifications: async () => notifier.getSnapshot().status.isPermissionGranted,
    isCameraGranted: async () => isCameraGranted,
    openSystemSettings: async page => {
      openedPages.push(page);
    },
    openedPages,
    setCameraGranted: isGranted => {
      isCameraGranted = isGranted;
    },
  };
};
