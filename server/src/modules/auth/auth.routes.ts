import { type Request, type Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { parseInput } from '../../http/parse-input.js';
import { type AuthResponse, loginInputSchema, signupInputSchema } from './auth.schemas.js';
import { logIn, signUp } from './auth.service.js';
import { deleteSession } from './sessions.js';

function getClientAddress(request: Request): string {
  // request.ip is undefined once the client has disconnected.
  return request.ip ?? 'disconnected';
}

export function createAuthRouter(dependencies: Dependencies): Router {
  const router = Router();

  // Registered before the rate limit, which must never keep a session alive.
  router.post('/auth/logout', async (request, response) => {
    await deleteSession(dependencies.db, request.auth.session.tokenHash);
    response.status(204).end();
  });

  router.use('/auth', async (request, _response, next) => {
    await dependencies.rateLimiters.authRequests.consume(getClientAddress(request));
    next();
  });

  router.post('/auth/signup', async (request, response: Response<AuthResponse>) => {
    const credentials = parseInput(signupInputSchema, request.body);
    response.status(201).json(await signUp(dependencies, credentials));
  });

  router.post('/auth/login', async (request, response: Response<AuthResponse>) => {
    const credentials = parseInput(loginInputSchema, request.body);
    response.json(await logIn(dependencies, credentials, getClientAddress(request)));
  });

  return router;
}
