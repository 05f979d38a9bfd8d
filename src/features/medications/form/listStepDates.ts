import { addCalendarDays, type CalendarDate, type Period } from '../../../shared/time/calendarDate';
import { dayCountSchema } from './createScheduleSchema';
import type { StepValues } from './formValues';

/** Returns the dates of `steps`, up to the first one without a valid `dayCount`. */
export const listStepDates = (steps: StepValues[], startDate: CalendarDate): Period[] => {
  const stepDates: Period[] = [];
  let firstDate = startDate;
  for (const step of steps) {
    const dayCount = dayCountSchema.safeParse(step.dayCount).data;
    if (dayCount === undefined) {
      return [...stepDates, { firstDate, lastDate: null }];
    }
    stepDates.push({ firstDate, lastDate: addCalendarDays(firstDate, dayCount - 1) });
    firstDate = addCalendarDays(firstDate, dayCount);
  }
  return stepDates;
};
