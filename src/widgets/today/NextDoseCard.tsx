import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { startOfMinute } from 'date-fns/startOfMinute';
import { upperFirst } from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProjectedDose } from '../../features/doses/dose';
import { formatDuration, formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { radii, spacing } from '../../shared/theme/tokens';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import { useNow, useToday } from '../../shared/time/useNow';
import { IconButton } from '../../shared/ui/controls/IconButton';
import { AppText } from '../../shared/ui/primitives/AppText';

const MAX_COUNTDOWN_MS = hoursToMilliseconds(12);

type NextDoseCardProps = {
  nextDoses: ProjectedDose[];
  onShowDose?: () => void;
};

/** Each text has one line, so the height stays the same and the dose cards below do not move. */
export const NextDoseCard = ({ nextDoses, onShowDose }: NextDoseCardProps) => {
  const { t } = useTranslation('today');
  const { colors } = useAppTheme();
  const today = useToday();
  const now = useNow();
  const [firstDose, ...otherDoses] = nextDoses;

  const describeDueTime = (dueAt: number) => {
    const remainingMs = startOfMinute(dueAt).getTime() - now;
    if (remainingMs <= 0) {
      return t('nextDose.dueNow');
    }
    return upperFirst(
      remainingMs <= MAX_COUNTDOWN_MS
        ? t('nextDose.countdown', { duration: formatDuration(remainingMs) })
        : formatRelativeDateTime(dueAt, today),
    );
  };

  const describeNames = (name: string) =>
    otherDoses.length === 0 ? name : t('nextDose.names', { name, count: otherDoses.length });

  return (
    <View style={[styles.card, { backgroundColor: colors.gradientOverlay }]}>
      <View accessible style={styles.texts}>
        <AppText variant="label" color="onGradient">
          {t('nextDose.label')}
        </AppText>
        <AppText variant="headline" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
          {firstDose ? describeDueTime(firstDose.dueAt) : t('nextDose.none')}
        </AppText>
        <AppText color="onGradient" numberOfLines={1} ellipsizeMode="middle">
          {firstDose ? describeNames(firstDose.name) : t('nextDose.noneText')}
        </AppText>
      </View>
      {onShowDose && (
        <IconButton
          icon={ArrowDown}
          color="onGradient"
          backgroundColor="gradientOverlay"
          accessibilityLabel={t('nextDose.show')}
          onPress={onShowDose}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.surface,
  },
  texts: { flex: 1 },
});
