import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeDosage } from '../../features/medications/describeDosage';
import type { Medication } from '../../features/medications/medication';
import { sizes, spacing } from '../../shared/theme/tokens';
import { useToday } from '../../shared/time/useNow';
import { useIsLargeText } from '../../shared/ui/accessibility/useIsLargeText';
import { MedicationAvatar } from '../../shared/ui/avatars/MedicationAvatar';
import { IconButton } from '../../shared/ui/controls/IconButton';
import { RowTitle } from '../../shared/ui/lists/RowTitle';
import { AppPressable } from '../../shared/ui/primitives/AppPressable';
import { AppText } from '../../shared/ui/primitives/AppText';

type MedicationListItemProps = {
  medication: Medication;
  onEdit: (medication: Medication) => void;
  onOpenActions: (medication: Medication) => void;
};

export const MedicationListItem = memo(
  ({ medication, onEdit, onOpenActions }: MedicationListItemProps) => {
    const { t } = useTranslation('medications');
    const today = useToday();
    const isLargeText = useIsLargeText();
    const { name, strength, form, color } = medication;

    return (
      <View>
        <AppPressable
          accessibilityHint={t('actions.editHint')}
          onPress={() => onEdit(medication)}
          style={styles.item}
        >
          <View style={styles.row}>
            {!isLargeText && <MedicationAvatar form={form} color={color} />}
            <View style={styles.texts}>
              <RowTitle title={name} suffix={strength} />
              {describeDosage(medication, today).map((line, index) => (
                <AppText key={index} variant="caption" color="onSurfaceVariant">
                  {line}
                </AppText>
              ))}
            </View>
          </View>
          </AppPressable>
        <View style={styles.actionsButton}>
          <IconButton
            icon={EllipsisVertical}
            color="primary"
            accessibilityLabel={t('actions.open', { name })}
            onPress={() => onOpenActions(medication)}
          />
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  item: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md, paddingRight: sizes.touchTarget - spacing.md },
  texts: { flex: 1, justifyContent: 'center' },
  actionsButton: { position: 'absolute', top: spacing.lg, right: spacing.xs },
});
