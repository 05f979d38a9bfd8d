import { uniqBy } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { NamedDose } from '../../features/doses/dose';
import {
  countScheduledDoses,
  RECENT_DAY_COUNT,
  type HistorySummary,
} from '../../features/doses/medicationHistory';
import { formatAdherence, sumDoseCounts } from '../../features/insights/adherence';
import { formatAmount } from '../../features/medications/amounts';
import { formatDateLabel, formatTime } from '../../shared/locale/formatDateTime';
import { spacing } from '../../shared/theme/tokens';
import { getDateAtOffset, type CalendarDate } from '../../shared/time/calendarDate';
import { useToday } from '../../shared/time/useNow';
import { Card } from '../../shared/ui/layout/Card';
import { AppText } from '../../shared/ui/primitives/AppText';

/** The figures are stacked when two of this width do not fit side by side. */
const MIN_FIGURE_WIDTH = 130;

type Figure = { value: string; detail?: string };

const describeLastIntake = (
  t: TFunction<'history'>,
  intake: HistorySummary['lastIntake'],
  today: CalendarDate,
): Figure => {
  if (!intake) {
    return { value: t('lastTaken.never') };
  }
  const { actedAt, utcOffsetMinutes, amount, unit } = intake;
  return {
    value: formatDateLabel(getDateAtOffset(actedAt, utcOffsetMinutes), today),
    detail: t('lastTaken.detail', {
      time: formatTime(actedAt, utcOffsetMinutes),
      amount: formatAmount(amount, unit),
    }),
  };
};

/** Without scheduled doses there is no adherence, so the intakes are counted instead. */
const describeRecentDoses = (t: TFunction<'history'>, doses: NamedDose[]): Figure => {
  const counts = countScheduledDoses(doses);
  const scheduledCount = sumDoseCounts(counts);
  if (scheduledCount > 0) {
    return {
      value: formatAdherence(counts),
      detail: t('adherence.detail', { takenCount: counts.taken, count: scheduledCount }),
    };
  }
  return doses.length === 0
    ? { value: t('adherence.noDoses') }
    : {
        value: t('adherence.intakes', { count: doses.length }),
        detail: t('adherence.intakeDays', { count: uniqBy(doses, dose => dose.date).length }),
      };
};

type HistorySummaryCardProps = {
  summary: HistorySummary;
};

export const HistorySummaryCard = ({ summary }: HistorySummaryCardProps) => {
  const { t } = useTranslation('history');
  const { fontScale } = useWindowDimensions();
  const today = useToday();

  const renderFigure = (title: string, { value, detail }: Figure) => (
    <View accessible style={[styles.figure, { flexBasis: MIN_FIGURE_WIDTH * fontScale }]}>
      <AppText variant="label" color="onSurfaceVariant">
        {title}
      </AppText>
      <AppText variant="headline">{value}</AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant">
          {detail}
        </AppText>
      )}
    </View>
  );

  return (
    <Card style={styles.card}>
      {renderFigure(t('lastTaken.title'), describeLastIntake(t, summary.lastIntake, today))}
      {renderFigure(
        t('adherence.title', { count: RECENT_DAY_COUNT }),
        describeRecentDoses(t, summary.recentDoses),
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  figure: { flexGrow: 1, flexShrink: 1 },
});
