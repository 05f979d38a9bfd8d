import { z } from 'zod';

import { NOTE_TYPES } from '../../shared/database/enums';
import { i18n } from '../../shared/i18n/i18n';
import { findNoteTimeError, type NoteTime } from './noteTime';

export const MAX_NOTE_LENGTH = 2000;

export const MOOD_RATINGS = [1, 2, 3, 4, 5] as const;

export const moodSchema = z.literal<readonly number[]>(MOOD_RATINGS).nullable();

const textSchema = z
  .string()
  .superRefine((text, context) => {
    const count = text.length - MAX_NOTE_LENGTH;
    if (count > 0) {
      context.addIssue({ code: 'custom', message: i18n.t('notes:errors.tooLong', { count }) });
    }
  })
  .trim();

const contentSchema = z.object({
  type: z.enum(NOTE_TYPES),
  text: textSchema,
  mood: moodSchema,
  medicationId: z.string().nullable(),
});

export type NoteContent = z.infer<typeof contentSchema>;

export type NoteValues = NoteContent & { time: NoteTime };

export const EMPTY_NOTE_CONTENT: NoteContent = {
  type: 'symptom',
  text: '',
  mood: null,
  medicationId: null,
};

const EMPTY_NOTE_ISSUE = { path: ['text'], error: () => i18n.t('notes:errors.empty') };

export const isEmptyNote = ({ text, mood }: NoteContent): boolean => text === '' && mood === null;

export const toNoteContent = ({ type, text, mood, medicationId }: NoteContent): NoteContent => ({
  type,
  text,
  mood,
  medicationId,
});

/** A rating without text names no symptom, so it gets the type `mood` in place of the default. */
const inferNoteType = <Note extends NoteContent>(note: Note): Note =>
  note.text === '' && note.type === EMPTY_NOTE_CONTENT.type ? { ...note, type: 'mood' } : note;

/** An empty note is valid, and means that the reading has none, unless it links a medication. */
export const readingNoteSchema = contentSchema
  .refine(note => !isEmptyNote(note) || note.medicationId === null, EMPTY_NOTE_ISSUE)
  .overwrite(inferNoteType);

/** `initialTime` is always valid, so that a wrong clock never prevents a save. */
export const createNoteSchema = (initialTime: NoteTime, getNow: () => number) => {
  const timeSchema = z.custom<NoteTime>().superRefine((time, context) => {
    const error = time.createdAt !== initialTime.createdAt && findNoteTimeError(time, getNow());
    if (error) {
      context.addIssue({ code: 'custom', message: error });
    }
  });
  return contentSchema
    .extend({ time: timeSchema })
    .refine(note => !isEmptyNote(note), EMPTY_NOTE_ISSUE)
    .overwrite(inferNoteType);
};
