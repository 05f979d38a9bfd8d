import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trend } from '../../features/insights/trend';
import { formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { useToday } from '../../shared/time/useNow';
import { AppText } from '../../shared/ui/primitives/AppText';
import { InsightCard } from './InsightCard';
import { TrendChart } from './TrendChart';
import { TrendLegendRow } from './TrendLegendRow';

type TrendCardProps = {
  trend: Trend;
  /** The readings in the range that `trend` omits for an uneven pulse. */
  unevenReadingCount: number;
  /** Shown when `trend` has no readings. */
  emptyAction?: ReactNode;
};

export const TrendCard = ({ trend, unevenReadingCount, emptyAction }: TrendCardProps) => {
  const { t } = useTranslation(['insights', 'measure']);
  const today = useToday();
  const { latestReading } = trend;
  const title = t(`metrics.${trend.metric}.title`);
  const unit = t(`metrics.${trend.metric}.unit`);
  const unevenText =
    unevenReadingCount > 0 ? t('trend.uneven', { count: unevenReadingCount }) : null;

  if (!latestReading) {
    return (
      <InsightCard
        title={title}
        value={null}
        summary={unevenText ?? t(`metrics.${trend.metric}.empty`)}
      >
        {emptyAction}
      </InsightCard>
    );
  }

  const hasAveragedPoints = trend.points.some(point => point.readingCount > 1);
  return (
    <InsightCard
      title={title}
      value={latestReading.value}
      unit={unit}
      summary={t('trend.latest', {
        contextLabel: t(`measure:contexts.${latestReading.context}`),
        dateTime: formatRelativeDateTime(
          latestReading.takenAt,
          today,
          latestReading.utcOffsetMinutes,
        ),
      })}
    >
      <TrendChart trend={trend} />
      {trend.summaries.map(summary => (
        <TrendLegendRow key={summary.context} summary={summary} unit={unit} />
      ))}
      {hasAveragedPoints && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('trend.explanation', { count: trend.bucketDayCount })}
        </AppText>
      )}
      {unevenText !== null && (
        <AppText variant="caption" color="onSurfaceVariant">
          {unevenText}
        </AppText>
      )}
    </InsightCard>
  );
};
