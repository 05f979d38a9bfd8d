import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeComingChange } from '../../features/medications/describeDosage';
import { describePause } from '../../features/medications/describePause';
import { useMedication } from '../../features/medications/medicationHooks';
import { useToday } from '../../shared/time/useNow';
import { Banner } from '../../shared/ui/feedback/Banner';
import { Gutter } from '../../shared/ui/layout/Gutter';
import { CancelChangeDialog } from './CancelChangeDialog';
import { PauseSheet } from './PauseSheet';

type MedicationNoticesProps = {
  medicationId: string;
};

/** A banner for each current or coming pause, and one for the coming change. */
export const MedicationNotices = ({ medicationId }: MedicationNoticesProps) => {
  const { t } = useTranslation('medications');
  const today = useToday();
  const { data: medication } = useMedication(medicationId);
  const [editedPauseId, setEditedPauseId] = useState<string | null>(null);
  const [isCancellingChange, setIsCancellingChange] = useState(false);

  if (medication?.status !== 'active') {
    return null;
  }
  const comingChangeText = describeComingChange(medication, today);
  return (
    <>
      {(medication.pauses.length > 0 || comingChangeText !== null) && (
        <Gutter>
          {medication.pauses.map(pause => (
            <Banner
              key={pause.id}
              tone="secondary"
              icon={CirclePause}
              text={describePause(pause, today)}
              action={{ label: t('actions.editPause'), onPress: () => setEditedPauseId(pause.id) }}
            />
          ))}
          {comingChangeText !== null && (
            <Banner
              tone="primary"
              icon={CalendarClock}
              text={comingChangeText}
              action={{
                label: t('actions.cancelChange'),
                onPress: () => setIsCancellingChange(true),
              }}
            />
          )}
        </Gutter>
      )}
      {editedPauseId !== null && (
        <PauseSheet
          medicationId={medicationId}
          pauseId={editedPauseId}
          onClose={() => setEditedPauseId(null)}
        />
      )}
      {isCancellingChange && (
        <CancelChangeDialog
          medication={medication}

          onClose={() => setIsCancellingChange(false)}
        />
      )}
    </>
  );
};
