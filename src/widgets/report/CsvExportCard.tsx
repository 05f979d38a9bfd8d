import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';

import { useCsvExport } from '../../features/report/reportHooks';
import { isRangeReversed } from '../../features/report/reportOptions';
import type { DateRange } from '../../shared/time/calendarDate';
import { Button } from '../../shared/ui/controls/Button';
import { Card } from '../../shared/ui/layout/Card';
import { AppText } from '../../shared/ui/primitives/AppText';
import { ProgressDialog } from '../data/ProgressDialog';

type CsvExportCardProps = {
  range: DateRange;
};

export const CsvExportCard = ({ range }: CsvExportCardProps) => {
  const { t } = useTranslation('report');
  const { percent, isPending, exportCsv } = useCsvExport();
  return (
    <Card title={t('csv.title')}>
      <AppText color="onSurfaceVariant">{t('csv.introduction')}</AppText>
      <Button
        variant="tonal"
        icon={Table}
        label={t('csv.create')}
        isDisabled={isRangeReversed(range)}
        isLoading={isPending}
        onPress={() => exportCsv(range)}
      />
      {percent !== null && <ProgressDialog title={t('csv.creating')} percent={percent} />}
    </Card>
  );
};
