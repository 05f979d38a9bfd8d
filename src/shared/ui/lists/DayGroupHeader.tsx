import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';

import { countDaysBetween, getStartOfDate, type CalendarDate } from '../../time/calendarDate';
import { formatFullDate } from '../../time/formatDateTime';
import { useToday } from '../../time/useNow';
import { GroupHeader } from './GroupHeader';

const RELATIVE_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

type DayGroupHeaderProps = {
  date: CalendarDate;
  /** For example "3 doses". */
  countText?: string;
};

/** Reads "Monday, Mar 1 · 3 doses", with Yesterday, Today or Tomorrow in place of the weekday. */
export const DayGroupHeader = ({ date, countText }: DayGroupHeaderProps) => {
  const { t } = useTranslation();
  const today = useToday();
  const dayStart = getStartOfDate(date);
  const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
  const title = t('labelWithValue', {
    label: relativeDayKey ? t(relativeDayKey) : format(dayStart, 'EEEE'),
    value: isSameYear(dayStart, getStartOfDate(today))
      ? format(dayStart, 'MMM d')
      : formatFullDate(date),
  });

  return <GroupHeader title={title} countText={countText} />;
};
