import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DEFAULT_PERIOD_DAY_COUNT, getTrailingRange } from '../features/insights/periods';
import { DEFAULT_SECTIONS, isRangeReversed } from '../features/report/reportOptions';
import { useReportExport } from '../features/report/useReportExport';
import { useAppNavigation } from '../shared/navigation/useAppNavigation';
import { spacing } from '../shared/theme/tokens';
import { useToday } from '../shared/time/useNow';
import { Button } from '../shared/ui/controls/Button';
import { Banner } from '../shared/ui/feedback/Banner';
import { Screen } from '../shared/ui/layout/Screen';
import { AppText } from '../shared/ui/primitives/AppText';
import { ProgressDialog } from '../widgets/data/ProgressDialog';
import { DateRangeCard } from '../widgets/report/DateRangeCard';
import { SectionsCard } from '../widgets/report/SectionsCard';
import { UnsupportedTextDialog } from '../widgets/report/UnsupportedTextDialog';

export const ReportScreen = () => {
  const { t } = useTranslation('report');
  const navigation = useAppNavigation();
  const today = useToday();
  const [range, setRange] = useState(getTrailingRange(today, DEFAULT_PERIOD_DAY_COUNT));
  const [sections, setSections] = useState(DEFAULT_SECTIONS);
  const { percent, isPending, unconfirmedReport, exportReport, shareReport, discardReport } =
    useReportExport();
  const hasSections = sections.length > 0;

  const footer = (
    <>
      {!hasSections && <Banner tone="warning" text={t('noSections')} />}
      <Button
        label={t('create')}
        isDisabled={!hasSections || isRangeReversed(range)}
        isLoading={isPending}
        onPress={() => exportReport({ range, sections })}
      />
    </>
  );

  return (
    <Screen title={t('title')} onBack={navigation.goBack} footer={footer}>
      <AppText color="onSurfaceVariant" style={styles.introduction}>
        {t('introduction')}
      </AppText>
      <DateRangeCard range={range} onChange={setRange} />
      <SectionsCard sections={sections} onChange={setSections} />
      {percent !== null && <ProgressDialog title={t('creating')} percent={percent} />}
      {unconfirmedReport && (
        <UnsupportedTextDialog
          texts={unconfirmedReport.unsupportedTexts}
          onShare={() => shareReport(unconfirmedReport)}
          onClose={discardReport}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xl },
});
