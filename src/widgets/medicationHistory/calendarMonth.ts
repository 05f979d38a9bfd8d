import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { chunk } from 'es-toolkit';

import { getStartOfWeek } from '../../shared/locale/region';
import {
  addCalendarDays,
  getStartOfDate,
  listDates,
  toCalendarDate,
  type CalendarDate,
  type DateRange,
} from '../../shared/time/calendarDate';

export const getMonthRange = (date: CalendarDate): DateRange => ({
  firstDate: toCalendarDate(startOfMonth(getStartOfDate(date))),
  lastDate: toCalendarDate(endOfMonth(getStartOfDate(date))),
});

export const addCalendarMonths = (date: CalendarDate, monthCount: number): CalendarDate =>
  toCalendarDate(addMonths(getStartOfDate(date), monthCount));

/** Returns the region's whole weeks that cover `month`. */
export const listWeeks = (month: DateRange): CalendarDate[][] =>
  chunk(
    listDates({
      firstDate: getStartOfWeek(month.firstDate),
      lastDate: addCalendarDays(getStartOfWeek(month.lastDate), daysInWeek - 1),
    }),
    daysInWeek,
  );
