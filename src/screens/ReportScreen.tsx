import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DEFAULT_PERIOD_DAY_COUNT } from '../features/insights/periods';
import { createReport } from '../features/report/createReport';
import { usePdfExport } from '../features/report/reportHooks';
import { DEFAULT_SECTIONS, isRangeReversed } from '../features/report/reportOptions';
import { usePatientForm } from '../features/report/usePatientForm';
import { useAppNavigation } from '../shared/navigation/useAppNavigation';
import { spacing } from '../shared/theme/tokens';
import { getTrailingRange } from '../shared/time/calendarDate';
import { useToday } from '../shared/time/useNow';
import { Button } from '../shared/ui/controls/Button';
import { Banner } from '../shared/ui/feedback/Banner';
import { Card } from '../shared/ui/layout/Card';
import { Screen } from '../shared/ui/layout/Screen';
import { AppText } from '../shared/ui/primitives/AppText';
import { CsvExportCard } from '../widgets/report/CsvExportCard';
import { DateRangeCard } from '../widgets/report/DateRangeCard';
import { PatientNameField } from '../widgets/report/PatientNameField';
import { PdfExportDialogs } from '../widgets/report/PdfExportDialogs';
import { SectionsCard } from '../widgets/report/SectionsCard';

export const ReportScreen = () => {
  const { t } = useTranslation('report');
  const navigation = useAppNavigation();
  const today = useToday();
  const [range, setRange] = useState(getTrailingRange(today, DEFAULT_PERIOD_DAY_COUNT));
  const [sections, setSections] = useState(DEFAULT_SECTIONS);
  const patientForm = usePatientForm();
  const pdfExport = usePdfExport();
  const hasSections = sections.length > 0;

  const handleCreate = () =>
    pdfExport.exportPdf(async (services, onProgress) => {
      await patientForm.saveDraft();
      return createReport(services, { range, sections }, onProgress);
    });

  const footer = (
    <>
      {!hasSections && <Banner tone="warning" text={t('noSections')} />}
      <Button
        label={t('create')}
        isDisabled={!hasSections || isRangeReversed(range) || !patientForm.isValid}
        isLoading={pdfExport.isPending}
        onPress={handleCreate}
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
      <Card>
        <PatientNameField form={patientForm} hint={t('patient.nameHint')} />
      </Card>
      <CsvExportCard range={range} />
      <PdfExportDialogs pdfExport={pdfExport} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xl },
});
