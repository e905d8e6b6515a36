import { getPreviewOption } from './browser/previewOptions';
import { BILLING_OUTCOMES, FakeBillingService } from './FakeBillingService';

const delayOption = getPreviewOption('billingDelayMs');

/** Shared by the app and the dev menu. */
export const devBilling = new FakeBillingService({
  outcome: BILLING_OUTCOMES.find((outcome) => outcome === getPreviewOption('billingOutcome')),
  delayMs: delayOption ? Number(delayOption) : undefined,
  storeReceipt: getPreviewOption('storeReceipt'),
  installedReceipt: getPreviewOption('installedReceipt'),
});
