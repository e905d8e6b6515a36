import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { scans, type UserRow } from '../../db/schema/index.js';
import { ApiError } from '../../http/errors.js';
import { FREE_SCAN_LIMIT, getScansUsed, getUsageMonth, isPro } from '../account/usage.js';
import type { ScanKind } from './scans.schemas.js';

/** Needs the user's row lock. An analysing scan reserves one scan of its month's quota. */
export async function assertAnalysisAllowed(
  transaction: Transaction,
  lockedUser: UserRow,
  kind: ScanKind,
  now: Date,
): Promise<void> {
  if (isPro(lockedUser, now)) return;
  if (kind === 'audio') throw new ApiError('pro_required', 'A scan of kind audio requires Pro');

  const month = getUsageMonth(now);
  const scansUsed = await getScansUsed(transaction, lockedUser.id, month);
  const analysingCount = await transaction.$count(
    scans,
    and(
      eq(scans.userId, lockedUser.id),
      eq(scans.usageMonth, month),
      eq(scans.status, 'analysing'),
    ),
  );
  if (scansUsed + analysingCount >= FREE_SCAN_LIMIT) {
    throw new ApiError(
      'quota_exceeded',
      `The limit for ${month} is ${FREE_SCAN_LIMIT} scans; ${scansUsed} used, ${analysingCount} analysing`,
    );
  }
}
