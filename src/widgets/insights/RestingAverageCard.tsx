import { useTranslation } from 'react-i18next';

import type { RestingAverage } from '../../features/insights/restingAverage';
import { formatDateLabel } from '../../shared/locale/formatDateTime';
import { countDaysBetween, type CalendarDate } from '../../shared/time/calendarDate';
import { useToday } from '../../shared/time/useNow';
import { InsightCard } from './InsightCard';
import { StatisticRow } from './StatisticRow';

type RestingAverageCardProps = {
  restingAverage: RestingAverage;
};

export const RestingAverageCard = ({ restingAverage }: RestingAverageCardProps) => {
  const { t } = useTranslation('insights');
  const today = useToday();
  const { bpm, readingCount, missingReadingCount, range } = restingAverage;

  const formatAge = (date: CalendarDate): string => {
    const count = countDaysBetween(date, today);
    return count > 1 ? t('resting.daysAgo', { count }) : formatDateLabel(date, today);
  };

  return (
    <InsightCard
      title={t('resting.title')}
      value={bpm === null ? null : Math.round(bpm)}
      unit={t('metrics.bpm.unit')}
      summary={
        bpm === null
          ? t('resting.missing', { count: missingReadingCount })
          : t('resting.summary', { count: readingCount })
      }
    >
      {bpm !== null && range && (
        <>
          <StatisticRow label={t('resting.newest')} value={formatAge(range.lastDate)} />
          <StatisticRow label={t('resting.oldest')} value={formatAge(range.firstDate)} />
        </>
      )}
    </InsightCard>
  );
};
