import { daysInWeek } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { addCalendarDays, getIsoWeekday, type CalendarDate } from '../time/calendarDate';
import { getLocale } from './locale';

// Neither Hermes nor react-native-localize reports these conventions. The lists follow CLDR.
const parseRegions = (codes: string): Set<string> => new Set(codes.split(/\s+/));

const SUNDAY_FIRST_REGIONS = parseRegions(
  `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM
   MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW`,
);
const SATURDAY_FIRST_REGIONS = parseRegions('AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY');
const MONTH_BEFORE_DAY_REGIONS = parseRegions('AS CA CN GU HU JP KR MH MP PH PR TW UM US VI');
const LETTER_PAPER_REGIONS = parseRegions('BZ CA CL CO CR GT MX NI PA PH PR SV US VE');

const MONDAY = 1;
const SATURDAY = 6;
const SUNDAY = 7;

/** In points. */
const PAPER_SIZES = { a4: { width: 595.28, height: 841.89 }, letter: { width: 612, height: 792 } };

export const getPaperSize = (): { width: number; height: number } =>
  LETTER_PAPER_REGIONS.has(getLocale().region) ? PAPER_SIZES.letter : PAPER_SIZES.a4;

export const isMonthBeforeDay = (): boolean => MONTH_BEFORE_DAY_REGIONS.has(getLocale().region);

const getFirstWeekday = (): number => {
  const { region } = getLocale();
  if (SUNDAY_FIRST_REGIONS.has(region)) {
    return SUNDAY;
  }
  return SATURDAY_FIRST_REGIONS.has(region) ? SATURDAY : MONDAY;
};

/** Returns the ISO weekdays (1 is Monday), starting with the region's first day of the week. */
export const listWeekdays = (): number[] =>
  range(daysInWeek).map(index => ((getFirstWeekday() - 1 + index) % daysInWeek) + 1);

/** Returns the first date of the region's week that contains `date`. */
export const getStartOfWeek = (date: CalendarDate): CalendarDate =>
  addCalendarDays(date, -listWeekdays().indexOf(getIsoWeekday(date)));
