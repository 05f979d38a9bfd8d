import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  describeDoseAmount,
  describeDoseCaution,
  describeDoseStatus,
} from '../../features/doses/describeDose';
import { getDisplayOffset } from '../../features/doses/dose';
import type { DoseDetails } from '../../features/doses/doseQueries';
import { getDoseStatus, getStoredStatus } from '../../features/doses/doseStatus';
import { formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { spacing } from '../../shared/theme/tokens';
import { useNow, useToday } from '../../shared/time/useNow';
import { MedicationAvatar } from '../../shared/ui/avatars/MedicationAvatar';
import { RowTitle } from '../../shared/ui/lists/RowTitle';
import { AppText } from '../../shared/ui/primitives/AppText';
import { DoseStatusLabel } from './DoseStatusLabel';

export const DoseFacts = ({ dose, medication }: DoseDetails) => {
  const { t } = useTranslation('doses');
  const today = useToday();
  const now = useNow();
  const status = dose.scheduledAt === null ? getStoredStatus(dose) : getDoseStatus(dose, now);
  const caution = dose.scheduledAt === null ? null : describeDoseCaution(dose, status, today);
  const offset = getDisplayOffset(dose);

  return (
    <>
      <View style={styles.row}>
        <MedicationAvatar form={dose.form} color={dose.color} />
        <View style={styles.texts}>
          <RowTitle title={describeDoseAmount(dose)} suffix={medication.purpose} />
          <AppText variant="caption" color="onSurfaceVariant">
            {dose.scheduledAt === null
              ? t('sheet.unscheduled')
              : t('sheet.scheduled', {
                  dateTime: formatRelativeDateTime(dose.scheduledAt, today, offset),
                })}
          </AppText>
          <DoseStatusLabel status={status} text={describeDoseStatus(dose, status, today)} />
        </View>
      </View>
      {medication.instructions !== null && (
        <AppText color="secondary">{medication.instructions}</AppText>
      )}
      {caution !== null && <AppText color="warning">{caution}</AppText>}
      {offset !== null && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('otherTimeZone')}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
