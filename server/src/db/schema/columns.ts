/** Millisecond precision, so that a value survives a round trip through a JavaScript Date. */
export const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3 } as const;
