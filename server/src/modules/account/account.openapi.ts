import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { describeJson, describeOperation } from '../../http/describe-operation.js';
import { passwordInputSchema, userSchema } from './account.schemas.js';

export const accountPaths: ZodOpenApiPathsObject = {
  '/me': {
    get: describeOperation({
      operationId: 'getCurrentUser',
      summary: "Get the signed-in user with their Pro state and this month's usage",
      responses: { 200: describeJson('The user', userSchema) },
    }),
  },
  '/account/password': {
    put: describeOperation({
      operationId: 'setPassword',
      summary: 'Set or change the password',
      body: passwordInputSchema,
      responses: { 204: { description: 'The password is set' } },
      errorCodes: ['wrong_password', 'reauthentication_required', 'rate_limited'],
    }),
  },
  '/account': {
    delete: describeOperation({
      operationId: 'deleteAccount',
      summary: 'Delete the account with all of its rows and media',
      responses: { 204: { description: 'The account is deleted' } },
    }),
  },
};
