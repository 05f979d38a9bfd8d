import { i18n } from '../../../shared/i18n/i18n';
import { formatDate, formatFullDate } from '../../../shared/locale/formatDateTime';
import { joinNumbersToUnits, preventLineBreaks } from '../../../shared/locale/lineBreaks';
import { type DateRange } from '../../../shared/time/calendarDate';
import { formatMedicationLabel } from '../../medications/medication';

export const formatMedicationCell = (name: string, strength: string | null): string =>
  formatMedicationLabel(name, strength && joinNumbersToUnits(strength));

const joinDates = (firstText: string, lastText: string): string =>
  i18n.t('report:pdf.dateRange', {
    firstDate: preventLineBreaks(firstText),
    lastDate: preventLineBreaks(lastText),
  });

export const formatDateRange = ({ firstDate, lastDate }: DateRange): string =>
  firstDate === lastDate
    ? formatFullDate(firstDate)
    : joinDates(formatFullDate(firstDate), formatFullDate(lastDate));

/** Like `formatDateRange`, with a shared year given once: "Jan 31 – Mar 1, 2027". */
export const formatShortDateRange = (range: DateRange): string => {
  const { firstDate, lastDate } = range;
  return firstDate !== lastDate && firstDate.slice(0, 4) === lastDate.slice(0, 4)
    ? joinDates(formatDate(firstDate, 'monthDay'), formatFullDate(lastDate))
    : formatDateRange(range);
};
