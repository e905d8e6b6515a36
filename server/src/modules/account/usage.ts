import { and, eq, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client.js';
import { usageMonths, type UserRow } from '../../db/schema/index.js';

export const FREE_SCAN_LIMIT = 3;

export function isPro({ proExpiresAt }: UserRow, now: Date): boolean {
  return proExpiresAt !== null && proExpiresAt > now;
}

/** YYYY-MM in UTC. SQL's to_char() would use the database session's time zone. */
export function getUsageMonth(date: Date): string {
  return date.toISOString().slice(0, 7);
}

export function getNextMonthStart(date: Date): Date {
  return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1));
}

export async function getScansUsed(db: Queryable, userId: string, month: string): Promise<number> {
  const [usage] = await db
    .select({ scansUsed: usageMonths.scansUsed })
    .from(usageMonths)
    .where(and(eq(usageMonths.userId, userId), eq(usageMonths.month, month)));
  return usage?.scansUsed ?? 0;
}

export async function incrementScansUsed(
  transaction: Transaction,
  userId: string,
  month: string,
): Promise<void> {
  await transaction
    .insert(usageMonths)
    .values({ userId, month, scansUsed: 1 })
    .onConflictDoUpdate({
      target: [usageMonths.userId, usageMonths.month],
      set: { scansUsed: sql`${usageMonths.scansUsed} + 1` },
    });
}
