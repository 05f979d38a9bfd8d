import type { DateRange } from '../../../shared/time/calendarDate';
import { describeDosage } from '../../medications/describeDosage';
import type { Medication } from '../../medications/medication';

export const describeRegimen = (medication: Medication, range: DateRange): string =>
  describeDosage(medication, range.firstDate, 'document').join('\n');
