import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NamedDose } from '../../features/doses/dose';
import { formatAmount } from '../../features/medications/amounts';
import { formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { spacing } from '../../shared/theme/tokens';
import { useToday } from '../../shared/time/useNow';
import { MedicationAvatar } from '../../shared/ui/avatars/MedicationAvatar';
import { AppText } from '../../shared/ui/primitives/AppText';

type DoseFactsProps = {
  dose: NamedDose;
};

export const DoseFacts = ({ dose }: DoseFactsProps) => {
  const { t } = useTranslation('doses');
  const today = useToday();
  return (
    <View style={styles.row}>
      <MedicationAvatar form={dose.form} color={null} />
      <View style={styles.texts}>
        <AppText variant="name">{formatAmount(dose.amount, dose.unit)}</AppText>
        {dose.strength !== null && (
          <AppText color="onSurfaceVariant">
            {t('sheet.strength', { strength: dose.strength })}
          </AppText>
        )}
        <AppText color="onSurfaceVariant">
          {dose.scheduledAt === null
            ? t('sheet.unscheduled')
            : t('sheet.scheduled', { dateTime: formatRelativeDateTime(dose.scheduledAt, today) })}
        </AppText>
        {dose.state === 'taken' && dose.actedAt !== null && (
          <AppText color="success">
            {t('sheet.taken', { dateTime: formatRelativeDateTime(dose.actedAt, today) })}
          </AppText>
        )}
        {dose.overdoseFlag === 1 && <AppText color="error">{t('status.flagged')}</AppText>}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
