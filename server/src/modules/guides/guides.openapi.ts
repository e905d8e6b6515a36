import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { idParamsSchema } from '../../http/common.schemas.js';
import { describeJson, describeOperation } from '../../http/describe-operation.js';
import { guideSchema, stepCompletionInputSchema } from './guides.schemas.js';

export const guidePaths: ZodOpenApiPathsObject = {
  '/scans/{id}/guide': {
    post: describeOperation({
      operationId: 'generateGuide',
      summary: "Generate a done scan's guide, or replace it with a new version",
      params: idParamsSchema,
      responses: { 200: describeJson('The new guide', guideSchema) },
      errorCodes: [
        'not_found',
        'scan_not_done',
        'guide_conflict',
        'rate_limited',
        'model_unavailable',
      ],
    }),
  },
  '/guides/{id}/steps': {
    patch: describeOperation({
      operationId: 'updateStepCompletion',
      summary: 'Update step completion; the latest updatedAt wins per step',
      params: idParamsSchema,
      body: stepCompletionInputSchema,
      responses: { 200: describeJson('The guide after the update', guideSchema) },
      errorCodes: ['not_found'],
    }),
  },
};
