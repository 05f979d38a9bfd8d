import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  formatAdherence,
  sumDoseCounts,
  type MedicationAdherence,
} from '../../features/insights/adherence';
import { formatMedicationLabel } from '../../features/medications/medication';
import { formatList } from '../../shared/locale/formatList';
import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { spacing } from '../../shared/theme/tokens';
import { RowTitle } from '../../shared/ui/lists/RowTitle';
import { AppPressable } from '../../shared/ui/primitives/AppPressable';
import { AppText } from '../../shared/ui/primitives/AppText';
import { Icon } from '../../shared/ui/primitives/Icon';
import { DoseCountsBar } from './DoseCountsBar';

const BAR_HEIGHT = 6;

type MedicationAdherenceRowProps = {
  medication: MedicationAdherence;
};

/** Opens the history of its medication. */
export const MedicationAdherenceRow = ({ medication }: MedicationAdherenceRowProps) => {
  const { t } = useTranslation('insights');
  const navigation = useAppNavigation();
  const { medicationId, name, strength, taken } = medication;
  const percent = formatAdherence(medication);
  const summary = t('byMedication.summary', { taken, count: sumDoseCounts(medication) });

  return (
    <AppPressable
      aria-label={formatList([formatMedicationLabel(name, strength), percent, summary])}
      onPress={() => navigation.navigate('MedicationEditor', { medicationId, view: 'history' })}
      style={styles.row}
    >
      <View style={styles.content}>
        <RowTitle title={name} suffix={strength} />
        <DoseCountsBar counts={medication} style={styles.bar} />
        <View style={styles.figures}>
          <AppText variant="caption" color="onSurfaceVariant" style={styles.summary}>
            {summary}
          </AppText>
          <AppText variant="name">{percent}</AppText>
        </View>
      </View>
      <Icon icon={ChevronRight} />
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  content: { flex: 1, gap: spacing.xs },
  bar: { flexDirection: 'row', height: BAR_HEIGHT },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  summary: { flex: 1 },
});
