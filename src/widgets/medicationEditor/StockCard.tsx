import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatUnitName } from '../../features/medications/amounts';
import { Card } from '../../shared/ui/layout/Card';
import { AppText } from '../../shared/ui/primitives/AppText';
import { EditorTextField } from './EditorTextField';
import { useEditorForm } from './useEditorForm';

export const StockCard = () => {
  const { t } = useTranslation('editor');
  const { control, trigger } = useEditorForm();
  const unit = formatUnitName(useWatch({ control, name: 'doseUnit' }));

  return (
    <Card title={t('stock.title')}>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('stock.text')}
      </AppText>
      <EditorTextField
        name="stockCount"
        kind="amount"
        label={t('stock.count')}
        suffix={unit}
        onChangeText={() => void trigger('refillThreshold')}
      />
      <EditorTextField
        name="refillThreshold"
        kind="amount"
        label={t('stock.threshold')}
        suffix={unit}
      />
    </Card>
  );
};
