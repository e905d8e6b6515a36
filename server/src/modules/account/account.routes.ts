import { type Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { parseInput } from '../../http/parse-input.js';
import { passwordInputSchema, type User } from './account.schemas.js';
import { deleteAccount, setPassword } from './account.service.js';

export function createAccountRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/me', (request, response: Response<User>) => {
    response.json(request.auth.user);
  });

  router.put('/account/password', async (request, response) => {
    const input = parseInput(passwordInputSchema, request.body);
    await setPassword(dependencies, request.auth.session, input);
    response.status(204).end();
  });

  router.delete('/account', async (request, response) => {
    await deleteAccount(dependencies, request.auth.userId);
    response.status(204).end();
  });

  return router;
}
