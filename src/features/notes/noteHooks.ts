import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { useServices } from '../../shared/services/ServicesContext';
import { noteContentSchema, type NoteContent } from './noteSchemas';

/** Reads the note once for each mount, so that a sync or a delete does not disturb an open editor. */
export const useNote = (noteId: string) => {
  const { database } = useServices();
  return useQuery({
    queryKey: ['note', noteId],
    queryFn: () =>
      database.selectFrom('note').selectAll().where('id', '=', noteId).executeTakeFirstOrThrow(),
    staleTime: 'static',
    gcTime: 0,
  });
};

export const useReadingNoteForm = (defaultValues: NoteContent) =>
  useForm({ defaultValues, mode: 'onChange', resolver: zodResolver(noteContentSchema) });
