import { sql } from 'kysely';
import type { z } from 'zod';

import type { Database } from '../../shared/database/schema';
import {
  createProgressReporter,
  type ProgressListener,
} from '../../shared/progress/createProgressReporter';
import type { DataServices, Services } from '../../shared/services/services';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { updateProfile } from '../profile/profile';
import { BACKUP_FORMAT, BACKUP_VERSION, checkBackupSize } from './backupFormat';
import { encodeDoseGroups, MAX_DOSES_PER_GROUP } from './doseGroups';
import { profileSchema, RECORD_SCHEMAS, syncStateSchema } from './recordSchemas';

// Hermes provides TextEncoder, but React Native's types omit it.
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };

const selectRecords = async (transaction: Database, table: string, schema: z.ZodObject) => {
  const columns = Object.keys(schema.shape).map(column => sql.ref(column));
  const { rows } = await sql`select ${sql.join(columns)} from ${sql.table(table)}`.execute(
    transaction,
  );
  return rows;
};

const serializeProperty = (key: string, value: unknown): string =>
  `"${key}":${JSON.stringify(value)},\n`;

/** Yields the elements of the `doseEvent` array, one page of rows at a time. */
async function* serializeDoses(transaction: Database, onProgress?: ProgressListener) {
  // Pending rows are a cache, which the sync after a restore fills again.
  const outcomes = transaction.selectFrom('doseEvent').where('state', '!=', 'pending');
  const { doseCount } = await outcomes
    .select(({ fn }) => fn.countAll<number>().as('doseCount'))
    .executeTakeFirstOrThrow();
  const reportProgress = createProgressReporter(doseCount, onProgress);

  let lastId = '';
  for (let offset = 0; offset < doseCount; offset += MAX_DOSES_PER_GROUP) {
    const doses = await outcomes
      .selectAll()
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(MAX_DOSES_PER_GROUP)
      .execute();
    const lines = encodeDoseGroups(doses).map(group => JSON.stringify(group));
    yield (offset === 0 ? '\n' : ',\n') + lines.join(',\n');
    lastId = doses.at(-1)?.id ?? lastId;
    await reportProgress(doses.length);
  }
}

/** Reads in one transaction, which ends with the iteration: before the share sheet opens. */
async function* serializeBackup({ clock, database }: DataServices, onProgress?: ProgressListener) {
  const transaction = await database.startTransaction().execute();
  try {
    const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt: clock.getNow() };
    const [profile] = await selectRecords(transaction, 'profile', profileSchema);
    const [syncState] = await selectRecords(transaction, 'syncState', syncStateSchema);
    yield '{\n';
    for (const [key, value] of Object.entries({ ...header, profile, syncState })) {
      yield serializeProperty(key, value);
    }
    for (const [table, schema] of Object.entries(RECORD_SCHEMAS)) {
      yield serializeProperty(table, await selectRecords(transaction, table, schema));
    }
    yield '"doseEvent":[';
    yield* serializeDoses(transaction, onProgress);
    yield '\n]\n}\n';
  } finally {
    await transaction.rollback().execute();
  }
}

/** Passes `chunks` through, and throws before they exceed the size that a restore accepts. */
async function* limitSize(chunks: AsyncIterable<string>) {
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += new TextEncoder().encode(chunk).length;
    checkBackupSize(sizeBytes);
    yield chunk;
  }
}

/** Writes all data to one JSON file and opens the share sheet for it. */
export const shareBackup = async (
  services: DataServices & Pick<Services, 'fileSystem'>,
  onProgress?: ProgressListener,
): Promise<void> => {
  const createdAt = services.clock.getNow();
  const result = await services.fileSystem.shareFile({
    name: `dosebeat-backup-${toCalendarDate(createdAt)}.json`,
    mimeType: 'application/json',
    encoding: 'utf8',
    chunks: limitSize(serializeBackup(services, onProgress)),
  });
  if (result === 'shared') {
    await updateProfile(services, { lastBackupAt: createdAt });
  }
};
