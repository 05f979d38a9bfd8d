import Palette from 'lucide-react-native/icons/palette';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../../shared/locale/formatList';
import { MedicationAvatar } from '../../../shared/ui/avatars/MedicationAvatar';
import { Field } from '../../../shared/ui/fields/Field';
import { WrappingRow } from '../../../shared/ui/layout/WrappingRow';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { useUnitChange } from '../unitHooks';
import { useEditorForm } from '../useEditorForm';
import { ColorSwatches } from './ColorSwatches';
import { FormGrid } from './FormGrid';
import { OptionCard } from './OptionCard';

export const AppearanceCard = () => {
  const { t } = useTranslation('editor');
  const { control } = useEditorForm();
  const { changeForm } = useUnitChange();
  const form = useWatch({ control, name: 'form' });
  const { field: colorField } = useController({ control, name: 'color' });
  const color = colorField.value;
  const summary = joinDetails([t(`form.names.${form}`), color && t(`color.names.${color}`)]);

  return (
    <OptionCard title={t('appearance.title')} icon={Palette} summary={summary}>
      <FormGrid value={form} onChange={changeForm} />
      <Field label={t('color.title')} hint={t('color.hint')}>
        <ColorSwatches value={color} onChange={colorField.onChange} />
      </Field>
      <WrappingRow>
        <MedicationAvatar form={form} color={color} />
        <AppText variant="name">{summary}</AppText>
      </WrappingRow>
    </OptionCard>
  );
};
