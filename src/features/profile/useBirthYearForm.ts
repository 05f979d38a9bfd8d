import { zodResolver } from '@hookform/resolvers/zod';
import { getYear } from 'date-fns/getYear';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useServices } from '../../shared/services/ServicesContext';
import { useCommand } from '../../shared/services/useCommand';
import { createBirthYearSchema } from './birthYear';
import { updateProfile } from './profile';

export type BirthYearForm = ReturnType<typeof useBirthYearForm>;

export const useBirthYearForm = (initialYear: number | null, onSaved: () => void) => {
  const { clock } = useServices();
  const { control, handleSubmit } = useForm({
    defaultValues: { birthYear: initialYear?.toString() ?? '' },
    resolver: zodResolver(z.object({ birthYear: createBirthYearSchema(getYear(clock.getNow())) })),
  });
  const saveCommand = useCommand(updateProfile, onSaved);
  const saveValidYear = handleSubmit(values => saveCommand.mutate(values));

  return {
    control,
    isSaving: saveCommand.isPending,
    submitYear: () => void saveValidYear(),
    clearYear: () => saveCommand.mutate({ birthYear: null }),
  };
};
