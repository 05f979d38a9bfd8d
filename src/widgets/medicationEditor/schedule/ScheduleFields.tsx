import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hand from 'lucide-react-native/icons/hand';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { formatUnitName } from '../../../features/medications/amounts';
import { SCHEDULE_TYPES } from '../../../features/medications/form/formValues';
import { fadeIn } from '../../../shared/theme/motion';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useAppTheme } from '../../../shared/theme/useAppTheme';
import { ChoiceChips } from '../../../shared/ui/controls/ChoiceChips';
import { Field } from '../../../shared/ui/fields/Field';
import { EditorTextField } from '../EditorTextField';
import { useEditorForm } from '../useEditorForm';
import { PeriodFields } from './PeriodFields';
import { RecurrenceFields } from './RecurrenceFields';
import { ScheduleSummary } from './ScheduleSummary';

const TYPE_ICONS = {
  daily: Sun,
  weekdays: CalendarDays,
  interval: Timer,
  cycle: RefreshCw,
  prn: Hand,
};

type ScheduleFieldsProps = {
  index: number;
  isOnlySchedule: boolean;
};

export const ScheduleFields = ({ index, isOnlySchedule }: ScheduleFieldsProps) => {
  const { t } = useTranslation('editor');
  const { colors } = useAppTheme();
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
          options={SCHEDULE_TYPES.map(value => ({
            value,
            icon: TYPE_ICONS[value],
            label: t(`schedule.types.${value}`),
          }))}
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
      <View style={[styles.summary, { backgroundColor: colors.surface }]}>
        <ScheduleSummary index={index} incompleteText={t('schedule.summaryPlaceholder')} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  summary: { padding: spacing.lg, borderRadius: radii.surface },
});
