import type { ColorName } from './palette';

export type Tone =
  'primary' | 'secondary' | 'tertiary' | 'error' | 'warning' | 'success' | 'neutral';

type ToneColorNames = {
  /** Text and icons on a surface or on `container`; also the tone's solid fill. */
  foreground: ColorName;
  container: ColorName;
  /** Text and icons on the solid fill. */
  onSolid: ColorName;
};

export const tones: Record<Tone, ToneColorNames> = {
  primary: { foreground: 'primary', container: 'primaryContainer', onSolid: 'onPrimary' },
  secondary: { foreground: 'secondary', container: 'secondaryContainer', onSolid: 'onSecondary' },
  tertiary: { foreground: 'tertiary', container: 'tertiaryContainer', onSolid: 'onTertiary' },
  error: { foreground: 'error', container: 'errorContainer', onSolid: 'onError' },
  warning: { foreground: 'warning', container: 'warningContainer', onSolid: 'onWarning' },
  success: { foreground: 'success', container: 'successContainer', onSolid: 'onSuccess' },
  neutral: {
    foreground: 'onSurfaceVariant',
    container: 'surfaceContainerHighest',
    onSolid: 'surfaceContainerLow',
  },
};
