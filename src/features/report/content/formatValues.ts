import { i18n } from '../../../shared/i18n/i18n';
import { formatFullDate } from '../../../shared/locale/formatDateTime';
import { type DateRange } from '../../../shared/time/calendarDate';
import { formatMedicationLabel } from '../../medications/medication';

const NO_BREAK_SPACE = '\u00a0';

const preventLineBreaks = (text: string): string => text.replace(/ /g, NO_BREAK_SPACE);

/** Keeps each number in `text` on the same line as the word after it, as in "10 mg". */
export const joinNumbersToUnits = (text: string): string =>
  text.replace(/([\d¼½¾⅓⅔]) /g, `$1${NO_BREAK_SPACE}`);

export const formatMedicationCell = (name: string, strength: string | null): string =>
  formatMedicationLabel(name, strength && joinNumbersToUnits(strength));

export const formatDateRange = ({ firstDate, lastDate }: DateRange): string =>
  firstDate === lastDate
    ? formatFullDate(firstDate)
    : i18n.t('report:pdf.dateRange', {
        firstDate: preventLineBreaks(formatFullDate(firstDate)),
        lastDate: preventLineBreaks(formatFullDate(lastDate)),
      });
