import { useTranslation } from 'react-i18next';

import { getDisplayOffset, getOnTimeAt, type ProjectedDose } from '../../features/doses/dose';
import { formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { useToday } from '../../shared/time/useNow';
import { Button } from '../../shared/ui/controls/Button';
import { QuestionDialog } from '../../shared/ui/overlays/QuestionDialog';
import { createTakeRequest, type IntakeRequest } from './intakeRequest';

type IntakeTimeDialogProps = {
  dose: ProjectedDose;
  onSubmit: (request: IntakeRequest) => void;
  onOpenForm: (request: IntakeRequest) => void;
  onCancel: () => void;
};

export const IntakeTimeDialog = ({
  dose,
  onSubmit,
  onOpenForm,
  onCancel,
}: IntakeTimeDialogProps) => {
  const { t } = useTranslation('doses');
  const today = useToday();
  const onTimeAt = getOnTimeAt(dose);
  const onTimeRequest = createTakeRequest(dose, onTimeAt);

  return (
    <QuestionDialog
      title={t('intakeTime.title', { name: onTimeRequest.label })}
      text={t('intakeTime.text', {
        dateTime: formatRelativeDateTime(onTimeAt, today, getDisplayOffset(dose)),
      })}
      onCancel={onCancel}
    >
      <Button
        variant="tonal"
        label={t('intakeTime.onTime')}
        onPress={() => onSubmit(onTimeRequest)}
      />
      <Button
        variant="tonal"
        label={t('intakeTime.now')}
        onPress={() => onSubmit(createTakeRequest(dose))}
      />
      <Button
        variant="tonal"
        label={t('intakeTime.other')}
        onPress={() => onOpenForm(onTimeRequest)}
      />
    </QuestionDialog>
  );
};
