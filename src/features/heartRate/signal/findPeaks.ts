export type Peak = {
  /** A fractional index. */
  position: number;
  height: number;
};

/** Returns the interior local maxima, each refined by a parabola through its two neighbours. */
export const findPeaks = (values: number[]): Peak[] => {
  const peaks: Peak[] = [];
  for (let index = 1; index < values.length - 1; index++) {
    const previous = values[index - 1] ?? 0;
    const current = values[index] ?? 0;
    const next = values[index + 1] ?? 0;
    if (current > previous && current >= next) {
      const offset = (next - previous) / (2 * (current - previous + (current - next)));
      peaks.push({ position: index + offset, height: current + ((next - previous) * offset) / 4 });
    }
  }
  return peaks;
};
