import type { ProgressListener } from '../../shared/progress/createProgressReporter';
import { getReportContent } from './content/getReportContent';
import { createPdf, type Pdf } from './createPdf';
import { checkRange, type ExportServices, type ReportOptions } from './reportOptions';

export const createReport = async (
  services: ExportServices,
  options: ReportOptions,
  onProgress: ProgressListener,
): Promise<Pdf> => {
  checkRange(options.range);
  const fileName = `dosebeat-report-${options.range.firstDate}-to-${options.range.lastDate}.pdf`;
  const content = await getReportContent(services, options);
  return createPdf(services.fileSystem, { fileName, content }, onProgress);
};
