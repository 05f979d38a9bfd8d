import { useSyncExternalStore } from 'react';

import { createEmitter } from '../test/fakes/createEmitter';
import type { FakePlatform } from '../test/fakes/fakeNotifier';
import { browserLocaleSettings } from './services/browserLocale';
import { readStoredValue, writeStoredValue } from './services/browserStorage';

export type LookupMode = 'normal' | 'delay' | 'fail' | 'refuse';

const STORAGE_KEY = 'previewSettings';

const DEFAULT_SETTINGS = {
  platform: 'android' as FakePlatform,
  clockOffsetMs: 0,
  uses24HourClock: browserLocaleSettings.uses24HourClock,
  /** The system's text size, which applies from the next launch. */
  fontScale: 1,
  lookupMode: 'normal' as LookupMode,
  isCameraGranted: true,
  hasTorch: true,
  isFingerPresent: true,
  isPulseUneven: false,
  bpm: 72,
  noiseLevel: 0.1,
  /** Seconds of camera samples per second of real time. */
  cameraSpeed: 1,
};

/** The state of the simulated device that the toolbar controls. */
export type PreviewSettings = typeof DEFAULT_SETTINGS;

const changes = createEmitter();
let settings = { ...DEFAULT_SETTINGS, ...readStoredValue<Partial<PreviewSettings>>(STORAGE_KEY) };

export const getSettings = (): PreviewSettings => settings;

export const updateSettings = (values: Partial<PreviewSettings>): void => {
  settings = { ...settings, ...values };
  writeStoredValue(STORAGE_KEY, settings);
  changes.emit();
};

export const useSettings = (): PreviewSettings =>
  useSyncExternalStore(changes.subscribe, getSettings);
