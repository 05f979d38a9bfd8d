import type { PickedFile } from '../../shared/services/fileSystem';
import { BACKUP_FORMAT, BackupError, checkBackupSize } from './backupFormat';
import { RECORD_SCHEMAS } from './recordSchemas';

/** A file above this size is read whole only when its start could be that of a backup. */
const SMALL_FILE_BYTES = 1_000_000;
const START_BYTE_COUNT = 4096;
const FORMAT_MARKER = JSON.stringify(BACKUP_FORMAT);
const TOP_LEVEL_KEYS = [
  ...['version', 'createdAt', 'profile', 'syncState', 'doseEvent'],
  ...Object.keys(RECORD_SCHEMAS),
  // Only in version 1.
  ...['schedule', 'unpairedEdit'],
];

/** An editor can reorder the keys, so the start need not contain the format. */
const canStartBackup = (start: string): boolean => {
  // \s also matches a byte order mark.
  const [, firstKey = ''] = /^\s*\{\s*"(\w+)"/.exec(start) ?? [];
  return start.includes(FORMAT_MARKER) || TOP_LEVEL_KEYS.includes(firstKey);
};

/**
 * Returns the JSON value in `file`. Parsing needs many times the file's size in memory, so a file
 * that does not name the backup format is rejected before it.
 */
export const parseBackupFile = async (file: PickedFile): Promise<unknown> => {
  checkBackupSize(file.sizeBytes);
  if (
    file.sizeBytes > SMALL_FILE_BYTES &&
    !canStartBackup(await file.readStart(START_BYTE_COUNT))
  ) {
    throw new BackupError('unknownFormat', 'The file does not start with a key of a backup');
  }

  // trimStart also removes a byte order mark.
  const json = (await file.readText()).trimStart();
  if (json !== '' && !(json.startsWith('{') && json.includes(FORMAT_MARKER))) {
    throw new BackupError('unknownFormat', `The file is not an object with ${FORMAT_MARKER}`);
  }
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new BackupError('truncated', String(error));
  }
};
