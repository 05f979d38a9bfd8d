import { chunk } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';

import { ROWS_PER_INSERT } from '../../src/shared/database/limits';
import type { Database, DoseEventRow, NoteRow, ReadingRow } from '../../src/shared/database/schema';
import { DEFAULT_DATE, parseLocalTime } from './builders';

const insertRows = async (
  database: Database,
  table: 'doseEvent' | 'note' | 'reading',
  rows: (DoseEventRow | NoteRow | ReadingRow)[],
) => {
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    await database.insertInto(table).values(batch).execute();
  }
};

/** Inserts readings. The default is a resting pulse of 70 at 05:00 on `DEFAULT_DATE`. */
export const insertReadings = (database: Database, readings: Partial<ReadingRow>[]) =>
  insertRows(
    database,
    'reading',
    readings.map(({ date = DEFAULT_DATE, ...overrides }) => ({
      id: generateUuid(),
      date,
      takenAt: parseLocalTime(`${date} 05:00`),
      bpm: 70,
      rmssdMs: 40,
      sdnnMs: 45,
      beatIntervalsMs: '[]',
      quality: 0.9,
      context: 'resting',
      zone: null,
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
      type: 'symptom',
      text: 'Headache',
      mood: null,
      medicationId: null,
      ...overrides,
    })),
  );

/** Inserts doses of `medication`. The default is one tablet taken on time at 05:00 on `DEFAULT_DATE`. */
export const insertDoses = (
  database: Database,
  medication: { id: string },
  doses: Partial<DoseEventRow>[],
) =>
  insertRows(
    database,
    'doseEvent',
    doses.map(({ date = DEFAULT_DATE, ...overrides }) => ({
      id: generateUuid(),
      medicationId: medication.id,
      date,
      scheduledAt: parseLocalTime(`${date} 05:00`),
      actedAt: parseLocalTime(`${date} 05:00`),
      amount: 1,
      scheduledAmount: 1,
      unit: 'tablet',
      strength: null,
      state: 'taken',
      snoozedUntil: null,
      notificationId: null,
      overdoseFlag: 0,
      deductedStock: 0,
      isOptional: 0,
      ...overrides,
    })),
  );
