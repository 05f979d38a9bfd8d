import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { describeComingChange } from '../../../features/medications/describeDosage';
import { describePause } from '../../../features/medications/describePause';
import { findCurrentPause } from '../../../features/medications/pause';
import { useToday } from '../../../shared/time/useNow';
import { MenuRow } from '../../../shared/ui/lists/MenuRow';
import { usePauseCommands } from '../usePauseCommands';
import type { MenuRowsProps } from './menuStep';
import { useFollowLocalTime } from './useFollowLocalTime';

type ScheduleMenuRowsProps = MenuRowsProps & { onChangeDose: () => void };

/** The rows of the menu that change when the doses of an active medication are. */
export const ScheduleMenuRows = ({
  medication,
  onChangeDose,
  onOpenStep,
  onClose,
}: ScheduleMenuRowsProps) => {
  const { t } = useTranslation('medications');
  const today = useToday();
  const { endPause } = usePauseCommands(medication, onClose);
  const followLocalTime = useFollowLocalTime(medication, onClose);
  const currentPause = findCurrentPause(medication.pauses, today);
  const comingChangeText = describeComingChange(medication, today);

  return (
    <>
      {currentPause ? (
        <MenuRow
          icon={CirclePlay}
          label={t('actions.resume')}
          onPress={() => endPause(currentPause.id)}
        />
      ) : (
        <MenuRow
          icon={CirclePause}
          label={t('actions.pause')}
          onPress={() => onOpenStep({ kind: 'pause' })}
        />
      )}
      {medication.pauses.map(pause => (
        <MenuRow
          key={pause.id}
          icon={CalendarRange}
          label={t(pause === currentPause ? 'actions.editPause' : 'actions.editOrCancelPause')}
          detail={describePause(pause, today)}
          onPress={() => onOpenStep({ kind: 'pause', pauseId: pause.id })}
        />
      ))}
      <MenuRow icon={CalendarClock} label={t('actions.changeDose')} onPress={onChangeDose} />
      {comingChangeText !== null && (
        <MenuRow
          icon={CalendarX}
          label={t('actions.cancelChange')}
          detail={comingChangeText}
          onPress={() => onOpenStep({ kind: 'cancelChange' })}
        />
      )}
      {medication.homeTimeZone !== null && (
        <MenuRow icon={MapPin} label={t('actions.followLocalTime')} onPress={followLocalTime} />
      )}
    </>
  );
};
