import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { SqlValue } from '../../shared/database/createDatabase';
import {
  createProgressReporter,
  type ProgressListener,
} from '../../shared/progress/createProgressReporter';
import type { PickedFile } from '../../shared/services/fileSystem';
import { BACKUP_FORMAT, BACKUP_VERSION, BackupError } from './backupFormat';
import {
  createDoseGroupSchema,
  doseColumnsSchema,
  sharedDoseSchema,
  type DoseGroup,
} from './doseGroups';
import { parseBackupFile } from './parseBackupFile';
import { profileSchema, RECORD_SCHEMAS, syncStateSchema } from './recordSchemas';
import { instantSchema } from './valueSchemas';
import { VERSION_1_SCHEMAS } from './version1Schemas';

export type BackupRecord = Record<string, SqlValue>;

/** The validated content of a file. Its records are rows of the database of the same `version`. */
export type Backup = {
  version: number;
  createdAt: number;
  profile: BackupRecord & Pick<z.output<typeof profileSchema>, 'disclaimerAcceptedAt' | 'theme'>;
  syncState: BackupRecord;
  recordsByTable: Record<string, BackupRecord[]>;
  doseGroups: DoseGroup[];
};

const CURRENT_SCHEMAS = {
  profile: profileSchema,
  syncState: syncStateSchema,
  records: RECORD_SCHEMAS,
  doseGroup: createDoseGroupSchema(sharedDoseSchema, doseColumnsSchema),
};

/** The part of a file that is the same in every version. */
const headerSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

const parseHeader = (json: unknown) => {
  const { data: content } = headerSchema.safeParse(json);
  if (!content) {
    throw new BackupError('unknownFormat', `The file has no ${BACKUP_FORMAT} header`);
  }
  if (content.version > BACKUP_VERSION) {
    throw new BackupError(
      'newerVersion',
      `version must be at most ${BACKUP_VERSION}, received ${content.version}`,
    );
  }
  return content;
};

const parseValue = <Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> => {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new BackupError('invalidValue', z.prettifyError(result.error));
  }
  return result.data;
};

/** Reads `file` and validates each of its records. A refusal is a `BackupError`. */
export const readBackup = async (
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<Backup> => {
  const content = parseHeader(await parseBackupFile(file));
  const schemas = content.version === 1 ? VERSION_1_SCHEMAS : CURRENT_SCHEMAS;

  const getList = (key: string) => parseValue(z.array(z.unknown()), content[key]);
  const listKeys = [...Object.keys(schemas.records), 'doseEvent'];
  const reportProgress = createProgressReporter(
    sumBy(listKeys, key => getList(key).length),
    onProgress,
  );
  const parseList = async <Value>(key: string, schema: z.ZodType<Value>) => {
    const values: Value[] = [];
    for (const element of getList(key)) {
      values.push(parseValue(schema, element));
      await reportProgress(1);
    }
    return values;
  };

  const recordsByTable: Backup['recordsByTable'] = {};
  for (const [table, schema] of Object.entries<z.ZodType<BackupRecord>>(schemas.records)) {
    recordsByTable[table] = await parseList(table, schema);
  }
  return {
    version: content.version,
    createdAt: parseValue(instantSchema, content.createdAt),
    profile: parseValue(schemas.profile, content.profile),
    syncState: parseValue(schemas.syncState, content.syncState),
    recordsByTable,
    doseGroups: await parseList('doseEvent', schemas.doseGroup),
  };
};
