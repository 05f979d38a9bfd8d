import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatAmount, formatUnitName, roundAmount } from '../../features/medications/amounts';
import { maxPerDaySchema, minGapSchema } from '../../features/medications/form/medicationSchema';
import { formatDuration } from '../../shared/locale/formatDateTime';
import { Banner } from '../../shared/ui/feedback/Banner';
import { Card } from '../../shared/ui/layout/Card';
import { AppText } from '../../shared/ui/primitives/AppText';
import { EditorTextField } from './EditorTextField';
import { useDosageAnalysis } from './useDosage';
import { useEditorForm } from './useEditorForm';

export const LimitsCard = () => {
  const { t } = useTranslation('editor');
  const { control } = useEditorForm();
  const [doseUnit, minGapText, maxPerDayText] = useWatch({
    control,
    name: ['doseUnit', 'minGapHours', 'maxPerDay'],
  });
  const analysis = useDosageAnalysis();
  const minGapMs = hoursToMilliseconds(minGapSchema.safeParse(minGapText).data ?? 0);
  const maxPerDay = roundAmount(maxPerDaySchema.safeParse(maxPerDayText).data ?? Infinity);
  const unit = formatUnitName(doseUnit);

  return (
    <Card title={t('limits.title')}>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('limits.text')}
      </AppText>
      <EditorTextField
        name="minGapHours"
        kind="amount"
        label={t('limits.minGap')}
        suffix={t('limits.hours')}
      />
      {analysis && analysis.shortestGapMs < minGapMs && (
        <Banner
          tone="warning"
          text={t('cautions.gap', { gap: formatDuration(analysis.shortestGapMs) })}
        />
      )}
      <EditorTextField
        name="maxPerDay"
        kind="amount"
        label={t('limits.maxPerDay')}
        hint={t('limits.maxPerDayHint', { unit })}
        suffix={unit}
      />
      {analysis && analysis.highestDailyTotal > maxPerDay && (
        <Banner
          tone="warning"
          text={t('cautions.dailyTotal', {
            total: formatAmount(analysis.highestDailyTotal, doseUnit),
          })}
        />
      )}
    </Card>
  );
};
