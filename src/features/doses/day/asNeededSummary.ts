import { sumAmounts } from '../../medications/amounts';
import { getDoseAmount, type Medication } from '../../medications/medication';
import { createUnscheduledDose } from '../commands/takeCommands';
import { isIn24HoursEndingAt } from '../limits/checkOverdose';
import { findNextAllowedTime } from '../limits/findNextAllowedTime';
import type { DoseFacts } from '../projection/doseFacts';

export type AsNeededSummary = {
  medication: Medication;
  scheduleId: string;
  amount: number;
  lastIntakeAt: number | null;
  /** Counts the intakes in the medication's current unit. */
  totalIn24Hours: number;
  /** The time from which the limits allow `amount`. Null when they do now, or never. */
  nextAllowedAt: number | null;
};

/** Returns one summary for each as-needed schedule of a medication that is not archived. */
export const listAsNeededSummaries = (
  { medication, intakes }: DoseFacts,
  now: number,
): AsNeededSummary[] =>
  medication.schedules
    .filter(({ type }) => type === 'prn' && medication.status === 'active')
    .map(schedule => {
      const amount = getDoseAmount(medication, schedule);
      const intake = { ...createUnscheduledDose(medication, now), actedAt: now, amount };
      const allowedAt = findNextAllowedTime(medication, intake, intakes);
      return {
        medication,
        scheduleId: schedule.id,
        amount,
        lastIntakeAt: intakes.at(-1)?.actedAt ?? null,
        totalIn24Hours: sumAmounts(
          intakes.filter(other => other.unit === intake.unit && isIn24HoursEndingAt(now, other)),
        ),
        nextAllowedAt: allowedAt === now ? null : allowedAt,
      };
    });
