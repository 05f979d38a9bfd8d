import { cloneDeep, pick } from 'es-toolkit';
import { useMemo, useDeferredValue, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { createMedicationSchema } from '../../features/medications/form/createMedicationSchema';
import { createMedicationValues } from '../../features/medications/form/formValues';
import { getChangeDate } from '../../features/medications/form/scheduleStart';
import { toMedicationValues } from '../../features/medications/form/toFormValues';
import type { Medication } from '../../features/medications/medication';
import { useSaveSummary } from '../../features/prescriptions/prescriptionHooks';
import { useToday } from '../../shared/time/useNow';
import { DraftContext } from './useDraft';
import { useEditorForm } from './useEditorForm';

/** The fields that decide the doses. Typing in any other field starts no preview. */
const DOSAGE_FIELDS = [
  'id',
  'doseUnit',
  'schedules',
  'effectiveDate',
  'minGap',
  'minGapUnit',
  'maxPerDay',
  'alwaysKeepsHomeTime',
] as const;

type DraftProviderProps = {
  medication: Medication | undefined;
  children: ReactNode;
};

/** Parses and previews the form once for all the components that call `useDraft`. */
export const DraftProvider = ({ medication, children }: DraftProviderProps) => {
  const { control } = useEditorForm();
  const today = useToday();
  // `compute` returns a new object only when one of these values has changed.
  const values = useWatch({ control, compute: all => cloneDeep(pick(all, DOSAGE_FIELDS)) });
  const deferredValues = useDeferredValue(values);
  const input = useMemo(
    () =>
      createMedicationSchema(today, medication).safeParse({
        ...(medication ? toMedicationValues(medication) : createMedicationValues()),
        ...deferredValues,
        name: medication?.name ?? 'Draft',
      }).data ?? null,
    [deferredValues, medication, today],
  );
  const summary = useSaveSummary(input, medication);
  const changeDate = getChangeDate(values.effectiveDate, today);
  const draft = useMemo(
    () => ({ storedMedication: medication, changeDate, dosage: input, summary }),
    [changeDate, input, medication, summary],
  );
  return <DraftContext value={draft}>{children}</DraftContext>;
};
