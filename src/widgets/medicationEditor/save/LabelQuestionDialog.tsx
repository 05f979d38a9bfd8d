import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/ui/controls/Button';
import { QuestionDialog } from '../../../shared/ui/overlays/QuestionDialog';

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
  const { t } = useTranslation('editor');
  return (
    <QuestionDialog
      title={t('labelQuestion.title')}
      text={t('labelQuestion.text', { oldName, newName })}
      onCancel={onCancel}
    >
      <Button label={t('labelQuestion.newPrescription')} onPress={() => onAnswer(false)} />
      <Button
        variant="tonal"
        label={t('labelQuestion.correction')}
        onPress={() => onAnswer(true)}
      />
    </QuestionDialog>
  );
};
