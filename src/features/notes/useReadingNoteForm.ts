import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { noteContentSchema, type NoteContent } from './noteSchemas';

export const useReadingNoteForm = (defaultValues: NoteContent) =>
  useForm({ defaultValues, mode: 'onChange', resolver: zodResolver(noteContentSchema) });
