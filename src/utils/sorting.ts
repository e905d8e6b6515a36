/** Returns a copy, newest first. ISO timestamps in UTC sort correctly as strings. */
export function sortNewestFirst<T>(items: readonly T[], getTimestamp: (item: T) => string): T[] {
  return [...items].sort((first, second) => {
    const firstTimestamp = getTimestamp(first);
    const secondTimestamp = getTimestamp(second);
    if (firstTimestamp === secondTimestamp) return 0;
    return firstTimestamp < secondTimestamp ? 1 : -1;
  });
}
