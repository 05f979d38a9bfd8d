import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createMedicationSchema } from '../../features/medications/form/createMedicationSchema';
import {
  type MedicationValues,
  createMedicationValues,
} from '../../features/medications/form/formValues';
import { toMedicationValues } from '../../features/medications/form/toFormValues';
import { type Medication, formatMedicationLabel } from '../../features/medications/medication';
import type { MedicationInput } from '../../features/prescriptions/saveMedication';
import type { MedicationEditorView } from '../../shared/navigation/routes';
import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { spacing } from '../../shared/theme/tokens';
import { useToday } from '../../shared/time/useNow';
import { SegmentedControl } from '../../shared/ui/controls/SegmentedControl';
import { Gutter } from '../../shared/ui/layout/Gutter';
import { Screen } from '../../shared/ui/layout/Screen';
import { UnsavedChangesDialog } from '../../shared/ui/overlays/UnsavedChangesDialog';
import { useUnsavedChangesGuard } from '../../shared/ui/overlays/useUnsavedChangesGuard';
import { MedicationHistory } from '../medicationHistory/MedicationHistory';
import { MedicationNotices } from '../medications/MedicationNotices';
import { DraftProvider } from './DraftProvider';
import { AllFieldCards, DoseChangeCards } from './EditorCards';
import { NextDoseLine } from './save/NextDoseLine';
import { SaveButton } from './save/SaveButton';
import { StatusActions } from './StatusActions';
import { ScrollRequestContext, useFieldScroll } from './useFieldScroll';

const SEGMENTS = ['details', 'history'] as const;

type MedicationEditorProps = {
  /** The medication as it was when the editor opened. Without it the editor creates one. */
  medication?: Medication;
  initialView?: MedicationEditorView;
};

export const MedicationEditor = ({
  medication,
  initialView = 'details',
}: MedicationEditorProps) => {
  const { t } = useTranslation('editor');
  const navigation = useAppNavigation();
  const today = useToday();
  const [view, setView] = useState(initialView);
  const [defaultValues] = useState(() =>
    medication ? toMedicationValues(medication) : createMedicationValues(),
  );
  const form = useForm<MedicationValues, unknown, MedicationInput>({
    defaultValues,
    mode: 'onTouched',
    resolver: zodResolver(createMedicationSchema(today, medication)),
    shouldFocusError: false,
  });
  const { isDirty } = form.formState;
  const guard = useUnsavedChangesGuard(isDirty);
  const { scrollRef, contentRef, scrollRequest, scrollToField } = useFieldScroll();

  const closeEditor = () => {
    guard.allowLeave();
    // A command can finish after the user has left, or after a second Save has closed the editor.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <FormProvider {...form}>
      <DraftProvider medication={medication}>
        <Screen
          title={
            medication
              ? formatMedicationLabel(medication.name, medication.strength)
              : t('titles.add')
          }
          onBack={navigation.goBack}
          scrollRef={scrollRef}
          footer={
            view !== 'history' && (
              <>
                <NextDoseLine />
                <SaveButton onScrollToField={scrollToField} onSaved={closeEditor} />
              </>
            )
          }
        >
          <ScrollRequestContext value={scrollRequest}>
            <View ref={contentRef} style={styles.cards}>
              {medication && view !== 'doseChange' && (
                <Gutter>
                  <SegmentedControl
                    accessibilityLabel={t('segments.label')}
                    options={SEGMENTS.map(value => ({ value, label: t(`segments.${value}`) }))}
                    value={view}
                    onChange={setView}
                  />
                </Gutter>
              )}
              {medication && view === 'history' && (
                <MedicationHistory medicationId={medication.id} />
              )}
              <View style={[styles.cards, view === 'history' && styles.hidden]}>
                {medication && <MedicationNotices medicationId={medication.id} />}
                {view === 'doseChange' ? (
                  <DoseChangeCards onScrollToField={scrollToField} />
                ) : (
                  <AllFieldCards onScrollToField={scrollToField} />
                )}
                {medication && view === 'details' && (
                  <StatusActions
                    medication={medication}
                    onStatusChanged={isDirty ? undefined : closeEditor}
                    onDeleted={closeEditor}
                  />
                )}
              </View>
            </View>
          </ScrollRequestContext>
        </Screen>
      </DraftProvider>
      <UnsavedChangesDialog guard={guard} />
    </FormProvider>
  );
};

const styles = StyleSheet.create({
  cards: { gap: spacing.lg },
  hidden: { display: 'none' },
});
