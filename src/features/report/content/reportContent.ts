import type { ReadingContext } from '../../../shared/database/enums';
import type { Database } from '../../../shared/database/schema';
import type { DateRange } from '../../../shared/time/calendarDate';
import type { Trend } from '../../insights/trend';

export type Column = {
  title: string;
  /** Relative to the widths of the other columns. */
  width: number;
  isNumeric?: boolean;
  isBold?: boolean;
};

export type Row = {
  cells: string[];
  /** Puts the chart marker of this context before the first cell. */
  marker?: ReadingContext;
};

export type Table = { columns: Column[]; rows: Row[] };

export type KeyFigure = { label: string; value: string };

export type SectionContent = {
  title: string;
  description?: string;
  /** Shown at the top of the first page. */
  keyFigure?: KeyFigure;
  chart?: Trend;
  /** A table without rows is not printed. */
  table: Table;
};

export type ReportContent = {
  dateRange: string;
  source: string;
  /** Empty when no included section has a row. */
  sections: SectionContent[];
};

export type SectionInput = { database: Database; range: DateRange };
