import type { ProgressListener } from '../../shared/progress/createProgressReporter';
import type { OutgoingFile } from '../../shared/services/fileSystem';
import type { Services } from '../../shared/services/services';
import { getReportContent } from './content/getReportContent';
import { isRangeReversed, type ReportOptions } from './reportOptions';

export type Report = {
  file: OutgoingFile;
  /** The texts in which a replacement mark stands for a character that the font lacks. */
  unsupportedTexts: string[];
};

export const createReport = async (
  services: Pick<Services, 'clock' | 'database' | 'fileSystem'>,
  options: ReportOptions,
  onProgress: ProgressListener,
): Promise<Report> => {
  const { firstDate, lastDate } = options.range;
  if (isRangeReversed(options.range)) {
    throw new RangeError(`firstDate ${firstDate} is after lastDate ${lastDate}`);
  }
  const content = await getReportContent(services, options);
  // pdf-lib and fontkit are slow to evaluate, so they stay out of the app's start-up.
  const { renderPdf } = await import('./renderPdf');
  const { base64, unsupportedTexts } = await renderPdf(content, services.fileSystem, onProgress);
  return {
    file: {
      name: `dosebeat-report-${firstDate}-to-${lastDate}.pdf`,
      mimeType: 'application/pdf',
      encoding: 'base64',
      chunks: [base64],
    },
    unsupportedTexts,
  };
};
