import { getYear } from 'date-fns/getYear';

import type { Database, ProfileRow } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';

export const SNOOZE_MINUTE_OPTIONS = [5, 10, 15, 30] as const;
export const REPEAT_MINUTE_OPTIONS = [5, 10, 15, 30] as const;

export type Profile = ProfileRow;

export const getProfile = (database: Database): Promise<Profile> =>
  database.selectFrom('profile').selectAll().executeTakeFirstOrThrow();

export const updateProfile = async (
  { database }: DataServices,
  changes: Partial<Omit<Profile, 'id'>>,
): Promise<void> => {
  await database.updateTable('profile').set(changes).execute();
};

/** Returns the age that the user reaches in the year of `now`, or null without a birth year. */
export const getAge = ({ birthYear }: Pick<Profile, 'birthYear'>, now: number): number | null =>
  birthYear === null ? null : getYear(now) - birthYear;
