import { useTranslation } from 'react-i18next';

import type { StreakStateRow } from '../../shared/database/schema';
import { formatNumber } from '../../shared/locale/formatNumber';
import { AppText } from '../../shared/ui/primitives/AppText';
import { InsightCard } from './InsightCard';
import { MeasureButton } from './MeasureButton';
import { StatisticRow } from './StatisticRow';

type StreakCardProps = {
  streak: StreakStateRow;
  /** True when today has neither a scheduled dose nor a reading. */
  needsReading: boolean;
};

export const StreakCard = ({ streak: { current, best }, needsReading }: StreakCardProps) => {
  const { t } = useTranslation('insights');
  return (
    <InsightCard
      title={t('streak.title')}
      value={formatNumber(current)}
      unit={t('streak.unit', { count: current })}
      summary={t('streak.explanation')}
    >
      <StatisticRow label={t('streak.best')} value={t('days', { count: best })} />
      {needsReading && (
        <>
          <AppText>{t(current > 0 ? 'streak.keepWithReading' : 'streak.startWithReading')}</AppText>
          <MeasureButton />
        </>
      )}
    </InsightCard>
  );
};
