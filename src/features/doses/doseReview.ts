import { minBy } from 'es-toolkit';

import type { DataServices } from '../../shared/services/services';
import { toCalendarDate } from '../../shared/time/calendarDate';
import { getDoseAmount, type Medication } from '../medications/medication';
import type { IntakeQuestion } from './commands/reviewIntake';
import { loadIntakeReview } from './commands/takeCommands';
import { canTake, getEarliestIntakeAt, isLogged, isSuperseded, type ProjectedDose } from './dose';
import { findDoseDetails } from './doseQueries';
import { getDoseFacts } from './projection/loadDoseFacts';
import { projectTimeline } from './projection/projectDoses';

export type DoseReview =
  | { status: 'resolved' }
  /** With `confirmation` no question applies any more, but the dose stays unlogged until then. */
  | ({ dose: ProjectedDose } & (IntakeQuestion | { status: 'timeQuestion' | 'confirmation' }));

/** Returns the question that the user must answer before the dose `doseId` is logged. */
export const getDoseReview = async (
  { clock, database }: DataServices,
  doseId: string,
): Promise<DoseReview> => {
  const now = clock.getNow();
  const details = await findDoseDetails(database, doseId, now);
  const dose = details?.dose;
  if (!details || !dose || dose.scheduledAt === null || isLogged(dose)) {
    return { status: 'resolved' };
  }
  if (isSuperseded(dose, now)) {
    return { status: 'timeQuestion', dose };
  }
  const review = await loadIntakeReview(database, details, { now });
  return review.status === 'accepted' || !canTake(dose, now)
    ? { status: 'confirmation', dose }
    : { ...review, dose };
};

export type ExtraDoseProposal = {
  medication: Medication;
  /** The amount that applies today. */
  amount: number;
  /** The scheduled dose that the intake could be. The user is asked about it first. */
  nextDose: ProjectedDose | null;
};

export const proposeExtraDose = async (
  { clock, database }: DataServices,
  medicationId: string,
): Promise<ExtraDoseProposal> => {
  const now = clock.getNow();
  const facts = await getDoseFacts(database, now, medicationId);
  const { medication } = facts;
  const doses = projectTimeline(facts, now, { end: now, extraCount: 1 }).filter(
    dose => dose.state === 'pending' || dose.regimenId === medication.regimenId,
  );
  const currentDoses = doses.filter(dose => dose.regimenId === medication.regimenId);
  const todayDoses = currentDoses.filter(dose => dose.date === toCalendarDate(now));
  const nearestDose = minBy(todayDoses.length > 0 ? todayDoses : currentDoses, dose =>
    Math.abs(dose.scheduledAt - now),
  );
  const asNeededSchedule = medication.schedules.find(({ type }) => type === 'prn');
  return {
    medication,
    amount: asNeededSchedule
      ? getDoseAmount(medication, asNeededSchedule)
      : (nearestDose?.scheduledAmount ?? medication.doseAmount),
    nextDose: doses.find(dose => dose.isNext && getEarliestIntakeAt(dose) <= now) ?? null,
  };
};
