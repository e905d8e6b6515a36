import { submitReceipt } from '@/api/account';
import type { Entitlement } from '@/services/billing';
import { isRequestRefused } from '@/utils/errors';
import { cacheUser } from './cacheUpdates';
import type { SyncContext } from './syncContext';

export async function submitEntitlement(
  { http, queryClient }: SyncContext,
  { receipt }: Entitlement,
): Promise<void> {
  await cacheUser(queryClient, await submitReceipt(http, receipt));
}

/** Delivers renewals, and purchases whose receipt never reached the server. */
export async function submitStoredEntitlement(context: SyncContext): Promise<void> {
  const entitlement = await context.services.billing.getEntitlement();
  if (!entitlement) return;
  try {
    await submitEntitlement(context, entitlement);
  } catch (error) {
    if (!isRequestRefused(error)) throw error;
  }
}
