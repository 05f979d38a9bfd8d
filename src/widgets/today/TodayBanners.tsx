import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';

import type { DayOverview } from '../../features/doses/day/dayOverview';
import { dismissTimeZoneNotice } from '../../features/doses/homeTime';
import { formatRelativeDateTime } from '../../shared/locale/formatDateTime';
import { useCommand } from '../../shared/services/useCommand';
import { useToday } from '../../shared/time/useNow';
import { Banner } from '../../shared/ui/feedback/Banner';
import { Gutter } from '../../shared/ui/layout/Gutter';
import { ReminderBanners } from './ReminderBanners';

type TodayBannersProps = {
  overview?: DayOverview;
};

export const TodayBanners = ({ overview }: TodayBannersProps) => {
  const { t } = useTranslation('today');
  const today = useToday();
  const dismissCommand = useCommand(dismissTimeZoneNotice);

  return (
    <Gutter>
      {overview?.flaggedIntakes.map(({ medication, intake }) => (
        <Banner
          key={medication.id}
          tone="error"
          title={t('banners.overdoseTitle', { name: medication.name })}
          text={t('banners.overdoseText', {
            dateTime: formatRelativeDateTime(intake.actedAt, today),
          })}
        />
      ))}
      <ReminderBanners />
      {overview?.travelGaps && (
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
