import { getReportContent } from '../../src/features/report/content/getReportContent';
import type { DocumentContent } from '../../src/features/report/documentContent';
import type { ReportSection } from '../../src/features/report/reportOptions';
import type { DataServices } from '../../src/shared/services/services';
import { toCalendarDate, type DateRange } from '../../src/shared/time/calendarDate';

/** Returns the text of each cell in the section at `sectionIndex`, with ordinary spaces. */
export const listCellTexts = (content: DocumentContent, sectionIndex = 0): string[][] =>
  (content.sections[sectionIndex]?.table.rows ?? []).map(({ cells }) =>
    cells
      .map(cell => (typeof cell === 'string' ? cell : cell.map(({ text }) => text).join('\n')))
      .map(text => text.replaceAll('\u00a0', ' ')),
  );

/** Returns a report with only `section`. By default it covers February 1, 2027 to today. */
export const getSectionContent = (
  services: DataServices,
  section: ReportSection,
  range?: Partial<DateRange>,
): Promise<DocumentContent> =>
  getReportContent(services, {
    range: { firstDate: '2027-02-01', lastDate: toCalendarDate(services.clock.getNow()), ...range },
    sections: [section],
  });
