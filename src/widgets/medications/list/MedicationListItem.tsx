import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMedicationLabel, type Medication } from '../../../features/medications/medication';
import type { CourseState } from '../../../features/prescriptions/courseStates';
import { sizes, spacing } from '../../../shared/theme/tokens';
import type { CalendarDate } from '../../../shared/time/calendarDate';
import { useIsLargeText } from '../../../shared/ui/accessibility/useIsLargeText';
import { MedicationAvatar } from '../../../shared/ui/avatars/MedicationAvatar';
import { IconButton } from '../../../shared/ui/controls/IconButton';
import { RowTitle } from '../../../shared/ui/lists/RowTitle';
import { AppPressable } from '../../../shared/ui/primitives/AppPressable';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { RegimenSummary } from './RegimenSummary';
import { StockSummary } from './StockSummary';
import { UntakenDosesOffer } from './UntakenDosesOffer';

type MedicationListItemProps = {
  medication: Medication;
  course: CourseState | undefined;
  today: CalendarDate;
  onEdit: (medication: Medication) => void;
  onOpenMenu: (medication: Medication) => void;
};

export const MedicationListItem = memo(
  ({ medication, course, today, onEdit, onOpenMenu }: MedicationListItemProps) => {
    const { t } = useTranslation('medications');
    const isLargeText = useIsLargeText();
    const { id, name, strength, form, color, purpose, stockCount } = medication;
    const summaryProps = { medication, course, today };

    return (
      <View>
        <AppPressable
          accessibilityHint={t('actions.editHint')}
          onPress={() => onEdit(medication)}
          style={styles.row}
        >
          {!isLargeText && <MedicationAvatar form={form} color={color} />}
          <View style={styles.texts}>
            <View style={styles.heading}>
              <RowTitle title={name} suffix={strength} />
              {purpose !== null && (
                <AppText variant="caption" color="onSurfaceVariant">
                  {purpose}
                </AppText>
              )}
            </View>
            <RegimenSummary {...summaryProps} />
            {stockCount !== null && <StockSummary {...summaryProps} stockCount={stockCount} />}
          </View>
        </AppPressable>
        <View style={styles.menuButton}>
          <IconButton
            icon={EllipsisVertical}
            color="primary"
            accessibilityLabel={t('actions.open', { name: formatMedicationLabel(name, strength) })}
            onPress={() => onOpenMenu(medication)}
          />
        </View>
        {course && course.untakenDoseCount > 0 && (
          <UntakenDosesOffer key={id} medication={medication} doseCount={course.untakenDoseCount} />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, paddingRight: spacing.xl },
  texts: { flex: 1 },
  heading: { paddingRight: sizes.touchTarget - spacing.lg },
  menuButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
