import {
  createProgressReporter,
  type ProgressListener,
} from '../../../shared/progress/createProgressReporter';
import type { DateRange } from '../../../shared/time/calendarDate';
import { checkRange, type ExportServices, type SectionInput } from '../reportOptions';
import { BYTE_ORDER_MARK, serializeRows } from './csvFormat';
import { createDoseColumns } from './doseColumns';
import { countHistoryDoses, listDosePages } from './listDosePages';

async function* serializeDoses(
  input: SectionInput,
  reportProgress: (doseCount: number) => Promise<void>,
) {
  const columns = createDoseColumns();
  yield BYTE_ORDER_MARK + serializeRows([columns.map(({ title }) => title)]);
  for await (const doses of listDosePages(input)) {
    yield serializeRows(doses.map(dose => columns.map(({ formatCell }) => formatCell(dose))));
    await reportProgress(doses.length);
  }
}

/** Writes the doses in `range` to a CSV file and opens the share sheet, unless there are none. */
export const shareDoseHistory = async (
  { database, fileSystem }: ExportServices,
  range: DateRange,
  onProgress?: ProgressListener,
): Promise<'shared' | 'cancelled' | 'empty'> => {
  checkRange(range);
  const doseCount = await countHistoryDoses({ database, range });
  if (doseCount === 0) {
    return 'empty';
  }
  return fileSystem.shareFile({
    name: `dosebeat-doses-${range.firstDate}-to-${range.lastDate}.csv`,
    mimeType: 'text/csv',
    encoding: 'utf8',
    chunks: serializeDoses({ database, range }, createProgressReporter(doseCount, onProgress)),
  });
};
