import type { FlagName, FlagStorage } from '../../src/shared/services/flagStorage';

export const createFakeFlagStorage = (): FlagStorage => {
  const flags = new Map<FlagName, string>();
  return {
    getFlag: async name => flags.get(name) ?? null,
    setFlag: async (name, value) => {
      flags.set(name, value);
    },
    clearFlags: async () => flags.clear(),
  };
};
