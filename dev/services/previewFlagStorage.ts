import type { FlagName, FlagStorage } from '../../src/shared/services/flagStorage';
import { readStoredValue, writeStoredValue } from './browserStorage';

const STORAGE_KEY = 'flags';

const readFlags = () => readStoredValue<Partial<Record<FlagName, string>>>(STORAGE_KEY);

export const previewFlagStorage: FlagStorage = {
  getFlag: async name => readFlags()?.[name] ?? null,
  setFlag: async (name, value) => writeStoredValue(STORAGE_KEY, { ...readFlags(), [name]: value }),
  clearFlags: async () => writeStoredValue(STORAGE_KEY, {}),
};
