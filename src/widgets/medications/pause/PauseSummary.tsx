import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PauseInput } from '../../../features/prescriptions/pauseCommands';
import { usePausePreview } from '../../../features/prescriptions/prescriptionHooks';
import type { PausePreview } from '../../../features/prescriptions/previewPause';
import { formatRelativeDateTime } from '../../../shared/locale/formatDateTime';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useAppTheme } from '../../../shared/theme/useAppTheme';
import type { CalendarDate } from '../../../shared/time/calendarDate';
import { useToday } from '../../../shared/time/useNow';
import { AppText } from '../../../shared/ui/primitives/AppText';

const describeAdjacentDoses = (
  t: TFunction<'medications'>,
  { adjacentDoses }: PausePreview,
  { firstDate, lastDate }: PauseInput,
  today: CalendarDate,
): string[] => {
  if (!adjacentDoses) {
    return [t(firstDate > today ? 'pause.summary.distant' : 'pause.summary.past')];
  }
  const { lastDose, nextDoseAt } = adjacentDoses;
  const noNextDoseKey =
    lastDate === null ? 'pause.summary.untilResumed' : 'pause.summary.noNextDose';
  return compact([
    lastDose &&
      t(lastDose.isTaken ? 'pause.summary.lastIntake' : 'pause.summary.lastDose', {
        dateTime: formatRelativeDateTime(lastDose.instant, today),
      }),
    nextDoseAt === null
      ? t(noNextDoseKey)
      : t('pause.summary.nextDose', { dateTime: formatRelativeDateTime(nextDoseAt, today) }),
  ]);
};

type PauseSummaryProps = {
  input: PauseInput;
};

/** Says when the doses on either side of a pause are, and which missed doses it removes. */
export const PauseSummary = ({ input }: PauseSummaryProps) => {
  const { t } = useTranslation('medications');
  const { colors } = useAppTheme();
  const today = useToday();
  const { data: preview } = usePausePreview(input);

  return (
    preview && (
      <View
        aria-live="polite"
        style={[styles.summary, { backgroundColor: colors.surfaceContainerHigh }]}
      >
        {describeAdjacentDoses(t, preview, input, today).map(sentence => (
          <AppText key={sentence}>{sentence}</AppText>
        ))}
        {preview.removedMissCount > 0 && (
          <AppText variant="caption" color="onSurfaceVariant">
            {t('pause.summary.removedMisses', { count: preview.removedMissCount })}
          </AppText>
        )}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.surface },
});
