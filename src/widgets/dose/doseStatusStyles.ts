import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { DoseStatus } from '../../features/doses/doseStatus';
import type { Tone } from '../../shared/theme/tones';
import type { IconComponent } from '../../shared/ui/primitives/types';

export const DOSE_STATUS_STYLES: Record<DoseStatus, { tone: Tone; icon: IconComponent }> = {
  upcoming: { tone: 'primary', icon: Clock },
  due: { tone: 'primary', icon: BellRing },
  snoozed: { tone: 'primary', icon: AlarmClock },
  waiting: { tone: 'warning', icon: Hourglass },
  insideGap: { tone: 'warning', icon: BellOff },
  optional: { tone: 'neutral', icon: CircleDashed },
  taken: { tone: 'success', icon: CircleCheck },
  flagged: { tone: 'error', icon: TriangleAlert },
  skipped: { tone: 'neutral', icon: CircleSlash },
  missed: { tone: 'error', icon: CircleAlert },
};
