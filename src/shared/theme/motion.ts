import { Easing, FadeIn, FadeOut } from 'react-native-reanimated';

import { durations } from './tokens';

// Reanimated skips these animations while the system's reduced motion setting is on.

export const fadeIn = FadeIn.duration(durations.fade);

export const fadeOut = FadeOut.duration(durations.fade);

export const selectionTiming = { duration: durations.selection, easing: Easing.out(Easing.cubic) };
