import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/theme/tokens';
import { Button } from '../../../shared/ui/controls/Button';
import { Card } from '../../../shared/ui/layout/Card';
import { AppPressable } from '../../../shared/ui/primitives/AppPressable';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { Icon } from '../../../shared/ui/primitives/Icon';
import { ScheduleFields } from './ScheduleFields';
import { ScheduleSummary } from './ScheduleSummary';

type CollapsibleScheduleCardProps = {
  index: number;
  isExpanded: boolean;
  onToggle: () => void;
  onRemove: () => void;
};

export const CollapsibleScheduleCard = ({
  index,
  isExpanded,
  onToggle,
  onRemove,
}: CollapsibleScheduleCardProps) => {
  const { t } = useTranslation('editor');
  const number = index + 1;
  return (
    <Card>
      <AppPressable aria-expanded={isExpanded} onPress={onToggle} style={styles.header}>
        <View style={styles.texts}>
          <AppText variant="title">{t('schedule.numberedTitle', { number })}</AppText>
          {!isExpanded && (
            <ScheduleSummary index={index} incompleteText={t('schedule.incomplete')} />
          )}
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="primary" />
      </AppPressable>
      {isExpanded && (
        <>
          <ScheduleFields index={index} isOnlySchedule={false} />
          <Button
            variant="text"
            icon={X}
            label={t('schedule.remove', { number })}
            onPress={onRemove}
          />
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  // The touch target extends into the padding of the card.
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xs },
});
