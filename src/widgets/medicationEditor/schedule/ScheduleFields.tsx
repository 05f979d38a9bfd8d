import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { formatUnitName } from '../../../features/medications/amounts';
import { SCHEDULE_TYPES } from '../../../shared/database/enums';
import { fadeIn } from '../../../shared/theme/motion';
import { spacing } from '../../../shared/theme/tokens';
import { Banner } from '../../../shared/ui/Banner';
import { ChoiceChips } from '../../../shared/ui/ChoiceChips';
import { Field } from '../../../shared/ui/Field';
import { EditorTextField } from '../EditorTextField';
import { useEditorForm } from '../useEditorForm';
import { PeriodFields } from './PeriodFields';
import { RecurrenceFields } from './RecurrenceFields';
import { useScheduleSummary } from './useScheduleSummary';

const SummaryBanner = ({ index }: { index: number }) => {
  const summary = useScheduleSummary(index);
  return summary === null ? null : <Banner tone="primary" icon={CalendarCheck} text={summary} />;
};

type ScheduleFieldsProps = {
  index: number;
  isOnlySchedule: boolean;
};

export const ScheduleFields = ({ index, isOnlySchedule }: ScheduleFieldsProps) => {
  const { t } = useTranslation('editor');
  const { control, getValues } = useEditorForm();
  const path = `schedules.${index}` as const;
  const { field: typeField } = useController({ control, name: `${path}.type` });
  const [doseAmount, doseUnit] = useWatch({ control, name: ['doseAmount', 'doseUnit'] });
  // An only schedule can keep an amount from the time when it was one of several.
  const [showsAmount] = useState(!isOnlySchedule || getValues(`${path}.amount`) !== '');

  return (
    <>
      {showsAmount && (
        <EditorTextField
          name={`${path}.amount`}
          kind="amount"
          label={t('schedule.amount')}
          hint={t('schedule.amountHint')}
          placeholder={doseAmount}
          suffix={formatUnitName(doseUnit)}
        />
      )}
      <Field label={t('schedule.type')}>
        <ChoiceChips
          accessibilityLabel={t('schedule.type')}
          options={SCHEDULE_TYPES.map(value => ({ value, label: t(`schedule.types.${value}`) }))}
          value={typeField.value}
          onChange={typeField.onChange}
        />
      </Field>
      {typeField.value !== 'prn' && (
        <Animated.View key={typeField.value} entering={fadeIn} style={styles.fields}>
          <RecurrenceFields index={index} type={typeField.value} />
          <PeriodFields index={index} type={typeField.value} />
        </Animated.View>
      )}
      <SummaryBanner index={index} />
    </>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
