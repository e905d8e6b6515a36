import { type Request, type Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { parseInput } from '../../http/parse-input.js';
import {
  type AuthResponse,
  type LinkAuthResponse,
  linkRequestInputSchema,
  linkTokenSchema,
  loginInputSchema,
  signupInputSchema,
} from './auth.schemas.js';
import { logIn, signUp } from './auth.service.js';
import { deleteSession } from './sessions.js';
import { renderLinkPage } from './sign-in-link/link-page.js';
import {
  inspectLink,
  sendSignInLink,
  verifySignInLink,
} from './sign-in-link/sign-in-link.service.js';

function getClientAddress(request: Request): string {
  // request.ip is undefined once the client has disconnected.
  return request.ip ?? 'disconnected';
}

export function createAuthRouter(dependencies: Dependencies): Router {
  const router = Router();

  // Registered before the rate limit, so that a 429 never prevents a logout.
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

  router.post('/auth/link', async (request, response) => {
    const { email } = parseInput(linkRequestInputSchema, request.body);
    await sendSignInLink(dependencies, email);
    response.status(202).end();
  });

  // Mail scanners open links, so this must not consume the token.
  router.get('/auth/link', async (request, response) => {
    // A person reads this response, so a malformed token also gets a page and not a JSON error.
    const { token } = linkTokenSchema.catch({ token: '' }).parse(request.query);
    const { status } = await inspectLink(dependencies.db, token);
    response
      .set('Cache-Control', 'no-store')
      .send(renderLinkPage(dependencies.config.APP_LINK_URL, status, token));
  });

  router.post('/auth/link/verify', async (request, response: Response<LinkAuthResponse>) => {
    const { token } = parseInput(linkTokenSchema, request.body);
    response.json(await verifySignInLink(dependencies, token));
  });

  return router;
}
