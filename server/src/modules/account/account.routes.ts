import { type Response, Router } from 'express';
import type { User } from './account.schemas.js';

export function createAccountRouter(): Router {
  const router = Router();

  router.get('/me', (request, response: Response<User>) => {
    response.json(request.auth.user);
  });

  return router;
}
