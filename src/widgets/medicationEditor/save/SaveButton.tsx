import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MedicationValues } from '../../../features/medications/form/formValues';
import { formatMedicationLabel } from '../../../features/medications/medication';
import { type SaveReview, reviewSave } from '../../../features/prescriptions/reviewSave';
import {
  type MedicationInput,
  saveMedication,
} from '../../../features/prescriptions/saveMedication';
import { formatRelativeDate } from '../../../shared/locale/formatDateTime';
import { useServices } from '../../../shared/services/ServicesContext';
import { useCommand } from '../../../shared/services/useCommand';
import { useToday } from '../../../shared/time/useNow';
import { Button } from '../../../shared/ui/controls/Button';
import { useShowToast } from '../../../shared/ui/feedback/useShowToast';
import { findFirstError } from '../findFirstError';
import { useDraft } from '../useDraft';
import { useEditorForm } from '../useEditorForm';
import { CautionsDialog } from './CautionsDialog';
import { LabelQuestionDialog } from './LabelQuestionDialog';

type SaveButtonProps = {
  onScrollToField: (name: FieldPath<MedicationValues> | null) => void;
  onSaved: () => void;
};

/** Validates the form, shows the cautions and the question of its review, and then saves it. */
export const SaveButton = ({ onScrollToField, onSaved }: SaveButtonProps) => {
  const { t } = useTranslation(['editor', 'common']);
  const services = useServices();
  const showToast = useShowToast();
  const today = useToday();
  const { handleSubmit } = useEditorForm();
  const { storedMedication } = useDraft();
  const [openReview, setOpenReview] = useState<SaveReview | null>(null);

  const saveCommand = useCommand(saveMedication, (_, input) => {
    const name = formatMedicationLabel(input.name, input.strength);
    const date = input.effectiveDate && formatRelativeDate(input.effectiveDate, today);
    showToast({ message: date ? t('savedForLater', { name, date }) : t('saved', { name }) });
    onSaved();
  });

  const continueReview = (review: SaveReview) => {
    const isSettled = review.cautions.length === 0 && !review.needsLabelQuestion;
    setOpenReview(isSettled ? null : review);
    if (isSettled) {
      saveCommand.mutate(review.input);
    }
  };

  const reviewMutation = useMutation({
    mutationFn: (input: MedicationInput) => reviewSave(services, input, storedMedication),
    onSuccess: continueReview,
    onError: () => showToast({ message: t('common:saveFailed'), tone: 'error' }),
  });
  const submitForm = handleSubmit(
    input => reviewMutation.mutate(input),
    errors => onScrollToField(findFirstError(errors)),
  );

  const handleKeepEditing = () => {
    const caution = openReview?.cautions.find(item => item.kind === 'clearedField');
    setOpenReview(null);
    onScrollToField(caution?.field ?? null);
  };

  return (
    <>
      <Button
        label={t('common:save')}
        isLoading={reviewMutation.isPending || saveCommand.isPending}
        onPress={() => void submitForm()}
      />
      {openReview && openReview.cautions.length > 0 && (
        <CautionsDialog
          review={openReview}
          onConfirm={() => continueReview({ ...openReview, cautions: [] })}
          onCancel={handleKeepEditing}
        />
      )}
      {storedMedication && openReview?.cautions.length === 0 && (
        <LabelQuestionDialog
          oldName={formatMedicationLabel(storedMedication.name, storedMedication.strength)}
          newName={formatMedicationLabel(openReview.input.name, openReview.input.strength)}
          onAnswer={isCorrection =>
            continueReview({
              ...openReview,
              input: { ...openReview.input, isCorrection },
              needsLabelQuestion: false,
            })
          }
          onCancel={() => setOpenReview(null)}
        />
      )}
    </>
  );
};
