import { Platform } from 'react-native';

import { consoleLogger } from '../shared/services/logger';
import type { Services } from '../shared/services/services';
import { AndroidDateTimePicker } from './components/AndroidDateTimePicker';
import { IosDateTimePicker } from './components/IosDateTimePicker';
import { NativeLinearGradient } from './components/NativeLinearGradient';
import { NativePulseCamera } from './components/NativePulseCamera';
import { createNativeAppLifecycle } from './createNativeAppLifecycle';
import { createNativeClock } from './createNativeClock';
import { createNativeDatabase } from './createNativeDatabase';
import { createNativeLabelLookup } from './createNativeLabelLookup';
import { nativeAppearance } from './nativeAppearance';
import { nativeDeviceLocale } from './nativeDeviceLocale';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeFlagStorage } from './nativeFlagStorage';
import { nativePermissions } from './nativePermissions';
import { createNativeNotifier } from './notifier/createNativeNotifier';

/** Creates the phone's services. Call it once per JavaScript runtime. */
export const createNativeServices = (): Services => {
  const clock = createNativeClock();
  return {
    appearance: nativeAppearance,
    appLifecycle: createNativeAppLifecycle(),
    clock,
    components: {
      DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
      LinearGradient: NativeLinearGradient,
      PulseCamera: NativePulseCamera,
    },
    database: createNativeDatabase(),
    deviceLocale: nativeDeviceLocale,
    fileSystem: nativeFileSystem,
    flagStorage: nativeFlagStorage,
    labelLookup: createNativeLabelLookup(),
    logger: consoleLogger,
    notifier: createNativeNotifier(clock, consoleLogger),
    permissions: nativePermissions,
  };
};
