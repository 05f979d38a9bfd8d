import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { NoteRow } from '../../shared/database/schema';
import { useServices } from '../../shared/services/ServicesContext';
import {
  createNoteSchema,
  EMPTY_NOTE_CONTENT,
  readingNoteSchema,
  toNoteContent,
  type NoteContent,
} from './noteSchemas';
import { createNoteTime } from './noteTime';

/** Reads the note once for each mount, so that a sync or a delete does not disturb an open editor. */
export const useNote = (noteId: string) => {
  const { database } = useServices();
  return useQuery({
    queryKey: ['note', noteId],
    queryFn: () =>
      database
        .selectFrom('note')
        .leftJoin('reading', 'reading.noteId', 'note.id')
        .selectAll('note')
        .select('reading.id as readingId')
        .where('note.id', '=', noteId)
        .executeTakeFirstOrThrow(),
    staleTime: 'static',
    gcTime: 0,
  });
};

/** Without `note`, the form starts empty at the current time. */
export const useNoteForm = (note?: NoteRow) => {
  const { clock } = useServices();
  const [time] = useState(() =>
    createNoteTime(note?.createdAt ?? clock.getNow(), note?.utcOffsetMinutes),
  );
  return useForm({
    defaultValues: { ...toNoteContent(note ?? EMPTY_NOTE_CONTENT), time },
    mode: 'onChange',
    resolver: zodResolver(createNoteSchema(time, clock.getNow)),
  });
};

export const useReadingNoteForm = (note: NoteContent) =>
  useForm({
    defaultValues: toNoteContent(note),
    mode: 'onChange',
    resolver: zodResolver(readingNoteSchema),
  });
