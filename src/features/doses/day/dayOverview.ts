import { minBy, partition, uniqBy } from 'es-toolkit';

import type { DataServices } from '../../../shared/services/services';
import {
  addCalendarDays,
  getStartOfDate,
  getStartOfNextDate,
  toCalendarDate,
  type CalendarDate,
} from '../../../shared/time/calendarDate';
import type { Medication } from '../../medications/medication';
import { compareByName } from '../../medications/medicationQueries';
import {
  canTake,
  compareDoses,
  EARLY_TAKE_WINDOW_MS,
  getHalfwayAt,
  getMissedAt,
  isRequired,
  type NamedDose,
  type ProjectedDose,
} from '../dose';
import { toSettledDose } from '../doseQueries';
import { selectNamedDoses } from '../doseRows';
import { getTravelGap, type TravelGap } from '../homeTime';
import { isIn24HoursEndingAt } from '../limits/checkOverdose';
import type { Intake } from '../limits/intake';
import { loadDoseFacts } from '../projection/loadDoseFacts';
import { projectTimeline } from '../projection/projectDoses';
import { isStockLow } from '../stockForecast';
import { listAsNeededSummaries, type AsNeededSummary } from './asNeededSummary';

export type DayOverview = {
  date: CalendarDate;
  /** The scheduled doses of `date` in time order. Today's list also has some of other dates. */
  doses: ProjectedDose[];
  /** The as-needed and extra intakes of `date` in time order. */
  unscheduledDoses: NamedDose[];
  /** The pending doses that are reminded first, on any date. */
  nextDoses: ProjectedDose[];
  /** True when doses of `date` elapsed between a backup and its restore. */
  hasUnknownDoses: boolean;
  missedYesterdayCount: number;
  asNeededSummaries: AsNeededSummary[];
  /** Active and archived, sorted by name. */
  medications: Medication[];
  /** For each medication, the latest intake of the last 24 hours that overrode a warning. */
  flaggedIntakes: { medication: Medication; intake: Intake }[];
  lowStockMedications: Medication[];
  /** Null unless the time zone has changed and the user has not dismissed the notice. */
  travelGaps: TravelGap[] | null;
};

/**
 * Returns the doses of a `timeline` that today's list shows whatever their date: those that can be
 * taken, those logged today, and the latest missed one until halfway to the next.
 */
const listOtherDateDoses = (timeline: ProjectedDose[], now: number): ProjectedDose[] => {
  const startOfToday = getStartOfDate(toCalendarDate(now));
  return timeline.filter(dose => {
    const halfwayAt = getHalfwayAt(dose);
    if (dose.actedAt !== null) {
      const wasListedToday = Math.max(halfwayAt, getMissedAt(dose)) > dose.actedAt;
      return wasListedToday && dose.actedAt >= startOfToday && dose.actedAt <= now;
    }
    return dose.state === 'missed'
      ? now < halfwayAt
      : dose.state === 'pending' && canTake(dose, now);
  });
};

/** A dose that passed before a restore can be logged, like one that passed before it was added. */
const presentUnknownAsOptional = (dose: ProjectedDose): ProjectedDose =>
  dose.state === 'unknown' ? { ...dose, state: 'pending', isOptional: 1, isReminded: false } : dose;

export const getDayOverview = async (
  { clock, database }: DataServices,
  date: CalendarDate,
): Promise<DayOverview> => {
  const now = clock.getNow();
  const today = toCalendarDate(now);
  const allFacts = await loadDoseFacts(database, now);
  allFacts.sort((first, second) => compareByName(first.medication, second.medication));
  const medications = allFacts.map(facts => facts.medication);
  const storedDoses = await selectNamedDoses(database)
    .where('date', '=', date)
    .where('state', '!=', 'pending')
    .execute();
  const [unknownDoses, history] = partition(storedDoses, dose => dose.state === 'unknown');
  const syncState = await database.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();

  const end = getStartOfNextDate(date > today ? date : today) + EARLY_TAKE_WINDOW_MS;
  const timeline = allFacts
    .flatMap(facts => projectTimeline(facts, now, { end, extraCount: 1 }))
    .filter(dose => dose.state !== 'unknown' || dose.date === today)
    .map(presentUnknownAsOptional);
  const [scheduledHistory, unscheduledDoses] = partition(
    history,
    (dose): dose is typeof dose & { scheduledAt: number } => dose.scheduledAt !== null,
  );
  const medicationById = new Map(medications.map(medication => [medication.id, medication]));
  const doses = [
    ...timeline.filter(dose => dose.date === date),
    ...(date === today ? listOtherDateDoses(timeline, now) : []),
    ...scheduledHistory.flatMap(dose => {
      const medication = medicationById.get(dose.medicationId);
      return medication ? toSettledDose(dose, medication) : [];
    }),
  ];

  const remindedDoses = timeline.filter(dose => isRequired(dose) && dose.isReminded);
  const nextDueAt = minBy(remindedDoses, dose => dose.dueAt)?.dueAt;
  const yesterday = addCalendarDays(today, -1);
  return {
    date,
    doses: uniqBy(doses, dose => dose.id).sort(compareDoses),
    unscheduledDoses: unscheduledDoses.sort(compareDoses),
    nextDoses: remindedDoses.filter(dose => dose.dueAt === nextDueAt).sort(compareDoses),
    hasUnknownDoses: unknownDoses.length > 0,
    missedYesterdayCount: allFacts
      .flatMap(facts => [...facts.outcomeById.values()])
      .filter(dose => dose.date === yesterday && dose.state === 'missed').length,
    asNeededSummaries: allFacts.flatMap(facts => listAsNeededSummaries(facts, now)),
    medications,
    flaggedIntakes: allFacts.flatMap(({ medication, intakes }) => {
      const intake = intakes.findLast(item => item.overdoseFlag && isIn24HoursEndingAt(now, item));
      return intake ? { medication, intake } : [];
    }),
    lowStockMedications: allFacts
      .filter(facts => isStockLow(facts, now))
      .map(facts => facts.medication),
    travelGaps: syncState.hasTimeZoneNotice
      ? allFacts.flatMap(facts => getTravelGap(facts, now) ?? [])
      : null,
  };
};
