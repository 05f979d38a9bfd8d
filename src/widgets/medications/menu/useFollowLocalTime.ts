import { useTranslation } from 'react-i18next';

import { followLocalTime, keepHomeTime } from '../../../features/doses/homeTime';
import { formatMedicationLabel, type Medication } from '../../../features/medications/medication';
import { useServices } from '../../../shared/services/ServicesContext';
import { useCommand, useUndoCommand } from '../../../shared/services/useCommand';
import { getUtcOffsetMinutes } from '../../../shared/time/utcOffset';
import { useShowToast } from '../../../shared/ui/feedback/useShowToast';

/** Returns a function that moves the doses of `medication` from home time to local time. */
export const useFollowLocalTime = (medication: Medication, onSuccess: () => void) => {
  const { t } = useTranslation('medications');
  const { clock } = useServices();
  const showToast = useShowToast();
  const { id, name, strength, homeUtcOffsetMinutes } = medication;
  const undoCommand = useUndoCommand(keepHomeTime);
  const followCommand = useCommand(followLocalTime, () => {
    // With equal offsets no zone change is stored, so `keepHomeTime` has none to revert.
    const hasMovedDoses = homeUtcOffsetMinutes !== getUtcOffsetMinutes(clock.getNow());
    showToast({
      message: t('toasts.followsLocalTime', { name: formatMedicationLabel(name, strength) }),
      onUndo: hasMovedDoses ? () => undoCommand.mutate(id) : undefined,
    });
    onSuccess();
  });
  return () => followCommand.mutate(id);
};
