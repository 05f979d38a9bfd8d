import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayOverview } from '../../../features/doses/day/dayOverview';
import { formatMedicationLabel } from '../../../features/medications/medication';
import { formatRelativeDateTime } from '../../../shared/locale/formatDateTime';
import { useToday } from '../../../shared/time/useNow';
import { CollapsibleBanner } from './CollapsibleBanner';
import { ReminderBanners } from './ReminderBanners';

type TodayBannersProps = Partial<Pick<DayOverview, 'flaggedIntakes'>> & {
  /** Does not apply to the banner of a flagged intake. */
  isCollapsed: boolean;
};

/** The banners that the user must see before any dose. */
export const TodayBanners = memo(({ flaggedIntakes, isCollapsed }: TodayBannersProps) => {
  const { t } = useTranslation('today');
  const today = useToday();

  return (
    <>
      {flaggedIntakes?.map(({ medication: { id, name, strength }, intake }) => (
        <CollapsibleBanner
          key={id}
          tone="error"
          title={t('banners.overdoseTitle', { name: formatMedicationLabel(name, strength) })}
          text={t('banners.overdoseText', {
            dateTime: formatRelativeDateTime(intake.actedAt, today),
          })}
        />
      ))}
      <ReminderBanners isCollapsed={isCollapsed} />
    </>
  );
});
