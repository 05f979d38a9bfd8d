import { getDurationMs, splitAtPauses } from './splitAtPauses';

const getSegmentDurations = timestampsMs =>
  splitAtPauses(timestampsMs.map(timestampMs => ({ timestampMs }))).map(getDurationMs);

it('keeps dropped frames within one segment', () => {
  expect(getSegmentDurations([0, 33, 333])).toEqual([333]);
});

it('starts a segment after a gap of over 300 ms', () => {
  expect(getSegmentDurations([0, 33, 334, 400])).toEqual([33, 66]);
});
