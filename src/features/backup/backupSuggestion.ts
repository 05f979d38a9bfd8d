import { millisecondsInDay } from 'date-fns/constants';
import { isNotNil } from 'es-toolkit';

import type { DataServices } from '../../shared/services/services';
import { updateProfile } from '../profile/profile';

const SUGGESTION_INTERVAL_MS = 30 * millisecondsInDay;

/** Returns true when there are records, and onboarding, backup and dismissal are 30 days ago. */
export const shouldSuggestBackup = async ({ clock, database }: DataServices): Promise<boolean> => {
  const instants = await database
    .selectFrom('profile')
    .select(['disclaimerAcceptedAt', 'lastBackupAt', 'backupPromptDismissedAt'])
    .where(({ exists, or, selectFrom }) =>
      or([
        exists(selectFrom('medication').select('id')),
        exists(selectFrom('reading').select('id')),
        exists(selectFrom('note').select('id')),
      ]),
    )
    .executeTakeFirst();
  // The absolute value ignores an instant that a wrong clock dated far ahead.
  const isRecent = (instant: number) => Math.abs(clock.getNow() - instant) < SUGGESTION_INTERVAL_MS;
  return instants !== undefined && !Object.values(instants).filter(isNotNil).some(isRecent);
};

export const dismissBackupSuggestion = (services: DataServices): Promise<void> =>
  updateProfile(services, { backupPromptDismissedAt: services.clock.getNow() });
