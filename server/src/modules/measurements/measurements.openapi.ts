import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { describeJson, describeOperation } from '../../http/describe-operation.js';
import { scanSchema } from '../scans/scans.schemas.js';
import { measurementInputSchema } from './measurements.schemas.js';

export const measurementPaths: ZodOpenApiPathsObject = {
  '/scans/measurements': {
    post: describeOperation({
      operationId: 'createMeasurement',
      summary: 'Score a measurement without the model; a repeated id returns the existing scan',
      body: measurementInputSchema,
      responses: { 201: describeJson('The done scan with its guide', scanSchema) },
      errorCodes: ['not_found'],
    }),
  },
};
