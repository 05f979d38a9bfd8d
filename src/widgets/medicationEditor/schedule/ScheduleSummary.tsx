import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { amountSchema } from '../../../features/medications/amountInput';
import { describeScheduleDosage } from '../../../features/medications/describeDosage';
import { scheduleSchema } from '../../../features/medications/form/scheduleSchema';
import { describeCourse, describeCourseEnd } from '../../../features/schedules/describeCourse';
import { spacing } from '../../../shared/theme/tokens';
import { toCalendarDate } from '../../../shared/time/calendarDate';
import { useNow } from '../../../shared/time/useNow';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { useEditorForm } from '../useEditorForm';

type ScheduleSummaryProps = {
  index: number;
  /** Shown while the schedule is invalid. */
  incompleteText: string;
};

/** Describes the schedule at `index` as typed so far. */
export const ScheduleSummary = ({ index, incompleteText }: ScheduleSummaryProps) => {
  const { control } = useEditorForm();
  const now = useNow();
  const [values, doseAmountText, doseUnit] = useWatch({
    control,
    name: [`schedules.${index}`, 'doseAmount', 'doseUnit'],
  });
  // `values` is undefined between the removal of the last schedule and the unmount of its card.
  const schedule = scheduleSchema.optional().safeParse(values).data;
  const doseAmount = amountSchema.safeParse(doseAmountText).data;
  const today = toCalendarDate(now);

  if (!schedule) {
    return <AppText color="onSurfaceVariant">{incompleteText}</AppText>;
  }
  return (
    <View style={styles.lines}>
      <AppText variant="name">
        {doseAmount === undefined
          ? describeCourse(schedule, today)
          : describeScheduleDosage({ doseAmount, doseUnit }, schedule, today)}
      </AppText>
      {describeCourseEnd(schedule, now).map(sentence => (
        <AppText key={sentence} variant="caption" color="onSurfaceVariant">
          {sentence}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
});
