import { sql } from 'kysely';
import { v4 as generateUuid } from 'uuid';

import { insertRows } from '../../src/shared/database/insertRows';
import type { Database, DoseEventRow, NoteRow, ReadingRow } from '../../src/shared/database/schema';
import { getUtcOffsetMinutes } from '../../src/shared/time/utcOffset';
import { DEFAULT_DATE, parseLocalTime } from './builders';

/** Inserts readings. The default is a resting pulse of 70 at 05:00 on `DEFAULT_DATE`. */
export const insertReadings = (database: Database, readings: Partial<ReadingRow>[]) =>
  insertRows(
    database,
    'reading',
    readings.map(({ date = DEFAULT_DATE, ...overrides }) => ({
      id: generateUuid(),
      date,
      takenAt: parseLocalTime(`${date} 05:00`),
      utcOffsetMinutes: getUtcOffsetMinutes(parseLocalTime(`${date} 05:00`)),
      bpm: 70,
      rmssdMs: 40,
      sdnnMs: 45,
      beatIntervalsMs: '[]',
      quality: 0.9,
      context: 'resting',
      variabilityIssue: null,
      noteId: null,
      ...overrides,
    })),
  );

/** Inserts notes. The default is a symptom at 05:00 on `DEFAULT_DATE`. */
export const insertNotes = (database: Database, notes: Partial<NoteRow>[]) =>
  insertRows(
    database,
    'note',
    notes.map(({ date = DEFAULT_DATE, ...overrides }) => ({
      id: generateUuid(),
      date,
      createdAt: parseLocalTime(`${date} 05:00`),
      utcOffsetMinutes: getUtcOffsetMinutes(parseLocalTime(`${date} 05:00`)),
      type: 'symptom',
      text: 'Headache',
      mood: null,
      medicationId: null,
      ...overrides,
    })),
  );

/** Inserts doses of `medication`. The default is one tablet taken on time at 05:00 on `DEFAULT_DATE`. */
export const insertDoses = async (
  database: Database,
  medication: { id: string },
  doses: Partial<DoseEventRow>[],
) => {
  const regimen = await database
    .selectFrom('regimen')
    .select('id')
    .where('medicationId', '=', medication.id)
    .orderBy('id', 'desc')
    .executeTakeFirstOrThrow();
  // No schedule asks for these doses, so the sync would remove the recent missed ones.
  const missTimes = doses
    .filter(dose => dose.state === 'missed')
    .map(({ date = DEFAULT_DATE, scheduledAt }) => scheduledAt ?? parseLocalTime(`${date} 05:00`));
  if (missTimes.length > 0) {
    const trackedFrom = missTimes.reduce((first, second) => Math.max(first, second)) + 1;
    await database
      .updateTable('regimen')
      .set({ trackedFrom: sql`max(coalesce(trackedFrom, 0), ${trackedFrom})` })
      .where('id', '=', regimen.id)
      .execute();
  }
  await insertRows(
    database,
    'doseEvent',
    doses.map(({ date = DEFAULT_DATE, ...overrides }) => ({
      id: generateUuid(),
      medicationId: medication.id,
      regimenId: regimen.id,
      scheduleId: overrides.scheduledAt === null ? null : 'history',
      date,
      utcOffsetMinutes: getUtcOffsetMinutes(parseLocalTime(`${date} 05:00`)),
      scheduledAt: parseLocalTime(`${date} 05:00`),
      actedAt: overrides.state === 'missed' ? null : parseLocalTime(`${date} 05:00`),
      amount: 1,
      scheduledAmount: 1,
      state: 'taken',
      overdoseFlag: 0,
      deductedStock: 0,
      stockRevision: 0,
      isOptional: 0,
      ...overrides,
    })),
  );
};
