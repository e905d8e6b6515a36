import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { idParamsSchema } from '../../http/common.schemas.js';
import { describeJson, describeOperation } from '../../http/describe-operation.js';
import { bikeInputSchema, bikeSchema, bikeUpdateSchema } from './bikes.schemas.js';

export const bikePaths: ZodOpenApiPathsObject = {
  '/bikes': {
    get: describeOperation({
      operationId: 'listBikes',
      summary: "List the user's bikes",
      responses: { 200: describeJson('The bikes, oldest first', bikeSchema.array()) },
    }),
    post: describeOperation({
      operationId: 'createBike',
      summary: 'Add a bike; the same id again updates that bike instead',
      body: bikeInputSchema,
      responses: { 201: describeJson('The new bike', bikeSchema) },
      errorCodes: ['bike_limit_reached', 'not_found'],
    }),
  },
  '/bikes/{id}': {
    get: describeOperation({
      operationId: 'getBike',
      summary: 'Get a bike',
      params: idParamsSchema,
      responses: { 200: describeJson('The bike', bikeSchema) },
      errorCodes: ['not_found'],
    }),
    patch: describeOperation({
      operationId: 'updateBike',
      summary: 'Update a bike; null or blank text clears an optional field',
      params: idParamsSchema,
      body: bikeUpdateSchema,
      responses: { 200: describeJson('The updated bike', bikeSchema) },
      errorCodes: ['not_found'],
    }),
    delete: describeOperation({
      operationId: 'deleteBike',
      summary: 'Delete a bike with its scans, media and service records',
      params: idParamsSchema,
      responses: { 204: { description: 'The bike is deleted' } },
      errorCodes: ['not_found'],
    }),
  },
};
