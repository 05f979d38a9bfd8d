import { range } from 'es-toolkit';

import type { NoteRow, ReadingRow } from '../src/shared/database/schema';
import {
  addCalendarDays,
  getStartOfDate,
  type CalendarDate,
} from '../src/shared/time/calendarDate';
import { setClockTime } from '../src/shared/time/clockTime';
import { getUtcOffsetMinutes } from '../src/shared/time/utcOffset';

export const buildSampleReadings = (today: CalendarDate, dayCount: number): ReadingRow[] =>
  range(1, dayCount).map(daysAgo => {
    const date = addCalendarDays(today, -daysAgo);
    const isExercise = daysAgo % 6 === 0;
    const bpm = Math.round((isExercise ? 112 : 64) + daysAgo / 9 + 3 * Math.sin(daysAgo * 1.7));
    const rmssdMs = (isExercise ? 14 : 40) + 6 * Math.cos(daysAgo * 1.3);
    const takenAt = setClockTime(getStartOfDate(date), isExercise ? '17:40' : '07:25');
    return {
      id: `sample-reading-${daysAgo}`,
      date,
      takenAt,
      utcOffsetMinutes: getUtcOffsetMinutes(takenAt),
      bpm,
      rmssdMs,
      sdnnMs: rmssdMs * 1.2,
      variabilityIssue: null,
      beatIntervalsMs: JSON.stringify(range(30).map(() => Math.round(60_000 / bpm))),
      quality: 0.9,
      context: isExercise ? 'exercise' : 'resting',
      noteId: null,
    };
  });

const SAMPLE_NOTES = [
  { daysAgo: 1, type: 'mood', mood: 4, text: 'Slept well and walked to the market.' },
  {
    daysAgo: 4,
    type: 'side_effect',
    mood: null,
    text: 'A little dizzy after the morning tablets.',
  },
  { daysAgo: 9, type: 'symptom', mood: null, text: 'Knee pain in the evening.' },
] as const;

export const buildSampleNotes = (today: CalendarDate): NoteRow[] =>
  SAMPLE_NOTES.map(({ daysAgo, ...note }) => {
    const date = addCalendarDays(today, -daysAgo);
    const createdAt = setClockTime(getStartOfDate(date), '19:10');
    return {
      ...note,
      id: `sample-note-${daysAgo}`,
      date,
      createdAt,
      utcOffsetMinutes: getUtcOffsetMinutes(createdAt),
      medicationId: null,
    };
  });
