import { omit } from 'es-toolkit';

import type { Database } from '../../shared/database/schema';
import {
  createProgressReporter,
  type ProgressListener,
} from '../../shared/progress/createProgressReporter';
import type { DataServices, Services } from '../../shared/services/services';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { getProfile, updateProfile } from '../profile/profile';
import { BACKUP_FORMAT, BACKUP_VERSION, checkBackupSize, DERIVED_COLUMNS } from './backupFormat';
import { encodeDoseGroups, MAX_DOSES_PER_GROUP } from './doseGroups';

// Hermes provides TextEncoder, but React Native's types omit it.
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };

/** Reads every table of the backup except `doseEvent`, the only one that needs paging. */
const readSmallTables = async (transaction: Database) => {
  const syncState = await transaction.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
  const medications = await transaction.selectFrom('medication').selectAll().execute();
  return {
    profile: omit(await getProfile(transaction), DERIVED_COLUMNS.profile),
    syncState: omit(syncState, DERIVED_COLUMNS.syncState),
    medication: medications.map(row => omit(row, DERIVED_COLUMNS.medication)),
    schedule: await transaction.selectFrom('schedule').selectAll().execute(),
    unpairedEdit: await transaction.selectFrom('unpairedEdit').selectAll().execute(),
    note: await transaction.selectFrom('note').selectAll().execute(),
    reading: await transaction.selectFrom('reading').selectAll().execute(),
  };
};

/** Yields the elements of the `doseEvent` array, one page of rows at a time. */
async function* serializeDoses(transaction: Database, onProgress?: ProgressListener) {
  const { doseCount } = await transaction
    .selectFrom('doseEvent')
    .select(({ fn }) => fn.countAll<number>().as('doseCount'))
    .executeTakeFirstOrThrow();
  const reportProgress = createProgressReporter(doseCount, onProgress);
  let lastId = '';
  for (let offset = 0; offset < doseCount; offset += MAX_DOSES_PER_GROUP) {
    const doses = await transaction
      .selectFrom('doseEvent')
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
    const tables = await readSmallTables(transaction);
    yield '{\n';
    for (const [key, value] of Object.entries({ ...header, ...tables })) {
      yield `"${key}":${JSON.stringify(value)},\n`;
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
