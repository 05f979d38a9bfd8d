import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canTake, canTakeEarly, isLogged } from '../../features/doses/dose';
import { useDoseDetails } from '../../features/doses/doseHooks';
import type { DoseDetails } from '../../features/doses/doseQueries';
import { formatMedicationLabel } from '../../features/medications/medication';
import { useServices } from '../../shared/services/ServicesContext';
import { spacing } from '../../shared/theme/tokens';
import { useNow } from '../../shared/time/useNow';
import { truncateToMinute } from '../../shared/time/wallTime';
import { Button } from '../../shared/ui/controls/Button';
import { Banner } from '../../shared/ui/feedback/Banner';
import { Sheet } from '../../shared/ui/overlays/Sheet';
import { useCloseOnLoadError } from '../../shared/ui/overlays/useCloseOnLoadError';
import { DoseFacts } from './DoseFacts';
import { DoseMenu } from './DoseMenu';
import { ExtraDoseFlow } from './ExtraDoseFlow';
import { IntakeDialogs } from './IntakeDialogs';
import { createEditRequest } from './intakeRequest';
import { SnoozeOptions } from './SnoozeOptions';
import { useDoseStateActions } from './useDoseStateActions';
import { useIntakeFlow } from './useIntakeFlow';

type DoseSheetProps = {
  doseId: string;
  /** Shown when the dose is too far ahead to be stored. */
  fallbackDetails?: DoseDetails;
  onClose: () => void;
};

/** Shows a dose, and answers or corrects it. It is open while mounted and closes after an action. */
export const DoseSheet = ({ doseId, fallbackDetails, onClose }: DoseSheetProps) => {
  const { t } = useTranslation('doses');
  const { clock } = useServices();
  const now = useNow();
  const { data: storedDetails, isError } = useDoseDetails(doseId);
  const intakeFlow = useIntakeFlow(onClose);
  const { snoozeDoses } = useDoseStateActions();
  const [isLoggingExtra, setIsLoggingExtra] = useState(false);
  const details = storedDetails === null ? fallbackDetails : storedDetails;
  useCloseOnLoadError(isError, onClose);

  if (!details) {
    return null;
  }
  const { dose, medication } = details;
  if (isLoggingExtra) {
    return <ExtraDoseFlow medicationId={medication.id} onClose={onClose} />;
  }
  const unloggedDose = dose.scheduledAt !== null && !isLogged(dose) && dose;
  const isIntakeInFuture = dose.state === 'taken' && truncateToMinute(dose.actedAt ?? now) > now;

  const handleEdit = () => intakeFlow.openForm(createEditRequest(dose, clock.getNow()));

  const handleSnooze = (snoozedUntil: number) => {
    snoozeDoses({ doseIds: [doseId], snoozedUntil });
    onClose();
  };

  return (
    <>
      <Sheet
        isOpen={intakeFlow.step === null}
        variant="list"
        title={formatMedicationLabel(dose.name, dose.strength)}
        onClose={onClose}
      >
        <View style={styles.summary}>
          <DoseFacts dose={dose} medication={medication} />
          {isIntakeInFuture && (
            <Banner
              tone="warning"
              text={t('sheet.futureIntake')}
              action={{ label: t('sheet.correctTime'), onPress: handleEdit }}
            />
          )}
          {unloggedDose && (canTake(unloggedDose, now) || canTakeEarly(unloggedDose, now)) && (
            <Button
              icon={Check}
              label={t(canTake(unloggedDose, now) ? 'actions.take' : 'sheet.takeEarly')}
              isLoading={intakeFlow.isSaving}
              onPress={() => intakeFlow.takeDose(unloggedDose)}
            />
          )}
          {unloggedDose && <SnoozeOptions dose={unloggedDose} onSnooze={handleSnooze} />}
        </View>
        <DoseMenu
          details={details}
          intakeFlow={intakeFlow}
          onEdit={handleEdit}
          onLogExtra={() => setIsLoggingExtra(true)}
          onClose={onClose}
        />
      </Sheet>
      <IntakeDialogs flow={intakeFlow} />
    </>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
