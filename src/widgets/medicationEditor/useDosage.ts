import { cloneDeep } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import type { Dosage } from '../../features/medications/describeDosage';
import { analyzeDosage, type DosageAnalysis } from '../../features/medications/form/analyzeDosage';
import { dosageSchema } from '../../features/medications/form/medicationSchema';
import { useToday } from '../../shared/time/useNow';
import { useEditorForm } from './useEditorForm';

/** Returns the dose and the schedules as typed so far, or null while one of them is invalid. */
export const useDosage = (): Dosage | null => {
  const { control } = useEditorForm();
  // `compute` returns a new object only when one of these values has changed.
  const values = useWatch({
    control,
    compute: ({ doseAmount, doseUnit, schedules }) =>
      cloneDeep({ doseAmount, doseUnit, schedules }),
  });
  const deferredValues = useDeferredValue(values);
  return useMemo(() => dosageSchema.safeParse(deferredValues).data ?? null, [deferredValues]);
};

export const useDosageAnalysis = (): DosageAnalysis | null => {
  const dosage = useDosage();
  const today = useToday();
  return useMemo(() => dosage && analyzeDosage(dosage, today), [dosage, today]);
};
