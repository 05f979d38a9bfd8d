import { i18n } from '../../../shared/i18n/i18n';
import { formatFullDateTime } from '../../../shared/locale/formatDateTime';
import type { DataServices } from '../../../shared/services/services';
import { getProfile } from '../../profile/profile';
import type { DocumentContent } from '../documentContent';
import { REPORT_SECTIONS, type ReportOptions } from '../reportOptions';
import { formatDateRange } from './formatValues';
import { getAdherenceSection } from './getAdherenceSection';
import { getAsNeededSection } from './getAsNeededSection';
import { getCorrectedAmountsSection } from './getCorrectedAmountsSection';
import { getHeartRateSection } from './getHeartRateSection';
import { getNotesSection } from './getNotesSection';
import { getWarningsSection } from './getWarningsSection';

const SECTION_QUERIES = {
  // A count of taken doses would mislead without the doses that had another amount.
  adherence: [getAdherenceSection, getCorrectedAmountsSection],
  asNeeded: [getAsNeededSection],
  warnings: [getWarningsSection],
  heartRate: [getHeartRateSection],
  notes: [getNotesSection],
};

/** Returns the texts and figures of a report. A section that is not included is not queried. */
export const getReportContent = async (
  { clock, database }: DataServices,
  { range, sections: includedSections }: ReportOptions,
): Promise<DocumentContent> => {
  const { patientName } = await getProfile(database);
  const sections = await Promise.all(
    REPORT_SECTIONS.filter(section => includedSections.includes(section))
      .flatMap(section => SECTION_QUERIES[section])
      .map(getSection => getSection({ database, range })),
  );
  const hasRows = sections.some(({ table }) => table.rows.length > 0);
  const dateRange = formatDateRange(range);
  return {
    title: i18n.t('report:pdf.title'),
    subtitle: dateRange,
    source: i18n.t('report:pdf.source', { date: formatFullDateTime(clock.getNow()) }),
    shortTitle: i18n.t('report:pdf.shortTitle', { dateRange }),
    patientName,
    introduction: hasRows ? [] : [{ text: i18n.t('report:pdf.empty') }],
    sections: hasRows ? sections : [],
  };
};
