export function getSum(values: Iterable<number>): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum;
}

/** The lower median, or 0 for an empty list. */
export function getMedian(values: ArrayLike<number>): number {
  return new Float64Array(values).sort()[Math.floor((values.length - 1) / 2)] ?? 0;
}

/** The values within `radius` of `index`, clipped at both ends of the list. */
export function getNeighbourhood(
  values: Float64Array,
  index: number,
  radius: number,
): Float64Array {
  return values.subarray(Math.max(0, index - radius), index + radius + 1);
}

/** True for the largest value within `radius` of `index`; on a plateau, for its first value. */
export function isLocalMaximum(values: Float64Array, index: number, radius: number): boolean {
  const centreValue = values[index] ?? 0;
  const firstIndex = Math.max(0, index - radius);
  return getNeighbourhood(values, index, radius).every((value, offset) =>
    firstIndex + offset < index ? value < centreValue : value <= centreValue,
  );
}
