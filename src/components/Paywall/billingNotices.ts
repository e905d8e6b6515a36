import { BillingError } from '@/services/billing';
import type { Tone } from '@/theme';
import { getErrorMessage } from '@/utils/errorMessages';
import { isRequestRefused } from '@/utils/errors';

export interface BillingNotice {
  tone: Tone;
  title: string;
  message: string;
}

export const OFFLINE_NOTICE: BillingNotice = {
  tone: 'watch',
  title: 'You’re offline',
  message: 'Connect to the internet to buy or restore Pro.',
};

export const STORE_UNAVAILABLE_NOTICE: BillingNotice = {
  tone: 'watch',
  title: 'The store isn’t available',
  message: 'Pro can’t be bought right now. Everything on the free plan still works.',
};

export const NOTHING_TO_RESTORE_NOTICE: BillingNotice = {
  tone: 'neutral',
  title: 'Nothing to restore',
  message: 'No active subscription was found.',
};

function getBillingReason(error: Error): BillingError['reason'] | null {
  return error instanceof BillingError ? error.reason : null;
}

export function getPurchaseErrorNotice(error: Error): BillingNotice {
  switch (getBillingReason(error)) {
    case 'cancelled':
      return { tone: 'neutral', title: 'Purchase cancelled', message: 'You weren’t charged.' };
    case 'store_unavailable':
      return STORE_UNAVAILABLE_NOTICE;
    default:
      return {
        tone: 'danger',
        title: 'The purchase didn’t go through',
        message: 'Check the payment method of your store account and try again.',
      };
  }
}

/** The store charged the rider, but the server did not switch Pro on. */
export function getDeliveryErrorNotice(error: Error): BillingNotice {
  if (isRequestRefused(error)) {
    return {
      tone: 'danger',
      title: 'Pro couldn’t be switched on',
      message: getErrorMessage(error),
    };
  }
  return {
    tone: 'watch',
    title: 'Paid, but Pro isn’t on yet',
    message:
      'Your receipt didn’t reach us. It’s sent again when you next open the app, so don’t buy again.',
  };
}

export function getRestoreErrorNotice(error: Error): BillingNotice {
  const message = getBillingReason(error)
    ? 'The store didn’t answer. Try again later.'
    : getErrorMessage(error);
  return { tone: 'danger', title: 'Couldn’t restore', message };
}
