import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { takeDoses } from '../../features/doses/commands/takeCommands';
import { canTake, type ProjectedDose } from '../../features/doses/dose';
import { enqueueReviews } from '../../features/reminders/reminderStore';
import { useReminderStore } from '../../features/reminders/reminderHooks';
import { formatTime } from '../../shared/locale/formatDateTime';
import { useCommand } from '../../shared/services/useCommand';
import { sizes, spacing } from '../../shared/theme/tokens';
import { useNow } from '../../shared/time/useNow';
import { Button } from '../../shared/ui/controls/Button';
import { AppText } from '../../shared/ui/primitives/AppText';
import { useUndoToast } from '../dose/useUndoToast';

type TakeAllRowProps = {
  scheduledAt: number;
  doses: ProjectedDose[];
};

/** Heads the doses that share a time. It keeps its height when nothing is left to take. */
export const TakeAllRow = ({ scheduledAt, doses }: TakeAllRowProps) => {
  const { t } = useTranslation(['today', 'doses']);
  const now = useNow();
  const reminderStore = useReminderStore();
  const showUndoToast = useUndoToast();
  const takeAllCommand = useCommand(takeDoses, ({ changes, unloggedDoseIds }) => {
    showUndoToast(changes, t('doses:toasts.takenGroup', { count: changes.length }), 'success');
    enqueueReviews(reminderStore, unloggedDoseIds);
  });
  const time = formatTime(scheduledAt);
  const pendingDoseIds = doses
    .filter(dose => dose.state === 'pending' && canTake(dose, now))
    .map(dose => dose.id);

  return (
    <View style={styles.row}>
      <AppText variant="label" color="onSurfaceVariant" style={styles.text}>
        {t('sharedTime', { count: doses.length, time })}
      </AppText>
      {pendingDoseIds.length > 0 && (
        <Button
          variant="tonal"
          isCompact
          icon={CheckCheck}
          label={t('takeAll')}
          accessibilityLabel={t('takeAllLabel', { time })}
          onPress={() => takeAllCommand.mutate({ doseIds: pendingDoseIds })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
});
