import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeFlagStorage } from './nativeFlagStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(async () => 'dark'),
  setItem: jest.fn(),
  clear: jest.fn(),
}));

describe('nativeFlagStorage', () => {
  it('reads a flag by its name', async () => {
    expect(await nativeFlagStorage.getFlag('theme')).toBe('dark');
    expect(AsyncStorage.getItem).toHaveBeenCalledWith('theme');
  });

  it('writes a flag under its name', async () => {
    await nativeFlagStorage.setFlag('theme', 'light');

    expect(AsyncStorage.setItem).toHaveBeenCalledWith('theme', 'light');
  });

  it('clears every flag', async () => {
    await nativeFlagStorage.clearFlags();

    expect(AsyncStorage.clear).toHaveBeenCalledTimes(1);
  });
});
