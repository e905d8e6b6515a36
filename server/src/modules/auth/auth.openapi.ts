import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { describeJson, describeOperation } from '../../http/describe-operation.js';
import {
  authResponseSchema,
  linkAuthResponseSchema,
  linkRequestInputSchema,
  linkTokenSchema,
  loginInputSchema,
  signupInputSchema,
} from './auth.schemas.js';

export const authPaths: ZodOpenApiPathsObject = {
  '/auth/signup': {
    post: describeOperation({
      operationId: 'signUp',
      summary: 'Create an account with a password',
      isPublic: true,
      body: signupInputSchema,
      responses: { 201: describeJson('The new user and a session token', authResponseSchema) },
      errorCodes: ['email_taken', 'rate_limited'],
    }),
  },
  '/auth/login': {
    post: describeOperation({
      operationId: 'logIn',
      summary: 'Sign in with a password',
      isPublic: true,
      body: loginInputSchema,
      responses: { 200: describeJson('The user and a session token', authResponseSchema) },
      errorCodes: ['invalid_credentials', 'rate_limited'],
    }),
  },
  '/auth/logout': {
    post: describeOperation({
      operationId: 'logOut',
      summary: 'Revoke the session of this token',
      responses: { 204: { description: 'The session is revoked' } },
    }),
  },
  '/auth/link': {
    post: describeOperation({
      operationId: 'requestSignInLink',
      summary: 'Send a one-time sign-in link',
      isPublic: true,
      body: linkRequestInputSchema,
      responses: { 202: { description: 'The link is sent, whether or not the account exists' } },
      errorCodes: ['mail_unavailable', 'rate_limited'],
    }),
    get: describeOperation({
      operationId: 'getSignInLinkPage',
      summary: 'Get the page that opens the app; it never consumes the token',
      isPublic: true,
      query: linkTokenSchema,
      responses: {
        200: { description: 'The page', content: { 'text/html': { schema: z.string() } } },
      },
    }),
  },
  '/auth/link/verify': {
    post: describeOperation({
      operationId: 'verifySignInLink',
      summary: 'Sign in with a link token, creating the account if it is new',
      isPublic: true,
      body: linkTokenSchema,
      responses: { 200: describeJson('The user and a session token', linkAuthResponseSchema) },
      errorCodes: ['link_invalid', 'link_expired', 'link_used', 'rate_limited'],
    }),
  },
};
