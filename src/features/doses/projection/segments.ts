import { sortBy } from 'es-toolkit';

import { createDoseFrequency, type DoseFrequency } from '../../schedules/doseFrequency';
import type { DoseFacts, RegimenFacts } from './doseFacts';

/** The time from one change of a medication's regimen or time zone to the next. */
export type Segment = {
  /** A `plannedEdit` was saved for a later day. */
  cause: 'edit' | 'plannedEdit' | 'zoneChange';
  /** Precedes `startAt` only for a `plannedEdit`. */
  savedAt: number;
  startAt: number;
  /** The start of the next segment, or `Infinity`. */
  endAt: number;
  regimen: RegimenFacts;
  /** The last zone change before the segment, or null when the medication has had none. */
  zoneChangeId: number | null;
  /** The offset at which clock times apply. Null is the device's time zone. */
  scheduleOffsetMinutes: number | null;
  /** The offset at which the doses are dated and shown. Null is the device's time zone. */
  displayOffsetMinutes: number | null;
  frequency: DoseFrequency;
};

export const listSegments = (facts: DoseFacts): Segment[] => {
  const { medication, regimens, zoneChanges, replayStart } = facts;
  const [firstRegimen, ...laterRegimens] = regimens;
  if (!firstRegimen) {
    return [];
  }
  const firstStartAt = Math.max(replayStart, firstRegimen.effectiveFrom);

  let regimen = firstRegimen;
  let zoneChangeCount = zoneChanges.filter(({ changedAt }) => changedAt < firstStartAt).length;

  const createSegment = (cause: Segment['cause'], startAt: number) => {
    const pastOffsetMinutes = zoneChanges[zoneChangeCount]?.previousUtcOffsetMinutes ?? null;
    const scheduleOffsetMinutes = pastOffsetMinutes ?? medication.homeUtcOffsetMinutes;
    return {
      cause,
      savedAt: cause === 'plannedEdit' ? regimen.savedAt : startAt,
      startAt,
      regimen,
      zoneChangeId: zoneChanges[zoneChangeCount - 1]?.id ?? null,
      scheduleOffsetMinutes,
      displayOffsetMinutes: pastOffsetMinutes,
      frequency: createDoseFrequency(regimen.schedules, scheduleOffsetMinutes),
    };
  };

  const changes = [
    ...zoneChanges.slice(zoneChangeCount).map(({ changedAt }) => ({ at: changedAt, edit: null })),
    ...laterRegimens.map(edit => ({ at: edit.effectiveFrom, edit })),
  ];
  const segments = [createSegment('edit', firstStartAt)];
  for (const { at, edit } of sortBy(changes, ['at'])) {
    if (edit) {
      regimen = edit;
      segments.push(createSegment(edit.savedAt < at ? 'plannedEdit' : 'edit', at));
    } else {
      zoneChangeCount++;
      segments.push(createSegment('zoneChange', at));
    }
  }
  return segments.map((segment, index) => ({
    ...segment,
    endAt: segments[index + 1]?.startAt ?? Infinity,
  }));
};
