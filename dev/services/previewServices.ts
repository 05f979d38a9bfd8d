import { delay } from 'es-toolkit';

import { createDatabase } from '../../src/shared/database/createDatabase';
import type { Clock } from '../../src/shared/services/clock';
import { consoleLogger } from '../../src/shared/services/logger';
import type { SystemSettingsPage } from '../../src/shared/services/permissions';
import { createEmitter } from '../../test/fakes/createEmitter';
import { createFakeAppLifecycle, type FakeAppLifecycle } from '../../test/fakes/fakeAppLifecycle';
import {
  createFakeNotifier,
  type FakeNotifier,
  type NotifierSnapshot,
} from '../../test/fakes/fakeNotifier';
import { DateTimePicker } from '../components/DateTimePicker';
import { LinearGradient } from '../components/LinearGradient';
import { PulseCamera } from '../components/PulseCamera';
import { getSettings } from '../previewSettings';
import { browserLocaleSettings } from './browserLocale';
import { readStoredValue, writeStoredValue } from './browserStorage';
import { previewAppearance } from './previewAppearance';
import { createPreviewClock } from './previewClock';
import { openPreviewConnection } from './previewDatabase';
import { previewFileSystem } from './previewFileSystem';
import { previewFlagStorage } from './previewFlagStorage';
import { previewLabelLookup } from './previewLabelLookup';

export type PreviewServices = ReturnType<typeof createPreviewServices>;

const NOTIFIER_STORAGE_KEY = 'notifier';
const NATIVE_CALL_DURATION_MS = 10;

const createPreviewNotifier = (clock: Clock, appLifecycle: FakeAppLifecycle) => {
  const { platform } = getSettings();
  const notifier = createFakeNotifier({ appLifecycle, clock, platform });
  const snapshot = readStoredValue<NotifierSnapshot & { platform: string }>(NOTIFIER_STORAGE_KEY);
  if (snapshot?.platform === platform) {
    notifier.restoreSnapshot(snapshot);
  }
  notifier.subscribe(() =>
    writeStoredValue(NOTIFIER_STORAGE_KEY, { ...notifier.getSnapshot(), platform }),
  );
  return {
    ...notifier,
    // Each sync starts with this call. As on a phone, it returns in a later task.
    listScheduled: () => delay(NATIVE_CALL_DURATION_MS).then(notifier.listScheduled),
  };
};

const createPreviewPermissions = (notifier: FakeNotifier) => {
  const openedPages = createEmitter<SystemSettingsPage>();
  const isCameraGranted = async () => getSettings().isCameraGranted;
  return {
    isCameraGranted,
    requestCamera: isCameraGranted,
    requestNotifications: async () => (await notifier.getStatus()).isPermissionGranted,
    openSystemSettings: async (page: SystemSettingsPage) => openedPages.emit(page),
    onOpenSystemSettings: openedPages.subscribe,
  };
};

export const createPreviewServices = () => {
  const clock = createPreviewClock();
  const appLifecycle = createFakeAppLifecycle();
  const notifier = createPreviewNotifier(clock, appLifecycle);
  return {
    appearance: previewAppearance,
    appLifecycle,
    clock,
    components: { DateTimePicker, LinearGradient, PulseCamera },
    database: createDatabase(openPreviewConnection),
    deviceLocale: {
      getSettings: () => ({
        ...browserLocaleSettings,
        uses24HourClock: getSettings().uses24HourClock,
      }),
    },
    fileSystem: previewFileSystem,
    flagStorage: previewFlagStorage,
    labelLookup: previewLabelLookup,
    logger: consoleLogger,
    notifier,
    permissions: createPreviewPermissions(notifier),
  };
};
