import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_PERIOD_DAY_COUNT, PERIOD_DAY_COUNTS } from '../features/insights/periods';
import { useInsights } from '../features/insights/insightsHooks';
import { useAppNavigation } from '../shared/navigation/useAppNavigation';
import { Button } from '../shared/ui/controls/Button';
import { SegmentedControl } from '../shared/ui/controls/SegmentedControl';
import { QueryContent } from '../shared/ui/feedback/QueryContent';
import { Skeleton } from '../shared/ui/feedback/Skeleton';
import { Gutter } from '../shared/ui/layout/Gutter';
import { Screen } from '../shared/ui/layout/Screen';
import { AdherenceCard } from '../widgets/insights/AdherenceCard';
import { BiologicalAgeCard } from '../widgets/insights/BiologicalAgeCard';
import { RestingAverageCard } from '../widgets/insights/RestingAverageCard';
import { TrendCard } from '../widgets/insights/TrendCard';

const SKELETON = (
  <>
    <Skeleton height={310} />
    <Skeleton height={420} />
  </>
);

export const InsightsScreen = () => {
  const { t } = useTranslation('insights');
  const navigation = useAppNavigation();
  const [dayCount, setDayCount] = useState(DEFAULT_PERIOD_DAY_COUNT);
  const insightsQuery = useInsights(dayCount);

  return (
    <Screen title={t('title')}>
      <Gutter>
        <SegmentedControl
          accessibilityLabel={t('period')}
          options={PERIOD_DAY_COUNTS.map(count => ({ value: count, label: t('days', { count }) }))}
          value={dayCount}
          onChange={setDayCount}
        />
      </Gutter>
      <QueryContent query={insightsQuery} skeleton={SKELETON}>
        {({
          doseCounts,
          streak,
          bpmTrend,
          hrvTrend,
          unevenReadingCount,
          restingAverage,
          biologicalAgeInputs,
        }) => (
          <>
            <AdherenceCard doseCounts={doseCounts} streak={streak} />
            <TrendCard
              trend={bpmTrend}
              unevenReadingCount={unevenReadingCount}
              emptyAction={
                <Button
                  variant="tonal"
                  icon={HeartPulse}
                  label={t('measure')}
                  onPress={() => navigation.navigate('Measure')}
                />
              }
            />
            <RestingAverageCard restingAverage={restingAverage} />
            <TrendCard trend={hrvTrend} unevenReadingCount={unevenReadingCount} />
            <BiologicalAgeCard
              inputs={biologicalAgeInputs}
              missingReadingCount={restingAverage.missingReadingCount}
              onAddBirthYear={() => navigation.navigate('Settings')}
            />
          </>
        )}
      </QueryContent>
      <Gutter>
        <Button
          icon={FileText}
          label={t('openReport')}
          onPress={() => navigation.navigate('Report')}
        />
      </Gutter>
    </Screen>
  );
};
