import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayOverview } from '../features/doses/day/dayOverview';
import { useDayOverview } from '../features/doses/doseHooks';
import type { DoseDetails } from '../features/doses/doseQueries';
import { useNotificationPress } from '../features/reminders/reminderHooks';
import { ScreenStatusBar } from '../shared/ui/layout/ScreenStatusBar';
import { DoseSheet } from '../widgets/dose/DoseSheet';
import { IntakeDialogs } from '../widgets/dose/IntakeDialogs';
import { useIntakeFlow } from '../widgets/dose/useIntakeFlow';
import { RefillDialog } from '../widgets/medications/RefillDialog';
import { DayList } from '../widgets/today/DayList';
import { useDayActions } from '../widgets/today/useDayActions';
import { useDayNavigation } from '../widgets/today/useDayNavigation';

const findListedDose = (
  overview: DayOverview | undefined,
  doseId: string,
): DoseDetails | undefined => {
  const dose = overview?.doses.find(({ id }) => id === doseId);
  const medication = overview?.medications.find(({ id }) => id === dose?.medicationId);
  return dose && medication && { dose, medication };
};

export const TodayScreen = () => {
  const dayNavigation = useDayNavigation();
  const { data, isError, refetch } = useDayOverview(dayNavigation.date);
  // After a failed refresh the cached overview could show a taken dose as due.
  const overview = isError ? undefined : data;
  const [openDoseId, setOpenDoseId] = useState<string>();
  const [notifiedDoseId, setNotifiedDoseId] = useState<string>();
  const [refillMedicationId, setRefillMedicationId] = useState<string>();
  const intakeFlow = useIntakeFlow();
  const { actions, unsyncedChanges } = useDayActions(intakeFlow, {
    openDose: setOpenDoseId,
    openRefill: setRefillMedicationId,
  });
  const refillMedication = overview?.medications.find(({ id }) => id === refillMedicationId);

  // A sheet or a question left open for another dose could be mistaken for the notification's.
  useNotificationPress(subject => {
    intakeFlow.finishFlow();
    setOpenDoseId(subject.kind === 'intakeTime' ? subject.doseIds[0] : undefined);
    setNotifiedDoseId(subject.kind === 'doses' ? subject.doseIds[0] : undefined);
    setRefillMedicationId(subject.kind === 'refill' ? subject.medicationId : undefined);
  });

  // The list scrolls to a notification's dose. One that it no longer holds opens in its sheet.
  if (notifiedDoseId !== undefined && overview?.date === dayNavigation.date) {
    setNotifiedDoseId(undefined);
    if (!findListedDose(overview, notifiedDoseId)) {
      setOpenDoseId(notifiedDoseId);
    }
  }

  return (
    <View style={styles.screen}>
      <ScreenStatusBar barStyle="light-content" />
      <DayList
        overview={overview}
        unsyncedChanges={unsyncedChanges}
        isError={isError}
        dayNavigation={dayNavigation}
        actions={actions}
        onRetry={refetch}
      />
      {openDoseId !== undefined && (
        <DoseSheet
          key={openDoseId}
          doseId={openDoseId}
          fallbackDetails={findListedDose(overview, openDoseId)}
          onClose={() => setOpenDoseId(undefined)}
        />
      )}
      {refillMedication && (
        <RefillDialog
          medication={refillMedication}
          onClose={() => setRefillMedicationId(undefined)}
        />
      )}
      <IntakeDialogs flow={intakeFlow} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
