import { useWatch } from 'react-hook-form';

import { amountSchema } from '../../../features/medications/amountInput';
import { describeScheduleDosage } from '../../../features/medications/describeDosage';
import { scheduleSchema } from '../../../features/medications/form/scheduleSchema';
import { describeCourse, describeCourseEnd } from '../../../features/schedules/describeCourse';
import { toCalendarDate } from '../../../shared/time/calendarDate';
import { useNow } from '../../../shared/time/useNow';
import { useTimeFormat } from '../../../shared/time/useTimeFormat';
import { useEditorForm } from '../useEditorForm';

/** Describes the schedule at `index` as typed so far. Returns null while it is invalid. */
export const useScheduleSummary = (index: number): string | null => {
  const { control } = useEditorForm();
  const { uses24HourClock } = useTimeFormat();
  const now = useNow();
  const [values, doseAmountText, doseUnit] = useWatch({
    control,
    name: [`schedules.${index}`, 'doseAmount', 'doseUnit'],
  });
  // `values` is undefined between the removal of the last schedule and the unmount of its card.
  const schedule = scheduleSchema.optional().safeParse(values).data;
  if (!schedule) {
    return null;
  }
  const today = toCalendarDate(now);
  const doseAmount = amountSchema.safeParse(doseAmountText).data;
  const course =
    doseAmount === undefined
      ? describeCourse(schedule, today, uses24HourClock)
      : describeScheduleDosage({ doseAmount, doseUnit }, schedule, today, uses24HourClock);
  return [`${course}.`, ...describeCourseEnd(schedule, now, uses24HourClock)].join(' ');
};
