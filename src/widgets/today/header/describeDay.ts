import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { uniqBy, upperFirst } from 'es-toolkit';

import type { DayOverview } from '../../../features/doses/day/dayOverview';
import type { ProjectedDose } from '../../../features/doses/dose';
import { getDoseStatus } from '../../../features/doses/doseStatus';
import { formatMedicationLabel } from '../../../features/medications/medication';
import { i18n } from '../../../shared/i18n/i18n';
import {
  formatDayHeading,
  formatDuration,
  formatRelativeDateTime,
} from '../../../shared/locale/formatDateTime';
import { toCalendarDate, type CalendarDate } from '../../../shared/time/calendarDate';
import { truncateToMinute } from '../../../shared/time/wallTime';

const MAX_COUNTDOWN_MS = hoursToMilliseconds(12);

type DayDescription = { headline: string; detail: string };

/** Returns the name of the one medication of `doses`, or the number of their medications. */
const describeMedications = (doses: ProjectedDose[]): string => {
  const [dose, ...otherDoses] = uniqBy(doses, ({ medicationId }) => medicationId);
  return dose && otherDoses.length === 0
    ? formatMedicationLabel(dose.name, dose.strength)
    : i18n.t('today:header.medicationCount', { count: otherDoses.length + 1 });
};

const describeNextDoses = (nextDoses: ProjectedDose[], now: number): DayDescription => {
  if (!nextDoses[0]) {
    return { headline: i18n.t('today:header.none'), detail: i18n.t('today:header.noneDetail') };
  }
  const dueAt = truncateToMinute(nextDoses[0].dueAt);
  return {
    headline:
      dueAt - now <= MAX_COUNTDOWN_MS
        ? i18n.t('today:header.countdown', { duration: formatDuration(Math.max(0, dueAt - now)) })
        : upperFirst(formatRelativeDateTime(dueAt, toCalendarDate(now))),
    detail: i18n.t('today:header.next', { medications: describeMedications(nextDoses) }),
  };
};

const describeOtherDate = (
  { date, doses, hasUnknownDoses }: DayOverview,
  today: CalendarDate,
): DayDescription => {
  const headline = formatDayHeading(date, today);
  const count = doses.length;
  if (count === 0 && hasUnknownDoses) {
    return { headline, detail: i18n.t('today:header.unknownDoses') };
  }
  const takenCount = doses.filter(dose => dose.state === 'taken').length;
  return {
    headline,
    detail:
      date > today || count === 0
        ? i18n.t('today:header.doseCount', { count })
        : i18n.t('today:header.takenCount', { takenCount, totalCount: count }),
  };
};

/** Returns the header's two lines. For today: what is due, else what was missed, else what is next. */
export const describeDay = (overview: DayOverview, now: number): DayDescription => {
  const today = toCalendarDate(now);
  if (overview.date !== today) {
    return describeOtherDate(overview, today);
  }
  const dueDoses = overview.doses.filter(dose => getDoseStatus(dose, now) === 'due');
  if (dueDoses.length > 0) {
    return { headline: i18n.t('today:header.due'), detail: describeMedications(dueDoses) };
  }
  const missedDoses = overview.doses.filter(dose => getDoseStatus(dose, now) === 'missed');
  if (missedDoses.length > 0) {
    return {
      headline: i18n.t('today:header.missed', { count: missedDoses.length }),
      detail: describeMedications(missedDoses),
    };
  }
  return describeNextDoses(overview.nextDoses, now);
};
