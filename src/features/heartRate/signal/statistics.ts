/** Returns NaN without values. A typed array sorts several times faster than a comparator does. */
export const computeMedian = (values: number[]): number => {
  const sorted = new Float64Array(values).sort();
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? NaN) + (sorted[Math.ceil(middle)] ?? NaN)) / 2;
};

/** Returns `values[i + 1] - values[i]` for each adjacent pair. */
export const computeDifferences = (values: number[]): number[] =>
  values.slice(1).map((value, index) => value - (values[index] ?? 0));

/** Returns the sum of `kernel[i] * values[i + offset]` over the indexes that both arrays have. */
export const computeDotProduct = (kernel: number[], values: number[], offset = 0): number => {
  const endIndex = Math.min(kernel.length, values.length - offset);
  let total = 0;
  for (let index = Math.max(0, -offset); index < endIndex; index++) {
    total += (kernel[index] ?? 0) * (values[index + offset] ?? 0);
  }
  return total;
};

/** Returns a value from -1 to 1 that ignores scale, or 0 when either array is all zeros. */
export const computeCosineSimilarity = (first: number[], second: number[]): number => {
  const norm = Math.sqrt(computeDotProduct(first, first) * computeDotProduct(second, second));
  return norm > 0 ? computeDotProduct(first, second) / norm : 0;
};

export const computeRootMeanSquare = (values: number[]): number =>
  Math.sqrt(computeDotProduct(values, values) / values.length);
