import { millisecondsInDay } from 'date-fns/constants';
import { groupBy, sortBy } from 'es-toolkit';

import { getDateAtOffset, type CalendarDate } from '../../../time/calendarDate';
import { getUtcOffsetMinutes } from '../../../time/utcOffset';

/** Over half a week, so that weekly doses cover the records between them. */
const MAX_REFERENCE_DISTANCE_MS = 4 * millisecondsInDay;
const MAX_OFFSET_MINUTES = 14 * 60;
const OFFSET_STEP_MINUTES = 15;

/** The time of a dose, reading or note of version 1. */
export type TimeSample = {
  instant: number;
  date: CalendarDate;
  /** The local time in the id of a clock-time dose minus its `scheduledAt`; otherwise null. */
  idOffsetMinutes: number | null;
  isPending: 0 | 1;
};

type Reference = TimeSample & { idOffsetMinutes: number };

const hasZoneOffset = (sample: TimeSample): sample is Reference =>
  sample.idOffsetMinutes !== null &&
  sample.idOffsetMinutes % OFFSET_STEP_MINUTES === 0 &&
  Math.abs(sample.idOffsetMinutes) <= MAX_OFFSET_MINUTES;

/**
 * An edit gave the logged doses of its date the ids of their new times, which looks like another
 * offset. So a logged dose is a reference only when the previous or next dose date agrees with it.
 */
const listReferences = (samples: TimeSample[]): Reference[] => {
  const days = Object.values(groupBy(samples.filter(hasZoneOffset), ({ date }) => date));
  const references = days.flatMap((daySamples, index) => {
    const adjacentSamples = [...(days[index - 1] ?? []), ...(days[index + 1] ?? [])];
    const adjacentOffsets = new Set(adjacentSamples.map(sample => sample.idOffsetMinutes));
    return daySamples.filter(
      sample => sample.isPending || adjacentOffsets.has(sample.idOffsetMinutes),
    );
  });
  return sortBy(references, ['instant']);
};

/** Allows for a daylight saving change, which moves a skipped time away from the one in its id. */
const isDeviceOffset = (instant: number, offsetMinutes: number): boolean =>
  [instant, instant - millisecondsInDay].map(getUtcOffsetMinutes).includes(offsetMinutes);

const estimateOffset = ({ instant, date }: TimeSample, references: Reference[]): number => {
  const deviceOffset = getUtcOffsetMinutes(instant);
  const getDistanceMs = (reference: Reference) => Math.abs(reference.instant - instant);
  const candidates = sortBy(references, [getDistanceMs])
    .filter(reference => getDistanceMs(reference) <= MAX_REFERENCE_DISTANCE_MS)
    .map(reference =>
      isDeviceOffset(reference.instant, reference.idOffsetMinutes)
        ? deviceOffset
        : reference.idOffsetMinutes,
    );
  return candidates.find(offset => getDateAtOffset(instant, offset) === date) ?? deviceOffset;
};

/**
 * Version 1 stored no UTC offsets. Each of `samples`, which are in time order, gets that of the
 * nearest clock-time dose, or else that of the device's zone at its instant.
 */
export const estimateUtcOffsets = (samples: TimeSample[]): Map<number, number> => {
  const references = listReferences(samples);
  const offsetByInstant = new Map<number, number>();
  let nextIndex = 0;
  for (const sample of samples) {
    while ((references[nextIndex]?.instant ?? Infinity) < sample.instant) {
      nextIndex++;
    }
    const adjacentReferences = references.slice(Math.max(0, nextIndex - 1), nextIndex + 1);
    offsetByInstant.set(sample.instant, estimateOffset(sample, adjacentReferences));
  }
  return offsetByInstant;
};
