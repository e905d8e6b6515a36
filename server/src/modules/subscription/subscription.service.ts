import { eq, max, sql } from 'drizzle-orm';
import { type Database, getOnlyRow, runTransaction, type Transaction } from '../../db/client.js';
import { purchases, type UserRow, users } from '../../db/schema/index.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import type { User } from '../account/account.schemas.js';
import { getUserWithUsage, lockUser } from '../account/users.js';
import type { VerifiedPurchase } from './receipt-verifier.js';

/** One statement, so that the primary key decides between two users who send the same purchase. */
async function claimPurchase(
  transaction: Transaction,
  userId: string,
  { id, expiresAt }: VerifiedPurchase,
): Promise<void> {
  const [claimedPurchase] = await transaction
    .insert(purchases)
    .values({ id, userId, expiresAt })
    .onConflictDoUpdate({
      target: purchases.id,
      set: { expiresAt: sql`greatest(${purchases.expiresAt}, ${expiresAt})` },
      setWhere: eq(purchases.userId, userId),
    })
    .returning({ id: purchases.id });
  if (!claimedPurchase) {
    throw new ApiError('receipt_in_use', 'The purchase belongs to another account');
  }
}

/** Sets proExpiresAt to the later of the two dates. */
async function setProExpiry(
  transaction: Transaction,
  userId: string,
  expiresAt: Date,
  minExpiresAt: Date | null,
): Promise<UserRow> {
  const proExpiresAt = minExpiresAt && minExpiresAt > expiresAt ? minExpiresAt : expiresAt;
  return getOnlyRow(
    await transaction.update(users).set({ proExpiresAt }).where(eq(users.id, userId)).returning(),
  );
}

export async function submitReceipt(
  { db, receiptVerifier }: Dependencies,
  userId: string,
  receipt: string,
): Promise<User> {
  if (!receiptVerifier) throw new ApiError('billing_unavailable', 'No store billing is configured');
  const purchase = await receiptVerifier.verifyReceipt(receipt);
  if (!purchase) throw new ApiError('receipt_invalid', 'The store rejected the receipt');

  return runTransaction(db, async (transaction) => {
    const { proExpiresAt } = await lockUser(transaction, userId);
    await claimPurchase(transaction, userId, purchase);
    const user = await setProExpiry(transaction, userId, purchase.expiresAt, proExpiresAt);
    return getUserWithUsage(transaction, user);
  });
}

/** Replaces any earlier grant, but never shortens a period that the user has paid for. */
export async function grantPro(db: Database, userId: string, expiresAt: Date): Promise<UserRow> {
  return runTransaction(db, async (transaction) => {
    await lockUser(transaction, userId);
    const { paidUntil } = getOnlyRow(
      await transaction
        .select({ paidUntil: max(purchases.expiresAt) })
        .from(purchases)
        .where(eq(purchases.userId, userId)),
    );
    return setProExpiry(transaction, userId, expiresAt, paidUntil);
  });
}
