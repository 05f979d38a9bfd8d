import type { Database } from '../../shared/database/schema';
import type { Services } from '../../shared/services/services';
import type { DateRange } from '../../shared/time/calendarDate';
import { PERIOD_DAY_COUNTS } from '../insights/periods';

export const QUICK_RANGE_DAY_COUNTS = [...PERIOD_DAY_COUNTS, 365];

/** In the order of the report. */
export const REPORT_SECTIONS = ['adherence', 'asNeeded', 'warnings', 'heartRate', 'notes'] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

/** Notes can be private, so the user has to include them. */
export const DEFAULT_SECTIONS: ReportSection[] = REPORT_SECTIONS.filter(
  section => section !== 'notes',
);

export type ReportOptions = {
  range: DateRange;
  sections: ReportSection[];
};

export type SectionInput = { database: Database; range: DateRange };

export type ExportServices = Pick<Services, 'clock' | 'database' | 'fileSystem'>;

export const isRangeReversed = ({ firstDate, lastDate }: DateRange): boolean =>
  firstDate > lastDate;

export const checkRange = (range: DateRange): void => {
  if (isRangeReversed(range)) {
    throw new RangeError(`firstDate ${range.firstDate} is after lastDate ${range.lastDate}`);
  }
};
