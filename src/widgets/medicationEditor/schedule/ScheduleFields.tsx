import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatUnitName } from '../../../features/medications/amounts';
import { DOSE_UNITS } from '../../../shared/database/enums';
import { Banner } from '../../../shared/ui/feedback/Banner';
import { PickerField } from '../../../shared/ui/fields/PickerField';
import { EditorTextField } from '../EditorTextField';
import { FieldPair } from '../FieldPair';
import { useHasNewUnit, useUnitChange } from '../unitHooks';
import { useEditorForm } from '../useEditorForm';
import { KindField } from './KindField';
import { RecurrenceFields } from './RecurrenceFields';
import { StartDateField } from './StartDateField';

type ScheduleFieldsProps = {
  index: number;
  /** The unit belongs to the medication, so at most one schedule has its field. */
  showsUnitField: boolean;
};

export const ScheduleFields = ({ index, showsUnitField }: ScheduleFieldsProps) => {
  const { t } = useTranslation('editor');
  const { control } = useEditorForm();
  const { changeUnit } = useUnitChange();
  const hasNewUnit = useHasNewUnit();
  const [kind, doseUnit] = useWatch({ control, name: [`schedules.${index}.kind`, 'doseUnit'] });

  const firstField =
    kind === 'taper' ? (
      <StartDateField index={index} />
    ) : (
      <EditorTextField
        name={`schedules.${index}.amount`}
        kind="amount"
        label={t('dose.amount')}
        suffix={showsUnitField ? undefined : formatUnitName(doseUnit)}
      />
    );

  return (
    <>
      <KindField index={index} />
      {showsUnitField ? (
        <FieldPair>
          {firstField}
          <PickerField
            label={t('dose.unit')}
            options={DOSE_UNITS.map(unit => ({ value: unit, label: formatUnitName(unit) }))}
            value={doseUnit}
            onChange={changeUnit}
          />
        </FieldPair>
      ) : (
        firstField
      )}
      {hasNewUnit && <Banner tone="warning" text={t('dose.newUnit')} />}
      <RecurrenceFields index={index} kind={kind} />
    </>
  );
};
