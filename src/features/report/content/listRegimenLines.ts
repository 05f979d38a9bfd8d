import { compact, isEqual, partition, sortBy } from 'es-toolkit';

import { addCalendarDays, toCalendarDate, type DateRange } from '../../../shared/time/calendarDate';
import { describeDosage } from '../../medications/describeDosage';
import type {
  MedicationPeriods,
  PausePeriod,
  RegimenPeriod,
} from '../../medications/medicationPeriods';
import type { Regimen } from '../../medications/regimen';
import type { RegimenCounts } from './countDosesByRegimen';
import { encloseDates, intersectDates, trimDates } from './dateRanges';
import { listSchedulePeriods, type CompletedCourse, type SchedulePeriod } from './schedulePeriods';

type RangeFacts = {
  range: DateRange;
  counts: RegimenCounts[];
  completedCourses: CompletedCourse[];
};

/** The part of a regimen that is in the report's range. */
type RegimenSpan = {
  regimen: Regimen;
  /** Empty where the schedules are not known. */
  schedulePeriods: SchedulePeriod[];
  dates: DateRange;
  counts: RegimenCounts[];
};

export type RegimenLine =
  | ({ kind: 'regimen' } & RegimenSpan)
  | { kind: 'pause'; regimen: Regimen; pause: PausePeriod; dates: DateRange };

/** Describes the schedules of `span` that apply on one of `dates`. */
export const describeSchedules = (
  { regimen, schedulePeriods }: RegimenSpan,
  dates: DateRange,
): string[] => {
  const schedules = schedulePeriods
    .filter(period => intersectDates(dates, period))
    .map(period => period.schedule);
  return describeDosage({ ...regimen, schedules }, dates.firstDate, 'document');
};

/** Gives `span` the `dates`, extended to those of its counted doses. Null without either. */
const setDates = (
  span: Omit<RegimenSpan, 'dates'>,
  dates: DateRange | null,
): RegimenSpan | null => {
  const allDates = encloseDates([dates, ...span.counts]);
  return allDates && { ...span, dates: allDates };
};

/**
 * Returns the part of a regimen before its `trackedFrom`, of which only the stored doses are known,
 * and the part in which its schedules ran.
 */
const splitRegimenPeriod = (period: RegimenPeriod, facts: RangeFacts): RegimenSpan[] => {
  const { regimen, regimenIds } = period;
  const [trackedCounts, untrackedCounts] = partition(
    facts.counts.filter(({ regimenId }) => regimenIds.includes(regimenId)),
    ({ isTracked }) => isTracked === 1,
  );
  const { trackedFrom, effectiveFrom } = regimen;
  const firstDate =
    trackedFrom !== null && trackedFrom > effectiveFrom
      ? toCalendarDate(trackedFrom)
      : period.firstDate;
  const trackedDates = intersectDates(facts.range, { ...period, firstDate });
  const schedulePeriods = listSchedulePeriods(
    { regimenId: Math.max(...regimenIds), schedules: regimen.schedules },
    facts.completedCourses,
  );
  const scheduledDates =
    trackedDates &&
    encloseDates(schedulePeriods.map(schedule => intersectDates(trackedDates, schedule)));
  return compact([
    setDates({ regimen, schedulePeriods: [], counts: untrackedCounts }, null),
    setDates({ regimen, schedulePeriods, counts: trackedCounts }, scheduledDates),
  ]);
};

/** Returns true when `next` directly follows `previous`, and its line would have the same text. */
const continuesSpan = (previous: RegimenSpan, next: RegimenSpan): boolean => {
  const listTexts = (span: RegimenSpan) => [
    span.regimen.name,
    span.regimen.strength,
    span.regimen.doseUnit,
    ...describeSchedules(span, next.dates),
  ];
  return (
    next.dates.firstDate <= addCalendarDays(previous.dates.lastDate, 1) &&
    isEqual(listTexts(previous), listTexts(next))
  );
};

const mergeSpans = (spans: RegimenSpan[]): RegimenSpan[] => {
  const mergedSpans: RegimenSpan[] = [];
  for (const span of spans) {
    const previous = mergedSpans.at(-1);
    if (previous && continuesSpan(previous, span)) {
      previous.dates = encloseDates([previous.dates, span.dates]) ?? span.dates;
      previous.counts = [...previous.counts, ...span.counts];
    } else {
      mergedSpans.push({ ...span });
    }
  }
  return mergedSpans;
};

const trimSpans = (spans: RegimenSpan[], pauses: PausePeriod[]): RegimenSpan[] =>
  compact(spans.map(span => setDates(span, trimDates(span.dates, pauses))));

/** Lists what applied to one medication in `range`, in date order. Empty when it was not in use. */
export const listRegimenLines = (
  { regimenPeriods, pausePeriods }: MedicationPeriods,
  facts: RangeFacts,
): RegimenLine[] => {
  const spans = trimSpans(
    mergeSpans(regimenPeriods.flatMap(period => splitRegimenPeriod(period, facts))),
    pausePeriods.filter(({ kind }) => kind === 'archive'),
  );
  const [firstSpan] = spans;
  const activeDates = encloseDates(spans.map(span => span.dates));
  if (!firstSpan || !activeDates) {
    return [];
  }
  const pauseLines = pausePeriods.flatMap((pause): RegimenLine[] => {
    const dates = intersectDates(pause.kind === 'archive' ? facts.range : activeDates, pause);
    if (!dates) {
      return [];
    }
    const span = spans.findLast(candidate => candidate.dates.firstDate <= dates.firstDate);
    return [{ kind: 'pause', regimen: (span ?? firstSpan).regimen, pause, dates }];
  });
  const regimenLines = trimSpans(spans, pausePeriods).map((span): RegimenLine => ({
    kind: 'regimen',
    ...span,
  }));
  return sortBy([...regimenLines, ...pauseLines], [line => line.dates.firstDate]);
};
