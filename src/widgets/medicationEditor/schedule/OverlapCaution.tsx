import { useTranslation } from 'react-i18next';

import { formatRelativeDateTime } from '../../../shared/locale/formatDateTime';
import { useToday } from '../../../shared/time/useNow';
import { Banner } from '../../../shared/ui/feedback/Banner';
import { useDosageAnalysis } from '../useDosage';

export const OverlapCaution = () => {
  const { t } = useTranslation('editor');
  const today = useToday();
  const overlapAt = useDosageAnalysis()?.firstOverlapAt ?? null;
  return overlapAt === null ? null : (
    <Banner
      tone="warning"
      text={t('cautions.overlap', { dateTime: formatRelativeDateTime(overlapAt, today) })}
    />
  );
};
