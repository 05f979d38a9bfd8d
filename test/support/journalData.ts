import { v4 as generateUuid } from 'uuid';

import type { NoteValues } from '../../src/features/notes/noteSchemas';
import type { Measurement } from '../../src/shared/navigation/routes';
import { parseLocalTime } from './builders';

/** Builds the input of `saveNote`. */
export const buildNoteInput = (overrides: Partial<NoteValues> = {}) => ({
  id: generateUuid(),
  type: 'symptom' as const,
  text: 'Headache',
  mood: null,
  medicationId: null,
  ...overrides,
});

/** Builds the input of `saveReading`. The default is a resting 72 bpm at 05:00 without a note. */
export const buildReadingInput = ({
  noteText = '',
  ...overrides
}: Partial<Measurement> & { noteText?: string } = {}) => ({
  readingId: generateUuid(),
  note: { type: 'symptom' as const, text: noteText },
  measurement: {
    takenAt: parseLocalTime('05:00'),
    context: 'resting' as const,
    bpm: 72,
    rmssdMs: 42,
    sdnnMs: 50,
    variabilityIssue: null,
    beatIntervalsMs: [820, 845],
    quality: 0.9,
    ...overrides,
  },
});
