import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import {
  createProgressReporter,
  type ProgressListener,
} from '../../shared/progress/createProgressReporter';
import type { PickedFile } from '../../shared/services/fileSystem';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupRejectedError,
  MAX_BACKUP_BYTES,
} from './backupFormat';
import { checkBackupAge } from './checkBackupAge';
import { checkDoseConsistency } from './checkDoseConsistency';
import { checkRecordConsistency } from './checkRecordConsistency';
import { doseGroupSchema } from './doseGroups';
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

const parseJson = (text: string): unknown => {
  // trimStart also removes a byte order mark.
  const json = text.trimStart();
  try {
    return JSON.parse(json);
  } catch (error) {
    const isTruncated = json === '' || json.startsWith('{');
    throw new BackupRejectedError(isTruncated ? 'truncated' : 'unknownFormat', String(error));
  }
};

const checkHeader = (content: unknown): void => {
  const { data: header } = headerSchema.safeParse(content);
  if (!header) {
    throw new BackupRejectedError('unknownFormat', `The file has no ${BACKUP_FORMAT} header`);
  }
  if (header.version > BACKUP_VERSION) {
    throw new BackupRejectedError(
      'newerVersion',
      `version must be at most ${BACKUP_VERSION}, received ${header.version}`,
    );
  }
};

const parseValue = <Value>(schema: z.ZodType<Value>, value: unknown): Value => {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new BackupRejectedError('invalidValue', z.prettifyError(result.error));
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

/** Reads and validates `file` for a restore at `now`. A refusal is a `BackupRejectedError`. */
export const readBackup = async (
  file: PickedFile,
  now: number,
  onProgress?: ProgressListener,
): Promise<Backup> => {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupRejectedError(
      'tooLarge',
      `sizeBytes must be at most ${MAX_BACKUP_BYTES}, received ${file.sizeBytes}`,
    );
  }
  const content = parseJson(await file.readText());
  checkHeader(content);
  const backup = await validateContent(content, onProgress);
  checkBackupAge(backup, now);
  return backup;
};
