import type { Database } from '../database/schema';
import type { Appearance } from './appearance';
import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { DeviceLocale } from './deviceLocale';
import type { FileSystem } from './fileSystem';
import type { FlagStorage } from './flagStorage';
import type { LabelLookup } from './labelLookup';
import type { Logger } from './logger';
import type { NativeComponents } from './nativeComponents';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';

/** Everything that the app needs from the device. The entry point provides the implementations. */
export type Services = {
  appearance: Appearance;
  appLifecycle: AppLifecycle;
  clock: Clock;
  components: NativeComponents;
  database: Database;
  deviceLocale: DeviceLocale;
  fileSystem: FileSystem;
  flagStorage: FlagStorage;
  labelLookup: LabelLookup;
  logger: Logger;
  notifier: Notifier;
  permissions: Permissions;
};

/** The services that most commands and queries need. */
export type DataServices = Pick<Services, 'clock' | 'database'>;
