import NetInfo from '@react-native-community/netinfo';

import { createDailyMedLookup } from '../features/labelLookup/createDailyMedLookup';
import type { LabelLookup } from '../shared/services/labelLookup';

export const createNativeLabelLookup = (): LabelLookup => {
  // By default NetInfo polls a Google server after its first use.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return createDailyMedLookup({
    isConnected: async () => (await NetInfo.fetch()).isConnected === true,
  });
};
