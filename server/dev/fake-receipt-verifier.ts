import { z } from 'zod';
import { createTextSchema } from '../src/http/common.schemas.js';
import type { ReceiptVerifier } from '../src/modules/subscription/receipt-verifier.js';

const receiptFieldsSchema = z.tuple([
  z.literal('fake-receipt'),
  createTextSchema(200).min(1),
  z.iso.datetime({ offset: true }),
]);

/** Accepts `fake-receipt|<purchaseId>|<expiresAt>`, which the app's FakeBillingService issues. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    const fields = receiptFieldsSchema.safeParse(receipt.split('|'));
    if (!fields.success) return null;

    const [, id, expiresAt] = fields.data;
    return { id, expiresAt: new Date(expiresAt) };
  },
};
