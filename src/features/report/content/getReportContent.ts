import { i18n } from '../../../shared/i18n/i18n';
import { formatFullDateTime } from '../../../shared/locale/formatDateTime';
import type { Services } from '../../../shared/services/services';
import { REPORT_SECTIONS, type ReportOptions } from '../reportOptions';
import { formatDateRange } from './formatValues';
import { getAdherenceSection } from './getAdherenceSection';
import { getAsNeededSection } from './getAsNeededSection';
import { getHeartRateSection } from './getHeartRateSection';
import { getNotesSection } from './getNotesSection';
import { getWarningsSection } from './getWarningsSection';
import type { ReportContent } from './reportContent';

const SECTION_QUERIES = {
  adherence: getAdherenceSection,
  asNeeded: getAsNeededSection,
  warnings: getWarningsSection,
  heartRate: getHeartRateSection,
  notes: getNotesSection,
};

/** Returns the texts and figures of a report. A section that is not included is not queried. */
export const getReportContent = async (
  { clock, database }: Pick<Services, 'clock' | 'database'>,
  { range, sections: includedSections }: ReportOptions,
): Promise<ReportContent> => {
  const sections = await Promise.all(
    REPORT_SECTIONS.filter(section => includedSections.includes(section)).map(section =>
      SECTION_QUERIES[section]({ database, range }),
    ),
  );
  return {
    dateRange: formatDateRange(range),
    source: i18n.t('report:pdf.source', {
      date: formatFullDateTime(clock.getNow()),
    }),
    sections: sections.some(({ table }) => table.rows.length > 0) ? sections : [],
  };
};
