import { type Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { parseInput } from '../../http/parse-input.js';
import type { User } from '../account/account.schemas.js';
import { subscriptionInputSchema } from './subscription.schemas.js';
import { submitReceipt } from './subscription.service.js';

export function createSubscriptionRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/subscription', async (request, response: Response<User>) => {
    const { receipt } = parseInput(subscriptionInputSchema, request.body);
    response.json(await submitReceipt(dependencies, request.auth.userId, receipt));
  });

  return router;
}
