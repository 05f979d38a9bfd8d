import { startOfMinute } from 'date-fns/startOfMinute';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Dose } from '../../features/doses/dose';
import type { Tone } from '../../shared/theme/tones';
import type { IconComponent } from '../../shared/ui/primitives/types';

export const DOSE_STATUS_STYLES = {
  upcoming: { tone: 'primary', icon: Clock },
  due: { tone: 'primary', icon: BellRing },
  snoozed: { tone: 'primary', icon: AlarmClock },
  optional: { tone: 'neutral', icon: CircleDashed },
  taken: { tone: 'success', icon: CircleCheck },
  flagged: { tone: 'error', icon: TriangleAlert },
  skipped: { tone: 'neutral', icon: CircleSlash },
  missed: { tone: 'error', icon: CircleAlert },
} satisfies Record<string, { tone: Tone; icon: IconComponent }>;

type DoseStatus = keyof typeof DOSE_STATUS_STYLES;

/** Returns the status that a screen shows for `dose`. `now` is the start of the current minute. */
export const getDoseStatus = (dose: Dose & { dueAt?: number }, now: number): DoseStatus => {
  if (dose.state !== 'pending' && dose.state !== 'unknown') {
    return dose.overdoseFlag ? 'flagged' : dose.state;
  }
  if (dose.isOptional || dose.scheduledAt === null) {
    return 'optional';
  }
  if (dose.scheduledAt > now) {
    return 'upcoming';
  }
  return startOfMinute(dose.dueAt ?? dose.scheduledAt).getTime() > now ? 'snoozed' : 'due';
};
