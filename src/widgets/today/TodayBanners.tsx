import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import { dismissTimeZoneNotice } from '../../features/doses/doseAlerts';
import { useDoseAlerts } from '../../features/doses/useDoseQueries';
import type { MedicationRow } from '../../shared/database/schema';
import { formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { useCommand } from '../../shared/services/useCommand';
import { useToday } from '../../shared/time/useNow';
import { Banner } from '../../shared/ui/feedback/Banner';
import { Gutter } from '../../shared/ui/layout/Gutter';
import { RefillBanners } from './RefillBanners';
import { ReminderBanners } from './ReminderBanners';

type TodayBannersProps = {
  lowStockMedications: MedicationRow[];
};

export const TodayBanners = ({ lowStockMedications }: TodayBannersProps) => {
  const { t } = useTranslation('today');
  const today = useToday();
  const { data: alerts } = useDoseAlerts();
  const dismissCommand = useCommand(dismissTimeZoneNotice);

  return (
    <Gutter>
      {alerts?.flaggedDoses.map(dose => (
        <Banner
          key={dose.medicationId}
          tone="error"
          title={t('banners.overdoseTitle', { name: dose.name })}
          text={t('banners.overdoseText', {
            dateTime: formatRelativeDateTime(dose.actedAt, today),
          })}
        />
      ))}
      <ReminderBanners />
      <RefillBanners medications={lowStockMedications} />
      {alerts?.hasTimeZoneNotice && (
        <Banner
          tone="primary"
          icon={Globe}
          text={t('banners.timeZone')}
          onDismiss={() => dismissCommand.mutate()}
        />
      )}
    </Gutter>
  );
};
