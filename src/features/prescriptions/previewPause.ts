import type { Database, PauseRow } from '../../shared/database/schema';
import type { DataServices } from '../../shared/services/services';
import {
  addCalendarDays,
  getStartOfDate,
  MAX_DATE,
  toCalendarDate,
  type CalendarDate,
} from '../../shared/time/calendarDate';
import { isRequired } from '../doses/dose';
import { toCoveringInstantRange } from '../doses/medicationHistory';
import type { DoseFacts } from '../doses/projection/doseFacts';
import { getDoseFacts } from '../doses/projection/loadDoseFacts';
import { projectDoses, projectTimeline } from '../doses/projection/projectDoses';
import type { Medication } from '../medications/medication';
import { isPauseOver } from '../medications/pause';
import { MAX_PERIOD_DAYS } from '../schedules/schedule';
import type { PauseInput } from './pauseCommands';

type AdjacentDoses = {
  /** The last pending dose before the pause, or else the last intake. */
  lastDose: { instant: number; isTaken: boolean } | null;
  /** The first dose after the pause. */
  nextDoseAt: number | null;
};

export type PausePreview = {
  /** Null for a pause that is over, or that starts too far ahead to project. */
  adjacentDoses: AdjacentDoses | null;
  removedMissCount: number;
};

const findAdjacentDoses = (facts: DoseFacts, pause: PauseRow, now: number): AdjacentDoses => {
  const pauses = [...facts.pauses.filter(({ id }) => id !== pause.id), pause];
  const end = Math.max(now, getStartOfDate(pause.firstDate));
  const doses = projectDoses({ ...facts, pauses }, now, { end, extraCount: 1 }).filter(isRequired);
  const lastPendingDose = doses.findLast(({ date }) => date < pause.firstDate);
  const lastDoseAt = lastPendingDose?.dueAt ?? facts.intakes.at(-1)?.actedAt;
  return {
    lastDose: lastDoseAt === undefined ? null : { instant: lastDoseAt, isTaken: !lastPendingDose },
    nextDoseAt: doses.find(({ date }) => date >= pause.firstDate)?.dueAt ?? null,
  };
};

const countCoveredMisses = async (database: Database, pause: PauseRow): Promise<number> => {
  const range = { firstDate: pause.firstDate, lastDate: pause.lastDate ?? MAX_DATE };
  const { start, end } = toCoveringInstantRange(range);
  const { missCount } = await database
    .selectFrom('doseEvent')
    .select(({ fn }) => fn.countAll<number>().filterWhere('state', '=', 'missed').as('missCount'))
    .where('medicationId', '=', pause.medicationId)
    .where(({ between }) => between('scheduledAt', start, end))
    .where(({ between }) => between('date', range.firstDate, range.lastDate))
    .executeTakeFirstOrThrow();
  return missCount;
};

/** Returns what `pauseMedication` would do with `input`, without saving it. */
export const previewPause = async (
  { clock, database }: DataServices,
  { id = '', ...input }: PauseInput,
): Promise<PausePreview> => {
  const now = clock.getNow();
  const pause: PauseRow = { ...input, id, kind: 'pause', savedAt: now, resumedAt: null };
  const facts = await getDoseFacts(database, now, pause.medicationId);
  const isProjectable =
    !isPauseOver(pause, now) &&
    pause.firstDate <= addCalendarDays(toCalendarDate(now), MAX_PERIOD_DAYS);
  return {
    adjacentDoses: isProjectable ? findAdjacentDoses(facts, pause, now) : null,
    removedMissCount: await countCoveredMisses(database, pause),
  };
};

export type PauseProposal = { medication: Medication; firstDate: CalendarDate };

/** Proposes to start tomorrow when today's doses are taken, so that every day of a pause counts. */
export const proposePause = async (
  { clock, database }: DataServices,
  medicationId: string,
): Promise<PauseProposal> => {
  const now = clock.getNow();
  const today = toCalendarDate(now);
  const tomorrow = addCalendarDays(today, 1);
  const facts = await getDoseFacts(database, now, medicationId);
  const doses = projectTimeline(facts, now, { end: getStartOfDate(tomorrow) }).filter(
    ({ date }) => date === today,
  );
  const isTodayComplete = doses.at(-1)?.state === 'taken' && !doses.some(isRequired);
  return { medication: facts.medication, firstDate: isTodayComplete ? tomorrow : today };
};
