import type { DatabaseSchema } from '../../shared/database/schema';

export const BACKUP_FORMAT = 'dosebeat-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 64;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** The columns that a backup omits. A restore and the sync after it rebuild them. */
export const DERIVED_COLUMNS = {
  profile: ['id'],
  syncState: ['hasTimeZoneNotice'],
  medication: ['wasRefillNotified', 'dosesGeneratedThrough', 'dosesInvalidatedAt'],
  doseEvent: ['notificationId'],
  streakState: ['current', 'best', 'lastCompleteDate', 'staleFromDate'],
  streakDay: ['date', 'streakLength'],
} as const satisfies { [Table in keyof DatabaseSchema]?: (keyof DatabaseSchema[Table])[] };

export type RejectionReason =
  | 'tooLarge'
  | 'truncated'
  | 'unknownFormat'
  | 'newerVersion'
  | 'invalidValue'
  | 'inconsistent'
  | 'tooOld';

/** A file cannot be restored. `reason` selects the message that the user sees. */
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
