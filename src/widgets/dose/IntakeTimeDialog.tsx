import { useTranslation } from 'react-i18next';

import type { ProjectedDose } from '../../features/doses/dose';
import { formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { useToday } from '../../shared/time/useNow';
import { Button } from '../../shared/ui/controls/Button';
import { Dialog } from '../../shared/ui/overlays/Dialog';

type IntakeTimeDialogProps = {
  dose: ProjectedDose;
  onSelectOnTime: () => void;
  onSelectNow: () => void;
  onSelectOther: () => void;
  onCancel: () => void;
};

export const IntakeTimeDialog = ({
  dose,
  onSelectOnTime,
  onSelectNow,
  onSelectOther,
  onCancel,
}: IntakeTimeDialogProps) => {
  const { t } = useTranslation(['doses', 'common']);
  const today = useToday();
  return (
    <Dialog
      isOpen
      title={t('intakeTime.title', { name: dose.name })}
      text={t('intakeTime.text', { dateTime: formatRelativeDateTime(dose.scheduledAt, today) })}
      onClose={onCancel}
      buttons={
        <>
          <Button variant="tonal" label={t('intakeTime.onTime')} onPress={onSelectOnTime} />
          <Button variant="tonal" label={t('intakeTime.now')} onPress={onSelectNow} />
          <Button variant="tonal" label={t('intakeTime.other')} onPress={onSelectOther} />
          <Button variant="text" label={t('common:cancel')} onPress={onCancel} />
        </>
      }
    />
  );
};
