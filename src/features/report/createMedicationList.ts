import type { ProgressListener } from '../../shared/progress/createProgressReporter';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { getMedicationListContent } from './content/getMedicationListContent';
import { createPdf, type Pdf } from './createPdf';
import type { ExportServices } from './reportOptions';

export const createMedicationList = async (
  services: ExportServices,
  onProgress: ProgressListener,
): Promise<Pdf> => {
  const fileName = `dosebeat-medications-${toCalendarDate(services.clock.getNow())}.pdf`;
  const content = await getMedicationListContent(services);
  return createPdf(services.fileSystem, { fileName, content }, onProgress);
};
