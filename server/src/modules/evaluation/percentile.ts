/** The nearest-rank percentile, or NaN for an empty list; percent is between 0 and 100. */
export function getPercentile(values: number[], percent: number): number {
  const sortedValues = values.toSorted((first, second) => first - second);
  return sortedValues[Math.ceil((percent * values.length) / 100) - 1] ?? NaN;
}
