import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatUnitName } from '../../../features/medications/amounts';
import { DOSE_UNITS } from '../../../shared/database/enums';
import { Banner } from '../../../shared/ui/feedback/Banner';
import { PickerField } from '../../../shared/ui/fields/PickerField';
import { EditorTextField } from '../EditorTextField';
import { FieldPair, MIN_COLUMN_WIDTH } from '../FieldPair';
import { useHasNewUnit, useUnitChange } from '../unitHooks';
import { useEditorForm } from '../useEditorForm';
import { KindField } from './KindField';
import { RecurrenceFields } from './RecurrenceFields';
import { StartDateField } from './StartDateField';

const AVERAGE_CHARACTER_WIDTH = 8.5;
/** The picker's margins and arrow. */
const PICKER_INSET = 56;

/** A picker cannot wrap its text, so its minimum width depends on `valueText`. */
const estimatePickerWidth = (valueText: string): number =>
  Math.max(MIN_COLUMN_WIDTH, PICKER_INSET + valueText.length * AVERAGE_CHARACTER_WIDTH);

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
  const unitName = formatUnitName(doseUnit);

  const firstField =
    kind === 'taper' ? (
      <StartDateField index={index} />
    ) : (
      <EditorTextField
        name={`schedules.${index}.amount`}
        kind="amount"
        label={t('dose.amount')}
        suffix={showsUnitField ? undefined : unitName}
      />
    );

  return (
    <>
      <KindField index={index} />
      {showsUnitField ? (
        <FieldPair minWidths={[MIN_COLUMN_WIDTH, estimatePickerWidth(unitName)]}>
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
