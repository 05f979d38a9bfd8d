import { z } from 'zod';

import { NOTE_TYPES } from '../../shared/database/enums';
import { i18n } from '../../shared/i18n/i18n';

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

/** The note of a reading. An empty `text` means that the reading has no note. */
export const noteContentSchema = z.object({ type: z.enum(NOTE_TYPES), text: textSchema });

export type NoteContent = z.infer<typeof noteContentSchema>;

export const EMPTY_NOTE_CONTENT: NoteContent = { type: 'symptom', text: '' };

export const noteSchema = noteContentSchema.extend({
  text: textSchema.min(1, { error: () => i18n.t('notes:errors.empty') }),
  mood: moodSchema,
  medicationId: z.string().nullable(),
});

export type NoteValues = z.infer<typeof noteSchema>;
