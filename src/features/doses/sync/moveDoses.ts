import { getMissedAt, type ScheduledDose } from '../dose';

export type DoseMove = {
  dose: ScheduledDose;
  target: Pick<ScheduledDose, 'date' | 'scheduledAt'>;
};

const changesTime = ({ dose, target }: DoseMove): boolean =>
  target.scheduledAt !== dose.scheduledAt;

/**
 * Moves pending doses of one medication to their target times. Of the doses that move into the
 * past, the latest is due at `now` and the others are missed, so two never fall due together.
 */
export const moveDoses = (moves: DoseMove[], now: number): ScheduledDose[] => {
  const pastTargetTimes = moves
    .filter(changesTime)
    .map(({ target }) => target.scheduledAt)
    .filter(scheduledAt => scheduledAt <= now);
  const latestPastTargetAt = Math.max(...pastTargetTimes);

  return moves.map((move): ScheduledDose => {
    const { dose } = move;
    const { date, scheduledAt } = move.target;
    if (!changesTime(move)) {
      return { ...dose, date };
    }
    const movedDose = { ...dose, date, scheduledAt, snoozedUntil: null };
    if (scheduledAt >= now) {
      return { ...movedDose, isOptional: 0 };
    }
    if (dose.isOptional) {
      return movedDose;
    }
    if (scheduledAt < latestPastTargetAt) {
      return { ...movedDose, state: 'missed' };
    }
    const hadTimedOut = getMissedAt(dose) <= now;
    return hadTimedOut ? movedDose : { ...movedDose, snoozedUntil: now };
  });
};
