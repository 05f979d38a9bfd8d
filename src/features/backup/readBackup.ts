import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import {
  createProgressReporter,
  type ProgressListener,
} from '../../shared/progress/createProgressReporter';
import type { PickedFile } from '../../shared/services/fileSystem';
import { BACKUP_FORMAT, BACKUP_VERSION, BackupError } from './backupFormat';
import { checkDoseConsistency } from './checkDoseConsistency';
import { checkRecordConsistency } from './checkRecordConsistency';
import { doseGroupSchema } from './doseGroups';
import { parseBackupFile } from './parseBackupFile';
import {
  envelopeSchema,
  medicationRecordSchema,
  noteRecordSchema,
  readingRecordSchema,
  unpairedEditRecordSchema,
  type Backup,
} from './recordSchemas';
import { scheduleRecordSchema } from './scheduleRecordSchema';

/** The part of a file that is the same in every version. */
const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number() });

const checkHeader = (content: unknown): void => {
  const { data: header } = headerSchema.safeParse(content);
  if (!header) {
    throw new BackupError('unknownFormat', `The file has no ${BACKUP_FORMAT} header`);
  }
  if (header.version > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `version must be at most ${BACKUP_VERSION}, received ${header.version}`,
    );
  }
};

const parseValue = <Value>(schema: z.ZodType<Value>, value: unknown): Value => {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new BackupError('invalidValue', z.prettifyError(result.error));
  }
  return result.data;
};

const validateContent = async (
  content: unknown,
  onProgress?: ProgressListener,
): Promise<Backup> => {
  const envelope = parseValue(envelopeSchema, content);
  const { medication, schedule, unpairedEdit, note, reading, doseEvent } = envelope;
  const recordCount = sumBy(
    [medication, schedule, unpairedEdit, note, reading, doseEvent],
    records => records.length,
  );
  // The consistency check is a second pass over the dose groups.
  const reportProgress = createProgressReporter(recordCount + doseEvent.length, onProgress);

  const parseRecords = async <Value>(schema: z.ZodType<Value>, records: unknown[]) => {
    const values: Value[] = [];
    for (const record of records) {
      values.push(parseValue(schema, record));
      await reportProgress(1);
    }
    return values;
  };

  const backup: Backup = {
    ...envelope,
    medication: await parseRecords(medicationRecordSchema, medication),
    schedule: await parseRecords(scheduleRecordSchema, schedule),
    unpairedEdit: await parseRecords(unpairedEditRecordSchema, unpairedEdit),
    note: await parseRecords(noteRecordSchema, note),
    reading: await parseRecords(readingRecordSchema, reading),
    doseEvent: await parseRecords(doseGroupSchema, doseEvent),
  };
  checkRecordConsistency(backup);
  await checkDoseConsistency(backup, () => reportProgress(1));
  return backup;
};

/** Reads and validates `file` for a restore at `now`. A refusal is a `BackupError`. */
export const readBackup = async (
  file: PickedFile,
  now: number,
  onProgress?: ProgressListener,
): Promise<Backup> => {
  const content = await parseBackupFile(file, Object.keys(envelopeSchema.shape));
  checkHeader(content);
  const backup = await validateContent(content, onProgress);
  return backup;
};
