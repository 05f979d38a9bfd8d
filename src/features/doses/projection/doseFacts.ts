import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import type { PauseRow, SnoozeRow, ZoneChangeRow } from '../../../shared/database/schema';
import type { Medication } from '../../medications/medication';
import type { Regimen } from '../../medications/regimen';
import type { Dose } from '../dose';
import type { Intake } from '../limits/intake';

/** The largest difference between two time zones. It is longer than any calendar day. */
export const MAX_ZONE_SHIFT_MS = hoursToMilliseconds(26);

/** A scheduled dose that was taken, skipped or missed, or whose outcome is unknown. */
export type Outcome = Dose & { scheduledAt: number };

export type Snooze = Pick<SnoozeRow, 'doseId' | 'date'> & {
  /** Null for a snooze that was saved after now, and is suspended until then. */
  snoozedUntil: number | null;
};

export type RegimenFacts = Regimen & {
  /** For each counted schedule, its outcomes other than the revisable misses. */
  outcomeCountByScheduleId: Record<string, number>;
};

/** All that the pending doses of one medication follow from. It holds only the recent past. */
export type DoseFacts = {
  medication: Medication;
  /** The projection replays the changes from this instant on. */
  replayStart: number;
  /** The outcomes up to this instant are final, and the projection adds no dose before it. */
  settledBefore: number;
  /** The last sync, or now when that is earlier. */
  syncedAt: number;
  /** The regimen at `replayStart` and all later ones, in the order in which they apply. */
  regimens: RegimenFacts[];
  /** The last change before `replayStart` and all later ones, in order. */
  zoneChanges: ZoneChangeRow[];
  pauses: PauseRow[];
  /** In time order, from `replayStart` on. */
  outcomeById: Map<string, Outcome>;
  snoozeByDoseId: Map<string, Snooze>;
  /** In time order. It includes the last intake, however old, and none that is dated after now. */
  intakes: Intake[];
};

/** Returns true for a miss that is recent enough for a change to replace it. */
export const isRevisableMiss = (outcome: Outcome, facts: DoseFacts): boolean => {
  const regimen = facts.regimens.find(({ id }) => id === outcome.regimenId);
  return (
    outcome.state === 'missed' &&
    outcome.scheduledAt > facts.settledBefore &&
    outcome.scheduledAt >= (regimen?.trackedFrom ?? -Infinity)
  );
};

/** Returns the pauses that the user had saved by `instant`. */
export const listPausesAt = ({ pauses }: DoseFacts, instant: number): PauseRow[] =>
  pauses.filter(({ savedAt }) => savedAt <= instant);
