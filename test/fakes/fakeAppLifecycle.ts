import type { AppLifecycle } from '../../src/shared/services/appLifecycle';
import { createEmitter } from './createEmitter';

export type FakeAppLifecycle = AppLifecycle & {
  setForeground: (isForeground: boolean) => void;
};

export const createFakeAppLifecycle = (): FakeAppLifecycle => {
  const changes = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onChange: changes.subscribe,
    setForeground: value => {
      if (value !== isForeground) {
        isForeground = value;
        changes.emit(value);
      }
    },
  };
};
