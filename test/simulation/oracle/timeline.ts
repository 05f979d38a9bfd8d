import { sortBy } from 'es-toolkit';

import type { MedicationModel, Segment } from './model';

type Timeline = Pick<MedicationModel, 'regimens' | 'zones'>;

/** Returns the last of `versions` that starts at or before `instant`, or else the first. */
export const getVersionAt = <Version extends { start: number }>(
  versions: readonly Version[],
  instant: number,
) => versions.findLast(({ start }) => start <= instant) ?? versions[0];

const listSegments = ({ regimens, zones }: Timeline) => {
  const { start, regimen } = regimens[0];
  const segments: Segment[] = [
    { savedAt: start, start, cause: 'edit', regimen, zone: zones[0].zone },
  ];
  for (const version of sortBy([...zones.slice(1), ...regimens.slice(1)], ['start'])) {
    const previous = { ...segments[segments.length - 1], start: version.start };
    if ('zone' in version) {
      segments.push({ ...previous, cause: 'journey', savedAt: version.start, zone: version.zone });
    } else {
      const cause = version.savedAt < version.start ? 'plannedEdit' : 'edit';
      segments.push({ ...previous, cause, savedAt: version.savedAt, regimen: version.regimen });
    }
  }
  return segments;
};

export const updateTimeline = (medication: MedicationModel, changes: Partial<Timeline>) => {
  Object.assign(medication, changes);
  medication.segments = listSegments(medication);
};
