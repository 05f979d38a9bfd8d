import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/ui/controls/Button';
import { Dialog } from '../../../shared/ui/overlays/Dialog';

type LabelQuestionDialogProps = {
  oldName: string;
  newName: string;
  onAnswer: (isCorrection: boolean) => void;
  onCancel: () => void;
};

export const LabelQuestionDialog = ({
  oldName,
  newName,
  onAnswer,
  onCancel,
}: LabelQuestionDialogProps) => {
  const { t } = useTranslation(['editor', 'common']);
  return (
    <Dialog
      isOpen
      title={t('labelQuestion.title')}
      text={t('labelQuestion.text', { oldName, newName })}
      onClose={onCancel}
      buttons={
        <>
          <Button label={t('labelQuestion.newPrescription')} onPress={() => onAnswer(false)} />
          <Button
            variant="tonal"
            label={t('labelQuestion.correction')}
            onPress={() => onAnswer(true)}
          />
          <Button variant="text" label={t('common:cancel')} onPress={onCancel} />
        </>
      }
    />
  );
};
