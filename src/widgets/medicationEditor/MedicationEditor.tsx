import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  createMedicationValues,
  type MedicationValues,
} from '../../features/medications/form/formValues';
import { medicationSchema } from '../../features/medications/form/medicationSchema';
import { toMedicationValues } from '../../features/medications/form/toFormValues';
import type { Medication } from '../../features/medications/medication';
import { saveMedication, type MedicationInput } from '../../features/prescriptions/saveMedication';
import { useMedications } from '../../features/medications/medicationHooks';
import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { useCommand } from '../../shared/services/useCommand';
import { spacing } from '../../shared/theme/tokens';
import { useToday } from '../../shared/time/useNow';
import { Button } from '../../shared/ui/controls/Button';
import { useShowToast } from '../../shared/ui/feedback/useShowToast';
import { Card } from '../../shared/ui/layout/Card';
import { Screen } from '../../shared/ui/layout/Screen';
import { UnsavedChangesDialog } from '../../shared/ui/overlays/UnsavedChangesDialog';
import { useUnsavedChangesGuard } from '../../shared/ui/overlays/useUnsavedChangesGuard';
import { ArchiveAndDeleteActions } from './ArchiveAndDeleteActions';
import { EditorTextField } from './EditorTextField';
import { findFirstError } from './findFirstError';
import { FormAndDoseCards } from './FormAndDoseCards';
import { LimitsCard } from './LimitsCard';
import { NameCard } from './name/NameCard';
import { ScheduleList } from './schedule/ScheduleList';
import { StockCard } from './StockCard';
import { ScrollRequestContext, useFieldScroll } from './useFieldScroll';

type MedicationEditorProps = {
  /** The medication as it was when the editor opened. Without it the editor creates one. */
  medication?: Medication;
};

export const MedicationEditor = ({ medication }: MedicationEditorProps) => {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const today = useToday();
  const [defaultValues] = useState(() =>
    medication ? toMedicationValues(medication) : createMedicationValues(today),
  );
  const form = useForm<MedicationValues, unknown, MedicationInput>({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(medicationSchema),
    shouldFocusError: false,
  });
  const { isDirty } = form.formState;
  const guard = useUnsavedChangesGuard(isDirty);
  const { scrollRef, contentRef, scrollRequest, scrollToField } = useFieldScroll();
  const [expandedScheduleIndex, setExpandedScheduleIndex] = useState<number | null>(null);
  const currentMedication =
    useMedications().data?.find(({ id }) => id === medication?.id) ?? medication;

  const closeEditor = () => {
    guard.allowLeave();
    // A command can finish after the user has left, or after a second Save has closed the editor.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const saveCommand = useCommand(saveMedication, (_, { name }) => {
    showToast({ message: t('saved', { name }) });
    closeEditor();
  });

  const showFirstError = (errors: FieldErrors<MedicationValues>) => {
    const firstError = findFirstError(errors);
    if (firstError) {
      setExpandedScheduleIndex(firstError.scheduleIndex ?? expandedScheduleIndex);
      scrollToField(firstError.name);
    }
  };

  const submitForm = form.handleSubmit(input => saveCommand.mutate(input), showFirstError);

  const handleExpandSchedule = (index: number | null) => {
    setExpandedScheduleIndex(index);
    scrollToField(`schedules.${index ?? 0}`);
  };

  return (
    <FormProvider {...form}>
      <Screen
        title={t(medication ? 'titles.edit' : 'titles.add')}
        onBack={navigation.goBack}
        scrollRef={scrollRef}
        footer={
          <>
            <Button
              label={t('common:save')}
              isLoading={saveCommand.isPending}
              onPress={() => void submitForm()}
            />
          </>
        }
      >
        <ScrollRequestContext value={scrollRequest}>
          <View ref={contentRef} style={styles.cards}>
            <NameCard medicationId={defaultValues.id} />
            <FormAndDoseCards isNewMedication={!medication} />
            <ScheduleList expandedIndex={expandedScheduleIndex} onExpand={handleExpandSchedule} />
            <LimitsCard />
            <StockCard />
            <Card>
              <EditorTextField
                name="notes"
                label={t('notes.label')}
                placeholder={t('notes.placeholder')}
                multiline
              />
            </Card>
            {currentMedication && (
              <ArchiveAndDeleteActions
                medication={currentMedication}
                onStatusChanged={isDirty ? undefined : closeEditor}
                onDeleted={closeEditor}
              />
            )}
          </View>
        </ScrollRequestContext>
      </Screen>
      <UnsavedChangesDialog guard={guard} />
    </FormProvider>
  );
};

const styles = StyleSheet.create({
  cards: { gap: spacing.lg },
});
