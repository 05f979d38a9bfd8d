import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AsNeededSummary } from '../../features/doses/day/asNeededSummary';
import { formatAmount } from '../../features/medications/amounts';
import { formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { spacing } from '../../shared/theme/tokens';
import { useToday } from '../../shared/time/useNow';
import { MedicationAvatar } from '../../shared/ui/avatars/MedicationAvatar';
import { Button } from '../../shared/ui/controls/Button';
import { RowNote } from '../../shared/ui/lists/RowNote';
import { RowTitle } from '../../shared/ui/lists/RowTitle';
import { AppPressable } from '../../shared/ui/primitives/AppPressable';
import { AppText } from '../../shared/ui/primitives/AppText';

type AsNeededRowProps = {
  summary: AsNeededSummary;
  note?: string;
  onTakeNow: () => void;
  onLogOther: () => void;
};

export const AsNeededRow = ({ summary, note, onTakeNow, onLogOther }: AsNeededRowProps) => {
  const { t } = useTranslation('today');
  const today = useToday();
  const { medication, lastIntakeAt } = summary;
  const { name, doseUnit, strength } = medication;
  const amount = formatAmount(summary.amount, doseUnit);
  const historyLines = [
    lastIntakeAt === null
      ? t('asNeeded.neverTaken')
      : t('asNeeded.lastTaken', { dateTime: formatRelativeDateTime(lastIntakeAt, today) }),
    t('asNeeded.total', { total: formatAmount(summary.totalIn24Hours, doseUnit) }),
  ];
  const spokenSummary = [name, compact([amount, strength]).join(' · '), ...historyLines].join(', ');

  return (
    <View style={styles.container}>
      <AppPressable
        aria-label={t('asNeeded.logOtherLabel', { summary: spokenSummary })}
        accessibilityHint={note}
        onPress={onLogOther}
        style={styles.row}
      >
        <View style={styles.texts}>
          <RowTitle title={name} suffix={strength} />
          {[amount, ...historyLines].map(line => (
            <AppText key={line} variant="caption" color="onSurfaceVariant">
              {line}
            </AppText>
          ))}
          <RowNote text={note} />
        </View>
        <MedicationAvatar form={medication.form} color={null} />
      </AppPressable>
      <Button
        variant="tonal"
        label={t('asNeeded.takeNow')}
        accessibilityLabel={t('asNeeded.takeNowLabel', { name })}
        onPress={onTakeNow}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.sm },
  texts: { flex: 1 },
});
