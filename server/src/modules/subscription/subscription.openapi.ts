import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { describeJson, describeOperation } from '../../http/describe-operation.js';
import { userSchema } from '../account/account.schemas.js';
import { subscriptionInputSchema } from './subscription.schemas.js';

export const subscriptionPaths: ZodOpenApiPathsObject = {
  '/subscription': {
    post: describeOperation({
      operationId: 'submitReceipt',
      summary: "Verify a store receipt and extend the user's Pro period",
      body: subscriptionInputSchema,
      responses: { 200: describeJson('The user with the resulting Pro state', userSchema) },
      errorCodes: ['receipt_invalid', 'receipt_in_use', 'billing_unavailable'],
    }),
  },
};
