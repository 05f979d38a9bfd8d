import { maxBy, range } from 'es-toolkit';

import { findPeaks } from './findPeaks';
import { SAMPLE_INTERVAL_MS } from './resampleEvenly';
import { computeCosineSimilarity, computeDotProduct, computeMedian } from './statistics';

export type Beat = {
  /** From the start of the beat's segment. */
  timeMs: number;
  /** Similarity to the median beat shape, from -1 to 1. */
  similarity: number;
};

type Segment = { slope: number[]; upstrokeIndexes: number[] };

const SAMPLES_BEFORE_UPSTROKE = 8;
const SAMPLES_AFTER_UPSTROKE = 14;
const MAX_SHIFT = 3;
const SHAPE_OFFSETS = range(-SAMPLES_BEFORE_UPSTROKE, SAMPLES_AFTER_UPSTROKE + 1);
const SHIFTS = range(-MAX_SHIFT, MAX_SHIFT + 1);

const extractShape = (slope: number[], upstrokeIndex: number): number[] =>
  SHAPE_OFFSETS.map(offset => slope[upstrokeIndex + offset] ?? 0);

const computeTemplate = (segments: Segment[]): number[] => {
  const shapes = segments.flatMap(({ slope, upstrokeIndexes }) =>
    upstrokeIndexes.map(index => extractShape(slope, index)),
  );
  return SHAPE_OFFSETS.map((_, column) => computeMedian(shapes.map(shape => shape[column] ?? 0)));
};

const alignBeat = (slope: number[], upstrokeIndex: number, template: number[]): Beat => {
  const crossCorrelation = SHIFTS.map(shift =>
    computeDotProduct(template, slope, upstrokeIndex + shift - SAMPLES_BEFORE_UPSTROKE),
  );
  const bestMatch = maxBy(findPeaks(crossCorrelation), peak => peak.height);
  const position = upstrokeIndex + (bestMatch ? bestMatch.position - MAX_SHIFT : 0);
  return {
    timeMs: position * SAMPLE_INTERVAL_MS,
    similarity: computeCosineSimilarity(template, extractShape(slope, Math.round(position))),
  };
};

/**
 * Times each beat to a fraction of a frame by matching it against the median beat shape of all
 * segments. An upstroke that the edge of its segment cuts is omitted.
 */
export const alignBeats = (segments: Segment[]): Beat[][] => {
  const template = computeTemplate(segments);
  return segments.map(({ slope, upstrokeIndexes }) =>
    upstrokeIndexes
      .filter(index => index > MAX_SHIFT && index < slope.length - 1 - MAX_SHIFT)
      .map(index => alignBeat(slope, index, template)),
  );
};
