import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../shared/services/ServicesContext';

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
