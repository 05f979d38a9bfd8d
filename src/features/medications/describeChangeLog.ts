import { sortBy, sumBy } from 'es-toolkit';

import { i18n } from '../../shared/i18n/i18n';
import { formatShortDate } from '../../shared/locale/formatDateTime';
import { toCalendarDate, type CalendarDate } from '../../shared/time/calendarDate';
import { describeDosage, describeLimits, describeRegimenChange } from './describeDosage';
import { formatMedicationLabel } from './medication';
import type { MedicationPeriods, PausePeriod, RegimenPeriod } from './medicationPeriods';
import type { Regimen } from './regimen';

type ChangeLogEntry = {
  key: string;
  kind: 'added' | 'change' | 'comingChange' | 'pause' | 'comingPause' | 'archive';
  dateText: string;
  lines: string[];
};

const countAddedDoses = ({ schedules }: Regimen): number =>
  sumBy(schedules, schedule => schedule.addedDoseCount);

const describeRegimenPeriod = (
  { regimen, firstDate }: RegimenPeriod,
  previous?: Regimen,
): string[] => {
  const dosageLines = describeDosage(regimen, firstDate, 'document');
  // A regimen without schedules records only an earlier strength or unit of database version 1.
  if (!previous || previous.schedules.length === 0) {
    const label = formatMedicationLabel(regimen.name, regimen.strength);
    return dosageLines.length > 0 ? [label, ...dosageLines, ...describeLimits(regimen)] : [label];
  }
  const addedDoseCount = countAddedDoses(regimen) - countAddedDoses(previous);
  const lines = describeRegimenChange({ previous, next: regimen }, firstDate, 'document');
  if (addedDoseCount > 0) {
    lines.push(i18n.t('history:changes.addedDoses', { count: addedDoseCount }));
  }
  return lines.length > 0 ? lines : dosageLines;
};

const toRegimenEntry = (
  period: RegimenPeriod,
  previous: Regimen | undefined,
  today: CalendarDate,
): ChangeLogEntry => {
  const { regimen, firstDate } = period;
  const lines = describeRegimenPeriod(period, previous);
  const trackedDate = toCalendarDate(regimen.trackedFrom ?? 0);
  if (regimen.schedules.length > 0 && trackedDate > firstDate) {
    lines.push(i18n.t('history:changes.knownSince', { date: formatShortDate(trackedDate, today) }));
  }
  const changeKind = firstDate > today ? 'comingChange' : 'change';
  return {
    key: String(regimen.id),
    kind: previous ? changeKind : 'added',
    dateText: formatShortDate(firstDate, today),
    lines,
  };
};

const formatPauseDates = ({ firstDate, lastDate }: PausePeriod, today: CalendarDate): string => {
  const date = formatShortDate(firstDate, today);
  if (lastDate === null) {
    return i18n.t(firstDate > today ? 'history:changes.from' : 'history:changes.since', { date });
  }
  return lastDate === firstDate
    ? date
    : i18n.t('history:changes.dateRange', {
        firstDate: date,
        lastDate: formatShortDate(lastDate, today),
      });
};

const toPauseEntry = (period: PausePeriod, today: CalendarDate): ChangeLogEntry => ({
  key: period.id,
  kind: period.kind === 'pause' && period.firstDate > today ? 'comingPause' : period.kind,
  dateText: formatPauseDates(period, today),
  lines: [],
});

/** Describes the last `limit` regimens and pauses of a medication, latest first. */
export const describeChangeLog = (
  { regimenPeriods, pausePeriods }: MedicationPeriods,
  today: CalendarDate,
  limit: number,
): ChangeLogEntry[] =>
  sortBy([...regimenPeriods, ...pausePeriods], ['firstDate'])
    .slice(-limit)
    .reverse()
    .map(period =>
      'regimen' in period
        ? toRegimenEntry(period, regimenPeriods[regimenPeriods.indexOf(period) - 1]?.regimen, today)
        : toPauseEntry(period, today),
    );
