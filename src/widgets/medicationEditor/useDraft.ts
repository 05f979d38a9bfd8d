import { use, createContext } from 'react';

import type { Medication } from '../../features/medications/medication';
import type { RegimenFields } from '../../features/medications/regimen';
import type { SaveSummary } from '../../features/prescriptions/summarizeSave';
import type { CalendarDate } from '../../shared/time/calendarDate';

type Draft = {
  /** The medication when the editor opened. Undefined for a new one. */
  storedMedication: Medication | undefined;
  /** The first day to which the edit applies. */
  changeDate: CalendarDate;
  /** The amounts, schedules and limits as typed so far. Null while one of them is invalid. */
  dosage: Omit<RegimenFields, 'name' | 'strength'> | null;
  summary: SaveSummary | null;
};

export const DraftContext = createContext<Draft | null>(null);

export const useDraft = (): Draft => {
  const draft = use(DraftContext);
  if (!draft) {
    throw new Error('useDraft must be called inside DraftProvider');
  }
  return draft;
};
