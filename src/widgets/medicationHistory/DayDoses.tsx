import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeDoseStatus } from '../../features/doses/describeDose';
import { compareDoses, type NamedDose } from '../../features/doses/dose';
import { getDoseStatus } from '../../features/doses/doseStatus';
import type { MedicationDoses } from '../../features/doses/medicationHistory';
import type { PauseKind } from '../../shared/database/enums';
import { spacing } from '../../shared/theme/tokens';
import { toCalendarDate, type CalendarDate } from '../../shared/time/calendarDate';
import { useNow } from '../../shared/time/useNow';
import { DayGroupHeader, DayGroupSegment } from '../../shared/ui/lists/DayGroup';
import { AppText } from '../../shared/ui/primitives/AppText';
import { DoseRow } from '../dose/DoseRow';
import { DoseSheet } from '../dose/DoseSheet';

type DayDosesProps = {
  date: CalendarDate;
  monthDoses: MedicationDoses;
  /** True while `monthDoses` are those of the month that was displayed before. */
  isLoading: boolean;
  /** The kind of the pause that covers `date`. */
  pauseKind: PauseKind | undefined;
};

/** The doses of one date. Each opens its sheet. */
export const DayDoses = ({ date, monthDoses, isLoading, pauseKind }: DayDosesProps) => {
  const { t } = useTranslation(['history', 'common']);
  const now = useNow();
  const [openDoseId, setOpenDoseId] = useState<string | null>(null);
  const { medication, storedDoses, pendingDoses, unknownDoses } = monthDoses;
  const emptyReason = unknownDoses.some(dose => dose.date === date) ? 'unknownDoses' : 'noDoses';
  const doses = [...storedDoses, ...pendingDoses]
    .filter(dose => dose.date === date)
    .sort(compareDoses);
  const openPendingDose = pendingDoses.find(({ id }) => id === openDoseId);

  const describePendingStatus = ({ id }: NamedDose) => {
    const dose = pendingDoses.find(pendingDose => pendingDose.id === id);
    return dose && describeDoseStatus(dose, getDoseStatus(dose, now), toCalendarDate(now));
  };

  return (
    <View>
      <DayGroupHeader date={date} />
      <DayGroupSegment isFirst isLast>
        {doses.map(dose => (
          <DoseRow
            key={dose.id}
            dose={dose}
            stateLabel={describePendingStatus(dose)}
            onPress={() => setOpenDoseId(dose.id)}
          />
        ))}
        {doses.length === 0 && (
          <AppText color="onSurfaceVariant" isCentered style={styles.emptyText}>
            {isLoading ? t('common:loading') : t(`calendar.${pauseKind ?? emptyReason}`)}
          </AppText>
        )}
      </DayGroupSegment>
      {openDoseId !== null && (
        <DoseSheet
          doseId={openDoseId}
          fallbackDetails={openPendingDose && { dose: openPendingDose, medication }}
          onClose={() => setOpenDoseId(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  emptyText: { padding: spacing.xl },
});
