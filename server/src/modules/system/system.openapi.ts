import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { describeJson, describeOperation } from '../../http/describe-operation.js';
import { healthSchema } from './system.schemas.js';

export const systemPaths: ZodOpenApiPathsObject = {
  '/health': {
    get: describeOperation({
      operationId: 'getHealth',
      summary: 'Check that the process can reach its database',
      isPublic: true,
      responses: { 200: describeJson('The database answered', healthSchema) },
      errorCodes: ['database_unavailable'],
    }),
  },
  '/openapi.json': {
    get: describeOperation({
      operationId: 'getOpenApiDocument',
      summary: 'Get this document',
      isPublic: true,
      responses: { 200: describeJson('The OpenAPI document', z.looseObject({})) },
    }),
  },
};
