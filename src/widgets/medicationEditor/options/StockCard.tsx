import Package from 'lucide-react-native/icons/package';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { quantitySchema } from '../../../features/medications/amountInput';
import { formatAmount } from '../../../features/medications/amounts';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { useEditorForm } from '../useEditorForm';
import { OptionCard } from './OptionCard';
import { QuantityField } from './QuantityField';

export const StockCard = () => {
  const { t } = useTranslation('editor');
  const { control, trigger } = useEditorForm();
  const [doseUnit, stockText] = useWatch({ control, name: ['doseUnit', 'stockCount'] });
  const isAsNeeded = useWatch({
    control,
    compute: ({ schedules }) => schedules.every(({ kind }) => kind === 'prn'),
  });
  const stockCount = quantitySchema.safeParse(stockText).data;

  return (
    <OptionCard
      title={t('stock.title')}
      icon={Package}
      summary={stockCount === undefined ? t('stock.none') : formatAmount(stockCount, doseUnit)}
      fieldNames={['stockCount', 'refillThreshold']}
    >
      <AppText variant="caption" color="onSurfaceVariant">
        {t('stock.text')}
      </AppText>
      <QuantityField
        name="stockCount"
        label={t('stock.count')}
        onChangeText={() => void trigger('refillThreshold')}
      />
      <QuantityField
        name="refillThreshold"
        label={t('stock.threshold')}
        hint={t(isAsNeeded ? 'stock.asNeededThresholdHint' : 'stock.thresholdHint')}
      />
    </OptionCard>
  );
};
