import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMedication } from '../../features/medications/medicationHooks';
import { findCurrentPause } from '../../features/medications/pause';
import { useToday } from '../../shared/time/useNow';
import { Button } from '../../shared/ui/controls/Button';
import { PauseSheet } from './PauseSheet';

type PauseButtonProps = {
  medicationId: string;
};

/** Opens the sheet of the current pause, or of a new one. An archived medication has no button. */
export const PauseButton = ({ medicationId }: PauseButtonProps) => {
  const { t } = useTranslation('medications');
  const today = useToday();
  const { data: medication } = useMedication(medicationId);
  const [openSheet, setOpenSheet] = useState<{ pauseId?: string } | null>(null);

  if (medication?.status !== 'active') {
    return null;
  }
  const pauseId = findCurrentPause(medication.pauses, today)?.id;
  return (
    <>
      <Button
        variant="neutral"
        icon={CirclePause}
        label={t(pauseId ? 'actions.editOrEndPause' : 'actions.pause')}
        onPress={() => setOpenSheet({ pauseId })}
      />
      {openSheet && (
        <PauseSheet
          medicationId={medicationId}
          pauseId={openSheet.pauseId}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
};
