import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Tone } from '../../theme/tones';
import type { IconComponent } from './types';

export const TONE_ICONS: Record<Tone, IconComponent> = {
  primary: Info,
  secondary: Info,
  tertiary: Info,
  neutral: Info,
  error: TriangleAlert,
  warning: CircleAlert,
  success: CircleCheck,
};
