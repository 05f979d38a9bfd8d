// iOS excludes the default storage from iCloud backups, like the database, so a restored phone
// never has the flags without the data.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FlagStorage } from '../shared/services/flagStorage';

export const nativeFlagStorage: FlagStorage = {
  getFlag: name => AsyncStorage.getItem(name),
  setFlag: (name, value) => AsyncStorage.setItem(name, value),
  clearFlags: () => AsyncStorage.clear(),
};
