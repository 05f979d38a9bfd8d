import { compact } from 'es-toolkit';

import { describeDoseAmount, describeDoseStatus } from '../../../features/doses/describeDose';
import {
  getDisplayDate,
  getDisplayOffset,
  getTimelineAt,
  type NamedDose,
} from '../../../features/doses/dose';
import type { DoseStatus } from '../../../features/doses/doseStatus';
import { formatMedicationLabel } from '../../../features/medications/medication';
import { i18n } from '../../../shared/i18n/i18n';
import { formatDateLabel, formatTime } from '../../../shared/locale/formatDateTime';
import { formatList } from '../../../shared/locale/formatList';
import type { CalendarDate } from '../../../shared/time/calendarDate';

/** Returns "8:00 PM", or with `showsDate` "Yesterday, 8:00 PM". */
export const formatDoseTime = (
  dose: NamedDose,
  today: CalendarDate,
  showsDate = getDisplayDate(dose) !== today,
): string => {
  const time = formatTime(getTimelineAt(dose), getDisplayOffset(dose));
  return showsDate
    ? i18n.t('labelWithValue', { label: formatDateLabel(getDisplayDate(dose), today), value: time })
    : time;
};

/** Returns what a screen reader says for the row of `dose`. */
export const describeDoseRow = (
  { dose, status }: { dose: NamedDose; status: DoseStatus },
  today: CalendarDate,
  notes: (string | null)[] = [],
): string =>
  formatList([
    formatMedicationLabel(dose.name, dose.strength),
    formatDoseTime(dose, today),
    describeDoseStatus(dose, status, today),
    describeDoseAmount(dose),
    ...compact(notes),
  ]);
