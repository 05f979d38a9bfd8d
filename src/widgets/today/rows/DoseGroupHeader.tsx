import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeDoseStatus } from '../../../features/doses/describeDose';
import { DETAIL_SEPARATOR } from '../../../shared/locale/formatList';
import { spacing } from '../../../shared/theme/tokens';
import { tones } from '../../../shared/theme/tones';
import type { CalendarDate } from '../../../shared/time/calendarDate';
import { Button } from '../../../shared/ui/controls/Button';
import { WrappingRow } from '../../../shared/ui/layout/WrappingRow';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { DOSE_STATUS_STYLES } from '../../dose/doseStatusStyles';
import type { CardRowOf } from '../dayItems';
import type { DayActions } from '../useDayActions';
import { formatDoseTime } from './describeDoseRow';

type DoseGroupHeaderProps = {
  row: CardRowOf<'groupHeader'>;
  today: CalendarDate;
  actions: DayActions;
};

/** Heads the doses that share a time. It keeps its size when they have all been answered. */
export const DoseGroupHeader = ({ row, today, actions }: DoseGroupHeaderProps) => {
  const { t } = useTranslation('today');
  const { dose, status, showsDate, unansweredDoseIds: doseIds, hasButtons, isPrimary } = row;
  const time = formatDoseTime(dose, today, showsDate);

  if (status === null) {
    return (
      <AppText role="heading" variant="label" color="onSurfaceVariant" style={styles.header}>
        {time}
      </AppText>
    );
  }
  const isAnswered = doseIds.length === 0;
  const isOverdue = status === 'missed' || status === 'optional';

  const getButtonProps = (action: 'takeAll' | 'takeAllOnTime' | 'skipAll') => ({
    isCompact: true,
    isDisabled: isAnswered,
    label: t(`group.${action}`),
    accessibilityLabel: t(`group.${action}Label`, { time }),
  });

  return (
    <WrappingRow style={[styles.header, styles.actionHeader]}>
      <WrappingRow accessible role="heading" style={[styles.compactRow, styles.title]}>
        <AppText variant="title">{time}</AppText>
        <AppText
          aria-hidden={isAnswered}
          variant="name"
          color={tones[DOSE_STATUS_STYLES[status].tone].foreground}
          style={[styles.title, isAnswered && styles.hidden]}
        >
          {DETAIL_SEPARATOR + describeDoseStatus(dose, status, today)}
        </AppText>
      </WrappingRow>
      {hasButtons && (
        <WrappingRow
          aria-hidden={isAnswered}
          style={[styles.compactRow, isAnswered && styles.hidden]}
        >
          <Button
            {...getButtonProps(isOverdue ? 'takeAllOnTime' : 'takeAll')}
            variant={isPrimary ? 'primary' : 'tonal'}
            icon={CheckCheck}
            onPress={() => actions.takeGroup({ doseIds, isOnTime: isOverdue })}
          />
          {isOverdue && (
            <Button
              {...getButtonProps('skipAll')}
              variant="text"
              onPress={() => actions.skipDoses(doseIds)}
            />
          )}
        </WrappingRow>
      )}
    </WrappingRow>
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  actionHeader: {
    justifyContent: 'space-between',
    paddingRight: spacing.md,
    paddingBottom: spacing.xs,
  },
  compactRow: { gap: 0, maxWidth: '100%' },
  title: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
