import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** The mean of each colour channel of one camera frame, from 0 to 255. */
export type FrameSample = {
  timestampMs: number;
  red: number;
  green: number;
  blue: number;
};

/** The camera and the torch run, and the screen stays awake, while this view is mounted. */
export type PulseCameraProps = {
  /** Locks exposure, focus and white balance where the device supports it. */
  isExposureLocked: boolean;
  onStart: (capabilities: { hasTorch: boolean }) => void;
  onSample: (sample: FrameSample) => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
};

/** The picker is open while it is mounted. It calls `onConfirm` or `onDismiss` once. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
};

export type LinearGradientProps = {
  colors: string[];
  start: { x: number; y: number };
  end: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
};

export type NativeComponents = {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  LinearGradient: ComponentType<LinearGradientProps>;
  PulseCamera: ComponentType<PulseCameraProps>;
};
