import { v4 as generateUuid } from 'uuid';

import { insertRows } from '../../shared/database/insertRows';
import type { Database, PauseRow } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import { toCalendarDate } from '../../shared/time/calendarDate';
import type { Dose } from '../doses/dose';
import { insertNewDoses } from '../doses/doseRows';

/** What `undoPauseChange` needs to revert a command. */
export type PauseChange = {
  pauseId: string;
  /** Absent when the command created the pause. */
  before?: PauseRow;
  removedMisses: Dose[];
};

export type PauseInput = Pick<PauseRow, 'medicationId' | 'firstDate' | 'lastDate'> & {
  /** Set to change the dates of an existing pause. */
  id?: string;
};

const findPause = (database: Database, pauseId: string): Promise<PauseRow | undefined> =>
  database.selectFrom('pause').selectAll().where('id', '=', pauseId).executeTakeFirst();

const writePause = (database: Database, pause: PauseRow): Promise<void> =>
  insertRows(database, 'pause', [pause], { onDuplicate: 'replace' });

const deletePause = (database: Database, pauseId: string): Promise<unknown> =>
  database.deleteFrom('pause').where('id', '=', pauseId).execute();

const findOpenArchive = (database: Database, medicationId: string) =>
  database
    .selectFrom('pause')
    .selectAll()
    .where('medicationId', '=', medicationId)
    .where('kind', '=', 'archive')
    .where('resumedAt', 'is', null)
    .executeTakeFirst();

/** Pauses a medication from `firstDate` through `lastDate`, and removes the misses of those days. */
export const pauseMedication = (
  { clock, database }: DataServices,
  { id = generateUuid(), medicationId, firstDate, lastDate }: PauseInput,
): Promise<PauseChange> =>
  database.transaction().execute(async transaction => {
    if (lastDate !== null && lastDate < firstDate) {
      throw new RangeError(`lastDate must not be before ${firstDate}, received ${lastDate}`);
    }
    const before = await findPause(transaction, id);
    await writePause(transaction, {
      id,
      medicationId,
      kind: 'pause',
      savedAt: clock.getNow(),
      firstDate,
      lastDate,
      resumedAt: null,
    });
    const removedMisses = await transaction
      .deleteFrom('doseEvent')
      .where('medicationId', '=', medicationId)
      .where('state', '=', 'missed')
      .where('date', '>=', firstDate)
      .$if(lastDate !== null, query => query.where('date', '<=', lastDate))
      .returningAll()
      .execute();
    return { pauseId: id, before, removedMisses };
  });

const endPause = async (
  transaction: Database,
  pause: PauseRow,
  now: number,
): Promise<PauseChange> => {
  if (pause.kind === 'pause' && pause.firstDate > toCalendarDate(now)) {
    await deletePause(transaction, pause.id);
  } else {
    await writePause(transaction, { ...pause, resumedAt: pause.resumedAt ?? now });
  }
  return { pauseId: pause.id, before: pause, removedMisses: [] };
};

/** Ends a pause now, or cancels one that has not begun. Returns null when it does not exist. */
export const resumeMedication = (
  { clock, database }: DataServices,
  pauseId: string,
): Promise<PauseChange | null> =>
  database.transaction().execute(async transaction => {
    const pause = await findPause(transaction, pauseId);
    return pause ? endPause(transaction, pause, clock.getNow()) : null;
  });

/** Stops the doses of a medication and keeps its history. Returns null when it is archived. */
export const archiveMedication = (
  { clock, database }: DataServices,
  medicationId: string,
): Promise<PauseChange | null> =>
  database.transaction().execute(async transaction => {
    if (await findOpenArchive(transaction, medicationId)) {
      return null;
    }
    const id = generateUuid();
    const now = clock.getNow();
    await writePause(transaction, {
      id,
      medicationId,
      kind: 'archive',
      savedAt: now,
      firstDate: toCalendarDate(now),
      lastDate: null,
      resumedAt: null,
    });
    return { pauseId: id, removedMisses: [] };
  });

/** Makes an archived medication active again. Returns null when it is not archived. */
export const restoreMedication = (
  { clock, database }: DataServices,
  medicationId: string,
): Promise<PauseChange | null> =>
  database.transaction().execute(async transaction => {
    const archive = await findOpenArchive(transaction, medicationId);
    return archive ? endPause(transaction, archive, clock.getNow()) : null;
  });

export const undoPauseChange = (
  { database }: DataServices,
  { pauseId, before, removedMisses }: PauseChange,
): Promise<void> =>
  database.transaction().execute(async transaction => {
    await (before ? writePause(transaction, before) : deletePause(transaction, pauseId));
    await insertNewDoses(transaction, removedMisses);
  });
