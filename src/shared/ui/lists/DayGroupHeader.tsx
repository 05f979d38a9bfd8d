import { formatDayHeading } from '../../locale/formatDateTime';
import { type CalendarDate } from '../../time/calendarDate';
import { useToday } from '../../time/useNow';
import { GroupHeader } from './GroupHeader';

type DayGroupHeaderProps = {
  date: CalendarDate;
  /** For example "3 doses". */
  countText?: string;
};

/** Reads "Monday, Mar 1 · 3 doses", with Yesterday, Today or Tomorrow in place of the weekday. */
export const DayGroupHeader = ({ date, countText }: DayGroupHeaderProps) => {
  const today = useToday();

  return <GroupHeader title={formatDayHeading(date, today)} countText={countText} />;
};
