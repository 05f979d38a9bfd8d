import type { ReadingContext } from '../../shared/database/enums';
import type { Trend } from '../insights/trend';

export type Emphasis = 'regular' | 'bold' | 'muted';

export type Paragraph = { text: string; emphasis?: Emphasis };

/** A string, and a paragraph without `emphasis`, has the style of its column. */
export type Cell = string | Paragraph[];

export type Column = {
  title: string;
  /** Relative to the widths of the other columns. */
  width: number;
  isNumeric?: boolean;
  isBold?: boolean;
  /** Indents wrapped lines, so that each paragraph of a cell can be told from the next. */
  hasHangingIndent?: boolean;
};

export type Row = {
  cells: Cell[];
  /** Puts the chart marker of this context before the first cell. */
  marker?: ReadingContext;
  /** Omits the divider below this row. */
  isGroupedWithNext?: boolean;
};

export type Table = { columns: Column[]; rows: Row[] };

export type KeyFigure = { label: string; value: string };

export type SectionContent = {
  title: string;
  description?: string;
  /** Printed on the first page in place of the section when `table` has no rows. */
  emptyText: string;
  /** Shown at the top of the first page. */
  keyFigure?: KeyFigure;
  chart?: Trend;
  table: Table;
};

export type DocumentContent = {
  title: string;
  subtitle?: string;
  source: string;
  /** Identifies the document in each footer and in the file's metadata. */
  shortTitle: string;
  patientName: string | null;
  /** Printed below the patient's name. */
  introduction: Paragraph[];
  sections: SectionContent[];
  /** Allows smaller table text where that makes the document fit one page. */
  prefersOnePage?: boolean;
};
