import type { User } from '@/types/api';

/** The free scans left this month, or null for an account without a limit. */
export function getRemainingScanCount({ usage }: User, now: Date = new Date()): number | null {
  if (usage.scanLimit === null) return null;
  // A cached account can outlive its month while the phone is offline.
  const scansUsed = now < new Date(usage.resetsAt) ? usage.scansUsed : 0;
  return Math.max(usage.scanLimit - scansUsed, 0);
}
