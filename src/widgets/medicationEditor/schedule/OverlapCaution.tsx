import { useTranslation } from 'react-i18next';

import { useTimeFormat } from '../../../shared/time/useTimeFormat';
import { Banner } from '../../../shared/ui/feedback/Banner';
import { useDosageAnalysis } from '../useDosage';

export const OverlapCaution = () => {
  const { t } = useTranslation('editor');
  const { formatDateTime } = useTimeFormat();
  const overlapAt = useDosageAnalysis()?.firstOverlapAt ?? null;
  return overlapAt === null ? null : (
    <Banner tone="warning" text={t('cautions.overlap', { dateTime: formatDateTime(overlapAt) })} />
  );
};
