import type { Language } from '../database/enums';
import de from './calendars/de.json';
import en from './calendars/en.json';
import es from './calendars/es.json';
import fr from './calendars/fr.json';
import ptBR from './calendars/pt-BR.json';
import ru from './calendars/ru.json';
import { getLocale } from './locale';
import { isMonthBeforeDay } from './region';

/**
 * The date patterns and names of a language. They replace `Intl.DateTimeFormat`, which on Hermes is
 * a slow native call whose output differs by platform. Weekdays start with Monday.
 */
type Calendar = typeof en & {
  /** The names for a month without a day, in a language that inflects them. */
  standaloneMonths?: string[];
};

export type DateStyle = keyof Calendar['patterns'];

const CALENDARS: Record<Language, Calendar> = { en, es, de, fr, 'pt-BR': ptBR, ru };

const MONTH_FIRST_ENGLISH_CALENDAR: Calendar = {
  ...en,
  patterns: {
    monthDay: '{month} {day}',
    monthYear: '{month} {year}',
    full: '{month} {day}, {year}',
    weekday: '{weekday}, {month} {day}',
    long: '{longWeekday}, {longMonth} {day}',
  },
};

/** English takes the date order of the region. The other languages always put the day first. */
export const getCalendar = (): Calendar => {
  const { language } = getLocale();
  return language === 'en' && isMonthBeforeDay()
    ? MONTH_FIRST_ENGLISH_CALENDAR
    : CALENDARS[language];
};
