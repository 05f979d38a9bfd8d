import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import { saveReading } from '../features/heartRate/readingCommands';
import { useReadingNoteForm } from '../features/notes/noteHooks';
import { EMPTY_NOTE_CONTENT } from '../features/notes/noteSchemas';
import type { StackScreenProps } from '../shared/navigation/routes';
import { useCommand } from '../shared/services/useCommand';
import { Button } from '../shared/ui/controls/Button';
import { Banner } from '../shared/ui/feedback/Banner';
import { useShowToast } from '../shared/ui/feedback/useShowToast';
import { Card } from '../shared/ui/layout/Card';
import { Gutter } from '../shared/ui/layout/Gutter';
import { Screen } from '../shared/ui/layout/Screen';
import { WrappingRow } from '../shared/ui/layout/WrappingRow';
import { ConfirmDialog } from '../shared/ui/overlays/ConfirmDialog';
import { useUnsavedChangesGuard } from '../shared/ui/overlays/useUnsavedChangesGuard';
import { AppText } from '../shared/ui/primitives/AppText';
import { ReadingNoteFields } from '../widgets/noteEditor/ReadingNoteFields';
import { ResultHeader } from '../widgets/result/ResultHeader';
import { VariabilityCard } from '../widgets/result/VariabilityCard';
import { ZoneCard } from '../widgets/result/ZoneCard';

export const ResultScreen = ({ navigation, route }: StackScreenProps<'Result'>) => {
  const { measurement } = route.params;
  const { t } = useTranslation(['measure', 'onboarding', 'common']);
  const showToast = useShowToast();
  const guard = useUnsavedChangesGuard(true);
  const [readingId] = useState(() => generateUuid());
  const noteForm = useReadingNoteForm(EMPTY_NOTE_CONTENT);

  const closeScreen = () => {
    guard.allowLeave();
    navigation.popTo('Tabs');
  };

  // goBack passes through the guard, which asks before a typed note is lost.
  const handleDiscard = noteForm.formState.isDirty ? navigation.goBack : closeScreen;

  const saveCommand = useCommand(saveReading, () => {
    showToast({ message: t('result.saved') });
    closeScreen();
  });
  const submitForm = noteForm.handleSubmit(note =>
    saveCommand.mutate({ readingId, measurement, note }),
  );

  return (
    <Screen
      header={<ResultHeader measurement={measurement} onBack={navigation.goBack} />}
      footer={
        <WrappingRow>
          <Button
            variant="neutral"
            label={t('result.discard')}
            onPress={handleDiscard}
            style={styles.discard}
          />
          <Button
            label={t('common:save')}
            isLoading={saveCommand.isPending}
            onPress={() => void submitForm()}
            style={styles.save}
          />
        </WrappingRow>
      }
    >
      {measurement.variabilityIssue === 'unevenPulse' && (
        <Gutter>
          <Banner tone="warning" title={t('unevenPulse.title')} text={t('unevenPulse.text')} />
        </Gutter>
      )}
      <VariabilityCard measurement={measurement} />
      <ZoneCard measurement={measurement} />
      <Card>
        <ReadingNoteFields form={noteForm} />
      </Card>
      <Gutter>
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {t('onboarding:disclaimer.summary')}
        </AppText>
      </Gutter>
      <ConfirmDialog
        isOpen={guard.isConfirming}
        title={t('result.leaveTitle')}
        text={t('result.leaveText')}
        confirmLabel={t('result.discard')}
        onConfirm={guard.confirmLeave}
        onCancel={guard.cancelLeave}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  discard: { flexGrow: 1 },
  save: { flexGrow: 3 },
});
