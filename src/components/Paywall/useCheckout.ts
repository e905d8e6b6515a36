import { noop } from '@tanstack/react-query';
import { usePurchasePlan, useRestorePurchase, useSubmitEntitlement } from '@/hooks/useBilling';
import {
  getDeliveryErrorNotice,
  getPurchaseErrorNotice,
  getRestoreErrorNotice,
  NOTHING_TO_RESTORE_NOTICE,
  type BillingNotice,
} from './billingNotices';

interface Checkout {
  /** The outcome of the last attempt, unless it switched Pro on. */
  notice: BillingNotice | null;
  /** The store has charged the rider, so `purchase` only sends the receipt again. */
  isReceiptUndelivered: boolean;
  isPurchasing: boolean;
  isRestoring: boolean;
  purchase: (planId: string) => void;
  restore: () => void;
}

export function useCheckout(): Checkout {
  const purchasePlan = usePurchasePlan();
  const submitEntitlement = useSubmitEntitlement();
  const restorePurchase = useRestorePurchase();

  function purchase(planId: string): void {
    restorePurchase.reset();
    if (purchasePlan.data) submitEntitlement.mutate(purchasePlan.data);
    // Not a mutate callback, which is dropped when the rider closes the Paywall meanwhile.
    else purchasePlan.mutateAsync(planId).then(submitEntitlement.mutate, noop);
  }

  function restore(): void {
    if (purchasePlan.isError) purchasePlan.reset();
    restorePurchase.mutate();
  }

  function getNotice(): BillingNotice | null {
    if (submitEntitlement.error) return getDeliveryErrorNotice(submitEntitlement.error);
    if (purchasePlan.error) return getPurchaseErrorNotice(purchasePlan.error);
    if (restorePurchase.error) return getRestoreErrorNotice(restorePurchase.error);
    return restorePurchase.data === false ? NOTHING_TO_RESTORE_NOTICE : null;
  }

  return {
    notice: getNotice(),
    isReceiptUndelivered: submitEntitlement.isError,
    isPurchasing: purchasePlan.isPending || submitEntitlement.isPending,
    isRestoring: restorePurchase.isPending,
    purchase,
    restore,
  };
}
