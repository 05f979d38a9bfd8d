import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatExtent, getExtent, type Trend } from '../../features/insights/trend';
import { AppText } from '../../shared/ui/AppText';
import { InsightCard } from './InsightCard';
import { TrendChart } from './TrendChart';
import { TrendLegendRow } from './TrendLegendRow';

type TrendCardProps = {
  trend: Trend;
  /** Shown when `trend` has no readings. */
  emptyAction?: ReactNode;
};

export const TrendCard = ({ trend, emptyAction }: TrendCardProps) => {
  const { t } = useTranslation('insights');
  const title = t(`metrics.${trend.metric}.title`);
  const unit = t(`metrics.${trend.metric}.unit`);
  const readingCount = sumBy(trend.summaries, summary => summary.readingCount);

  if (readingCount === 0) {
    return (
      <InsightCard title={title} value={null} summary={t(`metrics.${trend.metric}.empty`)}>
        {emptyAction}
      </InsightCard>
    );
  }

  const hasAveragedPoints = readingCount > trend.points.length;
  return (
    <InsightCard
      title={title}
      value={formatExtent(getExtent(trend))}
      unit={unit}
      summary={t('trend.summary', { count: readingCount })}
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
    </InsightCard>
  );
};
