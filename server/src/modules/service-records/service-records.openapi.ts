import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { idParamsSchema } from '../../http/common.schemas.js';
import { describeJson, describeOperation } from '../../http/describe-operation.js';
import { serviceRecordInputSchema, serviceRecordSchema } from './service-records.schemas.js';

export const serviceRecordPaths: ZodOpenApiPathsObject = {
  '/service-records': {
    get: describeOperation({
      operationId: 'listServiceRecords',
      summary: "List the user's service records",
      responses: { 200: describeJson('The records, newest first', serviceRecordSchema.array()) },
    }),
    post: describeOperation({
      operationId: 'createServiceRecord',
      summary: 'Record a repair; a repeated id returns the existing record',
      body: serviceRecordInputSchema,
      responses: { 201: describeJson('The record', serviceRecordSchema) },
      errorCodes: ['not_found'],
    }),
  },
  '/service-records/{id}': {
    delete: describeOperation({
      operationId: 'deleteServiceRecord',
      summary: 'Delete a service record',
      params: idParamsSchema,
      responses: { 204: { description: 'The record is deleted' } },
      errorCodes: ['not_found'],
    }),
  },
};
