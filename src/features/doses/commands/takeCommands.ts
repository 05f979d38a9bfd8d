import { v4 as generateUuid } from 'uuid';

import type { Database } from '../../../shared/database/schema';
import type { DataServices } from '../../../shared/services/services';
import { toCalendarDate } from '../../../shared/time/calendarDate';
import { getUtcOffsetMinutes } from '../../../shared/time/utcOffset';
import { roundAmount } from '../../medications/amounts';
import type { Medication } from '../../medications/medication';
import {
  canTake,
  createUnloggedFields,
  getOnTimeAt,
  getTimelineAt,
  isLogged,
  isLoggedAhead,
  isSuperseded,
  toUnloggedDose,
} from '../dose';
import {
  findDoseDetails,
  listDoseDetails,
  type DoseDetails,
  type UnscheduledDose,
} from '../doseQueries';
import { listNearbyIntakes } from '../limits/intake';
import { findIntakeTimeError } from '../limits/intakeTime';
import { getDoseFacts } from '../projection/loadDoseFacts';
import { changeDoses, type DoseChange } from './changeDoses';
import { correctDoses } from './correctDoses';
import { reviewIntake, type IntakeOptions, type IntakeQuestion } from './reviewIntake';

/** "Take now" this soon after an identical intake is a repeated tap. */
const REPEATED_TAP_WINDOW_MS = 1500;

export type IntakeResult =
  /** The first change is that of the intake. */
  { status: 'recorded'; changes: DoseChange[] } | IntakeQuestion | { status: 'unchanged' };

const getUsualGapMs = ({ dose }: DoseDetails): number =>
  dose.scheduledAt === null ? 0 : dose.usualGapMs;

/** Returns the question that an intake raises, or the dose as taken. It writes nothing. */
export const loadIntakeReview = async (
  database: Database,
  details: DoseDetails,
  { now, intakeAt = now, ...options }: IntakeOptions & { now: number },
) => {
  const nearbyIntakes = await listNearbyIntakes(database, [details.medication], {
    instants: [intakeAt],
    usualGapMs: getUsualGapMs(details),
    now,
  });
  return reviewIntake(details, { nearbyIntakes, now }, { ...options, intakeAt });
};

/** Stores `details.dose` as taken, together with `otherChanges`, unless that raises a question. */
const recordIntake = async (
  transaction: Database,
  details: DoseDetails,
  options: IntakeOptions & { now: number },
  otherChanges: DoseChange[] = [],
): Promise<IntakeResult> => {
  const { dose, medication } = details;
  const { now, intakeAt } = options;
  const timing = dose.scheduledAt === null ? undefined : dose;
  const isNewTime = intakeAt !== undefined && intakeAt !== dose.actedAt;
  const error = isNewTime && findIntakeTimeError(intakeAt, now, timing);
  if (error) {
    throw new RangeError(`intakeAt ${intakeAt} is invalid at ${now}: ${error}`);
  }

  const review = await loadIntakeReview(transaction, details, options);
  if (review.status !== 'accepted') {
    return review;
  }
  const isNewDose = dose.scheduledAt === null && dose.state === 'pending';
  const change = {
    before: isNewDose ? undefined : dose,
    after: review.takenDose,
    limitReminderAt: medication.limitReminderAt,
  };
  const changes = await correctDoses(transaction, [change, ...otherChanges], {
    medications: [medication],
    now,
  });
  return { status: 'recorded', changes };
};

/** Returns an as-needed or extra dose of `medication` that is not taken yet. */
export const createUnscheduledDose = (medication: Medication, now: number): UnscheduledDose => ({
  ...createUnloggedFields(medication, { ...medication, id: medication.regimenId }),
  id: generateUuid(),
  scheduleId: null,
  date: toCalendarDate(now),
  utcOffsetMinutes: getUtcOffsetMinutes(now),
  scheduledAt: null,
  amount: medication.doseAmount,
  scheduledAmount: null,
  state: 'pending',
  isOptional: 0,
});

/** Records a scheduled dose as taken, unless it is taken already. */
export const takeDose = (
  { clock, database }: DataServices,
  { doseId, ...options }: IntakeOptions & { doseId: string },
): Promise<IntakeResult> =>
  database.transaction().execute(async transaction => {
    const now = clock.getNow();
    const details = await findDoseDetails(transaction, doseId, now);
    return details && details.dose.state !== 'taken'
      ? recordIntake(transaction, details, { ...options, now })
      : { status: 'unchanged' };
  });

/** Changes the time or the amount of a taken dose. An omitted one stays as it is. */
export const editIntake = (
  { clock, database }: DataServices,
  { doseId, ...options }: IntakeOptions & { doseId: string },
): Promise<IntakeResult> =>
  database.transaction().execute(async transaction => {
    const now = clock.getNow();
    const details = await findDoseDetails(transaction, doseId, now);
    if (details?.dose.state !== 'taken') {
      return { status: 'unchanged' };
    }
    const { dose, medication } = details;
    const { intakeAt = dose.actedAt ?? now, amount = dose.amount } = options;
    const intakeOptions = { ...options, intakeAt, amount, now };

    // The intake was that of another dose, so it becomes an extra one and `dose` is pending again.
    if (dose.scheduledAt !== null && isLoggedAhead(dose, now)) {
      const extraDose = createUnscheduledDose(medication, now);
      const reopening = { before: dose, after: toUnloggedDose(dose, 'pending') };
      return recordIntake(transaction, { dose: extraDose, medication }, intakeOptions, [reopening]);
    }
    return recordIntake(transaction, details, intakeOptions);
  });

/** Records an as-needed or extra dose. */
export const takeUnscheduledDose = (
  { clock, database }: DataServices,
  { medicationId, ...options }: IntakeOptions & { medicationId: string },
): Promise<IntakeResult> =>
  database.transaction().execute(async transaction => {
    const now = clock.getNow();
    const { medication, intakes } = await getDoseFacts(transaction, now, medicationId);
    const dose = createUnscheduledDose(medication, now);
    const isRepeatedTap =
      options.intakeAt === undefined &&
      intakes.some(
        ({ scheduledAt, actedAt, amount }) =>
          scheduledAt === null &&
          actedAt > now - REPEATED_TAP_WINDOW_MS &&
          roundAmount(amount) === roundAmount(options.amount ?? dose.amount),
      );
    return isRepeatedTap
      ? { status: 'unchanged' }
      : recordIntake(transaction, { dose, medication }, { ...options, now });
  });

export type GroupTakeResult = {
  changes: DoseChange[];
  /** The doses that were not recorded, because the user must first answer a question. */
  unloggedDoseIds: string[];
};

/**
 * Records each of `doseIds` that is not logged yet as taken, at the current time or, with
 * `isOnTime`, at the time at which it was due.
 */
export const takeDoses = (
  { clock, database }: DataServices,
  { doseIds, isOnTime = false }: { doseIds: string[]; isOnTime?: boolean },
): Promise<GroupTakeResult> =>
  database.transaction().execute(async transaction => {
    const now = clock.getNow();
    const allDetails = await listDoseDetails(transaction, doseIds, now);
    const medications = allDetails.map(details => details.medication);
    const nearbyIntakes = await listNearbyIntakes(transaction, medications, {
      instants: [now, ...allDetails.map(({ dose }) => getTimelineAt(dose))],
      usualGapMs: Math.max(0, ...allDetails.map(getUsualGapMs)),
      now,
    });

    const result: GroupTakeResult = { changes: [], unloggedDoseIds: [] };
    for (const details of allDetails) {
      const { dose } = details;
      if (dose.scheduledAt === null || isLogged(dose)) {
        continue;
      }
      const intakeAt = isOnTime ? Math.min(now, getOnTimeAt(dose)) : now;
      const review = reviewIntake(details, { nearbyIntakes, now }, { intakeAt });
      const isTimeCertain = canTake(dose, now) && (isOnTime || !isSuperseded(dose, now));
      if (review.status === 'accepted' && isTimeCertain) {
        const { limitReminderAt } = details.medication;
        result.changes.push({ before: dose, after: review.takenDose, limitReminderAt });
        nearbyIntakes.push(review.takenDose);
      } else {
        result.unloggedDoseIds.push(dose.id);
      }
    }
    await changeDoses(transaction, result.changes, { medications, now });
    return result;
  });
