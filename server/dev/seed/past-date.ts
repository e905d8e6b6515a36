const DAY_MS = 24 * 60 * 60 * 1000;
const MINUTE_MS = 60 * 1000;

/** A local time between 08:00 and 19:00 that varies by day, and is never in the future. */
export function getPastDate(daysAgo: number): Date {
  const date = new Date(Date.now() - daysAgo * DAY_MS);
  date.setHours(8 + ((daysAgo * 7) % 11), (12 + daysAgo * 23) % 60, 0, 0);
  return new Date(Math.min(date.getTime(), Date.now() - MINUTE_MS));
}
