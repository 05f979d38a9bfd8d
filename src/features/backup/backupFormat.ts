import { DATABASE_VERSION } from '../../shared/database/migrateDatabase';

export const BACKUP_FORMAT = 'dosebeat-backup';
/** A backup has the version of the database whose rows it holds. */
export const BACKUP_VERSION = DATABASE_VERSION;
export const MAX_BACKUP_MEGABYTES = 64;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

type RejectionReason =
  'tooLarge' | 'truncated' | 'unknownFormat' | 'newerVersion' | 'invalidValue' | 'inconsistent';

/** A backup cannot be written or restored. `reason` selects the message that the user sees. */
export class BackupError extends Error {
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

export const checkBackupSize = (sizeBytes: number): void => {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError(
      'tooLarge',
      `sizeBytes must be at most ${MAX_BACKUP_BYTES}, received ${sizeBytes}`,
    );
  }
};
