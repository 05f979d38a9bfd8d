import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_PERIOD_DAY_COUNT, PERIOD_DAY_COUNTS } from '../features/insights/periods';
import { SegmentedControl } from '../shared/ui/controls/SegmentedControl';
import { Gutter } from '../shared/ui/layout/Gutter';
import { Screen } from '../shared/ui/layout/Screen';
import { InsightCards } from '../widgets/insights/InsightCards';
import { ReportButton } from '../widgets/insights/ReportButton';

export const InsightsScreen = () => {
  const { t } = useTranslation('insights');
  const [dayCount, setDayCount] = useState(DEFAULT_PERIOD_DAY_COUNT);

  return (
    <Screen title={t('title')} action={<ReportButton />}>
      <Gutter>
        <SegmentedControl
          accessibilityLabel={t('period')}
          options={PERIOD_DAY_COUNTS.map(count => ({ value: count, label: t('days', { count }) }))}
          value={dayCount}
          onChange={setDayCount}
        />
      </Gutter>
      <InsightCards dayCount={dayCount} />
    </Screen>
  );
};
