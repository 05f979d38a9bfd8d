import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { amountSchema } from '../../../features/medications/amountInput';
import { describeLimits } from '../../../features/medications/describeDosage';
import { minGapHoursSchemas } from '../../../features/medications/form/createMedicationSchema';
import { GAP_UNITS } from '../../../features/medications/form/formValues';
import type { SaveCaution } from '../../../features/prescriptions/reviewSave';
import { countsFromLastDose } from '../../../features/schedules/schedule';
import { useToday } from '../../../shared/time/useNow';
import { SegmentedControl } from '../../../shared/ui/controls/SegmentedControl';
import { Banner } from '../../../shared/ui/feedback/Banner';
import { Field } from '../../../shared/ui/fields/Field';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { EditorTextField } from '../EditorTextField';
import { FieldPair } from '../FieldPair';
import { describeCaution } from '../save/describeCaution';
import { useDraft } from '../useDraft';
import { useEditorForm } from '../useEditorForm';
import { OptionCard } from './OptionCard';
import { QuantityField } from './QuantityField';

const LIMIT_CAUTION_KINDS: SaveCaution['kind'][] = ['shortGap', 'noSlack', 'highTotal'];

export const LimitsCard = () => {
  const { t } = useTranslation(['editor', 'common']);
  const today = useToday();
  const { control, getValues } = useEditorForm();
  const { dosage, summary } = useDraft();
  const [doseUnit, minGap, maxPerDay] = useWatch({
    control,
    name: ['doseUnit', 'minGap', 'maxPerDay'],
  });
  const { field: unitField } = useController({
    control,
    name: 'minGapUnit',
    rules: { deps: 'minGap' },
  });
  const limitLines = describeLimits({
    doseUnit,
    minGapHours: minGapHoursSchemas[unitField.value].safeParse(minGap).data ?? null,
    maxPerDay: amountSchema.safeParse(maxPerDay).data ?? null,
  });
  const cautions = summary?.cautions.filter(({ kind }) => LIMIT_CAUTION_KINDS.includes(kind));
  const hasSelectedLastDose = dosage?.schedules.some(
    (schedule, index) =>
      countsFromLastDose(schedule) && getValues(`schedules.${index}.countsFromLastDose`) === null,
  );

  return (
    <OptionCard
      title={t('limits.title')}
      icon={ShieldCheck}
      summary={limitLines.join('\n') || t('common:notSet')}
      fieldNames={['minGap', 'maxPerDay']}
    >
      <AppText variant="caption" color="onSurfaceVariant">
        {t('limits.text')}
      </AppText>
      <FieldPair minWidths={[120, 170]}>
        <EditorTextField name="minGap" kind="amount" label={t('limits.minGap')} />
        <Field label={t('limits.minGapUnit')}>
          <SegmentedControl
            accessibilityLabel={t('limits.minGapUnit')}
            options={GAP_UNITS.map(value => ({ value, label: t(`limits.gapUnits.${value}`) }))}
            value={unitField.value}
            onChange={unitField.onChange}
          />
        </Field>
      </FieldPair>
      <QuantityField
        name="maxPerDay"
        label={t('limits.maxPerDay')}
        hint={t('limits.maxPerDayHint')}
      />
      {hasSelectedLastDose && <Banner tone="primary" text={t('limits.countsFromLastDose')} />}
      {cautions?.map(caution => (
        <Banner
          key={caution.kind}
          tone="warning"
          text={describeCaution(caution, doseUnit, today)}
        />
      ))}
    </OptionCard>
  );
};
